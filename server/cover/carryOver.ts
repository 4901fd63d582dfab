import { weekStartOf } from '@chalkweek/contract/calendar';
import { append, groupBy, unique } from '@chalkweek/contract/collections';
import { t } from '@chalkweek/contract/words';
import { inArray } from 'drizzle-orm';
import { insertMany } from '../db/insertMany';
import { lessons } from '../versions/tables';
import { loadApprovedLeave } from './absences';
import { cancelCovers, loadLiveCovers } from './cancelCovers';
import type { CoverChange } from './context';
import { tellAbsentTeachers, tellAdminsOfLostCover } from './coverNotices';
import { isFree, occasionOf } from './freeTeachers';
import type { PublishedLesson } from './publishedSetup';
import {
  lessonsOf,
  loadTimetables,
  type PublishedTimetable,
  readTimetables,
} from './publishedTimetable';
import { loadStaff } from './staff';
import { isCompleted, lessonColumns } from './substitutionState';
import { type SubstitutionRow, substitutions } from './tables';

const isUnchanged = (before: PublishedLesson, after: PublishedLesson) =>
  before.weekday === after.weekday &&
  before.details.slot.start === after.details.slot.start &&
  before.details.slot.end === after.details.slot.end &&
  before.classId === after.classId &&
  before.subjectId === after.subjectId &&
  before.roomId === after.roomId;

/** For each covered lesson's id, the same lesson in the next timetable, if it has it. */
async function findSuccessors(
  { tx }: CoverChange,
  covers: SubstitutionRow[],
  next: PublishedTimetable,
) {
  const covered = await tx
    .select({ id: lessons.id, versionId: lessons.versionId })
    .from(lessons)
    .where(inArray(lessons.id, unique(covers.map(row => row.lessonId))));
  const earlier = await loadTimetables(
    tx,
    unique(covered.map(row => row.versionId)),
  );
  return new Map(
    covered.map(({ id, versionId }) => {
      const before = earlier.get(versionId)?.lessons.get(id);
      const after =
        before &&
        lessonsOf(next, before.teacherId).find(lesson =>
          isUnchanged(before, lesson),
        );
      return [id, after];
    }),
  );
}

/** The covers that still stand, each tied to its lesson in the next timetable. */
async function coversThatCarry(
  change: CoverChange,
  covers: SubstitutionRow[],
  next: PublishedTimetable,
) {
  const { tx, school, clock } = change;
  const successors = await findSuccessors(change, covers, next);
  const staff = await loadStaff(tx, school.id);
  const leaveOf = groupBy(
    await loadApprovedLeave(tx, [school.id], { from: next.startDate }),
    ({ teacherId }) => teacherId,
  );
  const byTeacherWeek = new Map<string, SubstitutionRow[]>();
  for (const cover of covers) {
    const { date, substituteTeacherId: teacherId } = cover;
    const lesson = successors.get(cover.lessonId);
    if (!lesson) continue;
    const teacher = staff.teachers.get(teacherId);
    const weekKey = weekStartOf(date, next.weekDays) + teacherId;
    const week = teacher && {
      teacher,
      lessons: lessonsOf(next, teacherId),
      covers: byTeacherWeek.get(weekKey) ?? [],
      leave: leaveOf.get(teacherId) ?? [],
    };
    const stillFree =
      week && isFree(week, occasionOf(next, lesson, date, staff));
    if (stillFree || isCompleted(cover, clock))
      append(byTeacherWeek, weekKey, {
        ...cover,
        ...lessonColumns(lesson, date, school),
      });
  }
  return [...byTeacherWeek.values()].flat();
}

/**
 * Call inside the publish transaction, once the version has its snapshot and
 * start date. From that date on, a substitution moves to the new version if its
 * lesson is unchanged and its substitute is still free. The rest are cancelled.
 */
export async function carryCoverOver(change: CoverChange, versionId: string) {
  const { tx, school } = change;
  const [next] = await readTimetables(tx, [versionId]);
  const covers = await loadLiveCovers(tx, school.id, { from: next.startDate });
  if (covers.length === 0) return;

  const carried = await coversThatCarry(change, covers, next);
  const carriedIds = new Set(carried.map(({ id }) => id));
  await insertMany(
    tx,
    substitutions,
    carried.map(({ updatedAt, ...row }) => row),
    ['id'],
  );

  const cause = t('notifications.sent.causes.newTimetable');
  const dropped = covers.filter(({ id }) => !carriedIds.has(id));
  const cancelled = await cancelCovers(change, dropped, cause);
  await tellAbsentTeachers(change, cancelled, cause);
  await tellAdminsOfLostCover(change, cancelled, cause);
}
