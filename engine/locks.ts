import { byId, groupBy, unique } from '@chalkweek/contract/collections';
import type { Cause } from '@chalkweek/contract/report';
import type { Requirement, School, Teacher } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { describeViolation } from './rules/describe';
import { timeOf, type RuleName, type Violation } from './rules/violation';
import { indexSchool, sameTime } from './schoolIndex';
import { findViolations } from './validate';

/** Other lessons can make up for these, or the lesson takes the set-up's teacher or room. */
const MENDABLE: RuleName[] = [
  'fixed-slot',
  'block-apart',
  'doubles-missing',
  'wrong-teacher',
  'one-teacher',
  'wrong-room',
  'unknown-requirement',
  'unknown-teacher',
  'unknown-room',
];

const isMendable = (found: Violation) =>
  found.rule === 'periods-per-week'
    ? found.actual < found.limit
    : MENDABLE.includes(found.rule);

const YET_TO_BE_CHOSEN = '';

/** The teacher that a requirement names, or else a locked lesson's, if they still have the subject. */
const teacherKept = ({ teacherId, subjectId }: Requirement, last?: Teacher) =>
  teacherId ?? (last?.subjectIds?.includes(subjectId) ? last.id : undefined);

/** The locked lessons that the set-up now forbids, wherever the others go. */
export function brokenLocks(
  school: School,
  locked: readonly Lesson[],
): Cause[] {
  if (locked.length === 0) return [];
  const index = indexSchool(school);
  const restaffed = locked.map(lesson => {
    const requirement = index.requirements.get(lesson.requirementId);
    const teacherId =
      requirement &&
      teacherKept(requirement, index.teachers.get(lesson.teacherId));
    return { ...lesson, teacherId: teacherId ?? YET_TO_BE_CHOSEN };
  });
  return findViolations(index, restaffed)
    .filter(found => !isMendable(found))
    .map(found => ({
      message: t('locks.broken', { fault: describeViolation(index, found) }),
      requirementIds: unique(found.lessons.map(lesson => lesson.requirementId)),
      mentions: [],
      fixes: [],
    }));
}

/** The school with each locked lesson as a fixed slot, and its teacher kept if they still may. */
export function withLocksFixed(
  school: School,
  locked: readonly Lesson[],
): School {
  const teachers = byId(school.teachers);
  const locks = groupBy(locked, lesson => lesson.requirementId);
  const fix = (requirement: Requirement): Requirement => {
    const own = locks.get(requirement.id);
    if (!own) return requirement;
    const otherSlots = requirement.fixedSlots?.filter(
      slot => !own.some(lock => sameTime(lock, slot)),
    );
    return {
      ...requirement,
      teacherId: teacherKept(requirement, teachers.get(own[0].teacherId)),
      fixedSlots: [...own.map(timeOf), ...(otherSlots ?? [])],
    };
  };
  return { ...school, requirements: school.requirements.map(fix) };
}

/** Turns a cause in `withLocksFixed` into one in the real set-up, to which no fix may add a lock. */
export function withLockAdvice(cause: Cause, locked: readonly Lesson[]): Cause {
  const lockedIds = new Set(locked.map(lesson => lesson.requirementId));
  const isAboutLocks = cause.requirementIds.some(id => lockedIds.has(id));
  return {
    ...cause,
    message: isAboutLocks
      ? t('locks.involved', { cause: cause.message })
      : cause.message,
    fixes: cause.fixes.filter(
      ({ changes }) =>
        !changes.some(
          ({ id, set }) => lockedIds.has(id) && 'fixedSlots' in set,
        ),
    ),
  };
}
