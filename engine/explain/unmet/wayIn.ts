import type { Fix } from '@chalkweek/contract/report';
import type { Requirement, Teacher } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { applyChanges } from '../../changes';
import type { Violation } from '../../rules/violation';
import { indexSchool } from '../../schoolIndex';
import { freeing } from '../fixes/easing';
import { changesOf, editsOf, step, type Step } from '../fixes/edits';
import { rowsOf } from '../subSchool';
import { describeEdits } from '../words/changeWords';
import type { Surroundings } from './openings';

/** A requirement that lacks more than this is not a slot or two away from fitting. */
const MOST_PERIODS = 3;

/** The change to the set-up that would permit a violation. Nothing permits a clash. */
function permitting(
  { index, members }: Surroundings,
  found: Violation,
): Step | undefined {
  const forTeacher = (id: string, set: Partial<Teacher>) =>
    step('teachers', rowsOf(index.teachers, [id]), () => set);
  const forBlock = (set: Partial<Requirement>) =>
    step('requirements', members, () => set);
  switch (found.rule) {
    case 'teacher-unavailable':
      return freeing(index, 'teachers', found.teacherId, found.time);
    case 'room-unavailable':
      return freeing(index, 'rooms', found.roomId, found.time);
    case 'requirement-unavailable':
      return freeing(index, 'requirements', found.requirementId, found.time);
    case 'teacher-week-load':
      return forTeacher(found.teacherId, { maxPeriodsPerWeek: found.actual });
    case 'teacher-day-load':
      return forTeacher(found.teacherId, { maxPeriodsPerDay: found.actual });
    case 'teacher-days':
      return forTeacher(found.teacherId, { maxDaysPerWeek: found.actual });
    case 'teacher-consecutive':
      return forTeacher(found.teacherId, { maxConsecutive: found.actual });
    case 'max-per-day':
      return forBlock({ maxPerDay: found.actual });
    case 'double-not-allowed':
      return forBlock({ allowDouble: true });
    case 'doubles-missing':
      return forBlock({ doublesPerWeek: found.actual });
    default:
      return undefined;
  }
}

/** A fix with which the missing periods fit into the attempt as it stands, if there is one. */
export function wayIn(around: Surroundings, periods: number): Fix[] {
  if (periods > MOST_PERIODS) return [];
  const added: Lesson[] = [];
  for (let placed = 0; placed < periods; placed++) {
    const [easiest] = around
      .openings(added)
      .filter(({ broken }) => broken.every(found => permitting(around, found)))
      .sort((a, b) => a.broken.length - b.broken.length);
    if (!easiest) return [];
    added.push(...easiest.lessons);
  }
  const steps = around
    .violations(added)
    .flatMap(found => permitting(around, found) ?? []);
  const changes = changesOf(steps);
  const eased = indexSchool(applyChanges(around.index.school, changes));
  if (steps.length === 0 || around.violations(added, eased).length > 0)
    return [];
  return [{ message: describeEdits(around.index, editsOf(steps)), changes }];
}
