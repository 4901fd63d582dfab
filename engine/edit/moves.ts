import type { Edit } from '@chalkweek/contract/api/edits';
import { groupBy } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { sameTime } from '../schoolIndex';
import { later, type Piece } from './pieces';
import type { Timetable } from './timetable';

export interface Move {
  piece: Piece;
  /** Where its first period goes. Null is the tray. */
  to: Time | null;
}

/** Copies of a move's lessons at their new times, in the sets that share a room. */
function arrivalsOf({ piece, to }: Move): Lesson[][] {
  if (!to) return [];
  const moved = piece.lessons.map(lesson => ({
    ...lesson,
    ...later(to, lesson.slotIndex - piece.start.slotIndex),
  }));
  return [...groupBy(moved, lesson => lesson.requirementId).values()];
}

/** Each arrival keeps its room if that is free, and otherwise takes another that it may use. */
function giveRooms(
  { index, at }: Timetable,
  arrivals: Lesson[][],
  gone: Set<Lesson>,
) {
  const housed: Lesson[] = [];
  const allowed = ([{ requirementId }]: Lesson[]) =>
    index.requirements.get(requirementId)?.roomIds ?? [];
  const isFree = (roomId: string, times: Time[]) =>
    times.every(
      time =>
        !index.isUnavailable(index.rooms.get(roomId) ?? {}, time) &&
        !at(time).some(other => other.roomId === roomId && !gone.has(other)) &&
        !housed.some(other => other.roomId === roomId && sameTime(other, time)),
    );

  const homeless: Lesson[][] = [];
  for (const lessons of arrivals) {
    const [{ roomId }] = lessons;
    if (roomId && allowed(lessons).includes(roomId) && isFree(roomId, lessons))
      housed.push(...lessons);
    else homeless.push(lessons);
  }
  for (const lessons of homeless) {
    const roomIds = allowed(lessons);
    const roomId =
      roomIds.find(id => isFree(id, lessons)) ??
      roomIds.find(id => id === lessons[0].roomId) ??
      roomIds.at(0);
    for (const lesson of lessons) lesson.roomId = roomId;
    housed.push(...lessons);
  }
}

export function editOf(timetable: Timetable, moves: readonly Move[]): Edit {
  const removed = moves.flatMap(({ piece }) =>
    piece.isMissing ? [] : piece.lessons,
  );
  const arrivals = moves.flatMap(arrivalsOf);
  giveRooms(timetable, arrivals, new Set(removed));
  return { removed, added: arrivals.flat() };
}
