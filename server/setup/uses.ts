import type { RowList } from '@chalkweek/contract/api/setup';
import { unique } from '@chalkweek/contract/collections';
import { listOf, weekdayName } from '@chalkweek/contract/phrases';
import type { Requirement, School } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import { type Clock, schoolToday } from '../clock';
import { isLive, substitutions } from '../cover/tables';
import { versionsInForce } from '../cover/versionsInForce';
import type { Queryable } from '../db/database';
import { Refusal } from '../http/refusal';
import { lessons, versions } from '../versions/tables';
import type { RowKey } from './rows';

function usesInSetup(school: School, { list, id }: RowKey): string[] {
  const names = namesOf(indexSchool(school));
  const courses = (uses: (row: Requirement) => unknown) =>
    school.requirements.filter(uses).map(row => names.requirement(row.id));
  switch (list) {
    case 'templates':
      return school.dayAssignments
        .filter(day => day.templateId === id)
        .map(day => day.weekday)
        .sort()
        .map(weekdayName);
    case 'subjects':
      return [
        ...courses(row => row.subjectId === id),
        ...school.teachers
          .filter(row => row.subjectIds?.includes(id))
          .map(row => row.name),
      ];
    case 'classes':
      return [
        ...courses(row => row.classId === id),
        ...school.classes
          .filter(row => row.linkedClassIds?.includes(id))
          .map(row => row.name),
      ];
    case 'rooms':
      return courses(row => row.roomIds?.includes(id));
    case 'teachers':
      return courses(row => row.teacherId === id);
    case 'requirements':
      return [];
  }
}

async function isInVersion(
  db: Queryable,
  versionId: string,
  frozen: School,
  list: RowList,
  id: string,
) {
  const hasLesson = async (field: 'teacherId' | 'roomId') =>
    (await db.$count(
      lessons,
      and(eq(lessons.versionId, versionId), eq(lessons[field], id)),
    )) > 0;
  const { classIdsOf } = indexSchool(frozen);
  switch (list) {
    case 'templates':
      return frozen.dayAssignments.some(day => day.templateId === id);
    case 'subjects':
      return frozen.requirements.some(row => row.subjectId === id);
    case 'classes':
      return frozen.requirements.some(
        row => row.classId === id || classIdsOf(row).includes(id),
      );
    default:
      return hasLesson(list === 'rooms' ? 'roomId' : 'teacherId');
  }
}

/** The published version, and any earlier one that holds until it starts. */
async function usesInVersions(
  db: Queryable,
  { schoolId, list, id }: RowKey,
  today: string,
) {
  // The next version can only be made without a requirement once it is gone.
  if (list === 'requirements') return [];
  const inForce = await versionsInForce(db, [schoolId], { from: today });
  const ids = (inForce.get(schoolId) ?? []).map(version => version.id);
  const uses: string[] = [];
  for (const version of await db
    .select()
    .from(versions)
    .where(inArray(versions.id, ids))) {
    if (
      version.snapshot &&
      (await isInVersion(db, version.id, version.snapshot, list, id))
    ) {
      uses.push(t('setup.refused.version', { number: version.number }));
    }
  }
  return uses;
}

async function usesInCover(
  db: Queryable,
  { schoolId, list, id }: RowKey,
  now: Date,
) {
  if (list !== 'teachers') return [];
  const count = await db.$count(
    substitutions,
    and(
      eq(substitutions.schoolId, schoolId),
      or(
        eq(substitutions.substituteTeacherId, id),
        eq(substitutions.absentTeacherId, id),
      ),
      gt(substitutions.endsAt, now.toISOString()),
      isLive,
    ),
  );
  return count > 0 ? [t('setup.refused.covers', { count })] : [];
}

export async function refuseIfUsed(
  db: Queryable,
  clock: Clock,
  school: School,
  key: RowKey,
) {
  const uses = unique([
    ...(await usesInVersions(db, key, schoolToday(clock, school))),
    ...(await usesInCover(db, key, clock.now())),
    ...usesInSetup(school, key),
  ]);
  if (uses.length === 0) return;
  throw new Refusal(422, {
    reason: t('setup.refused.inUse', { uses: listOf(uses) }),
    problems: uses,
  });
}
