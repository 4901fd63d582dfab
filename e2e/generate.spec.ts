import { exportSchoolFile } from '@chalkweek/contract/api/schoolFile';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { validate } from '@chalkweek/engine/validate';
import type { Page } from '@playwright/test';
import { changeSetup } from '../server/setup/changeSetup';
import type { TestSchool } from '../server/test/builders';
import { smallSchool } from '../server/test/smallSchool';
import { seriousFaults } from './support/accessibility';
import { download, upload } from './support/files';
import { expect, PHONE, signIn, test } from './support/fixtures';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const link = (page: Page, name: string) =>
  page.getByRole('link', { name, exact: true });
const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name });

async function newestDraft({
  admin,
  params,
}: Pick<TestSchool, 'admin' | 'params'>) {
  const [{ id: versionId }] = await admin.call(listVersions, { params });
  return admin.call(getVersion, { params: { versionId } });
}

test('acceptance 04: an imported school runs to a draft with no clashes', async ({
  page,
  stack,
}) => {
  const empty = await stack.make.emptySchool();
  await page.goto('/generate');
  await signIn(page, empty.admin);
  await expect(page.getByText('No teachers yet')).toBeVisible();
  await expect(button(page, 'Run')).toBeDisabled();

  await link(page, 'Import a school file').click();
  await upload(
    button(page, 'Choose a school file'),
    'hill.json',
    JSON.stringify(smallSchool()),
  );
  await link(page, 'Go to Generate').click();
  await expect(heading(page, 'Ready to run')).toBeVisible();
  await button(page, 'Run').click();
  await expect(heading(page, 'Draft 1 is ready')).toBeVisible();

  const { school, lessons } = await newestDraft(empty);
  const { violations, score } = validate(school, lessons);
  expect(violations).toEqual([]);
  await expect(
    page.getByText(`Penalty ${score.penalty}`, { exact: true }),
  ).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await link(page, 'Open timetable').click();
  for (const name of [
    /Mathematics, Ada Okafor/,
    /English, Ben Larsen/,
    /Science, Chen Wei, Laboratory/,
  ]) {
    await expect(page.getByRole('button', { name })).toHaveCount(5);
  }
});

test('acceptance 05: the report names a teacher with too few slots, and its fix works', async ({
  stack,
  openAs,
}) => {
  const setup = smallSchool();
  setup.teachers[0].unavailable = [1, 2, 3, 4, 5].map(slotIndex => ({
    weekday: 3,
    slotIndex,
  }));
  const school = await stack.make.school({ setup });
  const page = await openAs(school.admin, '/generate');
  await page.setViewportSize(PHONE);
  await expect(heading(page, '1 problem rules out a timetable')).toBeVisible();

  await button(page, 'Run').click();
  await expect(heading(page, 'No timetable is possible')).toBeVisible();
  await expect(link(page, 'Edit Ada Okafor')).toHaveAttribute(
    'href',
    /\/teachers.*t1$/,
  );
  expect(await seriousFaults(page)).toEqual([]);

  await page
    .getByRole('button', { name: 'Apply and run again' })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText(
    'Unavailable times: remove Wednesday',
  );
  await button(page, 'Apply and run again').click();
  await expect(heading(page, 'Draft 1 is ready')).toBeVisible();

  const draft = await newestDraft(school);
  expect(draft.school.teachers[0].unavailable).toHaveLength(4);
  expect(validate(draft.school, draft.lessons).violations).toEqual([]);
});

test('a draft that the set-up has left behind is repaired, and the moves are listed', async ({
  stack,
  school,
  openAs,
}) => {
  const page = await openAs(school.admin, '/generate');
  await button(page, 'Run').click();
  await expect(heading(page, 'Draft 1 is ready')).toBeVisible();

  const { lessons } = await newestDraft(school);
  const { weekday, slotIndex } = lessons.find(
    own => own.teacherId === 't1' && own.weekday === 1,
  )!;
  school.setup.teachers[0].unavailable = [{ weekday, slotIndex }];
  await stack.db.transaction(tx =>
    changeSetup(tx, school.schoolId, () => school.setup),
  );
  await page.reload();
  await button(page, 'Repair').click();

  await expect(heading(page, 'Draft 2 is ready')).toBeVisible();
  await expect(
    page.getByText(new RegExp(`^Monday P${slotIndex + 1} → .* · Ada Okafor$`)),
  ).toBeVisible();
});

test('a faulty school file saves nothing, and a sound one exports as it came', async ({
  stack,
  openAs,
}) => {
  const { admin, params } = await stack.make.emptySchool();
  const page = await openAs(admin, '/school-file');
  const choose = button(page, 'Choose a school file');
  const faulty = smallSchool();
  faulty.requirements[5].teacherId = 'gone';
  await upload(choose, 'hill.json', JSON.stringify(faulty));
  await expect(page.getByRole('alert')).toContainText('Requirements, row 6');
  expect((await admin.call(exportSchoolFile, { params })).classes).toEqual([]);

  await upload(choose, 'hill.json', JSON.stringify(smallSchool()));
  const exported = await download(button(page, 'Export school file'));
  expect(JSON.parse(exported)).toEqual(smallSchool());
});
