import { groupBy, unique } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import type { Requirement } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type { SchoolIndex } from '../../schoolIndex';
import type { Blamed } from '../blame';
import { isTeacherCap, type Limit } from '../limits';
import { rowsOf } from '../subSchool';
import type { Naming } from './naming';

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

function valueOf(naming: Naming, { id, field }: Limit) {
  const { teachers, requirements } = naming.index;
  if (isTeacherCap(field)) return teachers.get(id)?.[field];
  if (field === 'maxPerDay') return requirements.get(id)?.maxPerDay;
  return field === 'roomIds'
    ? naming.rows('rooms', requirements.get(id)?.roomIds ?? [], 'or')
    : '';
}

/** "the availability of Ada and the limit of 1 a day for each" */
export function limitsInWords(naming: Naming, proof: Blamed): string {
  const { index } = naming;
  const leads = leadsOf(index, proof);
  const alike = groupBy(
    proof.limits,
    limit => `${limit.table} ${limit.field} ${valueOf(naming, limit)}`,
  );
  const phrases = [...alike.values()].map(limits => {
    const { table, field } = limits[0];
    const ids = limits.map(limit => limit.id);
    const value = valueOf(naming, limits[0]) ?? '';
    if (table !== 'requirements')
      return t(`causes.limit.${field}`, {
        name: naming.rows(table, ids),
        value,
      });
    const bound = leads.filter(lead =>
      index.blockOf(lead).some(({ id }) => ids.includes(id)),
    );
    const bindsAll = bound.length > 1 && bound.length === leads.length;
    const name = bindsAll ? t('causes.limit.each') : naming.lessons(bound);
    return t(`causes.limit.${field === 'unavailable' ? 'ruledOut' : field}`, {
      name,
      value,
    });
  });
  return listOf(phrases, 'and', 8);
}
