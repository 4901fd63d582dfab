import type { Slot, Time } from '@chalkweek/contract/school';
import {
  bigint,
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { type Keyed, sameSchoolKey, updatedAt } from '../db/columns';
import { owningSchool } from '../organisations/tables';

/** What the database keeps about a row beside the school file's fields. */
const bookkeeping = (tableName: string) => ({
  schoolId: owningSchool(),
  /** Rows are read in the order in which they were added. */
  position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  updatedAt: updatedAt(tableName),
});

const namedRow = (tableName: string) => ({
  ...bookkeeping(tableName),
  id: text().notNull(),
  name: text().notNull(),
});

const times = () => jsonb().$type<Time[]>();

const keyedInSchool = (table: Keyed) => [
  primaryKey({ columns: [table.schoolId, table.id] }),
];

export const templates = pgTable(
  'templates',
  { ...namedRow('templates'), slots: jsonb().$type<Slot[]>().notNull() },
  keyedInSchool,
);

export const dayAssignments = pgTable(
  'day_assignments',
  {
    ...bookkeeping('day_assignments'),
    weekday: integer().notNull(),
    templateId: text().notNull(),
  },
  ({ schoolId, weekday, templateId }) => [
    primaryKey({ columns: [schoolId, weekday] }),
    sameSchoolKey(
      'day_assignments_template',
      [schoolId, templateId],
      templates,
    ),
  ],
);

export const subjects = pgTable(
  'subjects',
  { ...namedRow('subjects'), code: text().notNull(), colour: text().notNull() },
  keyedInSchool,
);

export const rooms = pgTable(
  'rooms',
  { ...namedRow('rooms'), capacity: integer(), unavailable: times() },
  keyedInSchool,
);

export const classes = pgTable(
  'classes',
  {
    ...namedRow('classes'),
    stage: text().notNull(),
    isCombination: boolean(),
    linkedClassIds: text().array(),
    unavailable: times(),
  },
  keyedInSchool,
);

export const teachers = pgTable(
  'teachers',
  {
    ...namedRow('teachers'),
    email: text(),
    maxPeriodsPerWeek: integer().notNull(),
    subjectIds: text().array(),
    unavailable: times(),
    maxPeriodsPerDay: integer(),
    maxDaysPerWeek: integer(),
    maxConsecutive: integer(),
  },
  keyedInSchool,
);

export const requirements = pgTable(
  'requirements',
  {
    ...bookkeeping('requirements'),
    id: text().notNull(),
    classId: text().notNull(),
    subjectId: text().notNull(),
    teacherId: text(),
    periodsPerWeek: integer().notNull(),
    maxPerDay: integer().notNull(),
    allowDouble: boolean(),
    fixedSlots: times(),
    doublesPerWeek: integer(),
    roomIds: text().array(),
    unavailable: times(),
    blockId: text(),
  },
  ({ schoolId, id, classId, subjectId, teacherId }) => [
    ...keyedInSchool({ schoolId, id }),
    sameSchoolKey('requirements_class', [schoolId, classId], classes),
    sameSchoolKey('requirements_subject', [schoolId, subjectId], subjects),
    sameSchoolKey('requirements_teacher', [schoolId, teacherId], teachers),
  ],
);
