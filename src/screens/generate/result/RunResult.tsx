import {
  type GenerationJob,
  isUnderWay,
} from '@chalkweek/contract/api/generation';
import type { Score } from '@chalkweek/contract/timetable';
import { useMemo } from 'react';
import { useJobDraft } from '../../../api/generation';
import { Loaded } from '../../../components/states/Loaded';
import { DraftCard } from './DraftCard';
import { MovedLessons } from './MovedLessons';
import { ScoreCard } from './ScoreCard';
import { standingOf } from './standing';
import { WeekPreview } from './WeekPreview';

interface Props {
  job: GenerationJob;
  versionId: string;
  score: Score;
  isOutdated: boolean;
}

/** A run's timetable, from the moment that it has one. */
export function RunResult({ job, versionId, score, isOutdated }: Props) {
  const { draft, final } = useJobDraft(job, versionId);
  const standing = useMemo(() => final && standingOf(final), [final]);
  const moved = final?.generationReport?.moved;

  return (
    <>
      {!isUnderWay(job) && (
        <DraftCard
          job={job}
          versionId={versionId}
          version={draft.data}
          isOutdated={isOutdated}
        />
      )}
      {moved && <MovedLessons school={final.school} moved={moved} />}
      <ScoreCard
        score={standing?.score ?? score}
        standing={standing}
        firstPenalty={job.firstPenalty ?? score.penalty}
      />
      <Loaded query={draft}>
        {version => <WeekPreview version={version} />}
      </Loaded>
    </>
  );
}
