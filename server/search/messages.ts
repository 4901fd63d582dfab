import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { GenerateOptions, Outcome } from '@chalkweek/engine/generate';

export interface ThreadTask extends GenerateOptions {
  school: School;
  reportsProgress: boolean;
  /** Shared memory, since a searching thread reads no messages. Set to 1 to stop it. */
  stop: Int32Array;
  /** Where the run's threads swap timetables, if they do. */
  channelName?: string;
}

export type ThreadMessage =
  { type: 'timetable'; lessons: Lesson[] } | { type: 'done'; outcome: Outcome };
