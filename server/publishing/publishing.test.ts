import {
  deleteDraft,
  duplicateVersion,
  publishVersion,
} from '@chalkweek/contract/api/publishing';
import { listNotifications } from '@chalkweek/contract/api/notifications';
import { getVersion, listLessons } from '@chalkweek/contract/api/versions';
import { expect, test } from 'vitest';
import {
  coverLessons,
  coverSchool,
  FRIDAY,
  MONDAY,
  TUESDAY,
} from '../cover/test/coverSchool';
import { changeSetup } from '../setup/changeSetup';
import { smallSchool, smallTimetable } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';
import { on, statusesOf } from './test/shorthand';

const server = await serverForSuite();
const { clock, db, make } = server;

const editFirstTeacher = ({ schoolId }, changes) =>
  db.transaction(tx =>
    changeSetup(tx, schoolId, school => {
      Object.assign(school.teachers[0], changes);
      return school;
    }),
  );
const withoutIds = lessons => lessons.map(lesson => ({ ...lesson, id: null }));

test("a school's lessons are those of its published version", async () => {
  const { admin, params, draft, published } = await make.school();
  await draft(smallTimetable(1));
  expect(await admin.call(listLessons, { params })).toEqual([]);

  const versionId = await published();
  const { lessons } = await admin.call(getVersion, { params: { versionId } });
  expect(await admin.call(listLessons, { params })).toEqual(lessons);
});

test('acceptance 07: publishing archives the last version and notifies every teacher', async () => {
  clock.set('2030-01-10T09:00:00Z');
  const school = await make.school();
  const stranger = (await make.school()).teacher;
  const teachers = [
    school.teacher,
    await school.teacherUser('t2'),
    await school.teacherUser('t3'),
  ];
  await school.published();
  const second = await school.draft(smallTimetable(1));

  expect(
    await school.admin.call(
      publishVersion,
      on(second, { note: ' Spring term ', startDate: '2030-01-14' }),
    ),
  ).toMatchObject({
    number: 2,
    note: 'Spring term',
    startDate: '2030-01-14',
    publishedAt: '2030-01-10T09:00:00.000Z',
  });

  expect(await statusesOf(school)).toEqual(['archived', 'published']);
  for (const teacher of teachers) {
    expect(await teacher.call(listNotifications)).toMatchObject([
      {
        type: 'publish',
        refId: second,
        read: false,
        body: 'It starts on Mon 14 Jan 2030. Spring term',
      },
    ]);
  }
  expect(await stranger.call(listNotifications)).toEqual([]);
});

test("a version starts on the school's today by default, and neither before it nor years later", async () => {
  clock.set('2030-01-10T12:00:00Z');
  const { admin, draft } = await make.school({
    setup: { ...smallSchool(), timezone: 'Pacific/Auckland' },
  });
  const id = await draft();
  for (const startDate of ['2030-01-10', '2031-01-13', '2030-02-30']) {
    const refusal = await admin.send(publishVersion, on(id, { startDate }));
    expect([refusal.statusCode, Object.keys(refusal.json().fields)]).toEqual([
      422,
      ['startDate'],
    ]);
  }
  expect((await admin.call(publishVersion, on(id))).startDate).toBe(
    '2030-01-11',
  );
});

test("a draft that breaks today's set-up is refused with the list, and nothing changes", async () => {
  const school = await make.school();
  await school.published();
  const id = await school.draft(smallTimetable().slice(0, -1));
  await editFirstTeacher(school, {
    unavailable: [{ weekday: 1, slotIndex: 0 }],
  });

  const refusal = await school.admin.send(publishVersion, on(id));
  expect(refusal.statusCode).toBe(422);
  expect(refusal.json()).toEqual({
    reason: 'This timetable breaks 2 rules, so it cannot be published.',
    problems: [
      expect.stringMatching(/Ada Okafor.*Monday, P1/),
      expect.stringContaining('9B Science'),
    ],
  });
  expect(await statusesOf(school)).toEqual(['published', 'draft']);
  expect(await school.teacher.call(listNotifications)).toEqual([]);
});

