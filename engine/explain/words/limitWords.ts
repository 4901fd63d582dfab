import { groupBy, unique } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import type { Requirement } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type { SchoolIndex } from '../../schoolIndex';
import type { Blamed } from '../blame';
import { isTeacherCap, type Limit } from '../limits';
import { rowsOf } from '../subSchool';
import type { Naming } from './naming';

const MOST_LESSONS_NAMED = 2;

/** A proof's requirements, with each block stood for by the member that the proof is about. */
export function leadsOf(index: SchoolIndex, proof: Blamed): Requirement[] {
  const named = new Set([
    ...('owner' in proof ? proof.owner.ids : []),
    ...proof.limits.map(limit => limit.id),
  ]);
  const isConcerned = (row: Requirement) =>
    [
      row.teacherId ?? '',
      ...index.classIdsOf(row),
      ...(row.roomIds ?? []),
    ].some(id => named.has(id));
  return unique(
    rowsOf(index.requirements, proof.requirementIds).map(index.blockOf),
  ).map(members => members.find(isConcerned) ?? members[0]);
}

/** "1 or 2", for limits of one kind. */
function valuesOf(naming: Naming, limits: Limit[]) {
  const { teachers, requirements } = naming.index;
  const { field } = limits[0];
  const ids = limits.map(limit => limit.id);
  if (field === 'roomIds')
    return naming.rows(
      'rooms',
      rowsOf(requirements, ids).flatMap(row => row.roomIds ?? []),
      'or',
    );
  const values = isTeacherCap(field)
    ? rowsOf(teachers, ids).flatMap(row => row[field] ?? [])
    : rowsOf(requirements, ids).map(row => row.maxPerDay);
  return listOf(
    unique(values)
      .sort((a, b) => a - b)
      .map(String),
    'or',
  );
}

/** Whether a limit belongs to the teacher or requirement that the sentence begins with. */
function isOwn(proof: Blamed, { table, id }: Limit) {
  if (
    proof.kind === 'cramped' ||
    (proof.kind === 'tangle' && proof.requirementIds.length === 1)
  )
    return table === 'requirements';
  return (
    'owner' in proof &&
    table === 'teachers' &&
    proof.owner.table === table &&
    proof.owner.ids.join() === id
  );
}

function goesWithoutSaying(
  index: SchoolIndex,
  proof: Blamed,
  { id, field }: Limit,
) {
  if (field === 'doublesPerWeek')
    return 'of' in proof && proof.of === 'doubles';
  const roomIds =
    field === 'roomIds' ? index.requirements.get(id)?.roomIds : undefined;
  return (
    roomIds &&
    proof.limits.some(
      limit => limit.table === 'rooms' && roomIds.includes(limit.id),
    )
  );
}

const wordFor = ({ table, field }: Limit) =>
  table === 'requirements' && field === 'unavailable' ? 'ruledOut' : field;

/** "the availability of Ada and the limit of 1 a day for each" */
export function limitsInWords(naming: Naming, proof: Blamed): string {
  const { index } = naming;
  const leads = leadsOf(index, proof);

  function bearersOf(limits: Limit[]) {
    const owners = limits.flatMap(({ table, id }) =>
      table === 'requirements' ? [] : naming.rows(table, [id]),
    );
    if (owners.length > 0) return listOf(owners);
    const ids = new Set(limits.map(limit => limit.id));
    const bound = leads.filter(lead =>
      index.blockOf(lead).some(({ id }) => ids.has(id)),
    );
    if (bound.length > 1 && bound.length === leads.length)
      return t('causes.limit.each');
    return bound.length > MOST_LESSONS_NAMED
      ? t('causes.limit.some')
      : naming.lessons(bound);
  }

  const worthSaying = proof.limits
    .filter(limit => !goesWithoutSaying(index, proof, limit))
    .sort((a, b) => Number(isOwn(proof, b)) - Number(isOwn(proof, a)));
  const alike = groupBy(worthSaying, wordFor);
  const phrases = [...alike.values()].map(limits => {
    const word = wordFor(limits[0]);
    const value = valuesOf(naming, limits);
    return limits.every(limit => isOwn(proof, limit))
      ? t(`causes.ownLimit.${word}`, { value })
      : t(`causes.limit.${word}`, { value, name: bearersOf(limits) });
  });
  return listOf(phrases, 'and', 8);
}
