import { unique } from '@chalkweek/contract/collections';
import { listOf, weekdayName } from '@chalkweek/contract/phrases';
import type { Requirement } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { weekOf } from '../../search/bits';
import type { Blamed } from '../blame';
import { modelOf } from '../model';
import { slotsOfKind, type Owner } from '../pools';
import { subSchool } from '../subSchool';
import { leadsOf, limitsInWords } from './limitWords';
import { periodsInWords, type Naming } from './naming';

type Short = Extract<
  Blamed,
  { kind: 'cramped' | 'overfull' | 'squeeze' | 'clique' }
>;

const isOfDoubles = (proof: Short) => 'of' in proof && proof.of === 'doubles';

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

/** An owner's lessons, without saying one class or subject over and over. */
function ownLessons(
  naming: Naming,
  rows: Requirement[],
  { table, ids }: Owner,
) {
  const classIds = unique(rows.map(row => row.classId));
  const subjectIds = unique(rows.map(row => row.subjectId));
  if (table === 'classes' && classIds.join() === ids.join())
    return naming.rows('subjects', subjectIds);
  if (subjectIds.length > 1 || classIds.length < 3) return naming.lessons(rows);
  return t('causes.oneSubject', {
    subject: naming.rows('subjects', subjectIds),
    classes: naming.rows('classes', classIds),
  });
}

function need(naming: Naming, proof: Short): string {
  const leads = leadsOf(naming.index, proof).filter(
    row => !isOfDoubles(proof) || row.doublesPerWeek,
  );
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
  const lessons =
    proof.kind === 'squeeze'
      ? ownLessons(naming, leads, proof.owner)
      : naming.lessons(leads);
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
  const given = limitsInWords(naming, proof);
  if (!given) return t('causes.supply.week', { count: room });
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
    limits: given,
  });
}

/** Single lessons that crowd out doubles, and that no limit brings into the sentence. */
function unnamedSingles({ index }: Naming, proof: Short) {
  const isNamed = ({ id }: Requirement) =>
    proof.limits.some(limit => limit.id === id);
  return isOfDoubles(proof)
    ? leadsOf(index, proof).filter(
        row => !row.doublesPerWeek && !index.blockOf(row).some(isNamed),
      )
    : [];
}

export function shortageSentence(naming: Naming, proof: Short): string {
  const byDays = tooFewDays(naming, proof);
  if (byDays) return byDays;
  const words = {
    need: need(naming, proof),
    supply: supply(naming, proof),
    others: naming.lessons(unnamedSingles(naming, proof)),
  };
  return t(words.others ? 'causes.shortageBeside' : 'causes.shortage', words);
}
