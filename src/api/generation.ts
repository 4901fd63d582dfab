import {
  applyFix,
  cancelJob,
  type GenerationJob,
  getJob,
  getLatestJob,
  getPrecheck,
  isUnderWay,
  openAttempt,
  startGeneration,
  takeJobResult,
} from '@chalkweek/contract/api/generation';
import { getVersion } from '@chalkweek/contract/api/versions';
import { t } from '@chalkweek/contract/words';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '../components/overlays/toast';
import { openScreen } from '../navigation/navigationRef';
import { useSchoolId } from '../session/useSession';
import { useApiMutation } from './useApiMutation';
import { queryKeyOf, useApiQuery } from './useApiQuery';

const AWAITING_FIRST_MS = 200;
const IMPROVING_MS = 600;
const DRAFT_WHILE_IMPROVING_MS = 3_000;

export const usePrecheck = () =>
  useApiQuery(getPrecheck, { params: { schoolId: useSchoolId() } });

function pollInterval(job?: GenerationJob) {
  if (job && !isUnderWay(job)) {
    return false;
  }
  return job?.versionId ? IMPROVING_MS : AWAITING_FIRST_MS;
}

/** The school's most recent run, or null. One that is under way is followed closely. */
export function useLatestJob() {
  const latest = useApiQuery(
    getLatestJob,
    { params: { schoolId: useSchoolId() } },
    { select: reply => reply.job },
  );
  const { data: known, error, isPaused, refetch } = latest;
  const { data: followed } = useApiQuery(
    getJob,
    known && isUnderWay(known) ? { params: { jobId: known.id } } : null,
    { pollMs: pollInterval },
  );
  const isNewer = known && followed && followed.updatedAt >= known.updatedAt;
  return { data: isNewer ? followed : known, error, isPaused, refetch };
}

/** A run's draft. It is large, so it is read less often than the run, and once more at the end. */
export function useJobDraft(job: GenerationJob, versionId: string) {
  const isRunning = isUnderWay(job);
  const draft = useApiQuery(
    getVersion,
    { params: { versionId } },
    { pollMs: isRunning ? DRAFT_WHILE_IMPROVING_MS : undefined },
  );
  const { data, refetch } = draft;
  const penalty = data?.generationReport?.score.penalty;
  const isFinal = !isRunning && penalty === job.score?.penalty;
  useEffect(() => {
    if (penalty !== undefined && !isRunning && !isFinal) {
      refetch();
    }
  }, [penalty, isRunning, isFinal, refetch]);
  return { draft, final: isFinal ? data : undefined };
}

/** Mutation options that show the run in a reply without reading it again. */
function useShowJob() {
  const queryClient = useQueryClient();
  const params = { schoolId: useSchoolId() };
  const queryKey = queryKeyOf(getLatestJob, { params });
  return {
    async onSuccess(job: GenerationJob) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { job });
    },
  };
}

/** Starts a run and opens Generate on it. If one is under way, that is the one shown. */
export function useStartGeneration() {
  const params = { schoolId: useSchoolId() };
  const { run, isPending } = useApiMutation(startGeneration, {
    ...useShowJob(),
    invalidates: [],
  });
  const start = (from?: { mode: 'improve' | 'repair'; versionId: string }) =>
    run(
      { params, body: { from } },
      {
        onSuccess(job) {
          if (from && (job.status === 'running' || job.mode !== from.mode)) {
            toast(t('generate.alreadyRunning'));
          }
          openScreen('Generate');
        },
      },
    );
  return {
    isPending,
    fresh: () => start(),
    /** Makes a draft with a lower penalty, moving any lesson that is not locked. */
    improve: (versionId: string) => start({ mode: 'improve', versionId }),
    /** Makes a draft that fits today's set-up, moving as few lessons as it can. */
    repair: (versionId: string) => start({ mode: 'repair', versionId }),
  };
}

export const useTakeResult = () => useApiMutation(takeJobResult, useShowJob());

export const useCancelJob = () => useApiMutation(cancelJob, useShowJob());

export const useApplyFix = () => useApiMutation(applyFix, useShowJob());

export const useOpenAttempt = () => useApiMutation(openAttempt);
