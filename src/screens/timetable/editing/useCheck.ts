import type { Lesson } from '@chalkweek/contract/timetable';
import { isShortfall } from '@chalkweek/engine/edit/judge';
import type { Timetable } from '@chalkweek/engine/edit/timetable';
import { describeViolation } from '@chalkweek/engine/rules/describe';
import type { Violation } from '@chalkweek/engine/rules/violation';
import { validate } from '@chalkweek/engine/validate';
import { useMemo } from 'react';

export type Check = ReturnType<typeof useCheck>;

/** The draft as today's set-up finds it. */
export const useCheck = ({ index, lessons }: Timetable) =>
  useMemo(() => {
    const { violations, score } = validate(index.school, lessons);
    // Where the fault is a lesson in the tray, those that are placed are not to blame.
    const short = new Set(
      violations.filter(isShortfall).flatMap(found => found.lessons),
    );
    const awaitsTray = (found: Violation) =>
      isShortfall(found) ||
      (found.rule === 'doubles-missing' && short.has(found.lessons[0]));
    const faults = new Map<Lesson, Violation>();
    for (const found of violations.filter(own => !awaitsTray(own))) {
      for (const lesson of found.lessons) {
        faults.set(lesson, faults.get(lesson) ?? found);
      }
    }
    return {
      violations,
      score,
      /** The plainest thing that is wrong with any of these lessons. */
      faultOf(these: readonly Lesson[]) {
        const found = these.map(lesson => faults.get(lesson)).find(Boolean);
        return found && describeViolation(index, found);
      },
    };
  }, [index, lessons]);
