import type { Slot, Teacher } from '@chalkweek/contract/school';
import { busySlots, lessonsIn, type Bookings, type Diary } from '../bookings';
import type { Day } from '../schoolIndex';
import { violation } from './violation';

const allLessons = (diary: Diary<Teacher>) =>
  [...diary.lessonsAt.values()].flat();

const lessonsDuring = (diary: Diary<Teacher>, day: Day, slots: Slot[]) =>
  slots.flatMap(slot => lessonsIn(diary, day, slot) ?? []);

function runsOf(slots: Slot[]) {
  const runs: Slot[][] = [];
  slots.forEach((slot, position) => {
    if (slots[position - 1]?.index === slot.index - 1)
      runs[runs.length - 1].push(slot);
    else runs.push([slot]);
  });
  return runs;
}

export function* teacherWeekLoad({ teachers }: Bookings) {
  for (const diary of teachers) {
    const { id: teacherId, maxPeriodsPerWeek: limit } = diary.owner;
    const actual = diary.lessonsAt.size;
    if (actual <= limit) continue;
    yield violation(
      { rule: 'teacher-week-load', teacherId, actual, limit },
      allLessons(diary),
    );
  }
}

export function* teacherDayLoad({ index, teachers }: Bookings) {
  for (const diary of teachers) {
    const { id: teacherId, maxPeriodsPerDay: limit } = diary.owner;
    if (limit === undefined) continue;
    for (const day of index.week) {
      const busy = busySlots(diary, day);
      if (busy.length <= limit) continue;
      yield violation(
        {
          rule: 'teacher-day-load',
          teacherId,
          weekday: day.weekday,
          actual: busy.length,
          limit,
        },
        lessonsDuring(diary, day, busy),
      );
    }
  }
}

export function* teacherDays({ index, teachers }: Bookings) {
  for (const diary of teachers) {
    const { id: teacherId, maxDaysPerWeek: limit } = diary.owner;
    if (limit === undefined) continue;
    const actual = index.week.filter(
      day => busySlots(diary, day).length > 0,
    ).length;
    if (actual <= limit) continue;
    yield violation(
      { rule: 'teacher-days', teacherId, actual, limit },
      allLessons(diary),
    );
  }
}

export function* teacherConsecutive({ index, teachers }: Bookings) {
  for (const diary of teachers) {
    const { id: teacherId, maxConsecutive: limit } = diary.owner;
    if (limit === undefined) continue;
    for (const day of index.week) {
      const tooLong = runsOf(busySlots(diary, day)).filter(
        run => run.length > limit,
      );
      if (tooLong.length === 0) continue;
      const actual = Math.max(...tooLong.map(run => run.length));
      yield violation(
        {
          rule: 'teacher-consecutive',
          teacherId,
          weekday: day.weekday,
          actual,
          limit,
        },
        lessonsDuring(diary, day, tooLong.flat()),
      );
    }
  }
}
