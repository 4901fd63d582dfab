import type { School } from '@chalkweek/contract/school';
import type { Lesson, Score } from '@chalkweek/contract/timetable';
import { bookLessons, type Bookings } from './bookings';
import {
  classClash,
  classUnavailable,
  roomClash,
  roomUnavailable,
  teacherClash,
  teacherUnavailable,
} from './rules/occupancy';
import {
  doubleNotAllowed,
  doublesMissing,
  maxPerDay,
  periodsPerWeek,
} from './rules/periods';
import {
  blockApart,
  fixedSlot,
  requirementUnavailable,
  slotKind,
  unknownRequirement,
  unknownRoom,
  wrongRoom,
} from './rules/placement';
import { oneTeacher, unknownTeacher, wrongTeacher } from './rules/staffing';
import {
  teacherConsecutive,
  teacherDayLoad,
  teacherDays,
  teacherWeekLoad,
} from './rules/teacherLimits';
import type { Rule, Violation } from './rules/violation';
import { indexSchool, type SchoolIndex } from './schoolIndex';
import type { Scope } from './scope';
import { scoreOf } from './score/parts';

/** In the order in which they are reported: the plainest reason first. */
const RULES: Rule[] = [
  unknownRequirement,
  unknownTeacher,
  unknownRoom,
  slotKind,
  teacherClash,
  classClash,
  roomClash,
  teacherUnavailable,
  classUnavailable,
  roomUnavailable,
  requirementUnavailable,
  fixedSlot,
  blockApart,
  periodsPerWeek,
  maxPerDay,
  doubleNotAllowed,
  doublesMissing,
  wrongTeacher,
  oneTeacher,
  wrongRoom,
  teacherWeekLoad,
  teacherDayLoad,
  teacherDays,
  teacherConsecutive,
];

interface Verdict {
  violations: Violation[];
  score: Score;
}

const violationsOf = (bookings: Bookings) =>
  RULES.flatMap(rule => [...rule(bookings)]);

/** Every hard rule that a timetable breaks, and its score. */
export function validate(school: School, lessons: readonly Lesson[]): Verdict {
  const bookings = bookLessons(indexSchool(school), lessons);
  return { violations: violationsOf(bookings), score: scoreOf(bookings) };
}

/** The broken rules alone, of the whole school or of a scope. */
export const findViolations = (
  index: SchoolIndex,
  lessons: readonly Lesson[],
  scope?: Scope,
): Violation[] => violationsOf(bookLessons(index, lessons, scope));

/** The score alone. An edit changes its scope's score by as much as the whole one. */
export const scoreLessons = (
  index: SchoolIndex,
  lessons: readonly Lesson[],
  scope?: Scope,
): Score => scoreOf(bookLessons(index, lessons, scope));
