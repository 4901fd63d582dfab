import type { Version } from '@chalkweek/contract/api/versions';
import { groupBy, unique } from '@chalkweek/contract/collections';
import { weekdayName } from '@chalkweek/contract/phrases';
import type { Slot } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { indexTimetable } from '@chalkweek/engine/edit/timetable';
import { indexSchool, timeKey } from '@chalkweek/engine/schoolIndex';
import { daysOf, rowsOf } from '../../../components/week/days';
import {
  describerFor,
  lessonsIn,
  ownersIn,
  type WeekView,
} from '../../../components/week/views';
import { detailLine, spanOf } from '../../../components/week/wording';

interface Period {
  label: string;
  times: string;
}

export interface PageCell {
  /** Missing on a day that has no period in this row. */
  kind?: Slot['kind'];
  /** A break's name, or the name and times of a period that differs from its row's. */
  caption?: string;
  lessons: { subject: string; details: string; colour: string }[];
}

export interface PageRow {
  period: Period;
  cells: PageCell[];
}

/** One class's, teacher's or room's week. */
export interface WeekPage {
  title: string;
  days: string[];
  rows: PageRow[];
}

const captionOf = (slot: Slot) => `${slot.label} · ${spanOf(slot)}`;

function commonest(row: (Slot | undefined)[]) {
  const alike = [
    ...groupBy(
      row.filter(slot => !!slot),
      captionOf,
    ).values(),
  ];
  return alike.sort((a, b) => b.length - a.length)[0][0];
}

function captionBeside(usual: Slot, slot: Slot) {
  if (captionOf(slot) !== captionOf(usual)) {
    return captionOf(slot);
  }
  return slot.kind === 'teaching' ? undefined : slot.label;
}

/** The weeks of one view in a version: whose they are, and each as a page. */
export function weeksOf({ school, lessons }: Version, view: WeekView) {
  const index = indexSchool(school);
  const describeOne = describerFor(index, view);
  const timetable = indexTimetable(index, lessons);
  const days = daysOf(school).filter(({ slots }) => slots.length > 0);
  const rows = rowsOf(days).map(slots => ({ slots, usual: commonest(slots) }));
  const lessonsOf = (id: string) => lessonsIn(timetable, view, id);

  const describe = (together: Lesson[] = []) =>
    Array.from(
      groupBy(together.map(describeOne), ({ title }) => title),
      ([subject, own]) => ({
        subject,
        details: unique(own.map(detailLine)).join(', '),
        colour: own[0].colour,
      }),
    );

  function pageOf({ id, name }: { id: string; name: string }): WeekPage {
    const at = groupBy(lessonsOf(id), timeKey);
    const cellOf = (usual: Slot, slot: Slot, weekday: number) => ({
      kind: slot.kind,
      caption: captionBeside(usual, slot),
      lessons: describe(at.get(timeKey({ weekday, slotIndex: slot.index }))),
    });
    return {
      title: name,
      days: days.map(({ weekday }) => weekdayName(weekday)),
      rows: rows.map(({ slots, usual }) => ({
        period: { label: usual.label, times: spanOf(usual) },
        cells: slots.map((slot, nth) =>
          slot ? cellOf(usual, slot, days[nth].weekday) : { lessons: [] },
        ),
      })),
    };
  }

  return {
    owners: ownersIn(school, view).map(({ id, name }) => ({
      id,
      name,
      hasLessons: lessonsOf(id).length > 0,
    })),
    pageOf,
  };
}
