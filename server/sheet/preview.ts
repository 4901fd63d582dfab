import type {
  NewRequirement,
  SheetEntry,
  SheetPreview,
} from '@chalkweek/contract/api/sheet';
import { groupBy } from '@chalkweek/contract/collections';
import type { Requirement } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { describeChange } from '@chalkweek/engine/describeChange';
import { type Names, namesOf } from '@chalkweek/engine/names';
import type { Plan } from './plan/planImport';
import { firstProblems } from './problems';
import { shortened } from './read/table';

const withNames = (
  names: Names,
  row: number,
  added: Requirement,
): NewRequirement => ({
  row,
  class: names.class(added.classId),
  subject: names.subject(added.subjectId),
  teacher: added.teacherId && names.teacher(added.teacherId),
  rooms: added.roomIds?.map(names.room) ?? [],
  periodsPerWeek: added.periodsPerWeek,
  maxPerDay: added.maxPerDay,
  allowDouble: added.allowDouble,
  doublesPerWeek: added.doublesPerWeek,
});

function newAddresses({ addressed, registers }: Plan): SheetEntry[] {
  const newTeachers = new Set(registers.teachers.added);
  return [...addressed]
    .filter(([teacher]) => !newTeachers.has(teacher))
    .map(([{ name, email = '' }, row]) => ({
      row,
      name,
      details: [t('sheet.preview.email', { email })],
    }));
}

const repeatedRows = (added: NewRequirement[]) =>
  [...groupBy(added, own => JSON.stringify({ ...own, row: 0 })).values()]
    .flatMap(alike => alike.slice(1).map(({ row }) => row))
    .sort((a, b) => a - b);

/** A plan in words. */
export function previewOf(plan: Plan, setupRevision: number): SheetPreview {
  const { sheet, index, problems, edits, registers } = plan;
  const { headings, meanings } = sheet.header;
  const names = namesOf(index);
  const added: NewRequirement[] = [];
  const changed = newAddresses(plan);
  for (const { wish, before, after } of edits) {
    if (before) {
      const details = describeChange(names, before, after);
      changed.push({
        row: wish.row,
        name: names.requirement(after.id),
        details,
      });
    } else {
      added.push(withNames(names, wish.row, after));
    }
  }
  const newIn = (list: keyof typeof registers) =>
    registers[list].added.map(({ name }) => name);

  return {
    setupRevision,
    problemCount: problems.length,
    problems: firstProblems(sheet.header, problems),
    ignoredColumns: headings
      .filter((heading, position) => heading && !meanings[position])
      .map(shortened),
    newNames: {
      classes: newIn('classes'),
      subjects: newIn('subjects'),
      teachers: newIn('teachers'),
      rooms: newIn('rooms'),
    },
    added,
    changed: changed.sort((a, b) => a.row - b.row),
    unchangedCount: sheet.rows.length - edits.length,
    repeatedRows: repeatedRows(added),
  };
}
