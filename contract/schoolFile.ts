import * as z from 'zod';
import { schoolShape, type School } from './school';
import { disagreements } from './schoolFile/agreement';
import type { FieldProblem } from './schoolFile/rowChecks';
import { isRecord, shapeProblems } from './schoolFile/shape';
import { t } from './words';
import { schoolFile as words } from './words/en/schoolFile';

interface FileProblem {
  /** As in `requirements[3].teacherId`. */
  path: string;
  /** Names the row and the field itself. */
  message: string;
}

type ParsedSchool =
  { ok: true; school: School } | { ok: false; problems: FileProblem[] };

const MOST_PROBLEMS = 50;
const LONGEST_QUOTE = 60;

const isTable = (key: PropertyKey): key is keyof typeof words.tables =>
  key in words.tables;

function nameOfRow(row: unknown) {
  if (!isRecord(row)) return undefined;
  const name = row.name || row.id;
  return typeof name === 'string' ? name.slice(0, LONGEST_QUOTE) : undefined;
}

function placeOf(file: Record<string, unknown>, path: PropertyKey[]) {
  const [key, position, ...field] = path;
  if (!isTable(key) || typeof position !== 'number') {
    return z.core.toDotPath(path);
  }
  const rows = file[key];
  const name = Array.isArray(rows) ? nameOfRow(rows[position]) : undefined;
  const numbered = {
    table: t(`schoolFile.tables.${key}`),
    number: position + 1,
  };
  const row = name
    ? t('schoolFile.namedRow', { ...numbered, name })
    : t('schoolFile.row', numbered);
  return field.length > 0
    ? t('schoolFile.rowField', { row, field: z.core.toDotPath(field) })
    : row;
}

function firstProblems(
  file: Record<string, unknown>,
  found: Iterable<FieldProblem>,
) {
  const problems: FileProblem[] = [];
  for (const { path, message } of found) {
    problems.push({
      path: z.core.toDotPath(path),
      message: t('schoolFile.located', { place: placeOf(file, path), message }),
    });
    if (problems.length === MOST_PROBLEMS) break;
  }
  return problems;
}

/**
 * Checks a school file's shape, and that its rows agree. A school that is well
 * formed but has no timetable passes: explaining that is the pre-check's job.
 */
export function parseSchoolFile(data: unknown): ParsedSchool {
  if (!isRecord(data)) {
    return {
      ok: false,
      problems: [{ path: '', message: t('schoolFile.notASchool') }],
    };
  }
  const misshapen = firstProblems(data, shapeProblems(data));
  if (misshapen.length > 0) return { ok: false, problems: misshapen };

  const school = schoolShape.parse(data);
  const problems = firstProblems(data, disagreements(school));
  return problems.length > 0 ? { ok: false, problems } : { ok: true, school };
}
