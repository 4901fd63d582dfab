import type { Cause } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import { causesOf } from './explain/fixes/causes';
import { modelOf } from './explain/model';
import { findTangle, type TangleEffort } from './explain/proof/tangles';
import { countedConflicts } from './explain/provers';
import type { Effort } from './explain/trial';
import { unmetCauses } from './explain/unmet/unmet';
import { indexSchool } from './schoolIndex';
import type { Attempt } from './search/attempt';

/**
 * The pre-check's problems, each with tried fixes. Any cause proves that there is no
 * timetable. The deadline bounds the search for fixes: the counting is always done.
 */
export function explainProven(
  school: School,
  { deadline }: Pick<Effort, 'deadline'>,
): Cause[] {
  const model = modelOf(school);
  return causesOf(model.index, countedConflicts(model), { deadline, seed: 1 });
}

/**
 * Looks until `deadline` for a proof around what an attempt could not place. One that it
 * finds is made small and given fixes, by `hardDeadline`. Without a proof there is no cause.
 */
export function explainStall(
  school: School,
  attempt: Attempt,
  { deadline, seed, hardDeadline = deadline }: Effort & Partial<TangleEffort>,
): Cause[] {
  const model = modelOf(school);
  const proof = findTangle(model, attempt, { deadline, seed, hardDeadline });
  return proof
    ? causesOf(model.index, [proof], { deadline: hardDeadline, seed })
    : [];
}

/** The unmet requirements of an attempt and what stands in their way. It proves nothing. */
export const explainAttempt = (school: School, attempt: Attempt): Cause[] =>
  unmetCauses(indexSchool(school), attempt);
