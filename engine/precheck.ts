import type { Precheck } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import { missingParts } from './explain/missing';
import { modelOf } from './explain/model';
import { problemsOf } from './explain/problems';
import { countedConflicts } from './explain/provers';
import { warningsOf } from './explain/warnings';
import { describeProblem } from './explain/words/sentence';

/** What can be said of a set-up without a search. While a part is missing, only that is said. */
export function precheck(school: School): Precheck {
  const missing = missingParts(school);
  if (missing.length > 0) return { missing, problems: [], warnings: [] };
  const model = modelOf(school);
  const problems = problemsOf(model.index, countedConflicts(model));
  return {
    missing,
    problems: problems.map(problem => describeProblem(model.index, problem)),
    warnings: warningsOf(model),
  };
}