test('a timetable with no lessons is refused', async () => {
  const { admin, draft } = await make.school({
    setup: { ...smallSchool(), requirements: [] },
  });
  const refusal = await admin.send(publishVersion, on(await draft([])));
  expect(refusal.json().reason).toBe(
    'This timetable has no lessons to publish.',
  );
});

test('publishing freezes names, and a duplicate takes up those of today with its locks', async () => {
  const school = await make.school();
  const { admin } = school;
  const [first, ...rest] = smallTimetable();
  const id = await school.draft([{ ...first, locked: true }, ...rest]);
  await admin.call(publishVersion, on(id));
  const frozen = await admin.call(getVersion, on(id));
  await editFirstTeacher(school, { name: 'Ada Mensah' });

  const copy = await admin.call(
    getVersion,
    on((await admin.call(duplicateVersion, on(id))).id),
  );
  expect(copy).toMatchObject({
    number: 2,
    status: 'draft',
    note: 'Copy of version 1',
    startDate: null,
  });
  expect(copy.school.teachers[0].name).toBe('Ada Mensah');
  expect(withoutIds(copy.lessons)).toEqual(withoutIds(frozen.lessons));
  expect(copy.lessons.filter(({ locked }) => locked)).toHaveLength(1);
  expect(await admin.call(getVersion, on(id))).toEqual(frozen);
});

test('an archived version is published again as a copy, if it still fits', async () => {
  const school = await make.school();
  const first = await school.published();
  await school.published(smallTimetable(1), '2020-02-03');
  const archived = await school.admin.call(getVersion, on(first));

  const { id } = await school.admin.call(publishVersion, on(first));
  const { lessons } = await school.admin.call(getVersion, on(id));
  expect(withoutIds(lessons)).toEqual(withoutIds(archived.lessons));
  expect(await school.admin.call(getVersion, on(first))).toEqual(archived);

  await editFirstTeacher(school, { maxPeriodsPerWeek: 9 });
  expect((await school.admin.send(publishVersion, on(first))).statusCode).toBe(
    422,
  );
  expect(await statusesOf(school)).toEqual([
    'archived',
    'archived',
    'published',
  ]);
});

test('only a draft can be deleted', async () => {
  const school = await make.school();
  const ids = [
    await school.published(),
    await school.published(),
    await school.draft(),
  ];
  const answers = await Promise.all(
    ids.map(id => school.admin.send(deleteDraft, on(id))),
  );
  expect(answers.map(({ statusCode }) => statusCode)).toEqual([409, 409, 204]);
  expect(await statusesOf(school)).toEqual(['archived', 'published']);
});

test('cover stays before the start date, and from then on only where its lesson is unchanged', async () => {
  const school = await coverSchool(server);
  await school.away('ada', MONDAY, { endDate: FRIDAY });
  const covers = [
    await school.assign('cleo', 0, MONDAY),
    await school.assign('cleo', 0, TUESDAY),
    await school.assign('cleo', 0, FRIDAY),
  ];
  const moved = coverLessons().map(lesson =>
    ['ada-1.0', 'ada-2.0'].includes(lesson.requirementId)
      ? { ...lesson, slotIndex: 5 }
      : lesson,
  );

  await school.admin.call(
    publishVersion,
    on(await school.draft(moved), { startDate: TUESDAY }),
  );
  expect(await Promise.all(covers.map(school.statusOf))).toEqual([
    'proposed',
    'cancelled',
    'proposed',
  ]);
});

test("the version published last holds, even if its server's clock is behind", async () => {
  const school = await coverSchool(server);
  const { admin, draft } = school;
  await school.away('ada', TUESDAY);
  await admin.call(publishVersion, on(await draft(coverLessons())));
  expect(await school.missed(TUESDAY)).toHaveLength(1);

  clock.advance({ seconds: -5 });
  const freeTuesday = coverLessons().map(lesson =>
    lesson.requirementId === 'ada-2.0' ? { ...lesson, weekday: 3 } : lesson,
  );
  await admin.call(publishVersion, on(await draft(freeTuesday)));
  expect(await school.missed(TUESDAY)).toEqual([]);
});
