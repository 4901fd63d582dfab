import { groupBy, unique } from '@chalkweek/contract/collections';
import { listOf, weekdayName } from '@chalkweek/contract/phrases';
import type { Time } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { sameTime, timeKey, type SchoolIndex } from '../../schoolIndex';

const SHORTEST_RANGE = 3;

/** "P1 to P4, P7" */
function slotsInWords(
  index: SchoolIndex,
  weekday: number,
  slotIndexes: number[],
) {
  const slotAt = (slotIndex: number) => index.slotAt({ weekday, slotIndex });
  const runs: string[][] = [];
  let next = -1;
  for (const slotIndex of slotIndexes) {
    if (slotIndex !== next) runs.push([]);
    runs[runs.length - 1].push(
      slotAt(slotIndex)?.label ??
        t('causes.lostSlot', { number: slotIndex + 1 }),
    );
    next = slotIndex + (slotAt(slotIndex + 1)?.kind === 'break' ? 2 : 1);
  }
  return runs
    .flatMap(run =>
      run.length < SHORTEST_RANGE
        ? run
        : t('causes.slotRange', { first: run[0], last: run[run.length - 1] }),
    )
    .join(t('rules.list.separator'));
}

/** The times that a list has lost, if any: "Monday P1, P2 and Friday P6". */
export function timesDropped(
  index: SchoolIndex,
  before: Time[] = [],
  after: Time[] = [],
) {
  const dropped = before
    .filter(time => !after.some(kept => sameTime(kept, time)))
    .sort((a, b) => timeKey(a) - timeKey(b));
  const days = [...groupBy(dropped, time => time.weekday)].map(
    ([weekday, times]) =>
      t('rules.slot', {
        day: weekdayName(weekday),
        label: slotsInWords(
          index,
          weekday,
          unique(times.map(time => time.slotIndex)),
        ),
      }),
  );
  return listOf(days, 'and', Infinity) || undefined;
}
