import type { GenerationJob } from '@chalkweek/contract/api/generation';
import { useTranslation } from 'react-i18next';
import { useOpenAttempt } from '../../../api/generation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FirstFew } from '../../../components/lists/FirstFew';
import { Text } from '../../../components/Text';
import { openScreen } from '../../../navigation/navigationRef';
import { StatusCard } from '../StatusCard';
import { CauseCard } from './CauseCard';

interface Props {
  job: GenerationJob;
  failure: NonNullable<GenerationJob['failure']>;
  isOutdated: boolean;
}

export function FailureReport({ job, failure, isOutdated }: Props) {
  const { t } = useTranslation();
  const attempt = useOpenAttempt();
  const { id: jobId, causes, hasAttempt } = job;
  const total = causes.length;

  const openAttempt = () =>
    attempt.run(
      { params: { jobId } },
      { onSuccess: ({ versionId }) => openScreen('Grid', { versionId }) },
    );

  return (
    <>
      {isOutdated ? (
        <Banner message={t('generate.failure.outdated')} />
      ) : (
        <StatusCard
          icon="alert-circle-outline"
          tone="danger"
          title={t(`generate.failure.${failure}`)}
          subtitle={
            failure === 'impossible'
              ? t('generate.failure.causes', { count: total })
              : (job.error ?? undefined)
          }
          actions={
            hasAttempt && (
              <Button
                variant="secondary"
                icon="calendar-edit"
                label={t('generate.failure.attempt')}
                busy={attempt.isPending}
                onPress={openAttempt}
              />
            )
          }
        >
          {hasAttempt && (
            <Text variant="caption" muted>
              {t('generate.failure.attemptHint')}
            </Text>
          )}
        </StatusCard>
      )}
      <FirstFew items={causes} few={8}>
        {(cause, causeIndex) => (
          <CauseCard
            label={
              total > 1
                ? t('generate.failure.numberedCause', {
                    number: causeIndex + 1,
                    total,
                  })
                : t('generate.failure.cause')
            }
            // Its fixes were tried on a set-up that is gone.
            cause={isOutdated ? { ...cause, fixes: [] } : cause}
            jobId={jobId}
            causeIndex={causeIndex}
          />
        )}
      </FirstFew>
    </>
  );
}
