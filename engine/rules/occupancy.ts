import type { Lesson } from '@chalkweek/contract/timetable';
import type { Bookings, Diary } from '../bookings';
import type { Closable, SchoolIndex } from '../schoolIndex';
import { timeOf, violation } from './violation';

type Owner = Closable & { id: string };

function slotsWhere(
  diaries: Diary<Owner>[],
  isBroken: (lessons: Lesson[], owner: Owner) => boolean,
) {
  const found = [];
  for (const { owner, lessonsAt } of diaries) {
    for (const lessons of lessonsAt.values()) {
      if (isBroken(lessons, owner)) {
        found.push({ id: owner.id, time: timeOf(lessons[0]), lessons });
      }
    }
  }
  return found;
}

const doubleBooked = (diaries: Diary<Owner>[]) =>
  slotsWhere(diaries, lessons => lessons.length > 1);

const bookedWhileAway = (index: SchoolIndex, diaries: Diary<Owner>[]) =>
  slotsWhere(diaries, (lessons, owner) =>
    index.isUnavailable(owner, lessons[0]),
  );

function areOneBlock(index: SchoolIndex, lessons: Lesson[]) {
  const blockIds = lessons.map(
    lesson => index.requirements.get(lesson.requirementId)?.blockId,
  );
  return blockIds.every(id => id !== undefined && id === blockIds[0]);
}

export const teacherClash = ({ teachers }: Bookings) =>
  doubleBooked(teachers).map(({ id, time, lessons }) =>
    violation({ rule: 'teacher-clash', teacherId: id, time }, lessons),
  );

export const roomClash = ({ rooms }: Bookings) =>
  doubleBooked(rooms).map(({ id, time, lessons }) =>
    violation({ rule: 'room-clash', roomId: id, time }, lessons),
  );

export const classClash = ({ index, classes }: Bookings) =>
  doubleBooked(classes)
    .filter(({ lessons }) => !areOneBlock(index, lessons))
    .map(({ id, time, lessons }) =>
      violation({ rule: 'class-clash', classId: id, time }, lessons),
    );

export const teacherUnavailable = ({ index, teachers }: Bookings) =>
  bookedWhileAway(index, teachers).map(({ id, time, lessons }) =>
    violation({ rule: 'teacher-unavailable', teacherId: id, time }, lessons),
  );

export const classUnavailable = ({ index, classes }: Bookings) =>
  bookedWhileAway(index, classes).map(({ id, time, lessons }) =>
    violation({ rule: 'class-unavailable', classId: id, time }, lessons),
  );

export const roomUnavailable = ({ index, rooms }: Bookings) =>
  bookedWhileAway(index, rooms).map(({ id, time, lessons }) =>
    violation({ rule: 'room-unavailable', roomId: id, time }, lessons),
  );
