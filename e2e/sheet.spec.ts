import { changeSetup } from '../server/setup/changeSetup';
import { workbookOf } from '../server/sheet/test/files';
import { smallSchool } from '../server/test/smallSchool';
import { seriousFaults } from './support/accessibility';
import { download, upload } from './support/files';
import { expect, test } from './support/fixtures';

test('the sample sheet is previewed, imported once, and runs to a draft', async ({
  stack,
  openAs,
}) => {
  const { admin, schoolId } = await stack.make.emptySchool();
  const { templates, dayAssignments } = smallSchool();
  await stack.db.transaction(tx =>
    changeSetup(tx, schoolId, school => ({
      ...school,
      templates,
      dayAssignments,
    })),
  );
  const page = await openAs(admin, '/generate');
  const dialog = page.getByRole('dialog');
  const button = (name: string) =>
    dialog.getByRole('button', { name, exact: true });

  await page.getByRole('link', { name: 'Import a spreadsheet' }).click();
  const sample = await download(button('Download a sample'));

  const rows = [
    ['Class', 'Subject', 'Periods'],
    ['9A', 'Art', 'two'],
  ];
  await upload(button('Choose a file'), 'faulty.xlsx', workbookOf({ rows }));
  await expect(dialog).toContainText('Row 2, column C (Periods)');
  await expect(button('Import')).toBeHidden();

  await upload(button('Choose another file'), 'sample.csv', sample);
  await expect(dialog).toContainText('3 new teachers');
  await expect(dialog).toContainText(
    '4 periods a week · at most 2 a day · 1 double · Chen Wei · Lab 1 or Lab 2',
  );
  expect(await seriousFaults(page)).toEqual([]);
  await button('Import').click();
  await button('Go to Generate').click();
  await page.getByRole('button', { name: 'Run', exact: true }).click();
  await expect(
    page.getByRole('heading', { name: 'Draft 1 is ready' }),
  ).toBeVisible();

  await page.goto('/constraints?action=import');
  await upload(button('Choose a file'), 'sample.csv', sample);
  await expect(dialog).toContainText('The school already matches this file.');
});
