import {
  GENERATION_LIMIT_SECONDS,
  type GenerationJob,
} from '@chalkweek/contract/api/generation';
import { useTranslation } from 'react-i18next';
import { useCancelJob, useTakeResult } from '../../api/generation';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { confirm } from '../../components/overlays/confirm';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { StatusCard } from './StatusCard';
import { elapsedMs } from './wording';

function phaseOf({ status, versionId, mode }: GenerationJob) {
  if (status === 'queued') {
    return status;
  }
  return versionId ? 'improving' : mode;
}

export function ProgressCard({ job }: { job: GenerationJob }) {
  const { t } = useTranslation();
  const take = useTakeResult();
  const cancel = useCancelJob();
  const params = { jobId: job.id };

  async function cancelRun() {
    const isSure =
      !job.versionId ||
      (await confirm({
        title: t('generate.progress.discardTitle'),
        message: t('generate.progress.discardMessage'),
        action: t('generate.progress.discard'),
        cancel: t('generate.progress.keepRunning'),
        destructive: true,
      }));
    if (isSure) {
      cancel.run({ params });
    }
  }

  return (
    <StatusCard
      icon={job.versionId ? 'trending-up' : 'magnify'}
      tone="primary"
      title={t(`generate.progress.${phaseOf(job)}`)}
      subtitle={t('generate.progress.mayLeave')}
      actions={
        <Button
          icon="check"
          label={t('generate.progress.take')}
          disabled={!job.versionId}
          busy={take.isPending}
          onPress={() => take.run({ params })}
        />
      }
    >
      <Row gap="md">
        <Column grow gap="xs">
          <ProgressBar
            percent={job.progress}
            label={t('generate.progress.label')}
          />
          <Text variant="caption" muted>
            {t('generate.progress.elapsed', {
              seconds: Math.min(
                GENERATION_LIMIT_SECONDS,
                Math.round(elapsedMs(job) / 1000),
              ),
              limit: GENERATION_LIMIT_SECONDS,
            })}
          </Text>
        </Column>
        <Button
          variant="text"
          tone="danger"
          label={t('generate.progress.cancel')}
          busy={cancel.isPending}
          onPress={cancelRun}
        />
      </Row>
    </StatusCard>
  );
}
