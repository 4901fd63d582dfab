import type { School, Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { indexSchool, timeKey } from '../schoolIndex';
import { at, timesOf } from './builders';
import { seededRandom } from './random';

/** The school with many lessons fixed and many free slots closed. The timetable stays valid. */
export function hemmedIn(
  school: School,
  lessons: Lesson[],
  seed: number,
): School {
  const { chance, pick } = seededRandom(seed);
  const index = indexSchool(school);
  const closedShare = pick([0.3, 0.7, 0.9, 1]);
  const fixedShare = pick([0, 0.1, 0.4]);
  const joined = (known: Time[] = [], more: Time[]) => [
    ...new Map(
      [...known, ...more].map(time => [
        timeKey(time),
        at(time.weekday, time.slotIndex),
      ]),
    ).values(),
  ];
  const closed = <Row extends { unavailable?: Time[] }>(
    row: Row,
    isOwn: (lesson: Lesson) => boolean,
  ) => {
    const busy = new Set(lessons.filter(isOwn).map(timeKey));
    const spare = timesOf(school).filter(
      time => !busy.has(timeKey(time)) && chance(closedShare),
    );
    return { ...row, unavailable: joined(row.unavailable, spare) };
  };
  const classIdsOf = (lesson: Lesson) =>
    index.classIdsOf(index.requirements.get(lesson.requirementId)!);
  return {
    ...school,
    teachers: school.teachers.map(row =>
      closed(row, lesson => lesson.teacherId === row.id),
    ),
    rooms: school.rooms.map(row =>
      closed(row, lesson => lesson.roomId === row.id),
    ),
    classes: school.classes.map(row =>
      row.isCombination
        ? row
        : closed(row, lesson => classIdsOf(lesson).includes(row.id)),
    ),
    requirements: school.requirements.map(row => ({
      ...row,
      fixedSlots: joined(
        row.fixedSlots,
        lessons.filter(
          lesson => lesson.requirementId === row.id && chance(fixedShare),
        ),
      ),
    })),
  };
}
