import { listOf } from '@chalkweek/contract/phrases';
import type {
  Requirement,
  Teacher,
  Template,
} from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { generate } from '@chalkweek/contract/words/en/generate';
import type { Names } from './names';

type Field = keyof typeof generate.change.fields;
type Row = Partial<Teacher & Requirement & Template>;

const FIELDS = Object.keys(generate.change.fields) as Field[];
const MOST_ITEMS = 12;

function inWords(names: Names, row: Row, field: Field): string | string[] {
  switch (field) {
    case 'unavailable':
    case 'fixedSlots':
      return (row[field] ?? []).map(names.slot);
    case 'slots':
      return (row.slots ?? []).map(slot =>
        t(`generate.change.slot.${slot.kind}`, slot),
      );
    case 'subjectIds':
      return (row.subjectIds ?? []).map(names.subject);
    case 'roomIds':
      return (row.roomIds ?? []).map(names.room);
    case 'allowDouble':
    case 'blockId':
      return t(row[field] ? 'generate.change.yes' : 'generate.change.no');
    case 'teacherId':
      return row.teacherId
        ? names.teacher(row.teacherId)
        : t('generate.change.none');
    default:
      return String(row[field] ?? t('generate.change.none'));
  }
}

function listChange(verb: 'add' | 'remove', list: string[], other: string[]) {
  const items = list.filter(item => !other.includes(item));
  return items.length > 0
    ? [
        t(`generate.change.${verb}`, {
          items: listOf(items, 'and', MOST_ITEMS),
        }),
      ]
    : [];
}

function differences(from: string | string[], to: string | string[]) {
  if (typeof from === 'string' && typeof to === 'string')
    return from === to ? [] : [t('generate.change.fromTo', { from, to })];
  const [was, now] = [[from].flat(), [to].flat()];
  return [...listChange('remove', was, now), ...listChange('add', now, was)];
}

/** A line for each way in which a row differs, such as "Most days a week: 3 → 4". */
export const describeChange = (
  names: Names,
  before: Row,
  after: Row,
): string[] =>
  FIELDS.filter(field => before[field] !== after[field]).flatMap(field =>
    differences(
      inWords(names, before, field),
      inWords(names, after, field),
    ).map(change =>
      t('generate.change.line', {
        field: t(`generate.change.fields.${field}`),
        change,
      }),
    ),
  );
