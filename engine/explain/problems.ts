import { append, unique } from '@chalkweek/contract/collections';
import type { SchoolIndex } from '../schoolIndex';
import { blame, type Blamed } from './blame';
import { isAboutPins, shortfallOf, type Conflict } from './conflict';
import { limitKey } from './limits';
import { KINDS_IN_ORDER } from './provers';

/** One fault of the set-up, with every proof that it gives rise to. */
export interface Problem {
  /** The plainest first. */
  proofs: Blamed[];
  requirementIds: string[];
}

/** More than this nearly always come from one mistake, such as a missing day. */
const MOST_PROBLEMS = 100;

const OWNERS_IN_ORDER = ['teachers', 'rooms', 'classes'];

const ownerRank = (conflict: Conflict) =>
  'owner' in conflict
    ? conflict.owner.ids.length * OWNERS_IN_ORDER.length +
      OWNERS_IN_ORDER.indexOf(conflict.owner.table)
    : 0;

const plainestFirst = (a: Conflict, b: Conflict) =>
  KINDS_IN_ORDER.indexOf(a.kind) - KINDS_IN_ORDER.indexOf(b.kind) ||
  ownerRank(a) - ownerRank(b) ||
  shortfallOf(b) - shortfallOf(a) ||
  a.requirementIds.length - b.requirementIds.length;

const SHORTAGES: Conflict['kind'][] = [
  'staffing',
  'overfull',
  'cramped',
  'squeeze',
  'clique',
];

const familyOf = ({ kind }: Conflict) =>
  SHORTAGES.includes(kind) ? 'shortage' : kind;

/** The limits that belong to a teacher, class or room, and so can spoil many lessons at once. */
const sharedLimits = ({ limits }: Blamed) =>
  limits.filter(limit => limit.table !== 'requirements').map(limitKey);

function countCommon(one: string[], other: string[]) {
  const inOther = new Set(other);
  return one.filter(key => inOther.has(key)).length;
}

const areNested = (one: string[], other: string[]) =>
  countCommon(one, other) === Math.min(one.length, other.length);

const concernSameLessons = (
  { requirementIds: one }: Conflict,
  { requirementIds: other }: Conflict,
) => 2 * countCommon(one, other) > Math.max(one.length, other.length);

/** Equal for classes or requirements that fail alone in just the same way, which one sentence can cover. */
export function likenessOf(proof: Blamed): string | undefined {
  if (
    proof.kind === 'overfull' &&
    proof.limits.length === 0 &&
    proof.owner.table === 'classes'
  )
    return `${proof.needed} ${proof.room}`;
  if (proof.kind !== 'cramped') return undefined;
  const fields = proof.limits.map(limit => limit.field);
  return JSON.stringify([
    proof.of,
    proof.needed,
    proof.room,
    fields,
    sharedLimits(proof),
  ]);
}

function areOneFault(one: Blamed, other: Blamed) {
  if (familyOf(one) !== familyOf(other)) return false;
  if (likenessOf(one) && likenessOf(one) === likenessOf(other)) return true;
  const [ours, theirs] = [sharedLimits(one), sharedLimits(other)];
  if (ours.length > 0 && theirs.length > 0 && areNested(ours, theirs))
    return true;
  const [ourKinds, theirKinds] = [one, other].map(({ limits }) =>
    unique(limits.map(({ table, field }) => `${table} ${field}`)),
  );
  return concernSameLessons(one, other) && areNested(ourKinds, theirKinds);
}

/** Sorts conflicts into independent problems. */
export function problemsOf(
  index: SchoolIndex,
  conflicts: Conflict[],
): Problem[] {
  const problems: Problem[] = [];
  const byClue = new Map<string | undefined, Problem[]>();
  const seen = new Set<string>();
  // What follows from a fixed slot that is itself at fault may go when that is put right.
  const misfixed = new Set<string>();

  for (const conflict of [...conflicts].sort(plainestFirst)) {
    if (problems.length === MOST_PROBLEMS) break;
    // The groups of one class repeat its conflicts, and blaming each again is slow.
    const identity = JSON.stringify([
      conflict.kind,
      conflict.limits,
      [...conflict.requirementIds].sort(),
    ]);
    if (!conflict.limits && seen.has(identity)) continue;
    seen.add(identity);

    const proof = blame(index, conflict);
    if (
      proof.limits.some(
        ({ id, field }) => field === 'fixedSlots' && misfixed.has(id),
      ) &&
      !isAboutPins(proof)
    )
      continue;
    if (isAboutPins(proof))
      proof.requirementIds.forEach(id => misfixed.add(id));

    const clues = [
      ...proof.requirementIds,
      ...sharedLimits(proof),
      likenessOf(proof),
    ].filter(Boolean);
    const known = unique(clues.flatMap(clue => byClue.get(clue) ?? [])).find(
      ({ proofs }) => areOneFault(proofs[0], proof),
    );
    const problem = known ?? { proofs: [], requirementIds: [] };
    problem.proofs.push(proof);
    problem.requirementIds.push(...conflict.requirementIds);
    if (known) continue;
    problems.push(problem);
    for (const clue of clues) append(byClue, clue, problem);
  }
  return problems.map(({ proofs, requirementIds }) => ({
    proofs,
    requirementIds: unique(requirementIds),
  }));
}
