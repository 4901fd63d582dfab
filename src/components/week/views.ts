import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Timetable } from '@chalkweek/engine/edit/timetable';
import { namesOf } from '@chalkweek/engine/names';
import type { Closable, SchoolIndex } from '@chalkweek/engine/schoolIndex';
import { colours } from '../../theme/tokens';
import { sortNaturally } from '../../utils/names';
import type { WeekLesson } from './types';

export const VIEWS = ['class', 'teacher', 'room'] as const;
export type WeekView = (typeof VIEWS)[number];

const TABLES = {
  class: 'classes',
  teacher: 'teachers',
  room: 'rooms',
} as const;

type Owner = Closable & { id: string; name: string; isCombination?: boolean };

/** Those who have a week in a view. A combination's lessons are in its classes' weeks. */
export const ownersIn = (school: School, view: WeekView) =>
  sortNaturally<Owner>(school[TABLES[view]], row => row.name).filter(
    row => !row.isCombination,
  );

export const lessonsIn = (timetable: Timetable, view: WeekView, id: string) =>
  timetable.of(TABLES[view], id);

/** How a view words its lessons. Given whose week it is, a class's names its combinations too. */
export function describerFor(
  index: SchoolIndex,
  view: WeekView,
  ownerId?: string,
) {
  const names = namesOf(index);
  return ({ requirementId, teacherId, roomId }: Lesson): WeekLesson => {
    const requirement = index.requirements.get(requirementId);
    const subject = requirement && index.subjects.get(requirement.subjectId);
    const group = requirement && names.class(requirement.classId);
    const teacher = names.teacher(teacherId);
    const room = roomId && names.room(roomId);
    const isCombined = ownerId && requirement?.classId !== ownerId;
    return {
      title: names.subjectOf(requirementId),
      code: subject?.code,
      colour: subject?.colour ?? colours.outline,
      details: {
        class: [teacher, room, isCombined ? group : undefined],
        teacher: [group, room],
        room: [group, teacher],
      }[view],
    };
  };
}
