import type { Precheck } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import { missingParts } from './explain/missing';

export function precheck(school: School): Precheck {
  return { missing: missingParts(school), problems: [], warnings: [] };
}
