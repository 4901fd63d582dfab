import type { Edit } from '@chalkweek/contract/api/edits';
import { groupBy } from '@chalkweek/contract/collections';
import type { Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '../names';
import { describeViolation } from '../rules/describe';
import { addedViolations, type Violation } from '../rules/violation';
import {
  indexSchool,
  sameTime,
  type SchoolIndex,
  timeKey,
} from '../schoolIndex';
import { type Scope, scopeOf } from '../scope';
import { findViolations, scoreLessons } from '../validate';
import { lessonsAfter, restaffed } from './apply';
import type { Timetable } from './timetable';

/** Too few periods: the rest wait in the tray. */
export const isShortfall = (found: Violation) =>
  found.rule === 'periods-per-week' && found.actual < found.limit;

/** Its period is gone or has become a break, so no cell shows it. */
export const isStranded = (index: SchoolIndex, lesson: Lesson) =>
  (index.slotAt(lesson)?.kind ?? 'break') === 'break';

function lessonsWithin(timetable: Timetable, scope: Scope) {
  const lessons = new Set<Lesson>();
  for (const table of [
    'requirements',
    'teachers',
    'classes',
    'rooms',
  ] as const) {
    for (const id of scope[table]) {
      for (const lesson of timetable.of(table, id)) lessons.add(lesson);
    }
  }
  return [...lessons];
}

/** Most edits fail on who is busy or away, which the periods that they fill are enough to show. */
function addedOnArrival({ index, at }: Timetable, edit: Edit) {
  const scope = {
    ...scopeOf(index, edit.added),
    requirements: new Set<string>(),
  };
  const check = (lessons: Lesson[]) =>
    findViolations(index, lessons, scope).filter(found => 'time' in found);
  const there = [...groupBy(edit.added, timeKey).values()].flatMap(([time]) =>
    at(time),
  );
  const after = check(lessonsAfter(there, edit));
  return after.length > 0 ? addedViolations(check(there), after) : [];
}

function addedInWeek(timetable: Timetable, edit: Edit, next: SchoolIndex) {
  const { index } = timetable;
  const scope = scopeOf(index, [...edit.added, ...edit.removed]);
  if (edit.staffing) scope.requirements.add(edit.staffing.requirementId);
  const countIn = (lessons: Lesson[], id: string) =>
    lessons.filter(lesson => lesson.requirementId === id).length;
  const isParkedDouble = (found: Violation) =>
    found.rule === 'doubles-missing' &&
    countIn(edit.added, found.requirementId) <
      countIn(edit.removed, found.requirementId);

  const lessons = lessonsWithin(timetable, scope);
  const after = findViolations(next, lessonsAfter(lessons, edit), scope).filter(
    found => !isShortfall(found) && !isParkedDouble(found),
  );
  if (after.length === 0) return [];
  const before = findViolations(index, lessons, scope);
  return addedViolations(
    before.filter(found => !isShortfall(found)),
    after,
  );
}

const indexAfter = ({ index }: Timetable, edit: Edit) =>
  edit.staffing ? indexSchool(restaffed(index.school, edit)) : index;

/** Rules that an edit would newly break: at least one if there is any, but not always all. */
export function brokenBy(
  timetable: Timetable,
  edit: Edit,
  next = indexAfter(timetable, edit),
): Violation[] {
  const clashes = addedOnArrival(timetable, edit);
  return clashes.length > 0 ? clashes : addedInWeek(timetable, edit, next);
}

/** Nothing if an edit may be made. Otherwise a way to say why not, as words cost more than the check. */
export function objectionTo(
  timetable: Timetable,
  edit: Edit,
): (() => string) | undefined {
  const { index } = timetable;
  const locked = edit.removed.find(
    lesson =>
      lesson.locked &&
      index.requirements.has(lesson.requirementId) &&
      !isStranded(index, lesson) &&
      !edit.added.some(
        kept =>
          kept.requirementId === lesson.requirementId && sameTime(kept, lesson),
      ),
  );
  if (locked) {
    const names = namesOf(index);
    return () =>
      t('grid.refused.locked', {
        lesson: names.requirement(locked.requirementId),
        time: names.slot(locked),
      });
  }
  const next = indexAfter(timetable, edit);
  const [broken] = brokenBy(timetable, edit, next);
  return broken && (() => describeViolation(next, broken));
}

/** Why an edit may not be made, if it may not. The grid and the server both ask this. */
export const refusalOf = (timetable: Timetable, edit: Edit) =>
  objectionTo(timetable, edit)?.();

/** How far an edit moves the penalty. Below 0 is better. */
export function penaltyChange(timetable: Timetable, edit: Edit) {
  const { index } = timetable;
  const touched = scopeOf(index, [...edit.added, ...edit.removed]);
  const scope = { ...touched, rooms: new Set<string>() };
  const lessons = lessonsWithin(timetable, scope);
  return (
    scoreLessons(index, lessonsAfter(lessons, edit), scope).penalty -
    scoreLessons(index, lessons, scope).penalty
  );
}
