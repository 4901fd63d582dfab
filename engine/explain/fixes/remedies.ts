import type { Requirement } from '@chalkweek/contract/school';
import { indexSchool, type SchoolIndex } from '../../schoolIndex';
import { isAboutPins, shortfallOf } from '../conflict';
import {
  isActivity,
  isTeacherCap,
  limitKey,
  limitsOf,
  type Limit,
} from '../limits';
import type { Problem } from '../problems';
import { subSchool } from '../subSchool';
import { easing } from './easing';
import { inTurns, type Step } from './edits';
import { cuts, longerDays } from './lastResorts';
import { otherRooms } from './otherRooms';
import { forcedHandOver, handOvers, newSpecialists } from './otherTeachers';

/** One kind of fix. */
export interface Remedy {
  /** Lists of steps to try in turn. A fix is the least of one list that will do. */
  plans(): Iterable<Step[]>;
  /** Whether it may take more steps than remove the cause, to leave the school some slack. */
  mayWiden?: boolean;
  /** Offered only when nothing before it has worked. */
  isFallback?: boolean;
  /** It changes the curriculum or the school day, and so never goes before another fix. */
  isDrastic?: boolean;
}

/** The requirements whose teacher a problem is about. Of those that would do alone, the shortest come first. */
function worthHandingOver({ proofs }: Problem, rows: Requirement[]) {
  const teacherIds = new Set(
    proofs.flatMap(proof => [
      ...('owner' in proof && proof.owner.table === 'teachers'
        ? proof.owner.ids
        : []),
      ...proof.limits
        .filter(limit => limit.table === 'teachers')
        .map(limit => limit.id),
    ]),
  );
  const anyTeacher = proofs.some(({ kind }) =>
    ['clique', 'uncovered', 'tangle'].includes(kind),
  );
  const shortfall = shortfallOf(proofs[0]);
  const cost = ({ periodsPerWeek }: Requirement) =>
    periodsPerWeek >= shortfall ? -1 / periodsPerWeek : 1 / periodsPerWeek;
  return rows
    .filter(
      ({ teacherId }) => teacherId && (anyTeacher || teacherIds.has(teacherId)),
    )
    .sort((a, b) => cost(a) - cost(b));
}

/** What might remove a problem, the least drastic first. */
export function remediesFor(
  index: SchoolIndex,
  problem: Problem,
  deadline: number,
): Remedy[] {
  const { proofs } = problem;
  const part = subSchool(index, problem.requirementIds);
  const rows = part.requirements;
  const limits = limitsOf(indexSchool(part));
  const blamedKeys = new Set(
    proofs.flatMap(proof => proof.limits.map(limitKey)),
  );

  const isBlamed = (limit: Limit) =>
    blamedKeys.has(limitKey(limit)) ||
    (proofs.some(isAboutPins) && limit.field === 'fixedSlots');
  const blamed = limits.filter(isBlamed);
  const isAboutRooms =
    proofs.some(proof => 'owner' in proof && proof.owner.table === 'rooms') ||
    blamed.some(({ table, field }) => table === 'rooms' || field === 'roomIds');

  const ease = (among: Limit[], isWanted: (limit: Limit) => boolean) =>
    among.filter(isWanted).map(limit => easing(index, limit));
  const easeField = (among: Limit[], ...fields: Limit['field'][]) =>
    ease(among, ({ field }) => fields.includes(field));
  // Teachers are asked in turn, to find who need give least. Rooms open one by one, and classes last.
  const openSlots = () => {
    const closures = blamed.filter(({ field }) => field === 'unavailable');
    const of = (table: Limit['table']) =>
      ease(closures, limit => limit.table === table);
    return [
      ...inTurns([
        ...of('teachers'),
        ...of('requirements'),
        of('rooms').flat(),
      ]),
      ...inTurns(of('classes')),
    ];
  };
  const unfix = (activities: boolean) => {
    const ids = rows
      .filter(row => isActivity(index, row) === activities)
      .map(row => row.id);
    return ease(
      blamed,
      ({ id, field }) => field === 'fixedSlots' && ids.includes(id),
    ).flat();
  };
  // Limits that the proof can do without may bind as soon as the blamed ones are eased.
  const easeAll = () =>
    [blamed, limits.filter(limit => !isBlamed(limit))].flatMap(among => [
      ...easeField(among, 'unavailable').flat(),
      ...inTurns(
        ease(
          among,
          ({ field }) => field !== 'unavailable' && field !== 'roomIds',
        ),
      ),
    ]);
  const liftAll = () => [
    ...easeAll(),
    ...(newSpecialists(index, rows).at(-1) ?? []),
    ...forcedHandOver(index, worthHandingOver(problem, rows)),
    ...easeField(limits, 'roomIds').flat(),
  ];

  return [
    { plans: () => [openSlots()], mayWiden: true },
    {
      plans: () => [inTurns(ease(blamed, ({ field }) => isTeacherCap(field)))],
    },
    { plans: () => [inTurns(easeField(blamed, 'maxPerDay', 'allowDouble'))] },
    { plans: () => [unfix(false)] },
    {
      plans: () => (isAboutRooms ? otherRooms(index, rows) : []),
      mayWiden: true,
    },
    {
      plans: () => handOvers(index, worthHandingOver(problem, rows), deadline),
    },
    { plans: () => newSpecialists(index, rows) },
    { plans: () => [inTurns(easeField(blamed, 'doublesPerWeek'))] },
    { plans: () => [unfix(true)] },
    {
      plans: () => [
        easeAll(),
        [...easeAll(), ...easeField(limits, 'roomIds').flat()],
        liftAll(),
      ],
      isFallback: true,
    },
    {
      plans: () => [longerDays(index), [...liftAll(), ...longerDays(index)]],
      isFallback: true,
      isDrastic: true,
    },
    {
      plans: () => [
        inTurns([
          cuts(index, rows),
          easeField(limits, 'doublesPerWeek').flat(),
        ]),
      ],
      isDrastic: true,
    },
    {
      plans: () => [[...liftAll(), ...cuts(index, rows)]],
      isFallback: true,
      isDrastic: true,
    },
  ];
}
