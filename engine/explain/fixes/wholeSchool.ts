import type { School } from '@chalkweek/contract/school';
import { applyChanges } from '../../changes';
import type { Attempt } from '../../search/attempt';
import type { Problem } from '../problems';
import { passesCounting } from '../provers';
import { isPast, quickTry, shareOf, type Effort } from '../trial';
import { changesOf, type Step } from './edits';
import type { Remedy } from './remedies';

/** A problem is taken to be why a search failed if its lessons are among this many of the hardest. */
const HARDEST_CONSIDERED = 3;

export interface Tried {
  problem: Problem;
  remedy: Remedy;
  /** The steps that it takes, out of its `plan`. */
  steps: Step[];
  plan: Step[];
}

/** The fix with half as many steps again, if its lessons are still what the search trips over. */
function widened(fix: Tried, { hardest }: Attempt): Tried {
  const { problem, remedy, steps, plan } = fix;
  const isStillTight = hardest
    .slice(0, HARDEST_CONSIDERED)
    .some(id => problem.requirementIds.includes(id));
  const more = plan
    .filter(step => !steps.includes(step))
    .slice(0, Math.ceil(steps.length / 2));
  return remedy.mayWiden && isStillTight && more.length > 0
    ? { ...fix, steps: [...steps, ...more] }
    : fix;
}

/** The fixes, widened as far as it takes for the whole school to get a timetable. */
function sufficient(
  school: School,
  fixes: Tried[],
  { deadline, seed }: Effort,
): Tried[] | undefined {
  if (isPast(deadline)) return undefined;
  const eased = applyChanges(
    school,
    fixes.flatMap(fix => changesOf(fix.steps)),
  );
  if (!passesCounting(eased)) return undefined;
  const attempt = quickTry(eased, { deadline: shareOf(deadline, 0.4), seed });
  if (attempt.complete) return fixes;
  const wider = fixes.map(fix => widened(fix, attempt));
  return wider.some((fix, i) => fix !== fixes[i])
    ? sufficient(school, wider, { deadline, seed })
    : undefined;
}

/**
 * The least that removes a cause can leave a fit too exact for the rest of the school. So each
 * problem's fixes are tried on the whole of it, and one that gives it a timetable goes first.
 */
export function triedOnWholeSchool(
  school: School,
  options: Tried[][],
  effort: Effort,
): Tried[][] {
  const firsts = options.flatMap(own => own.slice(0, 1));
  const rivals = options
    .flatMap(own => own.slice(1))
    .filter(fix => !fix.remedy.isDrastic);
  let best = firsts.length > 0 ? sufficient(school, firsts, effort) : undefined;
  const checked = [];
  for (const rival of rivals) {
    if (best && !rival.remedy.mayWiden) continue;
    const chosen = (best ?? firsts).map(fix =>
      fix.problem === rival.problem ? rival : fix,
    );
    const working = sufficient(school, chosen, effort);
    checked.push(...(working ?? []));
    best ??= working;
  }
  const known = [...(best ?? []), ...checked];
  const rank = (fix: Tried) => (best?.includes(fix) ? 0 : 1);
  return options.map(own =>
    own
      .map(fix => known.find(({ remedy }) => remedy === fix.remedy) ?? fix)
      .sort((a, b) => rank(a) - rank(b)),
  );
}
