import type { School } from '@chalkweek/contract/school';
import { applyChanges } from '../../changes';
import { cliquesOf } from '../counting/cliques';
import { uncoveredTimes } from '../counting/cover';
import { modelOf, sharedHours, type Contest, type Model } from '../model';
import { possibleTeachers } from '../pools';
import { quickConflicts } from '../provers';
import type { Unit } from '../units';
import { append } from '@chalkweek/contract/collections';
import { CompleteSearch, type Budget, type Verdict } from './completeSearch';

/** In a larger school, cliques cost the search more than they tell it. */
const MOST_UNITS_FOR_CLIQUES = 40;

function hasOwnLimits(contest: Contest) {
  const { maxPeriodsPerDay, maxDaysPerWeek, maxConsecutive } =
    sharedHours(contest);
  return Boolean(maxPeriodsPerDay || maxDaysPerWeek || maxConsecutive);
}

/** Leaves out each contest whose units a larger one already keeps apart. */
function contestsWorthChecking(model: Model): Contest[] {
  const cliques =
    model.units.length > MOST_UNITS_FOR_CLIQUES ? [] : cliquesOf(model.units);
  const keptApart = new Map<Unit, Set<Unit>[]>();
  return [...model.resources, ...cliques]
    .sort((a, b) => b.units.length - a.units.length)
    .filter(contest => {
      const { rows, units } = contest;
      if (rows.length > 1) return true;
      const isCovered = keptApart
        .get(units[0])
        ?.some(larger => units.every(unit => larger.has(unit)));
      if (isCovered || units.length < 2) return hasOwnLimits(contest);
      const own = new Set(units);
      for (const unit of own) append(keptApart, unit, own);
      return true;
    });
}

/**
 * Looks for a proof that a school has no timetable. Times come first, with unnamed
 * teachers shared out like rooms; if that fits, each choice of teacher is tried in turn.
 */
export function refute(school: School, budget: Budget): Verdict {
  const model = modelOf(school);
  if (quickConflicts(model).length > 0 || uncoveredTimes(model).length > 0)
    return 'impossible';
  const verdict = new CompleteSearch(
    model.units,
    contestsWorthChecking(model),
    budget,
  ).run();
  if (verdict !== 'unrefuted') return verdict;

  const [unstaffed] = school.requirements
    .map(row => ({ row, ids: possibleTeachers(model.index, row) }))
    .filter(({ ids }) => ids.length > 1)
    .sort(
      (a, b) =>
        a.ids.length - b.ids.length ||
        b.row.periodsPerWeek - a.row.periodsPerWeek,
    );
  if (!unstaffed) return 'unrefuted';
  for (const teacherId of unstaffed.ids) {
    const staffed = applyChanges(school, [
      { table: 'requirements', id: unstaffed.row.id, set: { teacherId } },
    ]);
    const withTeacher = refute(staffed, budget);
    if (withTeacher !== 'impossible') return withTeacher;
  }
  return 'impossible';
}
