import type { GenerationJob } from '@chalkweek/contract/api/generation';
import type { SetupCounts } from '@chalkweek/contract/api/schoolFile';
import { t } from '@chalkweek/contract/words';

const COUNTED = ['classes', 'teachers', 'rooms', 'periods'] as const;

const unbroken = (words: string) => words.replace(/ /g, '\u00A0');

/** "24 classes · 41 teachers · 860 periods a week" */
export const describeCounts = (counts: SetupCounts) =>
  COUNTED.filter(part => counts[part] > 0)
    .map(part => t(`generate.counts.${part}`, { count: counts[part] }))
    .map(unbroken)
    .join(' · ');

/** By the server's clock alone, since the device's may be wrong. */
export const elapsedMs = ({ createdAt, updatedAt }: GenerationJob) =>
  Date.parse(updatedAt) - Date.parse(createdAt);

export const describeDuration = (ms: number) =>
  t('generate.seconds', {
    seconds: (Math.max(ms, 100) / 1000).toFixed(ms < 10_000 ? 1 : 0),
  });
