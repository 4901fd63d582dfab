import type { Version } from '@chalkweek/contract/api/versions';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { type Bearer, scoreBearers } from '@chalkweek/engine/score/bearers';
import { scoreLessons } from '@chalkweek/engine/validate';
import { linkTo } from '../../../navigation/linkTo';

export type Standing = ReturnType<typeof standingOf>;

/** A version is scored afresh, so that the parts and their bearers still agree after an edit. */
export function standingOf({ id: versionId, school, lessons }: Version) {
  const index = indexSchool(school);
  return {
    score: scoreLessons(index, lessons),
    bearers: scoreBearers(index, lessons),
    // A combination has no week of its own, so one of its classes stands in.
    linkToWeekOf: ({ table, id }: Bearer) =>
      linkTo(
        'Grid',
        table === 'teachers'
          ? { versionId, view: 'teacher', id }
          : {
              versionId,
              view: 'class',
              id: index.classes.get(id)?.linkedClassIds?.[0] ?? id,
            },
      ),
  };
}
