import { sumBy, unique } from '@chalkweek/contract/collections';
import { dayOf, spanOf } from '../bits';
import type { Board } from '../board';
import type { Meeting, Model, Post, Unit } from '../model/types';
import { Obstacles, ROOM_CHANGE_COST } from '../place/obstacles';
import type { Random } from '../random';
import type { Homes } from './homes';

/** Each post's earlier teacher or, failing that, whoever is free at most of its times. */
export function homeTeachers(
  { posts, resources }: Model,
  homes: Homes,
): Map<Post, number> {
  const teachers = new Map<Post, number>();
  const free = resources.map(({ available }) => available.slice());
  const spare = resources.map(({ maxPerWeek }) => maxPerWeek);
  const give = (post: Post, teacher: number) => {
    teachers.set(post, teacher);
    spare[teacher] -= post.unit.periods;
    for (const time of homes.timesOf(post))
      free[teacher][dayOf(time)] &= ~spanOf(time, 1);
  };
  const fit = (post: Post, teacher: number) =>
    spare[teacher] < post.unit.periods
      ? -1
      : sumBy(homes.timesOf(post), time =>
          Math.sign(free[teacher][dayOf(time)] & spanOf(time, 1)),
        );

  for (const post of posts) {
    const { candidates, index } = post;
    if (candidates.length === 1) give(post, candidates[0]);
    else if (candidates.includes(homes.teachers[index]))
      give(post, homes.teachers[index]);
  }
  for (const post of posts) {
    const wasTaught = homes.timesOf(post).length > 0;
    if (teachers.has(post) || !wasTaught || post.candidates.length === 0)
      continue;
    give(
      post,
      post.candidates.reduce((a, b) => (fit(post, b) > fit(post, a) ? b : a)),
    );
  }
  return teachers;
}

/** Puts back, on an empty board, every meeting whose earlier time is still allowed. */
export function seatAtHome(board: Board, homes: Homes, random: Random): void {
  const weights = new Int32Array(board.starts.length).fill(
    ROOM_CHANGE_COST + 1,
  );
  const obstacles = new Obstacles(board, weights, random, homes);
  // Those that need another room wait, or they might take one that is spoken for.
  const roomless: [Meeting, number][] = [];
  for (const [meeting, start] of board.model.units.flatMap(unit =>
    seatsOf(unit, homes),
  )) {
    if (
      obstacles.placeIfFree(meeting, start) &&
      homes.lessonsAway(meeting, board) > homes.lessonsOffTime(meeting, start)
    ) {
      board.lift(meeting);
      roomless.push([meeting, start]);
    }
  }
  for (const [meeting, start] of roomless)
    obstacles.placeIfFree(meeting, start);
}

/** Shares a unit's earlier times out among its doubles and singles. */
function seatsOf(
  { posts, pools, meetings, open }: Unit,
  homes: Homes,
): [Meeting, number][] {
  const times = unique(posts.flatMap(post => homes.timesOf(post)))
    .filter(time => open[dayOf(time)] & spanOf(time, 1))
    .sort((a, b) => a - b);
  const doubles = meetings.filter(({ length }) => length === 2);
  const singles = meetings.filter(({ length }) => length === 1);
  const seats: [Meeting, number][] = [];
  for (let i = 0; i < times.length; i++) {
    const time = times[i];
    const isPair =
      times[i + 1] === time + 1 &&
      pools.every(
        post => homes.roomAt(post, time) === homes.roomAt(post, time + 1),
      );
    const meeting = (isPair && doubles.pop()) || singles.pop();
    if (!meeting) continue;
    seats.push([meeting, time]);
    i += meeting.length - 1;
  }
  return seats;
}
