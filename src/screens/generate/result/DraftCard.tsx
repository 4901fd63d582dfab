import type { GenerationJob } from '@chalkweek/contract/api/generation';
import type { VersionSummary } from '@chalkweek/contract/api/versions';
import { useTranslation } from 'react-i18next';
import { useStartGeneration } from '../../../api/generation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { linkTo } from '../../../navigation/linkTo';
import { StatusCard } from '../StatusCard';
import { describeDuration, elapsedMs } from '../wording';

interface Props {
  job: GenerationJob;
  versionId: string;
  /** Left out while it loads. */
  version?: VersionSummary;
  isOutdated: boolean;
}

export function DraftCard({ job, versionId, version, isOutdated }: Props) {
  const { t } = useTranslation();
  const start = useStartGeneration();
  const state = version?.status === 'draft' ? 'numbered' : 'published';
  const canImprove = !isOutdated && job.score?.penalty !== 0;
  return (
    <StatusCard
      icon="calendar-check"
      tone="success"
      title={
        version
          ? t(`generate.result.${state}`, { number: version.number })
          : t('generate.result.ready')
      }
      subtitle={t('generate.result.timing', {
        first: describeDuration(job.firstValidMs ?? 0),
        total: describeDuration(elapsedMs(job)),
      })}
      actions={
        <>
          <Button
            icon="calendar-month-outline"
            label={t('generate.result.open')}
            {...linkTo('Grid', { versionId })}
          />
          {canImprove && (
            <Button
              variant="secondary"
              icon="trending-up"
              label={t('generate.result.keepImproving')}
              busy={start.isPending}
              onPress={() => start.improve(versionId)}
            />
          )}
        </>
      }
    >
      {isOutdated && version?.status === 'draft' && (
        <Banner
          tone="warning"
          message={t('generate.result.outdated')}
          action={{
            label: t('generate.result.repair'),
            onPress: () => start.repair(versionId),
          }}
        />
      )}
    </StatusCard>
  );
}
