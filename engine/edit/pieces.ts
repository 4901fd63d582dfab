import { groupBy } from '@chalkweek/contract/collections';
import type { Requirement, Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { timeOf } from '../rules/violation';
import { sameTime, type SchoolIndex, timeKey } from '../schoolIndex';
import type { Timetable } from './timetable';

/** What moves as one: a lesson with the rest of its block, and both halves of a required double. */
export interface Piece {
  /** The same for as long as the piece stays where it is. */
  key: string;
  lessons: Lesson[];
  start: Time;
  /** In periods. */
  length: number;
  /** Its lessons are not in the timetable yet. */
  isMissing?: boolean;
}

export const later = ({ weekday, slotIndex }: Time, periods: number): Time => ({
  weekday,
  slotIndex: slotIndex + periods,
});

/** The periods that a piece fills if it starts at `start`. */
export const timesOf = ({ length }: Piece, start: Time) =>
  length === 1 ? [start] : [start, later(start, 1)];

export const covers = ({ length }: Piece, start: Time, time: Time) =>
  time.weekday === start.weekday &&
  time.slotIndex >= start.slotIndex &&
  time.slotIndex < start.slotIndex + length;

/** Every period that is not a break. */
export const periodsOf = ({ week }: SchoolIndex): Time[] =>
  week.flatMap(({ weekday, slots }) =>
    slots
      .filter(slot => slot.kind !== 'break')
      .map(slot => ({ weekday, slotIndex: slot.index })),
  );

export const fitsAt = (index: SchoolIndex, piece: Piece, start: Time) =>
  timesOf(piece, start).every(time => index.slotAt(time)?.kind === 'teaching');

function pieceFrom(periods: Lesson[][]): Piece {
  const lessons = periods.flat();
  const [leader] = lessons.map(lesson => lesson.requirementId).sort();
  const start = timeOf(lessons[0]);
  return {
    key: `${leader}@${timeKey(start)}`,
    lessons,
    start,
    length: periods.length,
  };
}

/** The periods of a requirement's block in the order of the week, with neighbours paired. */
export function meetingsOf(timetable: Timetable, requirement: Requirement) {
  const lessons = timetable.index
    .blockOf(requirement)
    .flatMap(({ id }) => timetable.of('requirements', id))
    .sort((a, b) => timeKey(a) - timeKey(b));
  const meetings: Lesson[][][] = [];
  for (const period of groupBy(lessons, timeKey).values()) {
    const last = meetings.at(-1);
    if (last?.length === 1 && areOneDouble(last[0], period)) last.push(period);
    else meetings.push([period]);
  }
  return meetings;
}

const areOneDouble = ([first]: Lesson[], [second]: Lesson[]) =>
  sameTime(later(first, 1), second) && first.roomId === second.roomId;

function piecesOf(timetable: Timetable, requirement: Requirement) {
  const meetings = meetingsOf(timetable, requirement);
  const doubles = meetings.filter(periods => periods.length === 2).length;
  // With a double to spare, any one of them may be split.
  return doubles > (requirement.doublesPerWeek ?? 0)
    ? meetings.flat().map(period => pieceFrom([period]))
    : meetings.map(pieceFrom);
}

const known = new WeakMap<Timetable, Map<Lesson, Piece>>();

/** The piece that holds one of the timetable's lessons: the same object each time. */
export function pieceOf(timetable: Timetable, lesson: Lesson): Piece {
  const pieces = known.get(timetable) ?? new Map<Lesson, Piece>();
  known.set(timetable, pieces);
  const requirement = timetable.index.requirements.get(lesson.requirementId);
  if (!pieces.has(lesson)) {
    const found = requirement
      ? piecesOf(timetable, requirement)
      : [pieceFrom([[lesson]])];
    for (const piece of found) {
      for (const own of piece.lessons) pieces.set(own, piece);
    }
  }
  return pieces.get(lesson)!;
}
