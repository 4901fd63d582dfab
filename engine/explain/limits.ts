import { LIMITS, SLOTS_PER_WEEK } from '@chalkweek/contract/limits';
import type { Change } from '@chalkweek/contract/report';
import type { Requirement } from '@chalkweek/contract/school';
import type { SchoolIndex } from '../schoolIndex';
import { possibleTeachers } from './pools';

export const TEACHER_CAPS = [
  'maxPeriodsPerWeek',
  'maxDaysPerWeek',
  'maxPeriodsPerDay',
  'maxConsecutive',
] as const;

export type TeacherCap = (typeof TEACHER_CAPS)[number];

export const isTeacherCap = (field: string): field is TeacherCap =>
  TEACHER_CAPS.some(cap => cap === field);

/** Whether a requirement is fixed to an activity slot, as a club or an assembly is. */
export const isActivity = (index: SchoolIndex, row?: Requirement) =>
  (row?.fixedSlots ?? []).some(time => index.slotAt(time)?.kind === 'activity');

/** Each field that narrows a timetable, and the value at which it no longer does. */
const LIFTED = {
  unavailable: null,
  maxPeriodsPerWeek: SLOTS_PER_WEEK,
  maxDaysPerWeek: null,
  maxPeriodsPerDay: null,
  maxConsecutive: null,
  fixedSlots: null,
  roomIds: null,
  maxPerDay: LIMITS.slotsPerDay,
  allowDouble: true,
  doublesPerWeek: null,
};

/** One setting of one row. A setting that a block shares belongs to its first member. */
export interface Limit {
  table: 'teachers' | 'classes' | 'rooms' | 'requirements';
  id: string;
  field: keyof typeof LIFTED;
}

const SHARED_BY_BLOCK: Limit['field'][] = [
  'maxPerDay',
  'allowDouble',
  'doublesPerWeek',
];

export const limitKey = ({ table, id, field }: Limit) =>
  `${table} ${field} ${id}`;

function requirementLimits(row: Requirement, leadsBlock: boolean): Limit[] {
  const inForce: [Limit['field'], unknown][] = [
    ['maxPerDay', row.maxPerDay < row.periodsPerWeek],
    ['doublesPerWeek', row.doublesPerWeek],
    ['fixedSlots', row.fixedSlots?.length],
    ['unavailable', row.unavailable?.length],
    ['roomIds', row.roomIds?.length],
    ['allowDouble', !row.allowDouble && row.periodsPerWeek > 1],
  ];
  return inForce
    .filter(
      ([field, binds]) =>
        binds && (leadsBlock || !SHARED_BY_BLOCK.includes(field)),
    )
    .map(([field]) => ({ table: 'requirements', id: row.id, field }));
}

/** Every limit that a school sets and could reach. */
export function limitsOf(index: SchoolIndex): Limit[] {
  const { school, blockOf } = index;
  const mostPeriods = new Map<string, number>();
  for (const row of school.requirements) {
    for (const id of possibleTeachers(index, row))
      mostPeriods.set(id, (mostPeriods.get(id) ?? 0) + row.periodsPerWeek);
  }
  const closures = (table: 'teachers' | 'classes' | 'rooms') =>
    school[table]
      .filter(row => row.unavailable?.length)
      .map(({ id }): Limit => ({ table, id, field: 'unavailable' }));
  return [
    ...school.requirements.flatMap(row =>
      requirementLimits(row, blockOf(row)[0] === row),
    ),
    ...closures('teachers'),
    ...school.teachers.flatMap(row =>
      TEACHER_CAPS.filter(
        field => (row[field] ?? Infinity) < (mostPeriods.get(row.id) ?? 0),
      ).map((field): Limit => ({ table: 'teachers', id: row.id, field })),
    ),
    ...closures('rooms'),
    ...closures('classes'),
  ];
}

/** The changes that do away with a limit. */
export function lifting(
  index: SchoolIndex,
  { table, id, field }: Limit,
): Change[] {
  const leader = SHARED_BY_BLOCK.includes(field) && index.requirements.get(id);
  const rows = leader ? index.blockOf(leader) : [{ id }];
  return rows.map(row => ({
    table,
    id: row.id,
    set: { [field]: LIFTED[field] },
  }));
}
