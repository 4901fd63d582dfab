import { groupBy, sumBy, unique } from '@chalkweek/contract/collections';
import type { Requirement } from '@chalkweek/contract/school';
import type { Bookings } from '../bookings';
import type { Share } from './share';
import { teachingDays } from '../schoolIndex';

function oncePerBlock(course: Requirement[]) {
  if (course.length === 1) return course;
  const together = groupBy(course, member => member.blockId ?? member);
  return [...together.values()].map(members => members[0]);
}

function shareOutCourses(
  { index, requirements, lessonsOf }: Bookings,
  amountOf: (meetings: number, weekdays: number[]) => number,
): Share[] {
  return unique(requirements.map(taught => index.courseOf(taught.requirement)))
    .map(oncePerBlock)
    .map(course => ({
      table: 'classes',
      id: course[0].classId,
      amount: amountOf(
        sumBy(course, row => row.periodsPerWeek - (row.doublesPerWeek ?? 0)),
        unique(course.flatMap(lessonsOf).map(lesson => lesson.weekday)),
      ),
    }));
}

export function missedDays(bookings: Bookings) {
  const days = teachingDays(bookings.index.week);
  return shareOutCourses(bookings, (meetings, weekdays) =>
    Math.max(0, Math.min(meetings, days) - weekdays.length),
  );
}

const dayAfter = (weekday: number) => (weekday % 7) + 1;

export const closePairs = (bookings: Bookings) =>
  shareOutCourses(bookings, (meetings, weekdays) => {
    if (meetings !== 2 || weekdays.length !== 2) return 0;
    const [one, other] = weekdays;
    return dayAfter(one) === other || dayAfter(other) === one ? 1 : 0;
  });
