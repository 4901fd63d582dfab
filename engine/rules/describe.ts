import { unique } from '@chalkweek/contract/collections';
import { listOf, weekdayName } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '../names';
import type { SchoolIndex } from '../schoolIndex';
import type { Violation } from './violation';

/**
 * A violation in plain words. A clash names the lesson that comes first in the
 * checked list, so put a moved lesson last to hear what is in its way.
 */
export function describeViolation(
  index: SchoolIndex,
  found: Violation,
): string {
  const names = namesOf(index);
  const requirementId =
    'requirementId' in found
      ? found.requirementId
      : found.lessons[0].requirementId;
  const requirement = index.requirements.get(requirementId);
  const lesson = names.requirement(requirementId);
  const subject = names.subjectOf(requirementId);
  const teacher = 'teacherId' in found ? names.teacher(found.teacherId) : '';
  const time = 'time' in found ? names.time(found.time) : '';
  const day = 'weekday' in found ? weekdayName(found.weekday) : '';
  const { actual, limit } = 'actual' in found ? found : { actual: 0, limit: 0 };

  switch (found.rule) {
    case 'teacher-clash':
      return t('rules.teacherClash', { teacher, lesson, time });
    case 'class-clash':
      return t('rules.classClash', {
        class: names.class(found.classId),
        subject,
        time,
      });
    case 'room-clash':
      return t('rules.roomClash', {
        room: names.room(found.roomId),
        lesson,
        time,
      });
    case 'teacher-unavailable':
      return t('rules.unavailable', { name: teacher, time });
    case 'class-unavailable':
      return t('rules.unavailable', { name: names.class(found.classId), time });
    case 'room-unavailable':
      return t('rules.unavailable', { name: names.room(found.roomId), time });
    case 'requirement-unavailable':
      return t('rules.requirementUnavailable', { lesson, time });
    case 'slot-kind': {
      const kind = index.slotAt(found.time)?.kind;
      if (!kind) return t('rules.inLostSlot', { lesson, time });
      return t(kind === 'break' ? 'rules.inBreak' : 'rules.inActivity', {
        lesson,
        time,
      });
    }
    case 'periods-per-week':
      return t('rules.periodsPerWeek', { lesson, count: limit, actual });
    case 'max-per-day':
      return t('rules.maxPerDay', { lesson, day, actual, limit });
    case 'fixed-slot':
      return t('rules.fixedSlot', { lesson, time });
    case 'double-not-allowed':
      return t('rules.doubleNotAllowed', { lesson, day });
    case 'doubles-missing':
      return t('rules.doublesMissing', { lesson, count: limit, actual });
    case 'wrong-teacher':
      return requirement?.teacherId
        ? t('rules.notTheTeacher', {
            lesson,
            teacher,
            expected: names.teacher(requirement.teacherId),
          })
        : t('rules.notTheSubject', { lesson, teacher, subject });
    case 'one-teacher': {
      const ids = unique(found.lessons.map(({ teacherId }) => teacherId));
      return t('rules.oneTeacher', {
        lesson,
        teachers: listOf(ids.map(names.teacher)),
      });
    }
    case 'wrong-room': {
      const rooms = listOf((requirement?.roomIds ?? []).map(names.room), 'or');
      return rooms
        ? t('rules.wrongRoom', { lesson, time, rooms })
        : t('rules.needsNoRoom', { lesson, time });
    }
    case 'block-apart': {
      const members = requirement ? index.blockOf(requirement) : [];
      return t('rules.blockApart', {
        lessons: listOf(members.map(({ id }) => names.requirement(id))),
      });
    }
    case 'teacher-week-load':
      return t('rules.teacherWeekLoad', { teacher, count: actual, limit });
    case 'teacher-day-load':
      return t('rules.teacherDayLoad', { teacher, day, actual, limit });
    case 'teacher-days':
      return t('rules.teacherDays', { teacher, actual, limit });
    case 'teacher-consecutive':
      return t('rules.teacherConsecutive', { teacher, day, actual, limit });
    case 'unknown-requirement':
      return t('rules.unknownRequirement', { time });
    case 'unknown-teacher':
      return t('rules.unknownTeacher', { lesson });
    case 'unknown-room':
      return t('rules.unknownRoom', { lesson, time });
  }
}
