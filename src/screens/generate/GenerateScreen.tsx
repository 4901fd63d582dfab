import {
  type GenerationJob,
  isUnderWay,
  type SetupCheck,
} from '@chalkweek/contract/api/generation';
import { useTranslation } from 'react-i18next';
import { useLatestJob, usePrecheck } from '../../api/generation';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/screen/Screen';
import { allOf, Loaded } from '../../components/states/Loaded';
import { FailureReport } from './failure/FailureReport';
import { Warnings } from './precheck/Findings';
import { MissingParts } from './precheck/MissingParts';
import { PrecheckCard, PrecheckLine } from './precheck/PrecheckCard';
import { RunSteps } from './precheck/RunSteps';
import { ProgressCard } from './ProgressCard';
import { RepairCard } from './RepairCard';
import { RunResult } from './result/RunResult';

function Outcome({
  job,
  isOutdated,
}: {
  job: GenerationJob;
  isOutdated: boolean;
}) {
  const { t } = useTranslation();
  const { failure, status, versionId, score } = job;
  if (failure) {
    return (
      <FailureReport job={job} failure={failure} isOutdated={isOutdated} />
    );
  }
  if (status === 'cancelled') {
    return <Banner tone="neutral" message={t('generate.result.cancelled')} />;
  }
  if (versionId && score) {
    return (
      <RunResult
        job={job}
        versionId={versionId}
        score={score}
        isOutdated={isOutdated}
      />
    );
  }
  return isUnderWay(job) ? null : (
    <Banner tone="neutral" message={t('generate.result.deleted')} />
  );
}

function Run({ check, job }: { check: SetupCheck; job: GenerationJob }) {
  const isOutdated = check.setupRevision > (job.setupRevision ?? Infinity);
  const hasAnswer = Boolean(job.versionId) || job.causes.length > 0;
  const isSettled = hasAnswer && !isOutdated && !isUnderWay(job);
  const Precheck = isSettled ? PrecheckLine : PrecheckCard;
  return (
    <>
      {isUnderWay(job) ? <ProgressCard job={job} /> : <Precheck {...check} />}
      {!isSettled && !isUnderWay(job) && <RepairCard />}
      <Outcome key={job.id} job={job} isOutdated={isOutdated} />
      {isSettled && <Warnings warnings={check.warnings} />}
    </>
  );
}

export default function GenerateScreen() {
  const query = allOf(usePrecheck(), useLatestJob());
  return (
    <Screen>
      <Loaded query={query}>
        {([check, job]) => {
          if (check.missing.length > 0) {
            return <MissingParts check={check} />;
          }
          return job ? (
            <Run check={check} job={job} />
          ) : (
            <>
              <PrecheckCard {...check} />
              <RepairCard />
              <RunSteps />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
