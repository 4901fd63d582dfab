import { randomUUID } from 'node:crypto';
import { defaultMaxPerDay } from '@chalkweek/contract/defaults';
import type { Requirement } from '@chalkweek/contract/school';
import type { Wish } from './directory';

function doublesChange(
  { doubles }: Wish,
  { allowDouble = false, doublesPerWeek = 0 }: Requirement,
) {
  if (
    doubles === undefined ||
    doubles === allowDouble ||
    doubles === doublesPerWeek
  )
    return {};
  if (doubles === true) return { allowDouble: true };
  if (doubles === false)
    return { allowDouble: undefined, doublesPerWeek: undefined };
  return doubles > 0
    ? { allowDouble: true, doublesPerWeek: doubles }
    : { doublesPerWeek: undefined };
}

const sameIds = (some: string[], others: string[] = []) =>
  some.length === others.length &&
  new Set([...some, ...others]).size === some.length;

/** The fields that a row would change. An empty cell changes nothing. */
function changesFor(wish: Wish, own: Requirement): Partial<Requirement> {
  const { periodsPerWeek, teacherId, maxPerDay, roomIds } = wish;
  return {
    ...(periodsPerWeek !== own.periodsPerWeek && { periodsPerWeek }),
    ...(teacherId && teacherId !== own.teacherId && { teacherId }),
    ...(maxPerDay && maxPerDay !== own.maxPerDay && { maxPerDay }),
    ...(roomIds && !sameIds(roomIds, own.roomIds) && { roomIds }),
    ...doublesChange(wish, own),
  };
}

export const isGranted = (wish: Wish, requirement: Requirement) =>
  Object.keys(changesFor(wish, requirement)).length === 0;

/** The requirement as the row wants it: a changed copy of `before`, or a new one. */
export function grant(
  wish: Wish,
  before: Requirement | undefined,
  teachingDays: number,
): Requirement {
  const { classId, subjectId } = wish;
  const base = before ?? {
    id: randomUUID(),
    classId,
    subjectId,
    periodsPerWeek: 0,
    maxPerDay: 0,
  };
  const changes = changesFor(wish, base);
  const after = { ...base, ...changes };
  if (!wish.maxPerDay && (changes.periodsPerWeek || changes.allowDouble)) {
    const needed = defaultMaxPerDay(
      after.periodsPerWeek,
      teachingDays,
      after.allowDouble,
    );
    after.maxPerDay = Math.max(after.maxPerDay, needed);
  }
  return after;
}
