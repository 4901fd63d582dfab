import type { Precheck } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import { weekOf } from '../schoolIndex';

const TABLES = ['subjects', 'classes', 'teachers', 'requirements'] as const;

/** The parts of the set-up that are still empty. */
export function missingParts(school: School): Precheck['missing'] {
  const hasPeriods = weekOf(school).some(day =>
    day.slots.some(slot => slot.kind !== 'break'),
  );
  const empty = TABLES.filter(table => school[table].length === 0);
  return hasPeriods ? empty : ['timings', ...empty];
}
