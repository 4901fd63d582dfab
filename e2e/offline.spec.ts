import { listLeave } from '@chalkweek/contract/api/leave';
import type { Page } from '@playwright/test';
import { button, test } from './support/cover';
import { expect, PHONE } from './support/fixtures';

test.use({ viewport: PHONE, serviceWorkers: 'allow' });

async function goOffline(page: Page) {
  await expect
    .poll(() =>
      page.evaluate(
        `Boolean(navigator.serviceWorker.controller && localStorage['chalkweek.replies']?.includes('timetables'))`,
      ),
    )
    .toBe(true);
  await page.context().setOffline(true);
}

/** Closes the app, empties the browser's own cache, and opens the app again. */
async function coldStart(page: Page, path: string) {
  const context = page.context();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.close();
  const reopened = await context.newPage();
  await reopened.goto(path);
  return reopened;
}

test('acceptance 10: My Timetable shows under a banner with no network, after a cold start too', async ({
  openAs,
  hill,
}) => {
  await hill.away('ada');
  await hill.assign('ben', 1);
  let page = await openAs(hill.ben);
  const ownLesson = () =>
    page.getByLabel('Monday, P1, 08:00–08:50, Mathematics, 9B');
  await expect(ownLesson()).toBeVisible();

  await goOffline(page);
  await expect(
    page.getByText('You are offline', { exact: true }),
  ).toBeVisible();
  await expect(ownLesson()).toBeVisible();

  page = await coldStart(page, '/my-timetable');
  await expect(
    page.getByText('You are offline', { exact: true }),
  ).toBeVisible();
  await expect(page.getByText(/^Last synced \d/)).toBeVisible();
  await expect(ownLesson()).toBeVisible();

  await page.getByRole('tab', { name: 'Substitutions' }).click();
  await button(page, 'Accept').click();
  await expect(
    page.getByText(/Changes can be made once you are connected/),
  ).toBeVisible();
});

test('a leave request made offline survives a restart and is sent once', async ({
  openAs,
  hill,
}) => {
  let page = await openAs(hill.ada);
  await goOffline(page);
  await page.getByRole('tab', { name: 'Leave' }).click();
  await button(page, 'Request leave').first().click();
  await page.getByLabel('First day').fill('2030-01-11');
  await page.getByRole('radio', { name: 'Some periods' }).click();
  await page.getByRole('checkbox', { name: 'F2, 09:00–09:30' }).click();
  await button(page, 'Send request').click();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  page = await coldStart(page, '/my-leave');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Fri 11 Jan 2030, F2')).toBeVisible();
  await expect(page.getByText('Waiting to send')).toBeHidden();
  expect(
    await hill.admin.call(listLeave, { params: hill.params }),
  ).toMatchObject([
    { teacherId: 'ada', status: 'requested', slotIndexes: [1] },
  ]);
});
