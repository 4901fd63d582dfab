import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { seriousFaults } from './support/accessibility';
import { expect, PHONE, signIn, test } from './support/fixtures';

const password = 'three unrelated words';

const menu = (page: Page) => page.getByRole('navigation', { name: 'Menu' });
const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).first().click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function setPassword(page: Page) {
  await page.getByLabel('New password').fill(password);
  await press(page, 'Set password');
}

test("from the operator's command, e-mails bring in an organisation admin, a school admin and a teacher", async ({
  page,
  stack,
}) => {
  async function join(email: string, role: string) {
    await page.goto((await stack.smtp.next(email)).links[0]);
    await setPassword(page);
    await expect(menu(page).getByText(role, { exact: true })).toBeVisible();
  }

  await promisify(execFile)(
    process.execPath,
    [
      '--import',
      'tsx',
      'server/commands/organisation.ts',
      'Lakeside Trust',
      'omar@lakeside.example',
    ],
    { env: stack.env },
  );
  await join('omar@lakeside.example', 'Organisation admin');
  await press(page, 'Add school');
  await fill(page, 'School name', 'Lakeside High');
  await fill(page, 'Admin’s e-mail', 'dana@lakeside.example');
  await press(page, 'Create school');

  await join('dana@lakeside.example', 'School admin');
  await menu(page).getByRole('link', { name: 'Teachers' }).click();
  await press(page, 'Add teacher');
  await fill(page, 'Name', 'Ada Byron');
  await fill(page, 'E-mail', 'ada@lakeside.example');
  await press(page, 'Save');

  await join('ada@lakeside.example', 'Teacher');
  await expect(page).toHaveTitle('My Timetable · Chalkweek');
  await menu(page).getByRole('link', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Ada Byron' })).toBeVisible();
  await expect(page.getByText('Teacher · Lakeside High')).toBeVisible();
});

test('a sign-in link outlives a scanner that runs its page, and then works once', async ({
  page,
  browser,
  stack,
  school: { teacher },
}) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'E-mail me a sign-in link' }).click();
  await expect(page.getByRole('button', { name: 'Send link' })).toBeVisible();
  await fill(page, 'E-mail', teacher.email);
  await press(page, 'Send link');
  await expect(page.getByText('a link is on its way')).toBeVisible();
  const [link] = (await stack.smtp.next(teacher.email)).links;

  const scanner = await browser.newPage({ viewport: PHONE });
  await scanner.goto(link);
  await expect(
    scanner.getByRole('link', { name: 'Open in the Chalkweek app' }),
  ).toHaveAttribute('href', link.replace(stack.url, 'chalkweek:/'));
  await scanner.close();

  await page.goto(link);
  await press(page, 'Continue');
  await expect(menu(page)).toContainText('Hill School');
  await expect(page).not.toHaveURL(/token/);
  await page.goto(link);
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('a forgotten password is replaced, which signs other devices out', async ({
  page,
  openAs,
  stack,
  school: { admin },
}) => {
  const other = await openAs(admin, '/profile');
  await expect(menu(other)).toBeVisible();
  await page.goto('/forgot-password');
  await fill(page, 'E-mail', admin.email);
  await press(page, 'Send link');
  await page.goto((await stack.smtp.next(admin.email)).links[0]);
  await expect(page.getByLabel('New password')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
  await setPassword(page);
  await expect(menu(page)).toContainText('School admin');

  await other.reload();
  await expect(other.getByText('Your sign-in has ended')).toBeVisible();
  await signIn(other, { ...admin, password });
  await press(other, 'Change name');
  await fill(other, 'Name', 'Dana Osei');
  await press(other, 'Save');
  await expect(other.getByRole('heading', { name: 'Dana Osei' })).toBeVisible();
});

test('two tabs that start together both stay signed in', async ({
  openAs,
  school,
}) => {
  const first = await openAs(school.admin, '/team');
  await expect(menu(first)).toBeVisible();
  const tabs = [first, await first.context().newPage()];
  for (let round = 0; round < 2; round++) {
    await Promise.all(tabs.map(tab => tab.goto('/team')));
    for (const tab of tabs) {
      await expect(tab.getByText(school.teacher.email)).toBeVisible();
    }
  }
});
