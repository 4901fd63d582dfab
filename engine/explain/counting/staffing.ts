import { append, groupBy, sumBy } from '@chalkweek/contract/collections';
import type { Requirement } from '@chalkweek/contract/school';
import type { SchoolIndex } from '../../schoolIndex';
import type { Conflict } from '../conflict';
import { limitsOf } from '../limits';
import { unionOf } from '../masks';
import type { Model } from '../model';
import { possibleTeachers, slotsOfKind } from '../pools';
import { overdrafts } from '../transport';
import { requirementIdsOf } from '../units';
import { capacityOf } from './capacity';

export const periodsOf = (rows: Requirement[] = []) =>
  sumBy(rows, row => row.periodsPerWeek);

const idsOf = (rows: Requirement[] = []) => rows.map(row => row.id);

/** By teacher, the requirements that nobody else can take; under `undefined`, the rest. */
export const boundRequirements = (index: SchoolIndex) =>
  groupBy(index.school.requirements, row => {
    const ids = possibleTeachers(index, row);
    return ids.length === 1 ? ids[0] : undefined;
  });

export function subjectsWithoutTeacher({ index }: Model): Conflict[] {
  const untaught = index.school.requirements.filter(
    row => possibleTeachers(index, row).length === 0,
  );
  return [...groupBy(untaught, row => row.subjectId)].map(
    ([subjectId, rows]) => ({
      kind: 'noTeacher',
      subjectId,
      requirementIds: idsOf(rows),
      limits: [],
    }),
  );
}

export function overloadedTeachers({ index }: Model): Conflict[] {
  const bound = boundRequirements(index);
  return index.school.teachers
    .filter(
      ({ id, maxPeriodsPerWeek }) =>
        periodsOf(bound.get(id)) > maxPeriodsPerWeek,
    )
    .map(({ id, maxPeriodsPerWeek }) => ({
      kind: 'weekLoad',
      owner: { table: 'teachers', ids: [id] },
      needed: periodsOf(bound.get(id)),
      room: maxPeriodsPerWeek,
      requirementIds: idsOf(bound.get(id)),
      limits: [{ table: 'teachers', id, field: 'maxPeriodsPerWeek' }],
    }));
}

/** A teacher takes a requirement whole, so only sums of whole ones can fill their spare hours. */
function largestSum(subjects: Requirement[][], most: number) {
  const reachable = [true];
  for (const rows of subjects) {
    for (const { periodsPerWeek: size } of rows) {
      for (let sum = most; sum >= size; sum--)
        reachable[sum] ||= reachable[sum - size];
      if (reachable[most]) return most;
    }
  }
  return reachable.lastIndexOf(true);
}

export function understaffedSubjects({ index, units }: Model): Conflict[] {
  const bound = boundRequirements(index);
  const demands = [...groupBy(bound.get(undefined) ?? [], row => row.subjectId)]
    .map(([subjectId, rows]) => ({
      subjectId,
      rows,
      amount: periodsOf(rows),
      ids: possibleTeachers(index, rows[0]),
    }))
    .filter(demand => demand.ids.length > 0);
  if (demands.length === 0) return [];

  const usable = unionOf([
    slotsOfKind(index, 'teaching'),
    ...units.map(unit => unit.taken),
  ]);
  const offered = new Map<string, Requirement[][]>();
  for (const { rows, ids } of demands)
    ids.forEach(id => append(offered, id, rows));
  const spare = new Map(
    index.school.teachers.map(teacher => {
      const hours = Math.min(
        teacher.maxPeriodsPerWeek,
        capacityOf(teacher, usable),
      );
      const left = hours - periodsOf(bound.get(teacher.id));
      return [teacher.id, largestSum(offered.get(teacher.id) ?? [], left)];
    }),
  );

  const found = overdrafts(demands, id => spare.get(id) ?? 0);
  if (found.length === 0) return [];
  const limits = groupBy(
    limitsOf(index).filter(limit => limit.table === 'teachers'),
    limit => limit.id,
  );
  return found.map(({ demands: unmet, ids, needed, room }) => ({
    kind: 'staffing',
    owner: { table: 'teachers', ids },
    subjectIds: unmet.map(({ subjectId }) => subjectId),
    needed,
    room,
    requirementIds: [
      ...unmet.flatMap(({ rows }) => idsOf(rows)),
      ...ids.flatMap(id => idsOf(bound.get(id))),
    ],
    limits: ids.flatMap(id => limits.get(id) ?? []),
  }));
}

export const unseatedBlocks = ({ units }: Model): Conflict[] =>
  units
    .filter(unit => unit.members.length > 1)
    .flatMap(unit =>
      (['teachers', 'rooms'] as const).flatMap(table => {
        const demands = unit.needs
          .filter(pool => pool.table === table)
          .map(({ ids }) => ({ amount: 1, ids }));
        return overdrafts(demands, () => 1).map(({ ids, needed, room }) => ({
          kind: 'blockSeats',
          owner: { table, ids },
          needed,
          room,
          requirementIds: requirementIdsOf([unit]),
          limits: [],
        }));
      }),
    );
