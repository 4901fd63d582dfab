import type { SheetEntry, SheetPreview } from '@chalkweek/contract/api/sheet';
import { groupBy } from '@chalkweek/contract/collections';
import { listOf } from '@chalkweek/contract/phrases';
import type { Requirement } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { describeChange } from '@chalkweek/engine/describeChange';
import { type Names, namesOf } from '@chalkweek/engine/names';
import type { Plan } from './plan/planImport';
import { firstProblems } from './problems';
import { shortened } from './read/table';

function describeNew(names: Names, requirement: Requirement) {
  const {
    periodsPerWeek,
    teacherId,
    maxPerDay,
    allowDouble,
    doublesPerWeek,
    roomIds = [],
  } = requirement;
  return [
    t('generate.counts.periods', { count: periodsPerWeek }),
    t('sheet.preview.perDay', { limit: maxPerDay }),
    allowDouble && t('sheet.preview.doubles', { count: doublesPerWeek ?? 0 }),
    teacherId ? names.teacher(teacherId) : t('sheet.preview.anyTeacher'),
    listOf(roomIds.map(names.room), 'or'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function newAddresses({ addressed, registers }: Plan): SheetEntry[] {
  const newTeachers = new Set(registers.teachers.added);
  return [...addressed]
    .filter(([teacher]) => !newTeachers.has(teacher))
    .map(([{ name, email }, row]) => ({
      row,
      name,
      details: [t('sheet.preview.email', { email })],
    }));
}

const repeatedRows = (added: SheetEntry[]) =>
  [...groupBy(added, ({ name, details }) => `${name}\0${details}`).values()]
    .flatMap(alike => alike.slice(1).map(({ row }) => row))
    .sort((a, b) => a - b);

/** A plan in words. */
export function previewOf(plan: Plan, setupRevision: number): SheetPreview {
  const { sheet, index, problems, edits, registers } = plan;
  const { headings, meanings } = sheet.header;
  const names = namesOf(index);
  const added: SheetEntry[] = [];
  const changed = newAddresses(plan);
  for (const { wish, before, after } of edits) {
    const entry = { row: wish.row, name: names.requirement(after.id) };
    if (before)
      changed.push({ ...entry, details: describeChange(names, before, after) });
    else added.push({ ...entry, details: [describeNew(names, after)] });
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
