import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Bookings } from '../bookings';

interface Counted {
  actual: number;
  limit: number;
}

export type Fact =
  | {
      rule: 'teacher-clash' | 'teacher-unavailable';
      teacherId: string;
      time: Time;
    }
  | { rule: 'class-clash' | 'class-unavailable'; classId: string; time: Time }
  | { rule: 'room-clash' | 'room-unavailable'; roomId: string; time: Time }
  | {
      rule: LessonRule | 'fixed-slot' | 'unknown-requirement';
      requirementId: string;
      time: Time;
    }
  | {
      rule: 'wrong-teacher' | 'unknown-teacher';
      requirementId: string;
      teacherId: string;
    }
  | { rule: 'one-teacher'; requirementId: string }
  | { rule: 'double-not-allowed'; requirementId: string; weekday: number }
  | { rule: 'block-apart'; blockId: string; requirementId: string }
  | ({
      rule: 'periods-per-week' | 'doubles-missing';
      requirementId: string;
    } & Counted)
  | ({ rule: 'max-per-day'; requirementId: string; weekday: number } & Counted)
  | ({
      rule: 'teacher-week-load' | 'teacher-days';
      teacherId: string;
    } & Counted)
  | ({
      rule: 'teacher-day-load' | 'teacher-consecutive';
      teacherId: string;
      weekday: number;
    } & Counted);

/** The rules that one lesson breaks by where it is. */
export type LessonRule =
  'slot-kind' | 'requirement-unavailable' | 'wrong-room' | 'unknown-room';

export type RuleName = Fact['rule'];

export type Violation = Fact & {
  /** The same for the same rule, rows and time, whatever the numbers. */
  key: string;
  /** The very objects that were checked. In a clash they keep their given order. */
  lessons: Lesson[];
};

export type Rule = (bookings: Bookings) => Iterable<Violation>;

export function violation(fact: Fact, lessons: Lesson[]): Violation {
  const identity = { ...fact, actual: undefined, limit: undefined };
  return { ...fact, key: JSON.stringify(identity), lessons };
}

export const timeOf = ({ weekday, slotIndex }: Time): Time => ({
  weekday,
  slotIndex,
});

function severity(found: Violation) {
  if ('actual' in found) return Math.abs(found.actual - found.limit);
  return found.rule === 'block-apart' ? 1 : found.lessons.length;
}

/** What an edit broke or made worse. What was already as broken is left out. */
export function addedViolations(
  before: readonly Violation[],
  after: readonly Violation[],
) {
  const known = new Map(before.map(found => [found.key, severity(found)]));
  return after.filter(found => severity(found) > (known.get(found.key) ?? -1));
}
