import { groupBy } from '@chalkweek/contract/collections';
import type { Lesson } from '@chalkweek/contract/timetable';
import { encodeTime, NONE } from '../bits';
import type { Board } from '../board';
import type { Meeting, Model, Post } from '../model/types';

/** Where an earlier timetable had each post's lessons. */
export class Homes {
  /** By post: its teacher, or NONE. */
  readonly teachers: number[];
  /** By post: from each of its times to its room there, or NONE. */
  private readonly rooms: Map<number, number>[];

  constructor({ school, posts }: Model, lessons: readonly Lesson[]) {
    const teacherIndexes = new Map(school.teachers.map(({ id }, i) => [id, i]));
    const roomIndexes = new Map<string | undefined, number>(
      school.rooms.map(({ id }, i) => [id, school.teachers.length + i]),
    );
    const byRequirement = groupBy(lessons, lesson => lesson.requirementId);
    const byPost = posts.map(
      post => byRequirement.get(post.requirement.id) ?? [],
    );
    this.teachers = byPost.map(
      own => teacherIndexes.get(own[0]?.teacherId) ?? NONE,
    );
    this.rooms = byPost.map(
      own =>
        new Map(
          own.map(lesson => [
            encodeTime(lesson),
            roomIndexes.get(lesson.roomId) ?? NONE,
          ]),
        ),
    );
  }

  timesOf(post: Post): number[] {
    return [...this.rooms[post.index].keys()];
  }

  roomAt(post: Post, time: number): number {
    return this.rooms[post.index].get(time) ?? NONE;
  }

  /** How many of a meeting's lessons would be at a new time. */
  lessonsOffTime({ unit, length }: Meeting, start: number): number {
    let count = 0;
    for (const { index } of unit.posts) {
      for (let time = start; time < start + length; time++) {
        if (!this.rooms[index].has(time)) count++;
      }
    }
    return count;
  }

  /** How many of a placed meeting's lessons are at a new time or in a new room. */
  lessonsAway(meeting: Meeting, board: Board): number {
    const start = board.starts[meeting.index];
    let count = this.lessonsOffTime(meeting, start);
    meeting.unit.pools.forEach(({ index }, pool) => {
      const room = board.rooms[meeting.firstRoom + pool];
      for (let time = start; time < start + meeting.length; time++) {
        if ((this.rooms[index].get(time) ?? room) !== room) count++;
      }
    });
    return count;
  }
}
