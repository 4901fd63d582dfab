import type { Candidate } from '@chalkweek/contract/api/cover';
import {
  addDays,
  holdingOn,
  weekdayOf,
  weekStartOf,
} from '@chalkweek/contract/calendar';
import { groupBy } from '@chalkweek/contract/collections';
import { nameOrder } from '@chalkweek/contract/nameOrder';
import { t } from '@chalkweek/contract/words';
import type { Queryable } from '../db/database';
import { conflict } from '../http/refusal';
import { loadApprovedLeave } from './absences';
import { loadLiveCovers } from './cancelCovers';
import { isFree, occasionOf, type TeacherWeek } from './freeTeachers';
import { lessonsOf } from './publishedTimetable';
import { loadCalendar } from './schoolCalendar';
import { loadStaff } from './staff';

const SUBJECT_POINTS = 50;
const LOAD_POINTS = 30;
const FAIRNESS_POINTS = 20;
const FULL_WEEK_OF_COVERS = 5;

function scoreOf(facts: Omit<Candidate, 'score'>) {
  const { teachesSubject, periods, maxPeriodsPerWeek, coversThisWeek } = facts;
  const loadRatio = maxPeriodsPerWeek > 0 ? periods / maxPeriodsPerWeek : 1;
  const total =
    (teachesSubject ? SUBJECT_POINTS : 0) +
    LOAD_POINTS * (1 - loadRatio) +
    FAIRNESS_POINTS * (1 - coversThisWeek / FULL_WEEK_OF_COVERS);
  // Rounded, so that equal scores tie whatever floating point makes of them.
  return Number(Math.min(100, Math.max(0, total)).toFixed(4));
}

function candidateOf(
  { teacher, lessons, covers }: TeacherWeek,
  subjectId: string,
): Candidate {
  const facts = {
    teacherId: teacher.id,
    name: teacher.name,
    teachesSubject:
      teacher.subjectIds?.includes(subjectId) ||
      lessons.some(lesson => lesson.subjectId === subjectId),
    periods: lessons.length,
    maxPeriodsPerWeek: teacher.maxPeriodsPerWeek,
    coversThisWeek: covers.length,
  };
  return { ...facts, score: scoreOf(facts) };
}

const bestFirst = (a: Candidate, b: Candidate) =>
  Number(b.teachesSubject) - Number(a.teachesSubject) ||
  b.score - a.score ||
  nameOrder.compare(a.name, b.name) ||
  nameOrder.compare(a.teacherId, b.teacherId);

/** A lesson on a date, with that week's cover and everyone who is free to take it. */
export async function loadVacancy(
  db: Queryable,
  schoolId: string,
  { lessonId, date }: { lessonId: string; date: string },
) {
  const day = { from: date, to: date };
  const calendar = await loadCalendar(db, schoolId, day);
  const timetable = holdingOn(calendar.timetables, date);
  const lesson = timetable?.lessons.get(lessonId);
  const isTaught =
    lesson?.weekday === weekdayOf(date) && !calendar.closed.has(date);
  if (!timetable || !isTaught) throw conflict(t('cover.refused.noLesson'));

  const from = weekStartOf(date, timetable.weekDays);
  const staff = await loadStaff(db, schoolId);
  const covers = await loadLiveCovers(db, schoolId, {
    from,
    to: addDays(from, 6),
  });
  const coversBy = groupBy(covers, row => row.substituteTeacherId);
  const leaveOf = groupBy(
    await loadApprovedLeave(db, [schoolId], day),
    ({ teacherId }) => teacherId,
  );
  const occasion = occasionOf(timetable, lesson, date, staff);
  const candidates = Array.from(staff.teachers.values(), teacher => ({
    teacher,
    lessons: lessonsOf(timetable, teacher.id),
    covers: coversBy.get(teacher.id) ?? [],
    leave: leaveOf.get(teacher.id) ?? [],
  }))
    .filter(week => isFree(week, occasion))
    .map(week => candidateOf(week, lesson.subjectId))
    .sort(bestFirst);

  return {
    lesson,
    candidates,
    leave: leaveOf.get(lesson.teacherId) ?? [],
    cover: covers.find(row => row.lessonId === lessonId && row.date === date),
  };
}
