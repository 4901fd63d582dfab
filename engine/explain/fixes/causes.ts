import type { Cause } from '@chalkweek/contract/report';
import { applyChanges } from '../../changes';
import type { SchoolIndex } from '../../schoolIndex';
import type { Conflict } from '../conflict';
import { minimal } from '../minimal';
import { problemsOf, type Problem } from '../problems';
import { passesCounting } from '../provers';
import { isPast, leisureUntil, quickTry, shareOf, type Effort } from '../trial';
import { describeEdits } from '../words/changeWords';
import { describeProblem } from '../words/sentence';
import { changesOf, editsOf, type Step } from './edits';
import { judgeOf, type Test } from './judge';
import { remediesFor, type Remedy } from './remedies';

const MOST_FIXES = 3;

interface Tried {
  remedy: Remedy;
  steps: Step[];
}

/** The fewest steps that pass `suffices`. The cheaper `removes` does most of the thinning. */
function leastOf(
  remedy: Remedy,
  removes: Test,
  suffices: Test,
): Step[] | undefined {
  for (const plan of remedy.plans()) {
    if (plan.length === 0 || !removes(plan)) continue;
    const fewest = minimal(plan, steps => steps.length > 0 && removes(steps));
    if (suffices(fewest)) return fewest;
    if (suffices(plan)) return minimal(plan, suffices);
  }
}

function tryRemedies(
  remedies: Remedy[],
  { removes, cures }: ReturnType<typeof judgeOf>,
  leisure: number,
): Tried[] {
  const found: Tried[] = [];
  const tryEach = (isDrastic: boolean, suffices: Test) => {
    for (const remedy of remedies.filter(
      one => Boolean(one.isDrastic) === isDrastic,
    )) {
      const hasEnough =
        found.length >= (isPast(leisure) || remedy.isFallback ? 1 : MOST_FIXES);
      const steps = hasEnough ? undefined : leastOf(remedy, removes, suffices);
      if (steps) found.push({ remedy, steps });
    }
  };
  // Where another fault shares its lessons, nothing cures a problem, but it can still be removed.
  for (const isDrastic of [false, true]) {
    tryEach(isDrastic, cures);
    if (found.length === 0) tryEach(isDrastic, removes);
  }
  return found;
}

/** If the first fixes give the school no timetable, but would with one of them replaced, that one goes first. */
function preferWhatSolves(
  { school }: SchoolIndex,
  options: Tried[][],
  { deadline, seed }: Effort,
) {
  const solves = (chosen: Tried[]) => {
    if (isPast(deadline)) return false;
    const eased = applyChanges(
      school,
      chosen.flatMap(({ steps }) => changesOf(steps)),
    );
    return (
      passesCounting(eased) &&
      quickTry(eased, { deadline: shareOf(deadline, 0.5), seed }).complete
    );
  };
  const rivals = options.flatMap(own =>
    own
      .slice(1)
      .filter(({ remedy }) => !remedy.isDrastic)
      .map(rival => ({ own, rival })),
  );
  if (rivals.length === 0 || solves(options.flatMap(own => own.slice(0, 1))))
    return;
  const better = rivals.find(({ own, rival }) =>
    solves(
      options.flatMap(other => (other === own ? rival : other.slice(0, 1))),
    ),
  );
  better?.own.sort(
    (a, b) => Number(b === better.rival) - Number(a === better.rival),
  );
}

/** The independent problems behind some conflicts, in words and with fixes. */
export function causesOf(
  index: SchoolIndex,
  conflicts: Conflict[],
  { deadline, seed }: Effort,
): Cause[] {
  const leisure = leisureUntil(deadline);
  const problems = problemsOf(index, conflicts);
  const findings = problems.map(problem => describeProblem(index, problem));

  const fixesFor = (problem: Problem, position: number) => {
    if (isPast(deadline)) return [];
    const left = problems.length - position;
    const effort = {
      seed,
      deadline: shareOf(deadline, Math.min(1, 3 / (left + 2))),
    };
    const remedies = remediesFor(index, problem, effort.deadline);
    return tryRemedies(
      remedies,
      judgeOf(index, problem, conflicts, effort),
      shareOf(leisure, 1 / left),
    );
  };
  const options = problems.map(fixesFor);
  preferWhatSolves(index, options, { deadline: leisure, seed });

  return findings.map((finding, position) => ({
    ...finding,
    fixes: options[position].map(({ steps }) => ({
      message: describeEdits(index, editsOf(steps)),
      changes: changesOf(steps),
    })),
  }));
}
