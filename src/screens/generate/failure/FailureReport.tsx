import type { GenerationJob } from '@chalkweek/contract/api/generation';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { FirstFew } from '../../../components/lists/FirstFew';
import { StatusCard } from '../StatusCard';
import { AttemptCard } from './AttemptCard';
import { CauseCard } from './CauseCard';

interface Props {
  job: GenerationJob;
  failure: NonNullable<GenerationJob['failure']>;
  isOutdated: boolean;
}

export function FailureReport({ job, failure, isOutdated }: Props) {
  const { t } = useTranslation();
  const { id: jobId, causes, hasAttempt } = job;
  const total = causes.length;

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
        />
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
      {hasAttempt && <AttemptCard jobId={jobId} />}
    </>
  );
}
