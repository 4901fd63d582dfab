import type { Lesson } from '@chalkweek/contract/timetable';
import { decodeTime, NONE } from './bits';
import type { Layout } from './board';
import type { Model } from './model/types';

export function lessonsOf({ school, posts }: Model, layout: Layout): Lesson[] {
  const lessons: Lesson[] = [];
  posts.forEach((post, index) => {
    const pool = post.unit.pools.indexOf(post);
    for (const meeting of post.unit.meetings) {
      const start = layout.starts[meeting.index];
      if (start === NONE) continue;
      const room =
        pool === NONE
          ? post.rooms.at(0)
          : layout.rooms[meeting.firstRoom + pool];
      for (let period = 0; period < meeting.length; period++) {
        lessons.push({
          requirementId: post.requirement.id,
          ...decodeTime(start + period),
          teacherId: school.teachers[layout.teachers[index]].id,
          ...(room !== undefined && {
            roomId: school.rooms[room - school.teachers.length].id,
          }),
          ...(post.locks?.has(start + period) && { locked: true }),
        });
      }
    }
  });
  return lessons;
}
