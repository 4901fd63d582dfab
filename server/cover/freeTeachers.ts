import { weekdayOf } from '@chalkweek/contract/calendar';
import { isAwayIn, overlaps } from '@chalkweek/contract/leaveRules';
import type { Slot } from '@chalkweek/contract/school';
import type { PublishedLesson } from './publishedSetup';
import type { Staff, StaffMember } from './staff';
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
  teacher: StaffMember;
  lessons: PublishedLesson[];
  covers: Pick<SubstitutionRow, 'date' | 'lesson'>[];
  leave: LeaveRow[];
}

function samePeriodIn(slots: Slot[], slot: Slot) {
  const same =
    slots.find(({ start, end }) => start === slot.start && end === slot.end) ??
    slots.find(
      ({ index, label }) => index === slot.index && label === slot.label,
    );
  return same ? [same] : slots.filter(other => overlaps(other, slot));
}

export const occasionOf = (
  { weekday, details: { slot } }: PublishedLesson,
  date: string,
  staff: Staff,
): Occasion => ({
  date,
  weekday,
  slot,
  slotsToday: samePeriodIn(staff.slotsOn.get(weekday) ?? [], slot),
});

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
    cover => cover.date === date && cover.lesson.slot.index === slot.index,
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
