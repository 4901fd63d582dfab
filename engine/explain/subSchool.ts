import { unique } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import type { SchoolIndex } from '../schoolIndex';
import { possibleTeachers } from './pools';

export const rowsOf = <Row extends object>(
  rows: Map<string, Row>,
  ids: readonly string[],
): Row[] => unique(ids).flatMap(id => rows.get(id) ?? []);

/**
 * The school with only these requirements, their blocks and the rows that they use.
 * If it has no timetable, neither has the whole school.
 */
export function subSchool(
  index: SchoolIndex,
  requirementIds: readonly string[],
): School {
  const requirements = unique(
    rowsOf(index.requirements, requirementIds).map(index.blockOf),
  ).flat();
  return {
    ...index.school,
    requirements,
    subjects: rowsOf(
      index.subjects,
      requirements.map(row => row.subjectId),
    ),
    rooms: rowsOf(
      index.rooms,
      requirements.flatMap(row => row.roomIds ?? []),
    ),
    classes: rowsOf(
      index.classes,
      requirements.flatMap(row => [row.classId, ...index.classIdsOf(row)]),
    ),
    teachers: rowsOf(
      index.teachers,
      unique(requirements.map(row => possibleTeachers(index, row))).flat(),
    ),
  };
}
