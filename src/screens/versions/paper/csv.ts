import type { Version } from '@chalkweek/contract/api/versions';
import { weekdayName } from '@chalkweek/contract/phrases';
import type { Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import { indexSchool, timeKey } from '@chalkweek/engine/schoolIndex';
import Papa from 'papaparse';
import { sortNaturally } from '../../../utils/names';

const COLUMNS = [
  'day',
  'period',
  'start',
  'end',
  'class',
  'subject',
  'teacher',
  'room',
  'linked',
] as const;

// Papa's own pattern misses a formula that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

/** A row for each lesson, in the order of the week. */
export function csvOf({ school, lessons }: Version) {
  const index = indexSchool(school);
  const names = namesOf(index);
  const classIdOf = ({ requirementId }: Lesson) =>
    index.requirements.get(requirementId)?.classId ?? '';

  function rowOf(lesson: Lesson) {
    const slot = index.slotAt(lesson);
    const classId = classIdOf(lesson);
    return [
      weekdayName(lesson.weekday),
      slot?.label,
      slot?.start,
      slot?.end,
      names.class(classId),
      names.subjectOf(lesson.requirementId),
      names.teacher(lesson.teacherId),
      lesson.roomId && names.room(lesson.roomId),
      index.classes.get(classId)?.linkedClassIds?.map(names.class).join(', '),
    ];
  }

  const ordered = sortNaturally(lessons, lesson =>
    names.class(classIdOf(lesson)),
  ).sort((a, b) => timeKey(a) - timeKey(b));
  const table = Papa.unparse(
    {
      fields: COLUMNS.map(column => t(`versions.csv.${column}`)),
      data: ordered.map(rowOf),
    },
    { quotes: true, escapeFormulae: FORMULA },
  );
  // Without the mark, Excel reads the file in the computer's legacy encoding.
  return Papa.BYTE_ORDER_MARK + table;
}
