import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idSchema, slotSchema } from '../school';
import {
  dateSchema,
  SCHOOL_EDITORS,
  SCHOOL_READERS,
  schoolParams,
  timestampSchema,
} from './common';
import {
  dateRangeSchema,
  leaveSchema,
  plausibleDateSchema,
  seenSchema,
} from './leave';

export const SUBSTITUTION_FILTERS = [
  'active',
  'completed',
  'cancelled',
] as const;

/** A lesson in the names and times that it was published with. */
export const lessonDetailsSchema = z.object({
  slot: slotSchema,
  className: z.string(),
  subjectName: z.string(),
  subjectCode: z.string(),
  colour: z.string(),
  roomName: z.string().nullable(),
});

export const substitutionSchema = z.object({
  id: z.uuid(),
  lessonId: z.uuid(),
  lesson: lessonDetailsSchema,
  date: dateSchema,
  absentTeacherId: z.string(),
  absentTeacherName: z.string(),
  substituteTeacherId: z.string(),
  substituteTeacherName: z.string(),
  status: z.enum([
    'proposed',
    'accepted',
    'declined',
    'active',
    'completed',
    'cancelled',
  ]),
  score: z.number(),
  updatedAt: timestampSchema,
});

const candidateSchema = z.object({
  teacherId: z.string(),
  name: z.string(),
  score: z.number(),
  teachesSubject: z.boolean(),
  periods: z.int(),
  maxPeriodsPerWeek: z.int(),
  coversThisWeek: z.int(),
});

const missedLessonSchema = z.object({
  lessonId: z.uuid(),
  lesson: lessonDetailsSchema,
  /** Null while the lesson is uncovered. */
  substitution: substitutionSchema.nullable(),
  declinedBy: z.array(z.object({ teacherId: z.string(), name: z.string() })),
});

const absenceSchema = z.object({
  teacherId: z.string(),
  teacherName: z.string(),
  leave: z.array(leaveSchema),
  lessons: z.array(missedLessonSchema),
});

export const closedDateSchema = z.object({
  date: dateSchema,
  note: z.string(),
});

export const closureSchema = dateRangeSchema.safeExtend({
  note: z.string().trim().max(100).default(''),
});

const coverDaySchema = z.object({
  date: dateSchema,
  today: dateSchema,
  closed: closedDateSchema.nullable(),
  hasTimetable: z.boolean(),
  absences: z.array(absenceSchema),
});

const substitutionParams = z.object({ substitutionId: z.uuid() });

export const getCoverDay = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/cover',
  summary:
    "Read who is away on a date, today by default, and their lessons' cover",
  access: SCHOOL_READERS,
  params: schoolParams,
  query: z.object({ date: plausibleDateSchema.optional() }),
  reply: coverDaySchema,
});

export const suggestSubstitutes = endpoint({
  method: 'GET',
  path: '/substitutions/suggest',
  summary: 'Rank the teachers who are free to cover a lesson on a date',
  access: SCHOOL_READERS,
  query: z.object({ lessonId: z.uuid(), date: plausibleDateSchema }),
  reply: z.array(candidateSchema),
});

export const listSubstitutions = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/substitutions',
  summary: "List a school's substitutions, a page at a time",
  access: SCHOOL_READERS,
  params: schoolParams,
  query: z.object({
    filter: z.enum(SUBSTITUTION_FILTERS).default('active'),
    page: z.coerce.number<number>().int().min(0).max(10_000).default(0),
  }),
  reply: z.object({
    today: dateSchema,
    substitutions: z.array(substitutionSchema),
    hasMore: z.boolean(),
  }),
});

export const getSubstitution = endpoint({
  method: 'GET',
  path: '/substitutions/:substitutionId',
  summary: 'Read a substitution. A teacher reads only one that they are in',
  access: [...SCHOOL_READERS, 'teacher'],
  params: substitutionParams,
  reply: substitutionSchema,
});

export const assignSubstitute = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/substitutions',
  summary: 'Propose a substitute for an uncovered lesson',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: z.object({
    lessonId: z.uuid(),
    date: plausibleDateSchema,
    substituteTeacherId: idSchema,
  }),
  reply: substitutionSchema,
});

export const changeSubstitution = endpoint({
  method: 'PUT',
  path: '/substitutions/:substitutionId',
  summary: 'Accept or decline as the substitute, or cancel as an admin',
  access: ['school_admin', 'teacher'],
  params: substitutionParams,
  body: seenSchema.extend({
    status: z.enum(['accepted', 'declined', 'cancelled']),
  }),
  reply: substitutionSchema,
});

export const listClosedDates = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/closed-dates',
  summary: 'List the dates from today on when the school is closed',
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: z.array(closedDateSchema),
});

export const closeDates = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/closed-dates',
  summary: 'Mark dates as closed, which cancels their substitutions',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: closureSchema,
});

export const reopenDates = endpoint({
  method: 'DELETE',
  path: '/schools/:schoolId/closed-dates',
  summary: 'Make closed dates school days again',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  query: dateRangeSchema,
});

export type LessonDetails = z.infer<typeof lessonDetailsSchema>;
export type Substitution = z.infer<typeof substitutionSchema>;
export type SubstitutionFilter = (typeof SUBSTITUTION_FILTERS)[number];
export type Candidate = z.infer<typeof candidateSchema>;
export type MissedLesson = z.infer<typeof missedLessonSchema>;
export type Absence = z.infer<typeof absenceSchema>;
export type ClosedDate = z.infer<typeof closedDateSchema>;
export type Closure = z.infer<typeof closureSchema>;
export type CoverDay = z.infer<typeof coverDaySchema>;
