import { getCoverDay } from '@chalkweek/contract/api/cover';
import { firstWeekday } from '@chalkweek/contract/calendar';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForSuite } from '../test/suite';
import {
  coverLessons,
  coverSchool,
  coverSetup,
  THURSDAY,
} from './test/coverSchool';

const server = await serverForSuite();
const { clock } = server;

/** The cover school with Friday's lessons on Sunday, and Tuesday's on Thursday. */
function sundayToThursday(timezone) {
  const moved = weekday => ({ 5: 7, 2: 4, 4: 2 })[weekday] ?? weekday;
  const move = row => ({ ...row, weekday: moved(row.weekday) });
  const setup = coverSetup();
  return coverSchool(server, {
    setup: {
      ...setup,
      timezone,
      weekDays: [1, 2, 3, 4, 7],
      dayAssignments: setup.dayAssignments.map(move),
    },
    lessons: coverLessons().map(move),
  });
}

test.each([
  // Ada's first lesson on Sunday ends at 09:00, and the clocks change that night.
  ['Europe/London', '2030-03-31', '2030-03-31T00:00Z', '2030-03-31T08:00Z'],
  ['Europe/London', '2030-10-27', '2030-10-26T23:00Z', '2030-10-27T09:00Z'],
  ['Pacific/Auckland', '2030-04-07', '2030-04-06T11:00Z', '2030-04-06T21:00Z'],
  [
    'America/Los_Angeles',
    '2030-03-10',
    '2030-03-10T08:00Z',
    '2030-03-10T16:00Z',
  ],
])(
  'in %s, %s begins at %s and its lesson ends at %s',
  async (zone, date, midnight, end) => {
    vi.stubEnv('TZ', 'Pacific/Kiritimati');
    onTestFinished(() => vi.unstubAllEnvs());
    const { away, assign, answer, statusOf, admin, cleo, params } =
      await sundayToThursday(zone);
    await away('ada', date);
    const cover = await assign('cleo', 0, date);
    await answer(cleo, cover, 'accepted');

    const seen = [];
    for (const instant of [midnight, end]) {
      for (const seconds of [-1, 0]) {
        clock.set(instant);
        clock.advance({ seconds });
        const { today } = await admin.call(getCoverDay, { params });
        seen.push([today === date, await statusOf(cover)]);
      }
    }
    expect(seen).toEqual([
      [false, 'accepted'],
      [true, 'active'],
      [true, 'active'],
      [true, 'completed'],
    ]);
  },
);

test('where Sunday is a school day, it begins the week', async () => {
  const { away, assign, suggest } = await sundayToThursday('Asia/Riyadh');
  const [sunday, nextMonday] = ['2030-01-13', '2030-01-14'];
  await away('ada', THURSDAY, { endDate: nextMonday });
  await assign('cleo', 0, sunday);
  const coversBy = async date =>
    (await suggest(0, date)).find(each => each.teacherId === 'cleo')
      .coversThisWeek;
  expect([await coversBy(THURSDAY), await coversBy(nextMonday)]).toEqual([
    0, 1,
  ]);
});

test.each([
  [[1, 2, 3, 4, 5], 1],
  [[2, 4], 1],
  [[1, 2, 3, 4, 7], 7],
  [[1, 2, 3, 6, 7], 6],
  [[1, 2, 3, 4, 5, 6, 7], 1],
  [[], 1],
])('school days %j begin their week on day %i', (weekDays, first) => {
  expect(firstWeekday(weekDays)).toBe(first);
});
