import { readFile } from 'node:fs/promises';
import { smallSchool, smallTimetable } from '../server/test/smallSchool';
import { seriousFaults } from './support/accessibility';
import { expect, PHONE, test } from './support/fixtures';

const press = (within, name) =>
  within.getByRole('button', { name, exact: true }).click();
const row = (page, number) =>
  page.getByRole('link', { name: `Version ${number}` });

async function choose(page, number, action) {
  await press(page, `Actions for version ${number}`);
  await press(page, new RegExp(`^${action}`));
}

/** Presses a print button, and gives what the browser was asked to print as a page of its own. */
async function printed(page, button) {
  const html = new Promise(resolve => page.exposeFunction('onPrint', resolve));
  await page.addInitScript(
    'print = () => onPrint(document.documentElement.outerHTML)',
  );
  await press(page, button);
  const markup = await html;
  const paper = await page.context().newPage();
  await paper.setContent(`<!doctype html>${markup}`);
  return paper;
}

const sheetsOf = async (paper, format) =>
  (await paper.pdf({ format, landscape: true }))
    .toString('latin1')
    .match(/\/Type\s*\/Page\b/g).length;

test('a copy of the published version is published from the grid, with a note', async ({
  openAs,
  school,
}) => {
  await school.published();
  const page = await openAs(school.admin, '/versions');
  await row(page, 1).click();
  await press(page, 'Edit a copy');
  await press(page, 'Publish');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Version 1 will be archived');
  expect(await seriousFaults(page)).toEqual([]);
  await sheet.getByLabel('Note').fill('Spring term');
  await press(sheet, 'Publish');
  await expect(page.getByText('Version 2 published')).toBeVisible();

  await page.getByRole('link', { name: 'Timetable Versions' }).click();
  await expect(row(page, 2)).toContainText(
    /Dana Whitfield.*Spring term.*Published/,
  );
  await expect(row(page, 1)).toContainText('Archived');
  expect(await seriousFaults(page)).toEqual([]);

  await choose(page, 1, 'Publish again');
  await press(page, 'Publish');
  await expect(row(page, 3)).toContainText('Published');
});

test('a broken draft is refused with the list, and Repair makes one that fits', async ({
  openAs,
  school,
}) => {
  await school.draft(smallTimetable().slice(1));
  const page = await openAs(school.admin, '/versions');
  await press(page, 'Publish version 1');
  const sheet = page.getByRole('dialog');
  await press(sheet, 'Publish');
  await expect(sheet).toContainText('breaks a rule');
  await expect(sheet).toContainText('9A Mathematics');

  await press(sheet, 'Repair');
  await expect(page).toHaveURL('/generate');
  await expect(async () => {
    await page.goto('/versions');
    await expect(row(page, 2)).toBeVisible({ timeout: 3_000 });
  }).toPass();
  await press(page, 'Publish version 2');
  await press(sheet, 'Publish');
  await expect(row(page, 2)).toContainText('Published');
});

test('a draft is deleted from the grid on a phone, which then shows the version before', async ({
  openAs,
  school,
}) => {
  await school.published();
  const page = await openAs(
    school.admin,
    `/timetable?versionId=${await school.draft()}`,
  );
  await page.setViewportSize(PHONE);
  await press(page, 'More');
  await press(page, /^Delete draft/);
  await press(page, 'Delete');
  await expect(row(page, 1)).toBeVisible();
  await expect(row(page, 2)).toBeHidden();

  await page.getByRole('tab', { name: 'Timetable' }).click();
  await press(page, 'More');
  await expect(page.getByRole('dialog')).toContainText('Version 1');
});

test('the week on show prints by itself', async ({ openAs, school }) => {
  await school.published();
  const page = await openAs(school.admin, '/timetable?view=teacher&id=t2');
  await press(page, 'More');
  await press(page, /^Print/);
  const paper = await printed(page, 'Print 1 page');
  await expect(paper.getByRole('heading')).toHaveText(['Ben Larsen']);
  await expect(paper.getByText('English')).toHaveCount(10);
});

test('all weeks print one to a page, however long the names', async ({
  openAs,
  stack,
}) => {
  const setup = smallSchool();
  setup.subjects[0].name = 'Mathematics with Mechanics and Statistics '
    .repeat(4)
    .trim();
  setup.teachers[1].name = '王'.repeat(60);
  const school = await stack.make.school({ setup });
  await school.draft();
  const page = await openAs(school.admin, '/versions');
  await choose(page, 1, 'Print');
  const paper = await printed(page, 'Print 2 pages');
  await expect(paper.getByRole('heading')).toHaveText(['9A', '9B']);
  expect([
    await sheetsOf(paper, 'A4'),
    await sheetsOf(paper, 'Letter'),
  ]).toEqual([2, 2]);
});

test('a version downloads as CSV', async ({ openAs, school }) => {
  await school.published();
  const page = await openAs(school.admin, '/versions');
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    choose(page, 1, 'Export CSV'),
  ]);
  expect(file.suggestedFilename()).toBe('Hill School timetable, version 1.csv');
  const lines = (await readFile(await file.path(), 'utf8')).split('\r\n');
  expect(lines).toHaveLength(31);
  expect(lines[1]).toBe(
    '"Monday","P1","08:00","08:50","9A","Mathematics","Ada Okafor",,',
  );
});
