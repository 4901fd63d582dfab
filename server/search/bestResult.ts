import type { GenerationResult } from '@chalkweek/contract/report';
import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { Outcome } from '@chalkweek/engine/generate';
import { movedLessons } from '@chalkweek/engine/search/moved';
import { validate } from '@chalkweek/engine/validate';

const BEST_FIRST: Outcome['status'][] = ['solved', 'impossible', 'not-found'];

/** The best of a run's outcomes, as the validator scores them. */
export function bestResult(
  school: School,
  outcomes: Outcome[],
  repaired?: Lesson[],
): GenerationResult {
  const results = outcomes.map(outcome => {
    const { violations, score } = validate(school, outcome.lessons);
    if (outcome.status === 'solved' && violations.length > 0) {
      throw new Error(`The search broke the rule ${violations[0].rule}`);
    }
    return { ...outcome, score };
  });
  const moved = ({ lessons }: Outcome) =>
    repaired ? movedLessons(repaired, lessons).length : 0;
  return results.sort(
    (a, b) =>
      BEST_FIRST.indexOf(a.status) - BEST_FIRST.indexOf(b.status) ||
      b.lessons.length - a.lessons.length ||
      moved(a) - moved(b) ||
      a.score.penalty - b.score.penalty,
  )[0];
}
