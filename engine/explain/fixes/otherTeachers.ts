import { unique } from '@chalkweek/contract/collections';
import type { Requirement, Teacher } from '@chalkweek/contract/school';
import { applyChanges } from '../../changes';
import type { SchoolIndex } from '../../schoolIndex';
import { capacityOf } from '../counting/capacity';
import { boundRequirements, periodsOf } from '../counting/staffing';
import { isActivity } from '../limits';
import { slotsOfKind } from '../pools';
import { passesCounting } from '../provers';
import { subSchool } from '../subSchool';
import { isPast } from '../trial';
import { easing } from './easing';
import { changesOf, inTurns, step, type Step } from './edits';

const MOST_HAND_OVERS = 16;
const MOST_TEACHERS_ASKED = 12;
const PLANS = 3;

/** Each teacher's lessons and spare periods, those with most to spare first. */
function workloadsOf(index: SchoolIndex) {
  const bound = boundRequirements(index);
  const teaching = slotsOfKind(index, 'teaching');
  return index.school.teachers
    .map(teacher => {
      const rows = bound.get(teacher.id) ?? [];
      const hours = Math.min(
        teacher.maxPeriodsPerWeek,
        capacityOf(teacher, teaching),
      );
      return { teacher, rows, spare: hours - periodsOf(rows) };
    })
    .sort((a, b) => b.spare - a.spare);
}

type Workload = ReturnType<typeof workloadsOf>[number];

const knows = ({ teacher, rows }: Workload, { subjectId }: Requirement) =>
  teacher.subjectIds?.includes(subjectId) ||
  rows.some(row => row.subjectId === subjectId);

const handing = (rows: Requirement[], { id }: Teacher) =>
  step('requirements', rows, () => ({ teacherId: id }));

function couldTake(
  index: SchoolIndex,
  { teacher, rows }: Workload,
  row: Requirement,
) {
  const load = [...rows, row];
  const part = subSchool(
    index,
    load.map(({ id }) => id),
  );
  const teachers = unique([...part.teachers, teacher]);
  return passesCounting(
    applyChanges({ ...part, teachers }, changesOf([handing(load, teacher)])),
  );
}

/** Ways to hand requirements to colleagues of their subjects. Anyone can lead an activity. */
export function* handOvers(
  index: SchoolIndex,
  rows: Requirement[],
  deadline: number,
): Generator<Step[]> {
  const asked = new Map(
    rows.slice(0, MOST_HAND_OVERS).map(row => [row, new Set([row.teacherId])]),
  );
  for (let plan = 0; plan < PLANS && asked.size > 0; plan++) {
    const workloads = workloadsOf(index);
    const steps: Step[] = [];
    for (const [row, askedIds] of asked) {
      if (isPast(deadline)) return;
      const free = workloads.filter(
        ({ teacher, spare }) =>
          spare >= row.periodsPerWeek && !askedIds.has(teacher.id),
      );
      const taker = unique([
        ...free.filter(one => knows(one, row)),
        ...(isActivity(index, row) ? free : []),
      ])
        .slice(0, MOST_TEACHERS_ASKED)
        .find(
          one => askedIds.add(one.teacher.id) && couldTake(index, one, row),
        );
      if (!taker) continue;
      taker.rows.push(row);
      taker.spare -= row.periodsPerWeek;
      steps.push(handing([row], taker.teacher));
    }
    yield steps;
  }
}

const overtime = (index: SchoolIndex, teachers: Teacher[]) =>
  inTurns(
    unique(teachers).map(({ id }) =>
      easing(index, { table: 'teachers', id, field: 'maxPeriodsPerWeek' }),
    ),
  );

/** Hands requirements to whoever has most time, even past a weekly limit or, failing a specialist, outside their subjects. */
export function forcedHandOver(
  index: SchoolIndex,
  rows: Requirement[],
): Step[] {
  const others = workloadsOf(index).filter(({ teacher }) =>
    rows.every(row => row.teacherId !== teacher.id),
  );
  if (others.length === 0) return [];
  const moves = rows.slice(0, MOST_HAND_OVERS).map(row => {
    const taker =
      others.sort((a, b) => b.spare - a.spare).find(one => knows(one, row)) ??
      others[0];
    taker.spare -= row.periodsPerWeek;
    return { row, teacher: taker.teacher };
  });
  return [
    ...moves.map(({ row, teacher }) => handing([row], teacher)),
    ...overtime(
      index,
      moves.map(move => move.teacher),
    ),
  ];
}

/**
 * Ways to give the subjects of requirements with no named teacher to those who have most
 * time: within their weekly limits, and then past them.
 */
export function newSpecialists(
  index: SchoolIndex,
  rows: Requirement[],
): Step[][] {
  const subjectIds = unique(
    rows.filter(row => !row.teacherId).map(row => row.subjectId),
  );
  if (subjectIds.length === 0) return [];
  const teachesOne = (one: Workload) =>
    Number(one.rows.some(row => subjectIds.includes(row.subjectId)));
  const lacking = (teacher: Teacher) =>
    subjectIds.filter(id => !teacher.subjectIds?.includes(id));
  const teachers = workloadsOf(index)
    .filter(one => lacking(one.teacher).length > 0)
    .filter(
      (one, rank) =>
        rank < MOST_TEACHERS_ASKED + rows.length || teachesOne(one),
    )
    .sort((a, b) => teachesOne(b) - teachesOne(a))
    .map(one => one.teacher);
  const steps = teachers.flatMap(teacher =>
    lacking(teacher).map(id =>
      step('teachers', [teacher], row => ({
        subjectIds: [...(row.subjectIds ?? []), id],
      })),
    ),
  );

  return [steps, [...steps, ...overtime(index, teachers)]];
}
