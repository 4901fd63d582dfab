import { expect, test } from 'vitest';
import { plantedSchool } from '../../test/plantedSchool';
import { tinySchool } from '../../test/tinySchool';
import { validate } from '../../validate';
import { FirstSearch } from '../attempt';
import { lessonsOf } from '../lessons';
import { beginSearch } from '../search';
import { Annealer } from './annealer';

/** The penalty after each batch, checked against the validator. */
function anneal(school, temperatures) {
  const search = beginSearch(school, 1);
  if (
    !new FirstSearch(search).run(
      steps => steps > 100 * search.board.starts.length,
    )
  )
    return [];
  const annealer = new Annealer(search);
  return temperatures.map(temperature => {
    annealer.runBatch(temperature);
    const { violations, score } = validate(
      school,
      lessonsOf(search.board.model, search.board.save()),
    );
    expect(violations, school.name).toEqual([]);
    expect(annealer.penalty, school.name).toBe(score.penalty);
    return score.penalty;
  });
}

test('moves keep tiny schools valid, and the running penalty right', () => {
  const runs = Array.from({ length: 300 }, (_, seed) =>
    anneal(tinySchool(seed), [20, 1]),
  );
  expect(runs.filter(penalties => penalties[0] > 0).length).toBeGreaterThan(20);
});

test.each([1, 2, 3, 4])(
  'cooling lowers the penalty of planted school %i',
  seed => {
    const cooling = Array.from({ length: 30 }, (_, step) => 8 * 0.88 ** step);
    const penalties = anneal(plantedSchool(seed, 8), [1000, ...cooling]);
    expect(penalties.at(-1)).toBeLessThan(0.7 * penalties[0]);
  },
);
