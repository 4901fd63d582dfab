import { groupBy, unique } from '@chalkweek/contract/collections';
import type { Time } from '@chalkweek/contract/school';
import {
  type Closable,
  sameTime,
  type SchoolIndex,
  timeKey,
} from '../schoolIndex';
import { fitsAt, periodsOf, type Piece, pieceOf, timesOf } from './pieces';
import { classIdsIn, type Timetable } from './timetable';

/** A guide for the search for a chain. It decides nothing: the validator does. */
interface Prospects {
  /** The piece's teachers and classes. */
  people: Set<Closable>;
  /** Where it might go, each with the pieces that would have to give way. */
  places: { to: Time; displaced: Piece[] }[];
}

export const isMovable = ({ requirements }: SchoolIndex, { lessons }: Piece) =>
  lessons.every(
    lesson =>
      !lesson.locked &&
      !requirements
        .get(lesson.requirementId)
        ?.fixedSlots?.some(time => sameTime(time, lesson)),
  );

function findProspects(timetable: Timetable, piece: Piece): Prospects {
  const { index, of } = timetable;
  const teacherIds = unique(piece.lessons.map(lesson => lesson.teacherId));
  const classIds = unique(
    piece.lessons.flatMap(lesson => classIdsIn(index, lesson)),
  );
  const people: Closable[] = [
    ...teacherIds.flatMap(id => index.teachers.get(id) ?? []),
    ...classIds.flatMap(id => index.classes.get(id) ?? []),
  ];
  const closed = new Set(
    piece.lessons
      .flatMap(
        (lesson): Closable | [] =>
          index.requirements.get(lesson.requirementId) ?? [],
      )
      .concat(people)
      .flatMap(row => row.unavailable ?? [])
      .map(timeKey),
  );
  const busy = groupBy(
    unique([
      ...teacherIds.flatMap(id => of('teachers', id)),
      ...classIds.flatMap(id => of('classes', id)),
    ]),
    timeKey,
  );
  const [{ requirementId }] = piece.lessons;
  const mostPerDay =
    index.requirements.get(requirementId)?.maxPerDay ?? Infinity;
  const siblings = groupBy(
    of('requirements', requirementId).filter(
      lesson => !piece.lessons.includes(lesson),
    ),
    lesson => lesson.weekday,
  );
  const oneTooManyOn = (weekday: number) =>
    siblings.get(weekday)?.slice(mostPerDay - piece.length) ?? [];
  const displacedAt = (to: Time) =>
    unique(
      timesOf(piece, to)
        .flatMap(time => busy.get(timeKey(time)) ?? [])
        .concat(oneTooManyOn(to.weekday))
        .map(lesson => pieceOf(timetable, lesson)),
    );

  const places = periodsOf(index)
    .filter(
      to =>
        !sameTime(to, piece.start) &&
        fitsAt(index, piece, to) &&
        !timesOf(piece, to).some(time => closed.has(timeKey(time))),
    )
    .map(to => ({ to, displaced: displacedAt(to) }))
    .filter(({ displaced }) =>
      displaced.every(other => isMovable(index, other)),
    );
  return { people: new Set(people), places };
}

// A piece belongs to one timetable, so its prospects never change.
const known = new WeakMap<Piece, Prospects>();

export function prospectsOf(timetable: Timetable, piece: Piece): Prospects {
  const prospects = known.get(piece) ?? findProspects(timetable, piece);
  known.set(piece, prospects);
  return prospects;
}
