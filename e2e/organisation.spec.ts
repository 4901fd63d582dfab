import { smallSchool } from '../server/test/smallSchool';
import { seriousFaults } from './support/accessibility';
import { expect, test } from './support/fixtures';

const press = (within, name) =>
  within.getByRole('button', { name, exact: true }).click();

test('acceptance 12: an organisation admin with two schools sees the utilisation of both', async ({
  openAs,
  school,
  stack,
}) => {
  const setup = { ...smallSchool(), name: 'River School' };
  setup.teachers = setup.teachers.map(teacher => ({
    ...teacher,
    maxPeriodsPerWeek: 12,
  }));
  const river = await stack.make.school({ setup, orgId: school.orgId });
  await Promise.all([school.published(), river.published()]);

  const page = await openAs(school.orgAdmin);
  await expect(page.getByRole('link', { name: 'Hill School' })).toContainText(
    '50%Utilisation',
  );
  await expect(page.getByRole('link', { name: 'River School' })).toContainText(
    '83%Utilisation',
  );
  expect(await seriousFaults(page)).toEqual([]);

  await page.getByRole('link', { name: 'Analytics' }).click();
  await expect(page.getByLabel(/^Chart of/)).toHaveCount(2);
  await expect(page.getByRole('main')).toContainText(
    'Hill School50%River School83%',
  );
  expect(await seriousFaults(page)).toEqual([]);
});

test("a school's detail and timetable are there to read, not to change", async ({
  openAs,
  school,
}) => {
  await school.published();
  const page = await openAs(school.orgAdmin);
  await page.getByRole('link', { name: 'Hill School' }).click();
  await expect(page.getByText('10 of 20 periods · 50%')).toHaveCount(3);
  expect(await seriousFaults(page)).toEqual([]);

  await page.getByRole('link', { name: 'Open timetable' }).click();
  await press(page, 'More');
  await expect(
    page.getByRole('dialog').getByRole('button', { name: /^(?!Close)/ }),
  ).toHaveText([/Print/, /Export CSV/]);
  await expect(page.getByText('Edit a copy')).toBeHidden();
});

test('a school is created, and a mistyped invite is replaced from its page', async ({
  openAs,
  school,
  stack,
}) => {
  const page = await openAs(school.orgAdmin);
  await press(page, 'Add school');
  await page.getByLabel('School name').fill('Harbour School');
  await press(page, /^Time zone/);
  await page.getByRole('searchbox').fill('india');
  await page.getByText('Asia/Kolkata').click();
  await page.getByLabel('Admin’s e-mail').fill('haed@harbour.example');
  await press(page, 'Create school');
  expect((await stack.smtp.next('haed@harbour.example')).text).toContain(
    'Harbour School',
  );

  await page.getByRole('link', { name: 'Harbour School' }).click();
  await expect(page.getByText('Read-only · Asia/Kolkata')).toBeVisible();
  await press(page, 'Withdraw the invite to haed@harbour.example');
  await press(page, 'Withdraw');
  await expect(page.getByText('until you invite an admin')).toBeVisible();

  await press(page, 'Invite admin');
  await page
    .getByRole('textbox', { name: 'E-mail' })
    .fill('head@harbour.example');
  await press(page, 'Send invite');
  expect((await stack.smtp.next('head@harbour.example')).links[0]).toContain(
    '/set-password',
  );
  await expect(page.getByText('Invited, not yet joined')).toBeVisible();
});
