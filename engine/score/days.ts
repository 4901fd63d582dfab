import { sumBy } from '@chalkweek/contract/collections';
import { busySlots, lessonsIn, type Bookings, type Diary } from '../bookings';
import type { Closable, Day, SchoolIndex } from '../schoolIndex';
import type { Share } from './share';

type Owner = Closable & { id: string; maxDaysPerWeek?: number };

const openSlots = (index: SchoolIndex, owner: Owner, { weekday, slots }: Day) =>
  slots.filter(
    slot =>
      slot.kind === 'teaching' &&
      !index.isUnavailable(owner, { weekday, slotIndex: slot.index }),
  );

function gaps(
  index: SchoolIndex,
  diary: Diary<Owner>,
  from: 'dayStart' | 'firstLesson',
) {
  return sumBy(index.week, day => {
    const busy = busySlots(diary, day);
    if (busy.length === 0) return 0;
    const first = from === 'dayStart' ? 0 : busy[0].index;
    const last = busy[busy.length - 1].index;
    return openSlots(index, diary.owner, day).filter(
      slot =>
        slot.index >= first &&
        slot.index < last &&
        !lessonsIn(diary, day, slot),
    ).length;
  });
}

/** The shortest day length at which `periods` fit into days with this much room. */
function evenDay(openPerDay: number[], periods: number, mostDays?: number) {
  const roomiest = [...openPerDay].sort((a, b) => b - a).slice(0, mostDays);
  const fitting = (length: number) =>
    sumBy(roomiest, open => Math.min(open, length));
  let length = 0;
  while (length < roomiest[0] && fitting(length) < periods) length++;
  return length;
}

function dayLengths(index: SchoolIndex, diary: Diary<Owner>) {
  const open = index.week.map(day => openSlots(index, diary.owner, day).length);
  const lengths = index.week.map(
    day =>
      busySlots(diary, day).filter(slot => slot.kind === 'teaching').length,
  );
  const periods = sumBy(lengths, length => length);
  return {
    open,
    lengths,
    even: evenDay(open, periods, diary.owner.maxDaysPerWeek),
  };
}

const shareOut = (
  bookings: Bookings,
  table: Share['table'],
  amountOf: (diary: Diary<Owner>) => number,
): Share[] =>
  bookings[table].map(diary => ({
    table,
    id: diary.owner.id,
    amount: diary.lessonsAt.size > 0 ? amountOf(diary) : 0,
  }));

export const classGaps = (bookings: Bookings) =>
  shareOut(bookings, 'classes', diary =>
    gaps(bookings.index, diary, 'dayStart'),
  );

export const teacherGaps = (bookings: Bookings) =>
  shareOut(bookings, 'teachers', diary =>
    gaps(bookings.index, diary, 'firstLesson'),
  );

export const unevenDays = (bookings: Bookings) =>
  shareOut(bookings, 'classes', diary => {
    const { open, lengths, even } = dayLengths(bookings.index, diary);
    return sumBy(lengths, (length, day) => {
      const shortest = Math.min(open[day], even - 1);
      return Math.max(0, length - even, shortest - length);
    });
  });

export const longDays = (bookings: Bookings) =>
  shareOut(bookings, 'teachers', diary => {
    const { lengths, even } = dayLengths(bookings.index, diary);
    return sumBy(lengths, length => Math.max(0, length - (even + 1)));
  });
