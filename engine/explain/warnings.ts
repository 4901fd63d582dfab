import { sumBy } from '@chalkweek/contract/collections';
import type { Finding } from '@chalkweek/contract/report';
import { t } from '@chalkweek/contract/words';
import { countWeek } from '../search/bits';
import { loadOf } from './counting/capacity';
import type { Model } from './model';
import { slotsOfKind } from './pools';
import { requirementIdsOf } from './units';
import { Naming } from './words/naming';

/** The share of their time from which teachers and rooms count as tight. A full class is normal. */
const TIGHT_SHARE = { teachers: 1, rooms: 0.95 };
/** A visitor who comes in just for a few lessons is no surprise. */
const LEAST_MOVABLE_PERIODS = 5;

function tightRows(
  { index, resources }: Model,
  table: keyof typeof TIGHT_SHARE,
): Finding[] {
  const teaching = slotsOfKind(index, 'teaching');
  const tight = resources
    .filter(({ owner }) => owner.table === table)
    .filter(
      ({ units }) =>
        sumBy(units, unit => unit.periods - countWeek(unit.taken)) >=
        LEAST_MOVABLE_PERIODS,
    )
    .map(resource => ({ ...resource, ...loadOf(resource, teaching) }))
    .filter(
      ({ needed, room }) =>
        needed <= room && needed >= room * TIGHT_SHARE[table],
    )
    .sort((a, b) => b.needed - a.needed);

  const ids = new Set<string>();
  const separate = tight.filter(({ owner }) => {
    if (owner.ids.some(id => ids.has(id))) return false;
    owner.ids.forEach(id => ids.add(id));
    return true;
  });
  if (separate.length === 0) return [];

  const naming = new Naming(index);
  const message = t(`causes.tight.${table}`, {
    name: naming.rows(table, [...ids]),
    count: ids.size,
    needed: sumBy(separate, ({ needed }) => needed),
    room: sumBy(separate, ({ room }) => room),
  });
  return [
    naming.finding(
      message,
      requirementIdsOf(separate.flatMap(({ units }) => units)),
    ),
  ];
}

/** What is possible but very tight: one warning at most for teachers, and one for rooms. */
export const warningsOf = (model: Model): Finding[] => [
  ...tightRows(model, 'teachers'),
  ...tightRows(model, 'rooms'),
];
