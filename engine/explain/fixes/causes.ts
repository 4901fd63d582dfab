import type { Cause } from '@chalkweek/contract/report';
import type { SchoolIndex } from '../../schoolIndex';
import type { Conflict } from '../conflict';
import { earliestFew } from '../minimal';
import { problemsOf, type Problem } from '../problems';
import { isPast, leisureUntil, shareOf, type Effort } from '../trial';
import { describeEdits } from '../words/changeWords';
import { describeProblem } from '../words/sentence';
import { changesOf, editsOf, type Step } from './edits';
import { judgeOf, type Test } from './judge';
import { remediesFor, type Remedy } from './remedies';
import { triedOnWholeSchool, type Tried } from './wholeSchool';

const MOST_FIXES = 3;

const changesAlike = (one: Step[], other: Step[]) =>
  JSON.stringify(changesOf(one)) === JSON.stringify(changesOf(other));

/** The fewest steps that pass `suffices`. The cheaper `removes` does most of the thinning. */
function leastOf(
  remedy: Remedy,
  removes: Test,
  suffices: Test,
  mustSettle: () => boolean,
) {
  for (const plan of remedy.plans()) {
    if (plan.length === 0 || !removes(plan)) continue;
    const steps = earliestFew(plan, removes);
    if (suffices === removes || suffices(steps) || mustSettle())
      return { plan, steps };
    if (suffices(plan)) return { plan, steps: earliestFew(plan, suffices) };
  }
}

/** The independent problems behind some conflicts, in words and with fixes. */
export function causesOf(
  index: SchoolIndex,
  conflicts: Conflict[],
  { deadline, seed }: Effort,
): Cause[] {
  function fixesFor(
    problem: Problem,
    firstBy: number,
    othersBy: number,
  ): Tried[] {
    const effort = { seed, deadline: firstBy };
    const remedies = remediesFor(index, problem, firstBy);
    const { removes, cures } = judgeOf(
      index,
      problem,
      { conflicts, problems },
      effort,
    );
    const isLate = () => isPast(effort.deadline);
    const found: Tried[] = [];
    const tryEach = (isDrastic: boolean, suffices: Test) => {
      for (const remedy of remedies.filter(
        one => Boolean(one.isDrastic) === isDrastic,
      )) {
        if (
          found.length >=
          (isPast(othersBy) || remedy.isFallback ? 1 : MOST_FIXES)
        )
          continue;
        if (isLate()) return;
        const least = leastOf(remedy, removes, suffices, isLate);
        // One that the clock cut short may change more than it has to, but is better than none.
        if (!least || (isLate() && found.length > 0)) continue;
        if (found.some(({ steps }) => changesAlike(steps, least.steps)))
          continue;
        found.push({ problem, remedy, ...least });
        effort.deadline = othersBy;
      }
    };
    // Where a further fault hides behind a problem, nothing cures it, but it can still be removed.
    for (const isDrastic of [false, true]) {
      tryEach(isDrastic, cures);
      if (found.length === 0) tryEach(isDrastic, removes);
    }
    return found;
  }

  const leisure = leisureUntil(deadline);
  const problems = problemsOf(index, conflicts);
  const findings = problems.map(problem => describeProblem(index, problem));
  const options = problems.map((problem, position) => {
    const left = problems.length - position;
    return isPast(deadline)
      ? []
      : fixesFor(
          problem,
          shareOf(deadline, left > 1 ? 0.5 : 1),
          shareOf(leisure, 0.5 / left),
        );
  });

  return triedOnWholeSchool(index.school, options, {
    deadline: leisure,
    seed,
  }).map((fixes, position) => ({
    ...findings[position],
    fixes: fixes.map(({ steps }) => ({
      message: describeEdits(index, editsOf(steps)),
      changes: changesOf(steps),
    })),
  }));
}
