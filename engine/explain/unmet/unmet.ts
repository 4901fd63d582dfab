import { groupBy, sumBy } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import type { Cause } from '@chalkweek/contract/report';
import type { Requirement } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type { Violation } from '../../rules/violation';
import type { SchoolIndex } from '../../schoolIndex';
import type { Attempt } from '../../search/attempt';
import { Naming, periodsInWords } from '../words/naming';
import { Surroundings } from './openings';
import { wayIn } from './wayIn';

const MOST_IN_DETAIL = 8;

interface Unmet {
  members: Requirement[];
  periods: number;
}

function obstacleOf(naming: Naming, found: Violation): string {
  if ('teacherId' in found) {
    const name = naming.rows('teachers', [found.teacherId]);
    if (found.rule === 'teacher-clash')
      return t('causes.unmet.teaching', { name });
    return t(
      found.rule === 'teacher-unavailable'
        ? 'causes.unmet.unavailable'
        : 'causes.unmet.overworked',
      { name },
    );
  }
  if ('roomId' in found) return t('causes.unmet.noRoom');
  return t(
    'weekday' in found ? 'causes.unmet.sameDay' : 'causes.unmet.ruledOut',
  );
}

function sentenceFor(
  naming: Naming,
  around: Surroundings,
  periods: number,
): string {
  const { members } = around;
  const words = {
    lessons: naming.lessons(members),
    count: new Set(members.map(row => naming.withTeacher(row))).size,
    amount: periodsInWords(periods),
    classes: naming.rows(
      'classes',
      members.map(row => row.classId),
    ),
  };
  const short = t('causes.unmet.short', words);
  const openings = around.openings();
  if (openings.length === 0) return t('causes.unmet.full', { ...words, short });
  const lacksDouble = around
    .violations()
    .some(found => found.rule === 'doubles-missing');
  if (!lacksDouble && openings.some(({ broken }) => broken.length === 0))
    return t('causes.unmet.unreached', { short });

  const obstacles = openings.map(({ broken: [first] }) =>
    first ? obstacleOf(naming, first) : t('causes.unmet.noDouble'),
  );
  const commonestFirst = [...groupBy(obstacles, obstacle => obstacle).values()]
    .sort((a, b) => b.length - a.length)
    .map(([obstacle]) => obstacle);
  return t('causes.unmet.blocked', {
    ...words,
    short,
    obstacles: listOf(commonestFirst, 'or', Infinity),
  });
}

function summaryOf(index: SchoolIndex, rest: Unmet[]): Cause {
  const naming = new Naming(index);
  const rows = rest.flatMap(({ members }) => members);
  const message = t('causes.unmet.others', {
    count: rows.length,
    amount: periodsInWords(
      sumBy(rest, ({ members, periods }) => members.length * periods),
    ),
    lessons: naming.lessons(rows),
  });
  return {
    ...naming.finding(
      message,
      rows.map(row => row.id),
    ),
    fixes: [],
  };
}

/** What an attempt left out, and what stands in the way of each. Those that lack most come first. */
export function unmetCauses(index: SchoolIndex, attempt: Attempt): Cause[] {
  const byBlock = new Map<Requirement, Unmet>();
  for (const { requirementId, periods } of attempt.unmet) {
    const row = index.requirements.get(requirementId);
    if (row)
      byBlock.set(index.blockOf(row)[0], {
        members: index.blockOf(row),
        periods,
      });
  }
  const unmet = [...byBlock.values()].sort((a, b) => b.periods - a.periods);
  const rest = unmet.splice(MOST_IN_DETAIL);

  const causes = unmet.map(({ members, periods }) => {
    const naming = new Naming(index);
    const around = new Surroundings(index, members, attempt.lessons);
    const finding = naming.finding(
      sentenceFor(naming, around, periods),
      members.map(row => row.id),
    );
    return { ...finding, fixes: wayIn(around, periods) };
  });
  return rest.length > 0 ? [...causes, summaryOf(index, rest)] : causes;
}
