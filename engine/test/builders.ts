import type {
  ClassGroup,
  Requirement,
  Room,
  School,
  Slot,
  Subject,
  Teacher,
  Template,
  Time,
} from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { weekOf } from '../schoolIndex';

const KINDS: Record<string, Slot['kind']> = {
  t: 'teaching',
  b: 'break',
  a: 'activity',
};

const clockAt = (position: number) =>
  new Date(Date.UTC(2000, 0, 1, 8, 45 * position)).toISOString().slice(11, 16);

/** A letter a slot: `ttbta` is two lessons, a break, a lesson and an activity. */
const template = (id: string, pattern: string): Template => ({
  id,
  name: id,
  slots: [...pattern].map((letter, index) => ({
    index,
    label: `P${index + 1}`,
    start: clockAt(index),
    end: clockAt(index + 1),
    kind: KINDS[letter],
  })),
});

/** A pattern a day, from Monday. */
export const week = (...patterns: string[]) => ({
  weekDays: patterns.map((_, day) => day + 1),
  templates: [...new Set(patterns)].map(pattern => template(pattern, pattern)),
  dayAssignments: patterns.map((templateId, day) => ({
    weekday: day + 1,
    templateId,
  })),
});

export const at = (weekday: number, slotIndex: number): Time => ({
  weekday,
  slotIndex,
});

// A row's id is its name in lower case, so that a test notices an id in a message.
const named = (name: string) => ({ id: name.toLowerCase(), name });

export const subject = (name: string): Subject => ({
  ...named(name),
  code: name.slice(0, 3).toUpperCase(),
  colour: '#4F46E5',
});

export const room = (name: string, fields?: Partial<Room>): Room => ({
  ...named(name),
  ...fields,
});

export const group = (
  name: string,
  fields?: Partial<ClassGroup>,
): ClassGroup => ({
  ...named(name),
  stage: 'Lower school',
  ...fields,
});

export const combination = (name: string, linkedClassIds: string[]) =>
  group(name, { isCombination: true, linkedClassIds });

export const teacher = (name: string, fields?: Partial<Teacher>): Teacher => ({
  ...named(name),
  maxPeriodsPerWeek: 30,
  ...fields,
});

/** Unless told otherwise, one period of 8A Maths with Ada. */
export const requirement = (
  id: string,
  fields?: Partial<Requirement>,
): Requirement => ({
  id,
  classId: '8a',
  subjectId: 'maths',
  teacherId: 'ada',
  periodsPerWeek: 1,
  maxPerDay: 1,
  ...fields,
});

export const lesson = (
  requirementId: string,
  weekday: number,
  slotIndex: number,
  fields?: Partial<Lesson>,
): Lesson => ({
  requirementId,
  weekday,
  slotIndex,
  teacherId: 'ada',
  ...fields,
});

/** Five days of `tttbtta`, and three each of subjects, rooms, classes and teachers. */
export const school = (fields?: Partial<School>): School => ({
  format: 1,
  name: 'Test School',
  timezone: 'Europe/London',
  ...week(...Array(5).fill('tttbtta')),
  subjects: ['Maths', 'History', 'Science'].map(name => subject(name)),
  rooms: ['Lab', 'Hall', 'Studio'].map(name => room(name)),
  classes: ['8A', '8B', '8C'].map(name => group(name)),
  teachers: ['Ada', 'Ben', 'Cleo'].map(name => teacher(name)),
  requirements: [],
  ...fields,
});

export const timesOf = (
  days: Parameters<typeof weekOf>[0],
  kind: Slot['kind'] = 'teaching',
) =>
  weekOf(days).flatMap(({ weekday, slots }) =>
    slots
      .filter(slot => slot.kind === kind)
      .map(slot => at(weekday, slot.index)),
  );
