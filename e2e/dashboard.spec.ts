import { TUESDAY } from '../server/cover/test/coverSchool';
import { seriousFaults } from './support/accessibility';
import { test } from './support/cover';
import { expect } from './support/fixtures';

const link = (page, name) => page.getByRole('main').getByRole('link', { name });

test('an empty school is led to its first step, or to an import', async ({
  openAs,
  stack,
}) => {
  const page = await openAs((await stack.make.emptySchool()).admin);
  await expect(page.getByText('0 of 5 done')).toBeVisible();
  await expect(link(page, 'Import a spreadsheet')).toHaveAttribute(
    'href',
    '/constraints?action=import',
  );
  await expect(link(page, 'Import a school file')).toHaveAttribute(
    'href',
    '/school-file',
  );
  expect(await seriousFaults(page)).toEqual([]);
  await link(page, 'Next').click();
  await expect(page).toHaveURL('/timings');
});

test('the figures follow leave and cover, and lead to the day that needs it', async ({
  openAs,
  hill,
}) => {
  await hill.away('fay');
  await hill.assign('cleo', 0);
  await hill.away('ada', TUESDAY);
  await hill.away('ben', TUESDAY);
  const page = await openAs(hill.admin);
  await expect(link(page, '1 Teachers on leave today')).toBeVisible();
  await expect(link(page, '28% Average utilisation')).toBeVisible();
  await expect(link(page, 'Published Timetable, version 1')).toBeVisible();
  await link(page, '2 Open substitutions').click();
  await expect(page).toHaveURL(`/cover?date=${TUESDAY}`);
});

for (const action of ['Record leave', 'Invite']) {
  test(`${action} opens its form in one tap`, async ({ openAs, school }) => {
    const page = await openAs(school.admin);
    await link(page, action).click();
    await expect(page.getByRole('dialog', { name: action })).toBeVisible();
  });
}
