import { unique } from '@chalkweek/contract/collections';
import type { Requirement } from '@chalkweek/contract/school';
import { isStranded } from './judge';
import { later, meetingsOf, type Piece, pieceOf } from './pieces';
import type { Timetable } from './timetable';

export interface Waiting {
  piece: Piece;
  /** How many like it are still to be placed. */
  count: number;
}

const NOWHERE = { weekday: 0, slotIndex: 0 };
/** The teacher of a missing lesson whose subject nobody has. */
export const NOBODY = '';

function teacherFor({ index, of }: Timetable, requirement: Requirement) {
  const settled =
    of('requirements', requirement.id).at(0)?.teacherId ??
    requirement.teacherId;
  if (settled) return settled;
  const bySpareTime = index.school.teachers
    .filter(({ subjectIds }) => subjectIds?.includes(requirement.subjectId))
    .map(({ id, maxPeriodsPerWeek }) => ({
      id,
      spare: maxPeriodsPerWeek - of('teachers', id).length,
    }))
    .sort((a, b) => b.spare - a.spare);
  return bySpareTime.at(0)?.id ?? NOBODY;
}

function missingFrom(timetable: Timetable, block: Requirement[]): Waiting[] {
  const shortOf = ({ id, periodsPerWeek }: Requirement) =>
    periodsPerWeek - timetable.of('requirements', id).length;
  const short = block.filter(member => shortOf(member) > 0);
  if (short.length === 0) return [];

  const [{ id, doublesPerWeek = 0 }] = short;
  const periods = Math.min(...short.map(shortOf));
  const placedDoubles = meetingsOf(timetable, short[0]).filter(
    own => own.length === 2,
  ).length;
  const doubles = Math.max(
    0,
    Math.min(doublesPerWeek - placedDoubles, Math.floor(periods / 2)),
  );
  const pieceAt = (offsets: number[]): Piece => ({
    key: `${id}@missing-${offsets.length}`,
    start: NOWHERE,
    length: offsets.length,
    isMissing: true,
    lessons: offsets.flatMap(offset =>
      short.map(member => ({
        requirementId: member.id,
        ...later(NOWHERE, offset),
        teacherId: teacherFor(timetable, member),
      })),
    ),
  });
  return [
    { piece: pieceAt([0, 1]), count: doubles },
    { piece: pieceAt([0]), count: periods - 2 * doubles },
  ].filter(({ count }) => count > 0);
}

/** What is still to be placed: missing lessons, and those whose period is gone. */
export function trayOf(timetable: Timetable): Waiting[] {
  const { index, lessons } = timetable;
  const stranded = lessons
    .filter(
      lesson =>
        isStranded(index, lesson) &&
        index.requirements.has(lesson.requirementId),
    )
    .map(lesson => pieceOf(timetable, lesson));
  const blocks = unique(index.school.requirements.map(index.blockOf));
  return [
    ...unique(stranded).map(piece => ({ piece, count: 1 })),
    ...blocks.flatMap(block => missingFrom(timetable, block)),
  ];
}
