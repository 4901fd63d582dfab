import type { Page } from '@playwright/test';
import { smallSchool } from '../server/test/smallSchool';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function remove(page: Page, email: string) {
  await button(page, new RegExp(email)).click();
  await button(page, 'Remove from the team').click();
  await button(page, 'Remove').click();
}

test('a teacher of another school is invited from the Dashboard, changes role, and is removed', async ({
  openAs,
  school,
  stack,
}) => {
  const { teacher: guest } = await stack.make.school({
    setup: { ...smallSchool(), name: 'Vale School' },
  });
  const page = await openAs(school.admin, '/dashboard');
  await page.getByText('Invite', { exact: true }).click();
  await page.getByRole('radio', { name: 'School admin' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(guest.email);
  await button(page, 'Send invite').click();
  await expect(button(page, new RegExp(guest.email))).toContainText('Invited');

  const theirs = await openAs(
    guest,
    (await stack.smtp.next(guest.email)).links[0],
  );
  const theirMenu = theirs.getByRole('navigation', { name: 'Menu' });
  await button(theirs, 'Accept invite').click();
  await expect(theirMenu).toContainText('Hill School');
  await theirMenu.getByRole('link', { name: 'Team' }).click();
  await expect(theirs.getByText('3 active')).toBeVisible();
  expect(await seriousFaults(theirs)).toEqual([]);

  await button(theirs, new RegExp(guest.email)).click();
  await theirs.getByRole('radio', { name: 'Teacher' }).click();
  await button(theirs, /^Teacher:/).click();
  await theirs
    .getByRole('radio', { name: school.setup.teachers[1].name })
    .click();
  await button(theirs, 'Save').click();
  await button(theirs, 'Hill School Teacher').click();
  await expect(theirs).toHaveTitle('My Timetable · Chalkweek');

  await page.reload();
  await remove(page, guest.email);
  await expect(page.getByText('2 active')).toBeVisible();
  await theirs.reload();
  await expect(theirMenu).toContainText('Vale School');

  await remove(page, school.admin.email);
  await expect(
    page.getByText('A school needs at least one admin'),
  ).toBeVisible();
});

test('an import invites nobody until the admin asks', async ({
  openAs,
  stack,
}) => {
  const { admin, schoolId } = await stack.make.emptySchool();
  const setup = smallSchool();
  const [ada, ben] = setup.teachers;
  ada.email = `ada.${schoolId}@example.org`;
  ben.email = `ben.${schoolId}@example.org`;

  const page = await openAs(admin, '/school-file');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a school file').click();
  await (
    await choosing
  ).setFiles({
    name: 'school.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(setup)),
  });

  await expect(
    page.getByText('2 teachers have not been invited'),
  ).toBeVisible();
  await button(page, 'Invite all').click();
  await expect(page.getByRole('dialog')).toContainText('no e-mail address: 1');
  await button(page, 'Invite').click();
  await expect(page.getByText('2 invites sent')).toBeVisible();
  await expect(button(page, 'Invite all')).toBeHidden();
  for (const email of [ada.email, ben.email]) {
    expect((await stack.smtp.next(email)).text).toContain('as a teacher');
  }
});
