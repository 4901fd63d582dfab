import { SHEET_LIMITS } from '@chalkweek/contract/api/sheet';
import { groupBy } from '@chalkweek/contract/collections';
import type { Requirement, School } from '@chalkweek/contract/school';
import {
  blockProblems,
  doublesProblems,
} from '@chalkweek/contract/schoolFile/rowChecks';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import {
  courseKey,
  type SchoolIndex,
  weekOf,
  teachingDays,
} from '@chalkweek/engine/schoolIndex';
import type { Problem } from '../problems';
import type { Wish } from './directory';
import { grant, isGranted } from './grant';
import { matchCourse } from './match';

/** What one row does to the curriculum. */
export interface Edit {
  wish: Wish;
  before?: Requirement;
  after: Requirement;
}

/** An edit for each row that adds or changes something, in the sheet's order. */
export function editsFor(school: School, wishes: Wish[], problems: Problem[]) {
  const days = teachingDays(weekOf(school)) || school.weekDays.length;
  const courses = groupBy(school.requirements, courseKey);
  const limit = SHEET_LIMITS.rowsPerCourse;
  const edits: Edit[] = [];
  for (const [key, own] of groupBy(wishes, courseKey)) {
    if (own.length > limit) {
      const message = t('sheet.cell.tooManyForCourse', { limit });
      problems.push({ row: own[limit].row, column: 'subject', message });
      continue;
    }
    const matches = matchCourse(own, courses.get(key) ?? []);
    for (const wish of own) {
      const before = matches.get(wish);
      if (!before || !isGranted(wish, before))
        edits.push({ wish, before, after: grant(wish, before, days) });
    }
  }
  return edits.sort((a, b) => a.wish.row - b.wish.row);
}

/** Where an edited requirement contradicts itself, or one that it runs together with. */
export function contradictions(
  index: SchoolIndex,
  { wish, after }: Edit,
): Problem[] {
  const odd = index
    .blockOf(after)
    .find(
      other => other !== after && blockProblems(after, other, '').length > 0,
    );
  return [
    ...doublesProblems(after),
    ...(odd
      ? blockProblems(after, odd, namesOf(index).requirement(odd.id)).slice(
          0,
          1,
        )
      : []),
  ].map(({ path: [field], message }) => {
    const { row, maxPerDay, doubles } = wish;
    if (field === 'maxPerDay' && maxPerDay)
      return { row, column: field, message };
    const isAboutDoubles = field !== 'periodsPerWeek' && doubles !== undefined;
    return {
      row,
      column: isAboutDoubles ? 'doubles' : 'periodsPerWeek',
      message,
    };
  });
}
