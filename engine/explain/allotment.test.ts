import { expect, test } from 'vitest';
import { countBits } from '../search/bits';
import { requirement, school, teacher, timesOf, week } from '../test/builders';
import { exhaustive } from '../test/exhaustive';
import { seededRandom } from '../test/random';
import { EACH_DAY, total } from './masks';
import { modelOf } from './model';
import { allot } from './supply';

test('a teacher’s flow is complete exactly when their lessons fit, and gives no slot twice', () => {
  const days = week('ttt', 'ttt', 'ttt');
  for (let seed = 0; seed < 500; seed++) {
    const { between, some } = seededRandom(seed);
    const made = school({
      ...days,
      teachers: [teacher('Ada', { maxPeriodsPerDay: 2 })],
      requirements: [...'abcdef'].map(id =>
        requirement(id, { unavailable: some(timesOf(days), between(6, 8)) }),
      ),
    });
    const [diary] = modelOf(made).resources;
    const flow = allot(diary);
    expect(flow.shortfall === 0, `seed ${seed}`).toBe(
      exhaustive(made) !== null,
    );
    for (const day of EACH_DAY) {
      const held = diary.units.map((_, position) => flow.heldBy(position, day));
      expect(countBits(total(held)), `seed ${seed}`).toBe(
        total(held.map(countBits)),
      );
    }
  }
});
