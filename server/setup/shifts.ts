import type { School, Slot, Time } from '@chalkweek/contract/school';
import { type Day, timeKey, weekOf } from '@chalkweek/engine/schoolIndex';
import { matchPublishedSlots } from './matchSlots';

/** A period whose lessons get another index. With null, they leave the timetable for the tray. */
export interface Shift extends Time {
  toIndex: number | null;
}

/** The lessons of a period that is gone wait where they are, unless another period's move in. */
export function shiftsOn(
  { weekday, slots }: Day,
  matches: Map<number, Slot>,
): Shift[] {
  const taken = new Set(Array.from(matches.values(), ({ index }) => index));
  return slots
    .map(({ index }) => ({
      weekday,
      slotIndex: index,
      toIndex: matches.get(index)?.index ?? (taken.has(index) ? null : index),
    }))
    .filter(({ slotIndex, toIndex }) => toIndex !== slotIndex);
}

export function shiftsSince(snapshot: School, today: School) {
  const slotsOn = new Map(weekOf(today).map(day => [day.weekday, day.slots]));
  return weekOf(snapshot).flatMap(day =>
    shiftsOn(
      day,
      matchPublishedSlots(day.slots, slotsOn.get(day.weekday) ?? []),
    ),
  );
}

/** Gives a lesson as it stands after the shifts, or null if it has left. */
export function shifter(shifts: Shift[]) {
  const byTime = new Map(shifts.map(shift => [timeKey(shift), shift.toIndex]));
  return <Timed extends Time>(lesson: Timed): Timed | null => {
    const slotIndex = byTime.get(timeKey(lesson));
    if (slotIndex === undefined) return lesson;
    return slotIndex === null ? null : { ...lesson, slotIndex };
  };
}
