import { append } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import type { SchoolIndex } from '../../schoolIndex';
import { countBits, countWeek, decodeTime, startsIn } from '../../search/bits';
import type { Conflict } from '../conflict';
import type { Limit } from '../limits';
import { longestRun, timesIn, unionOf } from '../masks';
import { sharedHours, type Model, type Resource } from '../model';
import { placesOf } from '../supply';
import { requirementIdsOf, type Unit } from '../units';

const isPinned = (unit: Unit) => unit.taken.some(Boolean);

/** Why a unit cannot use a time: nothing if it can, and no limits if there is no such period. */
function closuresAt(
  index: SchoolIndex,
  unit: Unit,
  time: Time,
): Limit[] | undefined {
  if ((index.slotAt(time)?.kind ?? 'break') === 'break') return [];
  const member = unit.members.find(row => index.isUnavailable(row, time));
  if (member)
    return [{ table: 'requirements', id: member.id, field: 'unavailable' }];
  const pool = unit.needs.find(({ rows }) =>
    rows.every(row => index.isUnavailable(row, time)),
  );
  return pool?.ids.map(id => ({ table: pool.table, id, field: 'unavailable' }));
}

export const closedPins = ({ index, units }: Model): Conflict[] =>
  units.filter(isPinned).flatMap(unit =>
    timesIn(unit.taken).flatMap(time => {
      const limits = closuresAt(index, unit, time);
      return limits
        ? {
            kind: 'pinClosed',
            time,
            limits,
            requirementIds: requirementIdsOf([unit]),
          }
        : [];
    }),
  );

function ownRuleBroken(unit: Unit): Conflict | undefined {
  const { id, maxPerDay } = unit.members[0];
  const restingOn = (field: Limit['field']) => ({
    requirementIds: requirementIdsOf([unit]),
    limits: [{ table: 'requirements', id, field } as const],
  });
  const pins = countWeek(unit.taken);
  if (pins > unit.periods) {
    return {
      kind: 'pinsExceed',
      needed: pins,
      room: unit.periods,
      ...restingOn('fixedSlots'),
    };
  }
  for (const [day, slots] of unit.taken.entries()) {
    const weekday = day + 1;
    const needed = countBits(slots);
    if (needed > maxPerDay) {
      return {
        kind: 'pinsExceed',
        weekday,
        needed,
        room: maxPerDay,
        ...restingOn('maxPerDay'),
      };
    }
    if (!unit.allowDouble && longestRun(slots) > 1) {
      return { kind: 'pinsTouch', weekday, ...restingOn('allowDouble') };
    }
  }
}

/** Fixed slots that break their own requirement's rules. */
export const contraryPins = ({ units }: Model): Conflict[] =>
  units.filter(isPinned).flatMap(unit => ownRuleBroken(unit) ?? []);

function pinnedResources({ units, resources }: Model): Resource[] {
  const pinned = new Set(units.filter(isPinned));
  if (pinned.size === 0) return [];
  return resources
    .map(resource => ({
      ...resource,
      units: resource.units.filter(unit => pinned.has(unit)),
    }))
    .filter(resource => resource.units.length > 0);
}

export const collidingPins = (model: Model): Conflict[] =>
  pinnedResources(model).flatMap(({ owner, rows, units }) => {
    if (units.length < 2) return [];
    const pinnedAt = new Map<number, Unit[]>();
    for (const unit of units) {
      for (const time of startsIn(unit.taken, 1)) append(pinnedAt, time, unit);
    }
    const places = placesOf(rows);
    return (
      [...pinnedAt]
        .filter(([time, rivals]) => rivals.length > Math.max(1, places[time]))
        // A block that needs one row twice is at fault wherever it is fixed.
        .filter(([, rivals]) => rows.length > 1 || new Set(rivals).size > 1)
        .map(([time, rivals]) => ({
          kind: 'pinsCollide',
          owner,
          time: decodeTime(time),
          needed: rivals.length,
          room: places[time],
          requirementIds: requirementIdsOf(rivals),
          limits: [],
        }))
    );
  });

/** Fixed slots that alone take a teacher past a limit. */
export const overworkingPins = (model: Model): Conflict[] =>
  pinnedResources(model).flatMap(resource => {
    const { owner, units } = resource;
    if (owner.table !== 'teachers') return [];
    const busy = unionOf(units.map(unit => unit.taken));
    const measures = [
      {
        cap: 'maxDaysPerWeek',
        needed: busy.filter(Boolean).length,
        weekday: undefined,
      } as const,
      ...busy.flatMap((slots, day) => [
        {
          cap: 'maxPeriodsPerDay',
          needed: countBits(slots),
          weekday: day + 1,
        } as const,
        {
          cap: 'maxConsecutive',
          needed: longestRun(slots),
          weekday: day + 1,
        } as const,
      ]),
    ];
    return measures.flatMap(({ cap, needed, weekday }) => {
      const room = sharedHours(resource)[cap] ?? Infinity;
      if (needed <= room) return [];
      return {
        kind: 'pinsOverwork',
        owner,
        cap,
        weekday,
        needed,
        room,
        requirementIds: requirementIdsOf(
          units.filter(unit => !weekday || unit.taken[weekday - 1]),
        ),
        limits: [{ table: 'teachers', id: owner.ids[0], field: cap }],
      };
    });
  });
