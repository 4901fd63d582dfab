import { getVersion } from '@chalkweek/contract/api/versions';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { lockSchool } from '../organisations/lockSchool';
import { serverForSuite } from '../test/suite';
import { changeSetup } from './changeSetup';
import { loadSchool, SETUP_LISTS } from './loadSchool';
import { teachers } from './tables';

const { db, make } = await serverForSuite();

const edit = (schoolId, change) =>
  db.transaction(tx =>
    changeSetup(tx, schoolId, school => {
      change(school);
      return school;
    }),
  );
const revisionOf = async schoolId =>
  (await db.transaction(tx => lockSchool(tx, schoolId))).setupRevision;
const teacherRows = schoolId =>
  db
    .select()
    .from(teachers)
    .where(eq(teachers.schoolId, schoolId))
    .orderBy(teachers.id);

test('writes only the rows that differ, and keeps their places', async () => {
  const { schoolId } = await make.school();
  const before = await teacherRows(schoolId);
  const saved = await edit(
    schoolId,
    school => delete school.teachers[0].subjectIds,
  );
  const after = await teacherRows(schoolId);
  expect(after[0].updatedAt > before[0].updatedAt).toBe(true);
  expect(after[0].subjectIds).toBeNull();
  expect(after.slice(1)).toEqual(before.slice(1));
  expect(await loadSchool(db, schoolId)).toStrictEqual(saved);
});

test('a change that changes nothing leaves the revision alone', async () => {
  const { schoolId } = await make.school();
  await edit(schoolId, school => (school.teachers[0].email = undefined));
  expect(await revisionOf(schoolId)).toBe(1);
});

test('changes made at once are all kept, and each is counted', async () => {
  const { schoolId } = await make.school();
  await Promise.all(
    Array.from({ length: 12 }, () =>
      edit(schoolId, school => school.teachers[0].maxPeriodsPerWeek++),
    ),
  );
  expect((await loadSchool(db, schoolId)).teachers[0].maxPeriodsPerWeek).toBe(
    32,
  );
  expect(await revisionOf(schoolId)).toBe(13);
});

test("with the whole set-up deleted, a published version is unchanged and a draft meets today's", async () => {
  const { schoolId, admin, draft, published } = await make.school();
  const read = versionId => admin.call(getVersion, { params: { versionId } });
  const frozen = await read(await published());
  const open = await read(await draft());
  await edit(schoolId, school =>
    SETUP_LISTS.forEach(list => (school[list] = [])),
  );
  expect(await read(frozen.id)).toEqual(frozen);
  expect(await read(open.id)).toMatchObject({
    number: 2,
    lessons: open.lessons,
    school: { teachers: [] },
  });
});
