import { unique } from '@chalkweek/contract/collections';
import type { Requirement, School } from '@chalkweek/contract/school';
import { applyChanges } from '../../changes';
import { indexSchool, type SchoolIndex } from '../../schoolIndex';
import { shortfallOf, type Conflict } from '../conflict';
import { uncoveredTimes } from '../counting/cover';
import { modelOf } from '../model';
import { possibleTeachers } from '../pools';
import type { Problem } from '../problems';
import { quickConflicts, remainsOf } from '../provers';
import { rowsOf, subSchool } from '../subSchool';
import { isPast, quickTry, type Effort } from '../trial';
import { changesOf, type Step } from './edits';

const LARGEST_COUNTED_WHOLE = 500;

export type Test = (steps: Step[]) => boolean;

/** All that is known to be wrong with a school. */
interface Diagnosis {
  conflicts: Conflict[];
  problems: Problem[];
}

const isWithin = (found: Conflict, known: Conflict) =>
  found.kind === known.kind &&
  shortfallOf(found) <= shortfallOf(known) &&
  found.requirementIds.every(id => known.requirementIds.includes(id));

/** The part of a school that shares a teacher, class or room with some requirements. */
function neighbourhood(school: School, requirementIds: Set<string>) {
  const index = indexSchool(school);
  const needsOf = (row: Requirement) => [
    possibleTeachers(index, row),
    index.classIdsOf(row),
    row.roomIds ?? [],
  ];
  const needed = new Set(
    unique(
      rowsOf(index.requirements, [...requirementIds]).flatMap(needsOf),
    ).flat(),
  );
  const near = school.requirements.filter(row =>
    needsOf(row).some(ids => ids.some(id => needed.has(id))),
  );
  return subSchool(
    index,
    near.map(row => row.id),
  );
}

/** What counting can prove about the teachers, classes and rooms of some requirements. */
function conflictsAround(school: School, requirementIds: Set<string>) {
  const model = modelOf(
    school.requirements.length > LARGEST_COUNTED_WHOLE
      ? neighbourhood(school, requirementIds)
      : school,
  );
  const own = new Set(
    model.units.filter(unit => requirementIds.has(unit.members[0].id)),
  );
  const resources = model.resources.filter(({ units }) =>
    units.some(unit => own.has(unit)),
  );
  const found = quickConflicts({ ...model, resources });
  return found.length > 0 ? found : uncoveredTimes(model);
}

/** Tests of a fix, each made on a copy of the school. After the deadline all of them fail. */
export function judgeOf(
  index: SchoolIndex,
  problem: Problem,
  { conflicts, problems }: Diagnosis,
  effort: Effort,
) {
  const { requirements } = subSchool(index, problem.requirementIds);
  const ownIds = new Set(requirements.map(row => row.id));
  const part = (steps: Step[]) =>
    applyChanges({ ...index.school, requirements }, changesOf(steps));
  const partFits: Test = steps => quickTry(part(steps), effort).complete;
  const isTangle = problem.proofs[0].kind === 'tangle';

  const removes: Test = steps =>
    !isPast(effort.deadline) &&
    (isTangle
      ? partFits(steps)
      : remainsOf(problem.proofs, modelOf(part(steps))).length === 0);

  const addsNoConflict: Test = steps =>
    conflictsAround(applyChanges(index.school, changesOf(steps)), ownIds)
      .filter(found => found.requirementIds.some(id => ownIds.has(id)))
      .every(found => conflicts.some(conflict => isWithin(found, conflict)));

  const holdsAnotherFault = problems.some(
    other =>
      other !== problem &&
      other.proofs.some(proof =>
        proof.requirementIds.every(id => ownIds.has(id)),
      ),
  );

  /** The problem is gone, nothing has taken its place, and its lessons fit unless they have another fault. */
  const cures: Test = steps =>
    removes(steps) &&
    addsNoConflict(steps) &&
    (isTangle || holdsAnotherFault || partFits(steps));

  return { removes, cures };
}
