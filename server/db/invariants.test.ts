import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { substitutions } from '../cover/tables';
import { requirements } from '../setup/tables';
import { serverForSuite } from '../test/suite';
import { loadLessons } from '../versions/lessons';
import { versions } from '../versions/tables';

const { db, make } = await serverForSuite();
const ours = await make.school();
const other = await make.emptySchool();
const [lesson, parallel] = await loadLessons(db, await ours.published());

const brokenBy = write =>
  write.then(
    () => null,
    error => error.cause.constraint,
  );

const cover = changes =>
  db.insert(substitutions).values({
    schoolId: ours.schoolId,
    lessonId: lesson.id,
    lesson: {},
    date: '2027-01-11',
    endsAt: '2027-01-11T08:50:00Z',
    absentTeacherId: 't1',
    absentTeacherName: 'Ada Okafor',
    substituteTeacherId: 't3',
    substituteTeacherName: 'Chen Wei',
    score: 50,
    ...changes,
  });

test('a school has one published version, and it has its snapshot', async () => {
  const id = await ours.draft();
  const publish = more =>
    db
      .update(versions)
      .set({ status: 'published', ...more })
      .where(eq(versions.id, id));
  const frozen = {
    startDate: '2027-01-11',
    publishedAt: '2027-01-11T00:00:00Z',
    snapshot: ours.setup,
  };
  expect(await brokenBy(publish({}))).toBe('versions_frozen_unless_draft');
  expect(await brokenBy(publish(frozen))).toBe('versions_one_published');
});

test('a lesson has one live cover a day, and a substitute is in one place', async () => {
  await cover({ status: 'declined' });
  await cover({ status: 'accepted' });
  await cover({ date: '2027-01-18', endsAt: '2027-01-18T08:50:00Z' });
  expect(await brokenBy(cover({ substituteTeacherId: 't2' }))).toBe(
    'substitutions_one_cover_a_lesson',
  );
  expect(await brokenBy(cover({ lessonId: parallel.id }))).toBe(
    'substitutions_one_place_at_a_time',
  );
});

test("no row can refer to another school's", async () => {
  const { orgId, schoolId } = other;
  expect(await brokenBy(cover({ schoolId, date: '2027-02-01' }))).toBe(
    'substitutions_lesson',
  );
  expect(
    await brokenBy(
      db
        .insert(requirements)
        .values({ ...ours.setup.requirements[0], schoolId }),
    ),
  ).toBe('requirements_class');
  expect(
    await brokenBy(
      make.user([{ role: 'teacher', orgId, schoolId, teacherId: 't1' }]),
    ),
  ).toBe('memberships_teacher');
  expect(
    await brokenBy(
      make.user([{ role: 'school_admin', orgId: ours.orgId, schoolId }]),
    ),
  ).toBe('memberships_school');
});
