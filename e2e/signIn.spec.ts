import type { Page } from '@playwright/test';
import { seriousFaults } from './support/accessibility';
import { expect, PHONE, signIn, test } from './support/fixtures';

const menu = (page: Page) => page.getByRole('navigation', { name: 'Menu' });
const signInHeading = (page: Page) =>
  page.getByRole('heading', { name: 'Sign in' });

async function signOut(page: Page) {
  await menu(page).getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(signInHeading(page)).toBeVisible();
}

test('a user is told what is wrong, signs in, stays in, and leaves nothing behind', async ({
  page,
  school,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByText('This is required.')).toHaveCount(2);
  expect(await seriousFaults(page)).toEqual([]);

  await signIn(page, { ...school.admin, password: 'not this one' });
  await expect(page.getByRole('alert')).toContainText('password is wrong');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(
    school.admin.email,
  );

  await signIn(page, school.admin);
  await expect(menu(page)).toContainText('Hill School');
  await page.reload();
  await expect(menu(page)).toContainText('School admin');

  await signOut(page);
  await expect.poll(() => page.context().cookies()).toEqual([]);
  const stored = JSON.stringify(await page.context().storageState());
  expect(stored).not.toContain(school.admin.email);
  expect(stored).not.toContain(school.schoolId);
});

test('a link leads where it pointed once the user has signed in', async ({
  page,
  school,
}) => {
  await page.goto('/teachers?edit=t2');
  await signIn(page, school.admin);
  await expect(signInHeading(page)).toBeHidden();
  await expect(page).toHaveTitle('Teachers · Chalkweek');
  await expect(page).toHaveURL('/teachers?edit=t2');

  await page.context().clearCookies();
  await page.goto('/rooms');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await signIn(page, school.admin);
  await expect(page).toHaveTitle('Rooms · Chalkweek');
});

test("a screen outside the user's role is denied", async ({
  openAs,
  school,
}) => {
  const page = await openAs(school.teacher, '/generate');
  await expect(
    page.getByRole('heading', { name: 'Access denied' }),
  ).toBeVisible();
});

test('a sign-out made offline holds, and reaches the server later', async ({
  openAs,
  school,
}) => {
  const page = await openAs(school.teacher);
  await expect(menu(page)).toContainText('Teacher');
  await page.context().route('**/api/**', route => route.abort());
  await page.reload();
  await expect(
    page.getByText('You are offline', { exact: true }),
  ).toBeVisible();
  await signOut(page);

  await page.context().unrouteAll();
  await page.reload();
  await expect.poll(() => page.context().cookies()).toEqual([]);
  await expect(signInHeading(page)).toBeVisible();
});

test('the offline banner follows the connection', async ({
  openAs,
  school,
}) => {
  const page = await openAs(school.teacher, '/generate');
  const banner = page.getByText('You are offline', { exact: true });
  await expect(menu(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
  await page.context().setOffline(true);
  await signOut(page);
});

test.describe('on a phone', () => {
  test.use({ viewport: PHONE });

  test('a user with several roles picks one, and can switch later', async ({
    page,
    stack,
    school: { orgId, schoolId },
  }) => {
    const user = await stack.make.user([
      { role: 'org_admin', orgId },
      { role: 'teacher', orgId, schoolId, teacherId: 't2' },
    ]);
    await page.goto('/sign-in');
    await signIn(page, user);
    await page.getByRole('button', { name: 'Hill School Teacher' }).click();
    await page.getByRole('button', { name: 'Open menu' }).click();
    await page.getByRole('button', { name: 'Switch school or role' }).click();
    await expect(page).toHaveURL('/roles');
    await page.getByRole('button', { name: 'Valley Trust' }).click();
    await page.getByRole('button', { name: 'Open menu' }).click();
    await expect(menu(page)).toContainText('Organisation admin');
  });
});
