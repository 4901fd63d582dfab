import type { Timings } from '@chalkweek/contract/api/leave';
import { weekdayOf } from '@chalkweek/contract/calendar';
import { isAwayIn, overlaps } from '@chalkweek/contract/leaveRules';
import type { Slot, Teacher } from '@chalkweek/contract/school';
import { matchPublishedSlots } from '../setup/matchSlots';
import type { PublishedLesson } from './publishedSetup';
import type { Staff } from './staff';
import type { LeaveRow, SubstitutionRow } from './tables';

/** A lesson's time on one date. */
interface Occasion {
  date: string;
  weekday: number;
  slot: Slot;
  /** The same period in today's set-up, which may have been edited since publishing. */
  slotsToday: Slot[];
}

/** What one teacher has on in the week of an occasion. */
export interface TeacherWeek {
  teacher: Teacher;
  lessons: PublishedLesson[];
  covers: Pick<SubstitutionRow, 'date' | 'lesson'>[];
  leave: LeaveRow[];
}

export function occasionOf(
  { days }: Timings,
  { weekday, details: { slot } }: PublishedLesson,
  date: string,
  staff: Staff,
): Occasion {
  const published = days.find(day => day.weekday === weekday)?.slots ?? [];
  const today = staff.slotsOn.get(weekday) ?? [];
  const same = matchPublishedSlots(published, today).get(slot.index);
  const slotsToday = same
    ? [same]
    : today.filter(other => overlaps(other, slot));
  return { date, weekday, slot, slotsToday };
}

type Obstacle = (week: TeacherWeek, occasion: Occasion) => boolean;

const isTeaching: Obstacle = ({ lessons }, { weekday, slot }) =>
  lessons.some(
    lesson =>
      lesson.weekday === weekday && lesson.details.slot.index === slot.index,
  );

const isUnavailable: Obstacle = ({ teacher }, { weekday, slotsToday }) =>
  (teacher.unavailable ?? []).some(
    time =>
      time.weekday === weekday &&
      slotsToday.some(({ index }) => index === time.slotIndex),
  );

const isOnLeave: Obstacle = ({ leave }, { date, slot }) =>
  leave.some(period => isAwayIn(period, date, slot));

const isCovering: Obstacle = ({ covers }, { date, slot }) =>
  covers.some(
    cover => cover.date === date && overlaps(cover.lesson.slot, slot),
  );

const hasDayOff: Obstacle = ({ teacher, lessons, covers }, { weekday }) => {
  if (!teacher.maxDaysPerWeek) return false;
  const daysIn = new Set([
    ...lessons.map(lesson => lesson.weekday),
    ...covers.map(cover => weekdayOf(cover.date)),
  ]);
  return !daysIn.has(weekday) && daysIn.size >= teacher.maxDaysPerWeek;
};

const OBSTACLES = [isTeaching, isUnavailable, isOnLeave, isCovering, hasDayOff];

export const isFree = (week: TeacherWeek, occasion: Occasion) =>
  !OBSTACLES.some(stands => stands(week, occasion));
