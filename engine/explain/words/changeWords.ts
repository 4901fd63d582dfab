import { groupBy, unique } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import type { Requirement, Teacher } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type { causes } from '@chalkweek/contract/words/en/causes';
import { namesOf } from '../../names';
import { type Closable, type SchoolIndex } from '../../schoolIndex';
import type { Edits } from '../fixes/edits';
import { TEACHER_CAPS } from '../limits';
import { Naming, periodsInWords } from './naming';
import { timesDropped } from './timeWords';

interface Clause {
  key: Exclude<keyof typeof causes.fix, 'addedPeriod'>;
  value?: string | number;
  old?: string | number;
}

const added = (before: string[] = [], after: string[] = []) =>
  after.filter(id => !before.includes(id));

const opening = (
  { index }: Naming,
  before: Closable,
  after: Closable,
): Clause => ({
  key: 'open',
  value: timesDropped(index, before.unavailable, after.unavailable),
});

const teacherClauses = (
  naming: Naming,
  before: Teacher,
  after: Teacher,
): Clause[] => [
  opening(naming, before, after),
  ...TEACHER_CAPS.map(key => ({ key, old: before[key], value: after[key] })),
  {
    key: 'subjectIds',
    old: '',
    value: naming.rows('subjects', added(before.subjectIds, after.subjectIds)),
  },
];

function requirementClauses(
  naming: Naming,
  before: Requirement,
  after: Requirement,
): Clause[] {
  const { teacher } = namesOf(naming.index);
  const clauses: Clause[] = [
    { ...opening(naming, before, after), key: 'allowTimes' },
    {
      key: 'fixedSlots',
      value: timesDropped(naming.index, before.fixedSlots, after.fixedSlots),
    },
    {
      key: 'roomIds',
      old: '',
      value: naming.rows('rooms', added(before.roomIds, after.roomIds)),
    },
    ...(['periodsPerWeek', 'maxPerDay', 'doublesPerWeek'] as const).map(
      key => ({ key, old: before[key], value: after[key] }),
    ),
  ];
  if (after.allowDouble && !before.allowDouble)
    clauses.push({ key: 'allowDouble', value: '' });
  if (before.roomIds?.length && !after.roomIds?.length)
    clauses.push({ key: 'noRoom', value: '' });
  if (
    before.teacherId &&
    after.teacherId &&
    before.teacherId !== after.teacherId
  ) {
    const value = t('causes.fromTo', {
      from: teacher(before.teacherId),
      to: teacher(after.teacherId),
    });
    clauses.push({ key: 'teacherId', value });
  }
  return clauses;
}

/** Every difference that the edits make, with one sentence for rows that change alike. */
export function describeEdits(index: SchoolIndex, edits: Edits): string {
  const naming = new Naming(index, Infinity);
  const lessonName = (row: Requirement, { key }: Clause) =>
    key !== 'teacherId' &&
    index.courseOf(row).some(other => !edits.requirements.has(other))
      ? naming.withTeacher(row)
      : naming.lessons([row]);

  const clauses: (Clause & { name: string })[] = [
    ...[...edits.teachers].flatMap(([before, after]) =>
      teacherClauses(naming, before, after).map(clause => ({
        ...clause,
        name: before.name,
      })),
    ),
    ...[...edits.rooms, ...edits.classes].map(([before, after]) => ({
      ...opening(naming, before, after),
      name: before.name,
    })),
    ...[...edits.requirements].flatMap(([before, after]) =>
      requirementClauses(naming, before, after).map(clause => ({
        ...clause,
        name: lessonName(before, clause),
      })),
    ),
    ...[...edits.templates].map(([before, after]) => ({
      key: 'slots' as const,
      name: before.name,
      value: periodsInWords(after.slots.length - before.slots.length),
    })),
  ];
  const differences = clauses.filter(({ old, value }) => old !== value);
  return [
    ...groupBy(
      differences,
      ({ key, old, value }) => `${key} ${old} ${value}`,
    ).values(),
  ]
    .map(alike => {
      const { key, old = '', value = '' } = alike[0];
      const name = listOf(
        unique(alike.map(clause => clause.name)),
        'and',
        Infinity,
      );
      return t(`causes.fix.${key}`, { name, old, value });
    })
    .join(' ');
}
