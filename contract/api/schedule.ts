import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, weekdaySchema } from '../school';
import { dateSchema, schoolParams } from './common';
import {
  closedDateSchema,
  lessonDetailsSchema,
  substitutionSchema,
} from './cover';
import { leaveSchema, timingsSchema } from './leave';

const ownLessonSchema = z.object({
  id: z.uuid(),
  weekday: weekdaySchema,
  details: lessonDetailsSchema,
});

const scheduleSchema = z.object({
  today: dateSchema,
  /** The versions that hold from this week on, in the order in which they take over. */
  timetables: z.array(
    timingsSchema.extend({ lessons: z.array(ownLessonSchema) }),
  ),
  closedDates: z.array(closedDateSchema),
  leave: z.array(leaveSchema),
  /** Recent and coming substitutions in which the teacher is the substitute. */
  duties: z.array(substitutionSchema),
  /** Who has agreed to take the teacher's own lessons. */
  standIns: z.array(
    substitutionSchema.pick({
      lessonId: true,
      date: true,
      substituteTeacherName: true,
    }),
  ),
  unread: z.int(),
});

export const getSchedule = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/teachers/:teacherId/schedule',
  summary:
    "Read all that a teacher's app shows. Anyone but that teacher is refused",
  // The route checks the role itself, in the one query that an idle poll makes.
  access: 'signed-in',
  params: schoolParams.extend({ teacherId: idSchema }),
  reply: scheduleSchema,
});

export type Schedule = z.infer<typeof scheduleSchema>;
