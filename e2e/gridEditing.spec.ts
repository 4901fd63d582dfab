import { editDraft } from '@chalkweek/contract/api/edits';
import { getVersion } from '@chalkweek/contract/api/versions';
import type { Page } from '@playwright/test';
import { smallSchool, smallTimetable } from '../server/test/smallSchool';
import { seriousFaults } from './support/accessibility';
import { expect, PHONE, test } from './support/fixtures';
import { carry, centreOf, drag, period } from './support/grid';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

test('acceptance 06: a lesson dragged to where its teacher is busy is refused, with the reason', async ({
  school,
  openAs,
}) => {
  const params = { versionId: await school.draft() };
  const before = await school.admin.call(getVersion, { params });
  const page = await openAs(school.admin, '/timetable');

  await carry(period(page, 'Monday, P1'), period(page, 'Monday, P2'));
  await expect(page.getByTestId('drag-ghost')).toContainText('Mathematics');
  await expect(period(page, 'Monday, P4')).toHaveAccessibleName(
    /Can go here, but the score gets worse/,
  );
  await page.mouse.up();

  await expect(page.getByRole('alert')).toContainText(
    'Ada Okafor already teaches 9B Mathematics on Monday, P2, 09:00–09:50',
  );
  await expect(period(page, 'Monday, P1')).toContainText('Mathematics');
  expect(await school.admin.call(getVersion, { params })).toEqual(before);
  expect(await seriousFaults(page)).toEqual([]);

  await press(page, /^Make \d moves$/);
  await expect(period(page, 'Monday, P2')).toContainText('Mathematics');
  await expect(page.getByRole('button', { name: /No clashes/ })).toBeVisible();
});

test('moves by drag, tap and key are saved, and undone in turn', async ({
  school,
  openAs,
}) => {
  const params = { versionId: await school.draft() };
  const page = await openAs(school.admin, '/timetable');
  async function expectMathsIn(number: number) {
    await expect(period(page, `Monday, P${number}`)).toContainText(
      'Mathematics',
    );
    await expect
      .poll(
        async () => (await school.admin.call(getVersion, { params })).lessons,
      )
      .toContainEqual(
        expect.objectContaining({
          ...smallTimetable()[0],
          slotIndex: number - 1,
        }),
      );
  }

  await drag(period(page, 'Monday, P1'), period(page, 'Monday, P4'));
  await expectMathsIn(4);
  await period(page, 'Monday, P4').click();
  await period(page, 'Monday, P5').click();
  await expectMathsIn(5);
  for (const key of ['Enter', 'ArrowDown', 'Enter'])
    await page.keyboard.press(key);
  await expectMathsIn(6);
  await page.keyboard.press('Control+z');
  await expectMathsIn(5);
  await press(page, 'Undo');
  await expectMathsIn(4);
});

test('on a phone, a finger holds a lesson and drags it', async ({
  school,
  openAs,
}) => {
  await school.draft();
  const page = await openAs(school.admin, '/timetable');
  await page.setViewportSize({ ...PHONE, height: 700 });
  await page.getByRole('radio', { name: 'Tuesday' }).click();
  const from = await centreOf(period(page, 'Tuesday, P1'));
  const to = await centreOf(period(page, 'Tuesday, P4'));
  const screen = await page.context().newCDPSession(page);

  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [from],
  });
  await expect(page.getByTestId('drag-ghost')).toContainText('Mathematics');
  for (const y of [from.y + 30, to.y - 30, to.y]) {
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: to.x, y }],
    });
  }
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(period(page, 'Tuesday, P4')).toContainText('Mathematics');
});

test('a broken lesson is marked, parked in the tray and dragged back in', async ({
  stack,
  openAs,
}) => {
  const setup = smallSchool();
  setup.teachers[0].unavailable = [{ weekday: 1, slotIndex: 0 }];
  const school = await stack.make.school({ setup });
  await school.draft();
  const page = await openAs(school.admin, '/timetable');
  const tray = page.getByRole('group', { name: 'To place' });

  await expect(period(page, 'Monday, P1')).toHaveAccessibleName(
    /Ada Okafor is unavailable/,
  );
  await period(page, 'Monday, P1').click();
  await press(page, 'Park');
  await drag(tray.getByText('9A Mathematics'), period(page, 'Monday, P4'));
  await expect(period(page, 'Monday, P4')).toContainText('Mathematics');
  await expect(tray).toBeHidden();
  await expect(page.getByRole('button', { name: /No clashes/ })).toBeVisible();
});

test('a lesson gets another room and teacher, and once locked it stays', async ({
  stack,
  openAs,
}) => {
  const setup = smallSchool();
  setup.rooms.push({ id: 'annexe', name: 'Annexe' });
  setup.requirements[2].roomIds = ['lab', 'annexe'];
  setup.teachers.push({ ...setup.teachers[2], id: 't4', name: 'Dev Rao' });
  const school = await stack.make.school({ setup });
  await school.draft();
  const page = await openAs(school.admin, '/timetable');

  await period(page, 'Monday, P3').click();
  await press(page, 'Teacher & room');
  await press(page, 'Room: Laboratory');
  await page.getByRole('radio', { name: 'Annexe' }).click();
  await press(page, 'Teacher: Chen Wei');
  await page.getByRole('radio', { name: 'Dev Rao' }).click();
  await press(page, 'Close');
  await expect(period(page, 'Monday, P3')).toContainText('Dev Rao · Annexe');
  await expect(period(page, 'Friday, P3')).toContainText(
    'Dev Rao · Laboratory',
  );

  await press(page, 'Lock');
  await expect(period(page, 'Monday, P3')).toHaveAccessibleName(/Locked/);
  await drag(period(page, 'Monday, P3'), period(page, 'Monday, P5'));
  await expect(page.getByRole('alert')).toContainText(
    '9A Science on Monday P3 is locked',
  );
});

test("a move that clashes with a colleague's is taken back, with the reason", async ({
  school,
  openAs,
}) => {
  const params = { versionId: await school.draft() };
  const page = await openAs(school.admin, '/timetable');
  const theirs = smallTimetable().find(
    lesson => lesson.requirementId === '9b-maths',
  )!;
  await page.route('**/edits', async route => {
    await school.admin.call(editDraft, {
      params,
      body: { removed: [theirs], added: [{ ...theirs, slotIndex: 3 }] },
    });
    await route.continue();
  });

  await drag(period(page, 'Monday, P1'), period(page, 'Monday, P4'));
  await expect(
    page.getByText('Ada Okafor already teaches 9B Mathematics on Monday, P4'),
  ).toBeVisible();
  await expect(period(page, 'Monday, P1')).toContainText('Mathematics');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
