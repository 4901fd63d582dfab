import { sumBy } from '@chalkweek/contract/collections';
import type { Change } from '@chalkweek/contract/report';
import type { Requirement, School, Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { indexSchool, sameTime } from '../schoolIndex';
import { at, timesOf } from './builders';
import { seededRandom } from './random';

export interface Fault {
  changes: Change[];
  /** The rows that it spoils. A report should name one of them. */
  culprits: string[];
}

/** A solvable school with its timetable, in random order and without the rows that are `spared`. */
function groundOf(
  school: School,
  lessons: Lesson[],
  seed: number,
  spared: string[],
) {
  const index = indexSchool(school);
  const rows = seededRandom(seed)
    .shuffled(school.requirements)
    .flatMap(row => (row.teacherId ? { ...row, teacherId: row.teacherId } : []))
    .filter(row => !row.blockId && !row.fixedSlots?.length)
    .filter(
      row =>
        ![row.id, row.teacherId, row.subjectId, ...index.classIdsOf(row)].some(
          id => spared.includes(id),
        ),
    );
  const timesFor = (...own: Requirement[]) =>
    lessons
      .filter(lesson => own.some(row => row.id === lesson.requirementId))
      .map(lesson => at(lesson.weekday, lesson.slotIndex));
  type Row = (typeof rows)[number];
  return {
    school,
    index,
    rows,
    timesFor,
    days: index.week.length,
    weekOf: ({ teacherId }: Row) =>
      timesFor(
        ...school.requirements.filter(row => row.teacherId === teacherId),
      ),
    allBut: (open: Time[]) =>
      timesOf(school).filter(
        time => !open.some(other => sameTime(time, other)),
      ),
    pair(fits: (one: Row, other: Row) => boolean) {
      for (const one of rows) {
        const other = rows.find(row => row !== one && fits(one, row));
        if (other) return [one, other];
      }
    },
  };
}

type Planter = (ground: ReturnType<typeof groundOf>) => Fault | undefined;

const spoil = (
  table: Change['table'],
  ids: string[],
  set: Change['set'],
  ...culprits: string[]
): Fault => ({
  changes: ids.map(id => ({ table, id, set })),
  culprits: [...ids, ...culprits],
});

const daysNeeded = (row: Requirement) =>
  Math.ceil(row.periodsPerWeek / row.maxPerDay);

const PLANTERS = {
  'too few free slots': ({ rows, weekOf, allBut, index }) => {
    const open = weekOf(rows[0]).filter(
      time => index.slotAt(time)?.kind === 'teaching',
    );
    return spoil('teachers', [rows[0].teacherId], {
      unavailable: allBut(open.slice(1)),
    });
  },
  'a low weekly limit': ({ rows: [row], weekOf }) =>
    spoil('teachers', [row.teacherId], {
      maxPeriodsPerWeek: weekOf(row).length - 1,
    }),
  'a low daily limit': ({ rows, weekOf, days }) => {
    const row = rows.find(one => weekOf(one).length > days);
    return (
      row &&
      spoil('teachers', [row.teacherId], {
        maxPeriodsPerDay: Math.ceil(weekOf(row).length / days) - 1,
      })
    );
  },
  'too few working days': ({ rows }) => {
    const row = rows.find(one => daysNeeded(one) > 1);
    return (
      row &&
      spoil('teachers', [row.teacherId], {
        maxDaysPerWeek: daysNeeded(row) - 1,
      })
    );
  },
  'a double with nowhere to go': ({ rows }) => {
    const row = rows.find(one => one.doublesPerWeek);
    return row && spoil('teachers', [row.teacherId], { maxConsecutive: 1 });
  },
  'too few days for a subject': ({ rows, school }) => {
    const row = rows.find(one => daysNeeded(one) > 1);
    const closed = row && school.weekDays.slice(daysNeeded(row) - 1);
    const unavailable = timesOf(school).filter(time =>
      closed?.includes(time.weekday),
    );
    return (
      row && spoil('requirements', [row.id], { unavailable }, row.teacherId)
    );
  },
  'an overfull class': ({ rows, school, index, timesFor, allBut }) => {
    const [classId] = index.classIdsOf(rows[0]);
    const own = school.requirements.filter(row =>
      index.classIdsOf(row).includes(classId),
    );
    const [lost] = timesFor(rows[0]);
    return spoil('classes', [classId], {
      unavailable: [...allBut(timesFor(...own)), lost],
    });
  },
  'two teachers in one window': ({ pair, weekOf, timesFor, allBut }) => {
    const rows = pair(
      (one, other) =>
        one.classId === other.classId &&
        one.periodsPerWeek > 1 &&
        other.periodsPerWeek > 1,
    );
    if (!rows) return undefined;
    const unavailable = allBut(timesFor(...rows).slice(1));
    const haveNoOthers = rows.every(
      row => weekOf(row).length === row.periodsPerWeek,
    );
    return haveNoOthers
      ? spoil(
          'teachers',
          rows.map(row => row.teacherId),
          { unavailable },
        )
      : spoil(
          'requirements',
          rows.map(row => row.id),
          { unavailable },
          rows[0].classId,
        );
  },
  'too few rooms': ({ rows, school }) => {
    const roomIds = rows.find(row => row.roomIds?.length)?.roomIds;
    if (!roomIds) return undefined;
    const confined = school.requirements.filter(
      row =>
        row.roomIds?.length && row.roomIds.every(id => roomIds.includes(id)),
    );
    const needed = sumBy(
      confined,
      row => row.periodsPerWeek - (row.fixedSlots?.length ?? 0),
    );
    const mornings = timesOf(school).sort((a, b) => a.slotIndex - b.slotIndex);
    return spoil('rooms', roomIds, {
      unavailable: mornings.slice(Math.ceil(needed / roomIds.length) - 1),
    });
  },
  'fixed slots that collide': ({ pair, timesFor }) => {
    const rows = pair((one, other) => one.teacherId === other.teacherId);
    return (
      rows &&
      spoil(
        'requirements',
        rows.map(row => row.id),
        { fixedSlots: timesFor(rows[0]).slice(0, 1) },
        rows[0].teacherId,
      )
    );
  },
  'a fixed slot that is closed': ({ rows, index }) => {
    const closedFor = (id: string) =>
      index.teachers
        .get(id)
        ?.unavailable?.find(time => index.slotAt(time)?.kind === 'teaching');
    const row = rows.find(one => closedFor(one.teacherId));
    return (
      row &&
      spoil(
        'requirements',
        [row.id],
        { fixedSlots: [closedFor(row.teacherId)] },
        row.teacherId,
      )
    );
  },
  'a subject with no teacher': ({ rows: [row], school }) => ({
    changes: [
      { table: 'requirements', id: row.id, set: { teacherId: null } },
      ...school.teachers.map(({ id, subjectIds = [] }): Change => ({
        table: 'teachers',
        id,
        set: {
          subjectIds: subjectIds.filter(
            subjectId => subjectId !== row.subjectId,
          ),
        },
      })),
    ],
    culprits: [row.subjectId, row.teacherId],
  }),
} satisfies Record<string, Planter>;

type FaultKind = keyof typeof PLANTERS;

export const FAULT_KINDS = Object.keys(PLANTERS) as FaultKind[];

/** Changes that leave a solvable school with no timetable, if it has the rows for this kind of fault. */
export const plantFault = (
  kind: FaultKind,
  { school, lessons }: { school: School; lessons: Lesson[] },
  seed: number,
  spared: string[] = [],
): Fault | undefined => PLANTERS[kind](groundOf(school, lessons, seed, spared));
