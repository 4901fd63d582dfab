import { closeDates, reopenDates } from '@chalkweek/contract/api/cover';
import { requestLeave } from '@chalkweek/contract/api/leave';
import { markRead } from '@chalkweek/contract/api/notifications';
import { getSchedule } from '@chalkweek/contract/api/schedule';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForSuite } from '../test/suite';
import {
  coverLessons,
  coverSchool,
  FRIDAY,
  MONDAY,
  TUESDAY,
} from './test/coverSchool';

const server = await serverForSuite();

const poll = (school, teacherId, etag) =>
  school[teacherId].send(getSchedule, {
    params: { ...school.params, teacherId },
    headers: etag && { 'if-none-match': etag },
  });

test("a teacher gets their own lessons and duties, and nobody else's reason", async () => {
  const school = await coverSchool(server);
  await school.away('ada', FRIDAY, { reason: 'Migraine' });
  await school.answer(
    school.ben,
    await school.assign('ben', 1, FRIDAY),
    'accepted',
  );

  const ben = await poll(school, 'ben');
  expect(ben.body).not.toContain('Migraine');
  expect(ben.json().timetables[0].lessons).toHaveLength(2);
  expect(ben.json()).toMatchObject({
    today: MONDAY,
    unread: 1,
    duties: [
      {
        date: FRIDAY,
        absentTeacherName: 'Ada Okafor',
        lesson: {
          className: '9A',
          roomName: 'Room 4',
          slot: { start: '09:00', end: '09:30' },
        },
      },
    ],
  });
  expect((await poll(school, 'ada')).json()).toMatchObject({
    leave: [{ reason: 'Migraine' }],
    standIns: [{ date: FRIDAY, substituteTeacherName: 'Ben Larsen' }],
  });
});

test("a poll that finds nothing new is a 304 of two queries, whatever others' news", async () => {
  const school = await coverSchool(server);
  const { etag } = (await poll(school, 'ben')).headers;
  await school.away('ada');
  await school.assign('cleo', 0);

  const query = vi.spyOn(server.db.$client, 'query');
  onTestFinished(() => query.mockRestore());
  expect(await poll(school, 'ben', etag)).toMatchObject({
    statusCode: 304,
    body: '',
  });
  expect(query).toHaveBeenCalledTimes(2);
});

test('the tag changes whenever the schedule does', async () => {
  const school = await coverSchool(server);
  const { admin, ben, params } = school;
  const friday = { startDate: FRIDAY, endDate: FRIDAY };
  let leave, cover, second;
  const steps = [
    async () => (leave = await school.away('ada')),
    async () => (cover = await school.assign('ben', 1)),
    () => school.answer(ben, cover, 'accepted'),
    () => server.clock.set(`${MONDAY}T09:50:00Z`),
    async () => (second = await school.assign('ben', 2)),
    () => school.answer(ben, second, 'accepted'),
    () => school.cancelLeave(leave),
    () =>
      ben.call(requestLeave, { params, body: { ...friday, teacherId: 'ben' } }),
    () => admin.call(closeDates, { params, body: friday }),
    () => admin.call(reopenDates, { params, query: friday }),
    () => school.published(coverLessons(), FRIDAY),
    () => server.clock.set(`${TUESDAY}T00:00:00Z`),
  ];

  const pollBoth = async () => {
    // With all read, the bell's count cannot be what changes the tag.
    for (const user of [school.ada, ben])
      await user.call(markRead, { body: {} });
    return [await poll(school, 'ada'), await poll(school, 'ben')];
  };
  let before = await pollBoth();
  for (const step of steps) {
    await step();
    const after = await pollBoth();
    const changed = [0, 1].filter(at => after[at].body !== before[at].body);
    expect(changed, String(step)).not.toEqual([]);
    for (const at of changed)
      expect(after[at].headers.etag, String(step)).not.toBe(
        before[at].headers.etag,
      );
    before = after;
  }
});
