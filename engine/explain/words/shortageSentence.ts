import { unique } from '@chalkweek/contract/collections';
import { listOf, weekdayName } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import { weekOf } from '../../search/bits';
import type { Blamed } from '../blame';
import { modelOf } from '../model';
import { slotsOfKind } from '../pools';
import { subSchool } from '../subSchool';
import { leadsOf, limitsInWords } from './limitWords';
import { periodsInWords, type Naming } from './naming';

type Short = Extract<
  Blamed,
  { kind: 'cramped' | 'overfull' | 'squeeze' | 'clique' }
>;

const daysInWords = (count: number) => t('causes.days', { count });

/** The sentence for a requirement whose daily limit spreads it over more days than it has. */
function tooFewDays(naming: Naming, proof: Short): string | undefined {
  const { index } = naming;
  const [limit, ...further] = proof.limits.filter(
    ({ field }) => field !== 'maxPerDay',
  );
  if (
    proof.kind !== 'cramped' ||
    further.length > 0 ||
    limit?.table === 'requirements'
  )
    return undefined;

  const [row] = leadsOf(index, proof);
  const needed = Math.ceil(row.periodsPerWeek / row.maxPerDay);
  const isPartTime = limit?.field === 'maxDaysPerWeek';
  const closed = weekOf(limit && index[limit.table].get(limit.id)?.unavailable);
  const days = isPartTime
    ? index.teachers.get(limit.id)?.maxDaysPerWeek
    : slotsOfKind(index, 'teaching').filter(
        (slots, day) => slots & ~closed[day],
      ).length;
  if (!days || days >= needed) return undefined;

  const words = {
    lessons: naming.lessons([row]),
    needed,
    days: daysInWords(days),
  };
  if (!limit) {
    return t('causes.tooFewDays.inWeek', {
      ...words,
      amount: periodsInWords(row.periodsPerWeek),
      limit: row.maxPerDay,
    });
  }
  const name = naming.rows(limit.table, [limit.id]);
  return t(`causes.tooFewDays.${isPartTime ? 'worked' : 'available'}`, {
    ...words,
    name,
  });
}

function whatIsShared({ index }: Naming, { requirementIds }: Short) {
  const shared = modelOf(subSchool(index, requirementIds)).resources.filter(
    ({ rows, units }) => rows.length === 1 && units.length > 1,
  );
  return listOf(
    unique(shared.map(({ owner }) => t(`causes.shared.${owner.table}`))),
    'or',
  );
}

function need(naming: Naming, proof: Short): string {
  const leads = leadsOf(naming.index, proof);
  const subjects = () =>
    naming.rows(
      'subjects',
      leads.map(row => row.subjectId),
    );
  if (proof.kind === 'overfull') {
    const { table, ids } = proof.owner;
    const words = {
      name: naming.rows(table, ids),
      amount: periodsInWords(proof.needed),
    };
    return table === 'rooms' || ids.length > 1
      ? t('causes.need.rooms', {
          ...words,
          count: ids.length,
          subjects: subjects(),
        })
      : t(`causes.need.${table}`, words);
  }

  const overWeek = t(`causes.${proof.of}`, { count: proof.needed });
  const amount = proof.weekday
    ? t('causes.need.onDay', {
        amount: overWeek,
        day: weekdayName(proof.weekday),
      })
    : overWeek;
  const lessons = naming.lessons(leads);
  if (proof.kind === 'cramped')
    return t('causes.need.alone', { lessons, amount });
  if (proof.kind === 'clique')
    return t('causes.need.clashing', {
      lessons,
      amount,
      shared: whatIsShared(naming, proof),
    });
  const { table, ids } = proof.owner;
  const words = {
    name: naming.rows(table, ids),
    count: ids.length,
    amount,
    lessons,
  };
  return t(
    table === 'rooms' ? 'causes.need.housed' : 'causes.need.owned',
    words,
  );
}

function supply(naming: Naming, proof: Short): string {
  const { limits, room } = proof;
  if (limits.length === 0) return t('causes.supply.week', { count: room });
  if (
    proof.kind === 'overfull' &&
    limits.every(({ field }) => field === 'unavailable')
  ) {
    return proof.owner.ids.length > 1
      ? t('causes.supply.availableTogether', { room })
      : t('causes.supply.available', { count: room });
  }
  return t('causes.supply.limited', {
    count: room,
    limits: limitsInWords(naming, proof),
  });
}

export const shortageSentence = (naming: Naming, proof: Short): string =>
  tooFewDays(naming, proof) ??
  t('causes.shortage', {
    need: need(naming, proof),
    supply: supply(naming, proof),
  });
