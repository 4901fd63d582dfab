import type { Version } from '@chalkweek/contract/api/versions';
import { groupBy } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { classIdsIn, indexTimetable } from '@chalkweek/engine/edit/timetable';
import { namesOf } from '@chalkweek/engine/names';
import { indexSchool, timeKey } from '@chalkweek/engine/schoolIndex';
import { useMemo, useState } from 'react';
import { daysOf } from '../../components/week/days';
import type { WeekCell } from '../../components/week/types';
import {
  describerFor,
  lessonsIn,
  ownersIn,
  VIEWS,
  type WeekView,
} from '../../components/week/views';
import { useScreenParams } from '../../navigation/useScreenParams';

export type Grid = ReturnType<typeof useGrid>;

/** A version as seen by the class, teacher or room in the screen's address. */
export function useGrid({ school, lessons }: Version) {
  const [params, setParams] = useScreenParams<'Grid'>();
  const view = VIEWS.find(name => name === params.view) ?? 'class';
  const [weekday, setWeekday] = useState<number>();
  const index = useMemo(() => indexSchool(school), [school]);
  const timetable = useMemo(
    () => indexTimetable(index, lessons),
    [index, lessons],
  );
  const days = useMemo(() => daysOf(school), [school]);
  const owners = useMemo(() => ownersIn(school, view), [school, view]);
  const owner = owners.find(({ id }) => id === params.id) ?? owners.at(0);
  const shown = useMemo(
    () => (owner ? lessonsIn(timetable, view, owner.id) : []),
    [timetable, view, owner],
  );
  const byTime = groupBy(shown, timeKey);
  const shownAt = (time: Time) => byTime.get(timeKey(time)) ?? [];
  const names = namesOf(index);
  const describe = describerFor(index, view, owner?.id);

  /** Goes to a week that has this lesson, staying on this one if it does. */
  function follow(lesson: Lesson, to: WeekView = view) {
    const ids = {
      class: classIdsIn(index, lesson),
      teacher: [lesson.teacherId],
      room: [
        lesson.roomId ??
          index.requirements.get(lesson.requirementId)?.roomIds?.[0],
      ],
    }[to];
    if (to !== view || !ids.some(id => id === owner?.id)) {
      setParams({ view: to, id: ids[0] });
    }
  }

  return {
    index,
    names,
    timetable,
    days,
    /** The day on show, where there is room for only one. */
    weekday,
    setWeekday,
    view,
    owners,
    owner,
    shown,
    shownAt,
    describe,
    follow,
    show: (to: WeekView, id?: string) => setParams({ view: to, id }),
    periodsOf: (id: string) =>
      new Set(lessonsIn(timetable, view, id).map(timeKey)).size,
    cellAt: (time: Time): WeekCell => ({
      lessons: shownAt(time).map(describe),
      unavailable: owner && index.isUnavailable(owner, time),
    }),
  };
}
