import { plantedSchool } from '@chalkweek/engine/test/plantedSchool';
import { validate } from '@chalkweek/engine/validate';
import { expect, test } from 'vitest';
import { peersOn } from './peers';
import { runGeneration } from './run';

test('two threads report ever lower penalties, and end on the best when stopped', async () => {
  const school = plantedSchool(3, 24);
  const stop = new AbortController();
  const penalties = [];
  const { status, lessons, score } = await runGeneration(school, {
    seed: 1,
    seconds: 100,
    threads: 2,
    until: 'time-is-up',
    signal: stop.signal,
    onTimetable: best =>
      penalties.push(best.score.penalty) === 4 && stop.abort(),
  });
  expect(status).toBe('solved');
  expect(validate(school, lessons)).toEqual({ violations: [], score });
  expect(penalties).toEqual([...new Set(penalties)].sort((a, b) => b - a));
  expect(score.penalty).toBeLessThanOrEqual(penalties.at(-1));
});

test('a thread receives what the others send, once, and not its own', () => {
  const [one, other] = [1, 2].map(() =>
    peersOn(new BroadcastChannel('run').unref()),
  );
  const timetable = { layout: { starts: Int32Array.of(3, 1) }, penalty: 5 };
  one.send(timetable);
  expect(one.receive()).toEqual([]);
  expect(other.receive()).toEqual([timetable]);
  expect(other.receive()).toEqual([]);
});
