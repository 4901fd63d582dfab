import type { Lesson } from '@chalkweek/contract/timetable';
import type { SchoolIndex } from './schoolIndex';

/** The rows, by id, that a check is limited to. */
export interface Scope {
  requirements: Set<string>;
  teachers: Set<string>;
  classes: Set<string>;
  rooms: Set<string>;
}

/**
 * All that an edit can affect, given its lessons both as they were and as they
 * will be. Outside this scope no violation and no part of the score changes.
 */
export function scopeOf(index: SchoolIndex, touched: readonly Lesson[]): Scope {
  const scope: Scope = {
    requirements: new Set(),
    teachers: new Set(),
    classes: new Set(),
    rooms: new Set(),
  };
  for (const { requirementId, teacherId, roomId } of touched) {
    scope.requirements.add(requirementId);
    scope.teachers.add(teacherId);
    if (roomId) scope.rooms.add(roomId);
    const requirement = index.requirements.get(requirementId);
    if (!requirement) continue;
    for (const id of index.classIdsOf(requirement)) scope.classes.add(id);
    for (const member of index.blockOf(requirement)) {
      for (const { id } of index.courseOf(member)) scope.requirements.add(id);
    }
  }
  return scope;
}

/** The lessons that a check of this scope reads. Narrow once to check many edits. */
export function lessonsInScope<L extends Lesson>(
  index: SchoolIndex,
  lessons: readonly L[],
  scope: Scope,
): L[] {
  const wanted = new Set(scope.requirements);
  for (const requirement of index.school.requirements) {
    if (index.classIdsOf(requirement).some(id => scope.classes.has(id))) {
      wanted.add(requirement.id);
    }
  }
  return lessons.filter(
    ({ requirementId, teacherId, roomId }) =>
      wanted.has(requirementId) ||
      scope.teachers.has(teacherId) ||
      (roomId !== undefined && scope.rooms.has(roomId)),
  );
}
