import type { LessonDetails } from '@chalkweek/contract/api/cover';
import { LEAVE_KINDS, LEAVE_STATUSES } from '@chalkweek/contract/api/leave';
import type { Slot } from '@chalkweek/contract/school';
import { sql } from 'drizzle-orm';
import {
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  createdAt,
  instant,
  randomId,
  sameSchoolKey,
  updatedAt,
} from '../db/columns';
import { owningSchool } from '../organisations/tables';
import { lessons } from '../versions/tables';

// Leave and cover outlive a teacher's row, so they keep the name and have no
// foreign key to it.

export const leaveKind = pgEnum('leave_kind', LEAVE_KINDS);
export const leaveStatus = pgEnum('leave_status', LEAVE_STATUSES);

export const leaves = pgTable(
  'leaves',
  {
    id: randomId(),
    schoolId: owningSchool(),
    teacherId: text().notNull(),
    teacherName: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** Null for whole days. */
    slots: jsonb().$type<Slot[]>(),
    kind: leaveKind().notNull(),
    status: leaveStatus().notNull(),
    reason: text().notNull().default(''),
    requestKey: text(),
    createdAt: createdAt(),
    updatedAt: updatedAt('leaves'),
  },
  ({ schoolId, teacherId, endDate, requestKey }) => [
    unique('leaves_requested_once').on(schoolId, teacherId, requestKey),
    check('leaves_dates_in_order', sql`start_date <= end_date`),
    index().on(schoolId, endDate),
    index().on(schoolId, teacherId, endDate),
    index('leaves_waiting')
      .on(schoolId)
      .where(sql`status = 'requested'`),
  ],
);

/** Active and completed are not stored: they are an accepted cover read against the clock. */
export const substitutionStatus = pgEnum('substitution_status', [
  'proposed',
  'accepted',
  'declined',
  'cancelled',
]);

/** Written out, so that PostgreSQL can match a query to the indexes below. */
export const isLive = sql`status in ('proposed', 'accepted')`;

export const substitutions = pgTable(
  'substitutions',
  {
    id: randomId(),
    schoolId: owningSchool(),
    lessonId: uuid().notNull(),
    /** A copy, so that a year's list opens no old version. */
    lesson: jsonb().$type<LessonDetails>().notNull(),
    date: date().notNull(),
    /** When the lesson ends on that date, by the school's clock. */
    endsAt: instant().notNull(),
    absentTeacherId: text().notNull(),
    absentTeacherName: text().notNull(),
    substituteTeacherId: text().notNull(),
    substituteTeacherName: text().notNull(),
    status: substitutionStatus().notNull().default('proposed'),
    score: doublePrecision().notNull(),
    createdAt: createdAt(),
    updatedAt: updatedAt('substitutions'),
  },
  table => [
    sameSchoolKey(
      'substitutions_lesson',
      [table.schoolId, table.lessonId],
      lessons,
    ),
    uniqueIndex('substitutions_one_cover_a_lesson')
      .on(table.lessonId, table.date)
      .where(isLive),
    uniqueIndex('substitutions_one_place_at_a_time')
      .on(table.schoolId, table.substituteTeacherId, table.endsAt)
      .where(isLive),
    check(
      'substitutions_by_another_teacher',
      sql`substitute_teacher_id <> absent_teacher_id`,
    ),
    index().on(table.lessonId),
    index().on(table.schoolId, table.date),
    index().on(table.schoolId, table.status, table.date),
    index().on(table.schoolId, table.substituteTeacherId, table.date),
  ],
);

export const closedDates = pgTable(
  'closed_dates',
  {
    schoolId: owningSchool(),
    date: date().notNull(),
    note: text().notNull().default(''),
  },
  table => [primaryKey({ columns: [table.schoolId, table.date] })],
);

/** Counts the changes to a teacher's leave and cover, so that a poll need read neither. */
export const scheduleRevisions = pgTable(
  'schedule_revisions',
  {
    schoolId: owningSchool(),
    teacherId: text().notNull(),
    revision: integer().notNull().default(1),
  },
  table => [primaryKey({ columns: [table.schoolId, table.teacherId] })],
);

export type LeaveRow = typeof leaves.$inferSelect;
export type SubstitutionRow = typeof substitutions.$inferSelect;
