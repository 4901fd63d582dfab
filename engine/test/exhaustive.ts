import type { Requirement, School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { indexSchool, type SchoolIndex } from '../schoolIndex';
import { scopeOf } from '../scope';
import { findViolations } from '../validate';
import { timesOf } from './builders';

/** Whether these lessons break no rule, leaving aside the requirements that have none yet. */
function holds(index: SchoolIndex, lessons: Lesson[]) {
  const requirements = new Set(lessons.map(lesson => lesson.requirementId));
  const scope = { ...scopeOf(index, lessons), requirements };
  return findViolations(index, lessons, scope).length === 0;
}

/** Every way to take one item each from `count` of the groups. */
function selections<Item>(groups: Item[][], count: number): Item[][] {
  if (count === 0) return [[]];
  return groups.flatMap((items, position) =>
    selections(groups.slice(position + 1), count - 1).flatMap(rest =>
      items.map(item => [item, ...rest]),
    ),
  );
}

function waysToTeach(index: SchoolIndex, requirement: Requirement): Lesson[][] {
  const { school } = index;
  const times = [...timesOf(school), ...timesOf(school, 'activity')];
  const teacherIds = requirement.teacherId
    ? [requirement.teacherId]
    : [...index.teachers.keys()];
  const places = requirement.roomIds?.length
    ? requirement.roomIds.map(roomId => ({ roomId }))
    : [{}];
  return teacherIds
    .flatMap(teacherId =>
      selections(
        times.map(time =>
          places.map(place => ({
            requirementId: requirement.id,
            ...time,
            teacherId,
            ...place,
          })),
        ),
        requirement.periodsPerWeek,
      ),
    )
    .filter(lessons => holds(index, lessons));
}

function complete(
  index: SchoolIndex,
  placed: Lesson[],
  waysLeft: Lesson[][][],
): Lesson[] | null {
  if (waysLeft.length === 0) return placed;
  const [fewest, ...others] = [...waysLeft].sort((a, b) => a.length - b.length);
  for (const way of fewest) {
    const lessons = [...placed, ...way];
    const stillOpen = others.map(ways =>
      ways.filter(next => holds(index, [...lessons, ...next])),
    );
    const timetable = complete(index, lessons, stillOpen);
    if (timetable) return timetable;
  }
  return null;
}

/** A timetable for a tiny school, or null if it has none. It trusts only the validator. */
export function exhaustive(school: School): Lesson[] | null {
  const index = indexSchool(school);
  return complete(
    index,
    [],
    school.requirements.map(requirement => waysToTeach(index, requirement)),
  );
}
