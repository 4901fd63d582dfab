import { sumBy } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import type { Blamed } from '../blame';
import { modelOf, type Model } from '../model';
import type { Owner } from '../pools';
import { subSchool } from '../subSchool';
import { leadsOf, limitsInWords } from './limitWords';
import type { Naming } from './naming';

const MOST_LESSONS_LISTED = 4;

/** A few teachers, classes or rooms that have all of the lessons between them. */
function chiefOwners({ units, resources }: Model): Owner[] {
  const owners: Owner[] = [];
  const left = new Set(units);
  while (left.size > 0) {
    const shares = resources.map(
      resource => resource.units.filter(unit => left.has(unit)).length,
    );
    const chief = resources[shares.indexOf(Math.max(...shares))];
    owners.push(chief.owner);
    chief.units.forEach(unit => left.delete(unit));
  }
  return owners;
}

function lessonsInWords(naming: Naming, proof: Blamed) {
  const leads = leadsOf(naming.index, proof);
  if (leads.length <= MOST_LESSONS_LISTED) return naming.lessons(leads);
  const model = modelOf(subSchool(naming.index, proof.requirementIds));
  return t('causes.lessonsOf', {
    number: sumBy(model.units, unit => unit.periods),
    name: listOf(
      chiefOwners(model).map(({ table, ids }) => naming.rows(table, ids, 'or')),
    ),
  });
}

export function tangleSentence(naming: Naming, proof: Blamed): string {
  const lessons = lessonsInWords(naming, proof);
  const limits = limitsInWords(naming, proof);
  return t(limits ? 'causes.tangleGiven' : 'causes.tangle', {
    lessons,
    limits,
  });
}
