import { getSchedule } from '@chalkweek/contract/api/schedule';
import { listVersions } from '@chalkweek/contract/api/versions';
import { coverLessons, FRIDAY } from '../server/cover/test/coverSchool';
import { seriousFaults } from './support/accessibility';
import { bell, button, test } from './support/cover';
import { expect, PHONE } from './support/fixtures';

test('acceptance 07: publishing archives the last version and notifies teachers', async ({
  openAs,
  hill,
}) => {
  await hill.draft(coverLessons());
  const admin = await openAs(hill.admin, '/versions');
  await button(admin, /^Publish/).click();
  await button(admin.getByRole('dialog'), 'Publish').click();
  await expect(admin.getByText('Archived', { exact: true })).toBeVisible();
  expect(
    await hill.admin.call(listVersions, { params: hill.params }),
  ).toMatchObject([
    { number: 2, status: 'published' },
    { number: 1, status: 'archived' },
  ]);

  const teacher = await openAs(hill.ben, '/my-leave');
  await bell(teacher, 1).click();
  await button(teacher, /timetable.*New/i).click();
  await expect(teacher).toHaveURL('/my-timetable');
  await expect(bell(teacher, 0)).toBeVisible();
});

test('acceptance 08: approved leave lists four lessons, and free subject teachers come first', async ({
  openAs,
  hill,
}) => {
  const ada = await openAs(hill.ada, '/my-leave');
  await button(ada, 'Request leave').first().click();
  await ada.getByRole('textbox', { name: 'Reason' }).fill('Dentist');
  await button(ada, 'Send request').click();
  await expect(ada.getByText('Requested')).toBeVisible();

  const admin = await openAs(hill.admin, '/cover');
  await button(admin, 'Review').click();
  await expect(admin.getByText('Leave · Dentist')).toBeVisible();
  await button(admin, 'Approve').click();
  await expect(admin.getByText('No requests are waiting.')).toBeVisible();
  await admin.getByRole('radio', { name: 'By day' }).click();
  await expect(button(admin, /^Suggest/)).toHaveCount(4);
  expect(await seriousFaults(admin)).toEqual([]);

  // Ben teaches in P1, and Fay in P2.
  await button(admin, /^Suggest.*P1$/).click();
  await expect(button(admin, /^Assign/)).toHaveText([/^Cleo/, /^Dev/, /^Fay/]);
  await admin.keyboard.press('Escape');
  await button(admin, /^Suggest.*P2$/).click();
  await expect(button(admin, /^Assign/)).toHaveText([
    /^Ben Larsen2 of 8 periods · 0 covers this week.*Teaches Mathematics92.5/,
    /^Cleo/,
    /^Dev/,
  ]);
});

test('acceptance 09: a decline uncovers the lesson and notifies the admin', async ({
  openAs,
  hill,
  stack,
}) => {
  await hill.away('ada', FRIDAY);
  await hill.assign('ben', 0, FRIDAY);
  const [link] = (await stack.smtp.next(hill.ben.email)).links;
  const ben = await openAs(hill.ben, link);
  await expect(ben.getByText('Fri 11 Jan 2030 · F1 · Room 4')).toBeVisible();
  await button(ben, 'Decline').click();
  await button(ben.getByLabel('Decline this substitution?'), 'Decline').click();
  await expect(ben.getByText('Declined', { exact: true })).toBeVisible();

  const admin = await openAs(hill.admin);
  await bell(admin, 1).click();
  await button(admin, /Ben Larsen declined cover/).click();
  await expect(admin.getByText('Declined by Ben Larsen')).toBeVisible();
  await expect(button(admin, /^Suggest/)).toHaveCount(2);
});

test("acceptance 11: a teacher cannot open another teacher's schedule", async ({
  openAs,
  hill,
}) => {
  const ben = await openAs(hill.ben);
  await expect(bell(ben, 0)).toBeVisible();
  for (const path of ['/teachers/ada', '/timetable?view=teacher&id=ada']) {
    await ben.goto(path);
    await expect(
      ben.getByRole('heading', { name: 'Access denied' }).first(),
    ).toBeVisible();
    await expect(ben.getByText('Room 4')).toHaveCount(0);
  }
  const params = { ...hill.params, teacherId: 'ada' };
  expect((await hill.ben.send(getSchedule, { params })).statusCode).toBe(403);
});

test('leave recorded from Teacher Detail is listed there, and needs no cover on a closed date', async ({
  openAs,
  hill,
}) => {
  const admin = await openAs(hill.admin, '/teachers/ada');
  await button(admin, 'Record leave').click();
  await admin.getByRole('textbox', { name: 'Reason' }).fill('Course');
  await button(admin, 'Save').click();
  await expect(button(admin, /^Suggest/)).toHaveCount(4);

  await admin.getByRole('radio', { name: 'Leave' }).click();
  await button(admin, 'Add dates').click();
  await button(admin, 'Save').click();
  await expect(button(admin, 'Reopen Mon 7 Jan 2030')).toBeVisible();
  await admin.getByRole('radio', { name: 'By day' }).click();
  await expect(admin.getByText('The school is closed')).toBeVisible();
  await expect(button(admin, /^Suggest/)).toHaveCount(0);

  await admin.goto('/teachers/ada');
  await expect(admin.getByText('Leave · Course')).toBeVisible();
});

test.describe('on phones in another time zone', () => {
  test.use({ viewport: PHONE, timezoneId: 'Pacific/Honolulu' });

  test("cover arranged from the Dashboard reaches the substitute's open app in one poll", async ({
    openAs,
    hill,
  }) => {
    const ben = await openAs(hill.ben, '/api/health');
    await ben.clock.install();
    await ben.goto('/');
    await expect(ben.getByText('Today, 7 Jan')).toBeVisible();
    await ben.clock.pauseAt(Date.now() + 60_000);

    const admin = await openAs(hill.admin);
    await admin.getByRole('link', { name: 'Record leave' }).click();
    await button(admin, /^Teacher/).click();
    await admin.getByText('Ada Okafor').click();
    await button(admin, 'Save').click();
    await button(admin, /^Suggest.*P2$/).click();
    await button(admin, /^Assign Ben/).click();
    await expect(admin.getByText('Proposed, no answer yet')).toBeVisible();
    await admin.getByRole('tab', { name: 'Dashboard' }).click();
    await expect(
      admin.getByRole('link', { name: /^1 .*leave today/i }),
    ).toBeVisible();
    await expect(admin.getByRole('link', { name: /^3 Open/ })).toBeVisible();

    const polled = ben.waitForResponse(
      async response =>
        response.url().endsWith('/schedule') &&
        response.status() === 200 &&
        (await response.json()).duties.length === 1,
    );
    await ben.clock.runFor(15_000);
    await polled;
    await ben.clock.resume();
    await button(ben, /P2.*9A, Room 4, Asked to cover for Ada Okafor/).click();
    await button(ben, 'Accept').click();
    await expect(ben.getByText('Active', { exact: true })).toBeVisible();
    await ben.getByRole('tab', { name: 'Timetable' }).click();
    await expect(ben.getByText('Covering for Ada Okafor')).toBeVisible();
    expect(await seriousFaults(ben)).toEqual([]);
  });
});
