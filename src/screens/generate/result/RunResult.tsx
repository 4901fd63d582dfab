import {
  type GenerationJob,
  isUnderWay,
} from '@chalkweek/contract/api/generation';
import type { Score } from '@chalkweek/contract/timetable';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { scoreBearers } from '@chalkweek/engine/score/bearers';
import { scoreLessons } from '@chalkweek/engine/validate';
import { useMemo } from 'react';
import { useJobDraft } from '../../../api/generation';
import { Loaded } from '../../../components/states/Loaded';
import { DraftCard } from './DraftCard';
import { MovedLessons } from './MovedLessons';
import { ScoreCard } from './ScoreCard';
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
  // Scored here, so that the parts and their bearers still agree after an edit.
  const standing = useMemo(() => {
    if (!final) {
      return undefined;
    }
    const index = indexSchool(final.school);
    return {
      score: scoreLessons(index, final.lessons),
      bearers: scoreBearers(index, final.lessons),
    };
  }, [final]);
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
        versionId={versionId}
        score={standing?.score ?? score}
        bearers={standing?.bearers}
        firstPenalty={job.firstPenalty ?? score.penalty}
      />
      <Loaded query={draft}>
        {version => <WeekPreview version={version} />}
      </Loaded>
    </>
  );
}
