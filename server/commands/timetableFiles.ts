import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { fieldError } from '@chalkweek/contract/fieldErrors';
import type { School } from '@chalkweek/contract/school';
import { parseSchoolFile } from '@chalkweek/contract/schoolFile';
import { timetableSchema, type Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';

export class UnreadableFile extends Error {
  constructor(path: string, reasons: string[]) {
    super(
      reasons
        .map(reason => t('command.unreadable', { path, reason }))
        .join('\n'),
    );
  }
}

function readJson(path: string): unknown {
  try {
    return JSON.parse(
      new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)),
    );
  } catch (error) {
    throw new UnreadableFile(path, [(error as Error).message]);
  }
}

export function readSchool(path: string): School {
  const parsed = parseSchoolFile(readJson(path));
  if (parsed.ok) return parsed.school;
  throw new UnreadableFile(
    path,
    parsed.problems.map(problem => problem.message),
  );
}

export function readLessons(path: string): Lesson[] {
  const parsed = timetableSchema.safeParse(readJson(path), {
    error: fieldError,
  });
  if (parsed.success) return parsed.data.lessons;
  const [issue] = parsed.error.issues;
  throw new UnreadableFile(path, [
    `${z.core.toDotPath(issue.path) || 'lessons'}: ${issue.message}`,
  ]);
}
