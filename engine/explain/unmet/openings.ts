import type { Requirement, Time } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { addedViolations, type Violation } from '../../rules/violation';
import { sameTime, timeKey, type SchoolIndex } from '../../schoolIndex';
import { lessonsInScope, type Scope } from '../../scope';
import { weekOf } from '../../search/bits';
import { findViolations } from '../../validate';
import { timesIn, unionOf } from '../masks';
import { possibleTeachers, slotsOfKind } from '../pools';
import { rowsOf } from '../subSchool';

/** A period that a block's classes have free, and the rules that its lessons would break there. */
interface Opening {
  lessons: Lesson[];
  broken: Violation[];
}

/** The part of an attempt that a requirement, or a block of them, has to fit into. */
export class Surroundings {
  readonly scope: Scope;
  readonly lessons: Lesson[];
  private readonly teacherIds: string[];

  constructor(
    readonly index: SchoolIndex,
    readonly members: Requirement[],
    attempt: Lesson[],
  ) {
    this.teacherIds = members.map(
      row =>
        attempt.find(lesson => lesson.requirementId === row.id)?.teacherId ??
        possibleTeachers(index, row)[0] ??
        '',
    );
    this.scope = {
      requirements: new Set(members.map(row => row.id)),
      teachers: new Set(this.teacherIds),
      classes: new Set(members.flatMap(index.classIdsOf)),
      rooms: new Set(members.flatMap(row => row.roomIds ?? [])),
    };
    this.lessons = lessonsInScope(index, attempt, this.scope);
  }

  violations(added: Lesson[] = [], index = this.index): Violation[] {
    const rooms = new Set(added.flatMap(lesson => lesson.roomId ?? []));
    return findViolations(index, [...this.lessons, ...added], {
      ...this.scope,
      rooms,
    });
  }

  /** Where one more period could go, after those `added`. */
  openings(added: Lesson[] = []): Opening[] {
    const before = this.violations(added);
    return this.freeTimes(added).map(time => {
      const lessons = this.lessonsAt(time);
      return {
        lessons,
        broken: addedViolations(
          before,
          this.violations([...added, ...lessons]),
        ),
      };
    });
  }

  private freeTimes(added: Lesson[]): Time[] {
    const { index, members, scope } = this;
    const occupiesClass = ({ requirementId }: Lesson) =>
      rowsOf(index.requirements, [requirementId])
        .flatMap(index.classIdsOf)
        .some(id => scope.classes.has(id));
    const away = rowsOf(index.classes, [...scope.classes]).flatMap(
      row => row.unavailable ?? [],
    );
    const taken = new Set(
      [...this.lessons.filter(occupiesClass), ...added, ...away].map(timeKey),
    );
    const fixed = weekOf(members.flatMap(row => row.fixedSlots ?? []));
    return timesIn(unionOf([slotsOfKind(index, 'teaching'), fixed])).filter(
      time => !taken.has(timeKey(time)),
    );
  }

  private lessonsAt(time: Time): Lesson[] {
    const { index } = this;
    const inUse = new Set(
      this.lessons
        .filter(lesson => sameTime(lesson, time))
        .map(lesson => lesson.roomId),
    );
    return this.members.map(({ id, roomIds = [] }, position) => {
      const vacant = rowsOf(index.rooms, roomIds).filter(
        room => !inUse.has(room.id),
      );
      const roomId =
        (vacant.find(room => !index.isUnavailable(room, time)) ?? vacant[0])
          ?.id ?? roomIds[0];
      inUse.add(roomId);
      return {
        requirementId: id,
        ...time,
        teacherId: this.teacherIds[position],
        roomId,
      };
    });
  }
}
