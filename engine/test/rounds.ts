import type { Cause } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import { applyChanges } from '../changes';
import { explainProven, explainStall } from '../explain';
import { attemptTimetable } from '../search/attempt';
import { validate } from '../validate';

/** With no clock to race, every result is the same on any machine. */
export const UNHURRIED = { deadline: Infinity, seed: 1 };

export const attemptAt = (school: School) =>
  attemptTimetable(school, {
    ...UNHURRIED,
    maxSteps: 1000 * school.requirements.length,
  });

export function provenCauses(school: School): Cause[] {
  const counted = explainProven(school, UNHURRIED);
  if (counted.length > 0) return counted;
  const attempt = attemptAt(school);
  return attempt.complete ? [] : explainStall(school, attempt, UNHURRIED);
}

export const isSolved = (school: School) =>
  validate(school, attemptAt(school).lessons).violations.length === 0;

/** Applies each cause's first fix and runs again, three times at most. */
export function followFirstFixes(impossible: School) {
  const reports: Cause[][] = [];
  let school = impossible;
  while (reports.length < 3) {
    const causes = provenCauses(school);
    if (causes.length === 0) break;
    reports.push(causes);
    school = applyChanges(
      school,
      causes.flatMap(cause => cause.fixes[0]?.changes ?? []),
    );
  }
  return { reports, school };
}
