import type { Requirement, Room } from '@chalkweek/contract/school';
import type { SchoolIndex } from '../../schoolIndex';
import { rowsOf } from '../subSchool';
import { step, type Step } from './edits';

const MOST_ROOMS_TRIED = 4;

/** Rooms that the same subjects use come first, and then the emptiest. */
function likelyRooms({ school }: SchoolIndex, rows: Requirement[]): Room[] {
  const subjectIds = new Set(rows.map(row => row.subjectId));
  const suited = new Set<string>();
  const loads = new Map<string, number>();
  const loadOf = (id: string) => loads.get(id) ?? 0;
  for (const {
    roomIds = [],
    subjectId,
    periodsPerWeek,
  } of school.requirements) {
    for (const id of roomIds) {
      loads.set(id, loadOf(id) + periodsPerWeek / roomIds.length);
      if (subjectIds.has(subjectId)) suited.add(id);
    }
  }
  return [...school.rooms].sort(
    (a, b) =>
      Number(suited.has(b.id)) - Number(suited.has(a.id)) ||
      loadOf(a.id) - loadOf(b.id),
  );
}

/** Ways to allow requirements one more room, no smaller than those they have, and then several. */
export function otherRooms(
  index: SchoolIndex,
  requirements: Requirement[],
): Step[][] {
  const needs = requirements.flatMap(row => {
    const rooms = rowsOf(index.rooms, row.roomIds ?? []);
    return rooms.length > 0
      ? {
          row,
          rooms,
          seats: Math.min(...rooms.map(room => room.capacity ?? 0)),
        }
      : [];
  });
  const plans: Step[][] = [];
  for (const room of likelyRooms(index, requirements)) {
    const steps = needs
      .filter(
        ({ rooms, seats }) =>
          !rooms.includes(room) && (room.capacity ?? seats) >= seats,
      )
      .map(({ row }) =>
        step('requirements', [row], ({ roomIds = [] }) => ({
          roomIds: [...roomIds, room.id],
        })),
      );
    if (steps.length > 0) plans.push(steps);
    if (plans.length === MOST_ROOMS_TRIED) break;
  }
  return plans.length > 1 ? [...plans, plans.flat()] : plans;
}
