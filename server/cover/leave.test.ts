import {
  changeLeave,
  listLeave,
  recordLeave,
  requestLeave,
} from '@chalkweek/contract/api/leave';
import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import {
  coverSchool,
  FRIDAY,
  MONDAY,
  newsOf,
  THURSDAY,
  TUESDAY,
} from './test/coverSchool';

const server = await serverForSuite();

const times = lessons =>
  lessons.map(({ lesson: { slot } }) => `${slot.start}–${slot.end}`);
const monday = { teacherId: 'ada', startDate: MONDAY, endDate: MONDAY };
const decide = async (user, { id }, status) =>
  (await user.send(changeLeave, { params: { leaveId: id }, body: { status } }))
    .statusCode;

test('a request uncovers nothing until it is approved', async () => {
  const { ada, admin, params, missed } = await coverSchool(server);
  const request = await ada.call(requestLeave, { params, body: monday });
  expect(await admin.call(listLeave, { params })).toMatchObject([
    { status: 'requested' },
  ]);
  expect(await newsOf(admin)).toEqual(['Ada Okafor asks for leave']);
  expect(await missed()).toEqual([]);

  expect(await decide(admin, request, 'approved')).toBe(200);
  expect(await missed()).toHaveLength(4);
  expect(await newsOf(ada)).toEqual(['Your leave is approved']);
  expect(await decide(admin, request, 'rejected')).toBe(409);
});

test('rejected or cancelled leave is final, and only an admin undoes leave that has begun', async () => {
  const { ada, admin, params, away } = await coverSchool(server);
  for (const ending of ['rejected', 'cancelled']) {
    const request = await ada.call(requestLeave, { params, body: monday });
    expect(await decide(admin, request, ending)).toBe(200);
    expect(await decide(admin, request, 'approved')).toBe(409);
  }
  const begun = await away('ada', '2030-01-04', { endDate: TUESDAY });
  expect(await decide(ada, begun, 'cancelled')).toBe(409);
  expect(await decide(admin, begun, 'cancelled')).toBe(200);
});

test('a request that is sent again, even at once, is stored once', async () => {
  const { ada, ben, admin, params } = await coverSchool(server);
  const body = { ...monday, requestKey: 'k' };
  const [first, second] = await Promise.all([
    ada.call(requestLeave, { params, body }),
    ada.call(requestLeave, { params, body }),
  ]);
  expect(second).toEqual(first);
  expect(await newsOf(admin)).toHaveLength(1);
  expect(
    await ben.call(requestLeave, {
      params,
      body: { ...body, teacherId: 'ben' },
    }),
  ).toMatchObject({ teacherId: 'ben' });
});

test("part-day leave follows each date's own clock", async () => {
  const { away, missed } = await coverSchool(server);
  await away('ada', MONDAY, { endDate: TUESDAY, slotIndexes: [3, 0] });
  await away('ada', FRIDAY, { endDate: '2030-01-13', slotIndexes: [1] });
  expect(times(await missed(MONDAY))).toEqual(['08:00–08:50', '10:10–11:00']);
  expect(times(await missed(TUESDAY))).toEqual(['08:00–08:50']);
  expect(times(await missed(FRIDAY))).toEqual(['09:00–09:30']);
});

test.each([
  [
    'slotIndexes',
    /different period times/,
    { startDate: THURSDAY, endDate: FRIDAY, slotIndexes: [0] },
  ],
  [
    'slotIndexes',
    /these dates have/,
    { startDate: FRIDAY, endDate: FRIDAY, slotIndexes: [4] },
  ],
  ['slotIndexes', /these dates have/, { slotIndexes: [2] }],
  [
    'slotIndexes',
    /No published/,
    { startDate: '2030-01-12', endDate: '2030-01-12', slotIndexes: [0] },
  ],
  ['slotIndexes', /at least 1/, { slotIndexes: [] }],
  ['endDate', /before the first/, { startDate: TUESDAY }],
  ['endDate', /at most 400 days/, { endDate: '2040-01-01' }],
  ['startDate', /year/, { startDate: '0030-01-07' }],
  ['startDate', /Enter a date/, { startDate: '2030-02-30' }],
  ['teacherId', /staff list/, { teacherId: 'nobody' }],
])('leave with a bad %s is refused: %s', async (field, message, changes) => {
  const { admin, params } = await coverSchool(server);
  const response = await admin.send(recordLeave, {
    params,
    body: { ...monday, ...changes },
  });
  expect(response.json().fields[field]).toMatch(message);
  expect(await admin.call(listLeave, { params })).toEqual([]);
});

test('overlapping leave lists a lesson once, and cancelling one keeps the cover that the other needs', async () => {
  const { away, assign, cancelLeave, missed, statusOf } =
    await coverSchool(server);
  const wholeDay = await away('ada');
  await away('ada', MONDAY, { slotIndexes: [0] });
  expect(await missed()).toHaveLength(4);
  const covers = [await assign('cleo', 0), await assign('cleo', 1)];

  await cancelLeave(wholeDay);
  expect(await Promise.all(covers.map(statusOf))).toEqual([
    'proposed',
    'cancelled',
  ]);
  expect(await missed()).toHaveLength(1);
});

test('cancelling leave cancels its cover and tells the substitutes, but what is completed stays', async () => {
  const { away, assign, answer, cancelLeave, statusOf, ben, cleo } =
    await coverSchool(server);
  const leave = await away('ada');
  const covers = [await assign('cleo', 0), await assign('ben', 1)];
  await answer(cleo, covers[0], 'accepted');
  await answer(ben, covers[1], 'accepted');
  server.clock.set(`${MONDAY}T08:55:00Z`);

  await cancelLeave(leave);
  expect(await Promise.all(covers.map(statusOf))).toEqual([
    'completed',
    'cancelled',
  ]);
  expect(await newsOf(ben)).toContain('Cover cancelled: 9A Mathematics');
  expect(await newsOf(cleo)).toEqual(['Can you cover 9A Mathematics?']);
});

test("a substitute's own leave, once approved, uncovers the lessons that it touches", async () => {
  const { away, assign, missed, admin, cleo, params } =
    await coverSchool(server);
  const covered = async () =>
    (await missed()).map(each => each.substitution !== null);
  await away('ada');
  for (const nth of [0, 1, 2]) await assign('cleo', nth);
  const request = await cleo.call(requestLeave, {
    params,
    body: { ...monday, teacherId: 'cleo', slotIndexes: [1] },
  });
  expect(await covered()).toEqual([true, true, true, false]);

  await decide(admin, request, 'approved');
  expect(await covered()).toEqual([true, false, true, false]);
  await away('cleo');
  expect(await covered()).toEqual([false, false, false, false]);
  expect(await newsOf(admin)).toContain('2 substitutions were cancelled');
});
