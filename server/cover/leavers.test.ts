import { getJob, startGeneration } from '@chalkweek/contract/api/generation';
import {
  changeLeave,
  getLeave,
  listLeave,
  requestLeave,
} from '@chalkweek/contract/api/leave';
import { getOverview } from '@chalkweek/contract/api/overview';
import { publishVersion } from '@chalkweek/contract/api/publishing';
import { getSchedule } from '@chalkweek/contract/api/schedule';
import { getVersion } from '@chalkweek/contract/api/versions';
import { expect, onTestFinished, test } from 'vitest';
import { editing } from '../setup/test/editing';
import { smallSchool, smallTimetable } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';
import { startWorker } from '../worker';
import {
  coverSchool,
  FRIDAY,
  MONDAY,
  THURSDAY,
  TUESDAY,
} from './test/coverSchool';

const server = await serverForSuite();
const { clock, make } = server;

test("a leaver's lessons go to a newcomer in mid-term, and then the leaver can be deleted", async () => {
  onTestFinished((await startWorker(server.services)).stop);
  clock.set(`${MONDAY}T07:30:00Z`);
  const setup = smallSchool();
  delete setup.requirements.find(({ id }) => id === '9b-maths').teacherId;
  const { admin, params, published, add, edit, remove } = editing(
    await make.school({ setup }),
  );
  const before = smallTimetable().map(lesson => ({ ...lesson, locked: true }));
  const from = { mode: 'repair', versionId: await published(before) };

  const newcomer = { ...setup.teachers[0], name: 'Nia Brandt' };
  const { id: teacherId } = (await add('teachers', newcomer)).json();
  await edit('requirements', '9a-maths', { teacherId });
  await edit('teachers', 't1', { subjectIds: [], maxPeriodsPerWeek: 0 });
  const { id } = await admin.call(startGeneration, { params, body: { from } });
  const job = () => admin.call(getJob, { params: { jobId: id } });
  await expect.poll(job).toMatchObject({ progress: 100 });
  expect(await job()).toMatchObject({ status: 'succeeded', causes: [] });
  const draft = { params: { versionId: (await job()).versionId } };
  await admin.call(publishVersion, { ...draft, body: { startDate: TUESDAY } });

  expect((await admin.call(getVersion, draft)).lessons).toEqual(
    expect.arrayContaining(
      before.map(lesson =>
        expect.objectContaining(
          lesson.teacherId === 't1' ? { ...lesson, teacherId } : lesson,
        ),
      ),
    ),
  );
  expect((await remove('teachers', 't1')).statusCode).toBe(422);
  clock.advance({ days: 1 });
  expect((await remove('teachers', 't1')).statusCode).toBe(204);
});

test('a deleted teacher is no longer away or waiting for an answer, and past days stay', async () => {
  const school = await coverSchool(server);
  const { admin, params, away, cleo } = school;
  await away('cleo', MONDAY, { endDate: TUESDAY });
  await away('cleo', THURSDAY);
  await cleo.call(requestLeave, {
    params,
    body: { teacherId: 'cleo', startDate: FRIDAY, endDate: FRIDAY },
  });
  const colleagues = await away('dev', FRIDAY);
  clock.advance({ days: 1 });
  await editing(school).remove('teachers', 'cleo');

  expect(await admin.call(getOverview, { params })).toMatchObject({
    onLeaveToday: 0,
    leaveRequests: 0,
  });
  expect(await admin.call(listLeave, { params })).toEqual([colleagues]);
  expect(
    await admin.call(listLeave, { params, query: { teacherId: 'cleo' } }),
  ).toMatchObject([
    { status: 'cancelled' },
    { status: 'cancelled' },
    { status: 'approved', startDate: MONDAY, endDate: MONDAY },
  ]);
});

test("whoever takes over a teacher's row does not read why the last holder was away", async () => {
  const school = await coverSchool(server);
  const { admin, params, away } = school;
  const { id: leaveId } = await away('ada', FRIDAY, { reason: 'Surgery' });
  await editing(school).edit('teachers', 'ada', { email: 'nia@example.org' });
  await editing(school).edit('teachers', 'ada', { email: undefined });
  const nia = await school.teacherUser('ada');
  await away('ada', TUESDAY, { reason: 'Moving house' });

  const leave = { params: { leaveId } };
  const cancel = updatedAt =>
    nia.send(changeLeave, {
      ...leave,
      body: { status: 'cancelled', updatedAt },
    });
  const answers = [
    await nia.send(getSchedule, { params: { ...params, teacherId: 'ada' } }),
    await nia.send(getLeave, leave),
    await cancel('2020-01-01T00:00:00Z'),
    await cancel(),
  ];
  for (const { body } of answers) {
    expect(body).toContain(leaveId);
    expect(body).not.toContain('Surgery');
  }
  expect(answers[0].body).toContain('Moving house');
  expect((await admin.call(getLeave, leave)).reason).toBe('Surgery');
});

test('a shared browser is told to keep no reply on its disk', async () => {
  const { admin, params } = await coverSchool(server);
  const { headers } = await admin.send(listLeave, { params });
  expect(headers['cache-control']).toBe('no-store');
});
