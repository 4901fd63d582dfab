import { smallSchool } from '../server/test/smallSchool';
import { seriousFaults } from './support/accessibility';
import { expect, PHONE, test } from './support/fixtures';
import { period } from './support/grid';

test('acceptance 03: with no templates, the grid asks for timings and shows no times', async ({
  stack,
  openAs,
}) => {
  const { admin } = await stack.make.emptySchool();
  const page = await openAs(admin, '/timetable');
  await expect(
    page.getByRole('heading', { name: 'Set up Periods & Timings' }),
  ).toBeVisible();
  await expect(page.getByText(/\d\d:\d\d/)).toHaveCount(0);
});

test('each day shows its own times, and a day with no template shows none', async ({
  stack,
  openAs,
}) => {
  const setup = smallSchool();
  setup.weekDays.push(6);
  setup.templates.push({
    id: 'short',
    name: 'Friday short',
    slots: setup.templates[0].slots
      .slice(0, 3)
      .map(slot => ({ ...slot, end: slot.end.replace(':50', ':35') })),
  });
  setup.dayAssignments[4].templateId = 'short';
  const school = await stack.make.school({ setup });
  await school.published();
  const page = await openAs(school.admin, '/timetable');

  await expect(period(page, 'Thursday, P1')).toContainText('08:00–08:50');
  await expect(period(page, 'Friday, P1')).toContainText('08:00–08:35');
  await expect(period(page, 'Friday, P4')).toHaveCount(0);
  await expect(page.getByText('Set up Periods & Timings')).toBeVisible();

  await page.setViewportSize(PHONE);
  await page.getByRole('radio', { name: 'Friday' }).click();
  await expect(period(page, 'Friday, P1')).toContainText('08:35');
  expect(await seriousFaults(page)).toEqual([]);
});

test('an organisation admin reads class, teacher and room views, and cannot edit', async ({
  school,
  openAs,
}) => {
  await school.draft();
  const page = await openAs(
    school.orgAdmin,
    `/schools/${school.schoolId}/timetable`,
  );
  const first = period(page, 'Monday, P1');
  await expect(first).toContainText(/Mathematics.*Ada Okafor/);
  await page.getByRole('button', { name: 'Next class' }).click();
  await expect(first).toContainText(/Science.*Chen Wei · Laboratory/);
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await expect(first).toContainText(/Mathematics.*9A/);
  await page.getByRole('radio', { name: 'Room' }).click();
  await expect(page).toHaveURL(/view=room/);
  await page.reload();
  await expect(first).toContainText('9B · Chen Wei');

  await first.click();
  await page.getByRole('button', { name: 'Week of Chen Wei' }).click();
  await expect(
    page.getByRole('button', { name: 'Teacher: Chen Wei' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0);
});
