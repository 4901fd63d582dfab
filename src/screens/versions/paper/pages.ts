import type { Version } from '@chalkweek/contract/api/versions';
import { groupBy, unique } from '@chalkweek/contract/collections';
import { weekdayName } from '@chalkweek/contract/phrases';
import type { Slot } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { indexTimetable } from '@chalkweek/engine/edit/timetable';
import { namesOf } from '@chalkweek/engine/names';
import { indexSchool, timeKey } from '@chalkweek/engine/schoolIndex';
import { daysOf, rowsOf } from '../../../components/week/days';
import { detailLine, spanOf } from '../../../components/week/wording';
import { sortNaturally } from '../../../utils/names';

const TABLES = {
  class: 'classes',
  teacher: 'teachers',
  room: 'rooms',
} as const;
type OwnerKind = keyof typeof TABLES;

interface Period {
  label: string;
  times: string;
}

export interface PageCell {
  /** Missing on a day that has no period in this row. */
  kind?: Slot['kind'];
  /** A break's name, or the name and times of a period that differs from its row's. */
  caption?: string;
  lessons: { subject: string; details: string; colour?: string }[];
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

/** The weeks of one kind in a version: whose they are, and each as a page. */
export function weeksOf({ school, lessons }: Version, kind: OwnerKind) {
  const index = indexSchool(school);
  const names = namesOf(index);
  const timetable = indexTimetable(index, lessons);
  const days = daysOf(school).filter(({ slots }) => slots.length > 0);
  const rows = rowsOf(days).map(slots => ({ slots, usual: commonest(slots) }));
  const lessonsOf = (id: string) => timetable.of(TABLES[kind], id);

  function detailsOf({ requirementId, teacherId, roomId }: Lesson) {
    const classId = index.requirements.get(requirementId)?.classId ?? '';
    const parts = {
      class: names.class(classId),
      teacher: names.teacher(teacherId),
      room: roomId && names.room(roomId),
    };
    return detailLine({
      details: Object.values({ ...parts, [kind]: undefined }),
    });
  }

  const subjectOf = ({ requirementId }: Lesson) =>
    index.requirements.get(requirementId)?.subjectId ?? '';

  const describe = (together: Lesson[] = []) =>
    Array.from(groupBy(together, subjectOf), ([subjectId, own]) => ({
      subject: names.subject(subjectId),
      details: unique(own.map(detailsOf)).join(', '),
      colour: index.subjects.get(subjectId)?.colour,
    }));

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

  const owners =
    kind === 'class'
      ? school.classes.filter(group => !group.isCombination)
      : school[TABLES[kind]];
  return {
    owners: sortNaturally(
      owners.map(({ id, name }) => ({
        id,
        name,
        hasLessons: lessonsOf(id).length > 0,
      })),
      ({ name }) => name,
    ),
    pageOf,
  };
}
