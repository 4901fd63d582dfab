import * as z from 'zod';
import { LIMITS, SLOTS_PER_WEEK } from './limits';

export const idSchema = z.string().min(1).max(LIMITS.idLength);
export const nameSchema = z.string().trim().min(1).max(LIMITS.nameLength);
export const weekdaySchema = z.int().min(1).max(7);
const slotIndexSchema = z.int().min(0).lt(LIMITS.slotsPerDay);
const clockSchema = z.iso.time({ precision: -1 });
const perDaySchema = z.int().min(1).max(LIMITS.slotsPerDay);

export const timeSchema = z.object({
  weekday: weekdaySchema,
  slotIndex: slotIndexSchema,
});
const timesSchema = z.array(timeSchema).max(SLOTS_PER_WEEK);

export const slotSchema = z.object({
  index: slotIndexSchema,
  label: nameSchema,
  start: clockSchema,
  end: clockSchema,
  kind: z.enum(['teaching', 'break', 'activity']),
});

export const templateSchema = z.object({
  id: idSchema,
  name: nameSchema,
  slots: z.array(slotSchema).max(LIMITS.slotsPerDay),
});

export const dayAssignmentSchema = z.object({
  weekday: weekdaySchema,
  templateId: idSchema,
});

export const subjectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  code: z.string().trim().min(1).max(20),
  colour: z.string().regex(/^#[0-9a-fA-F]{6}$/),
});

export const roomSchema = z.object({
  id: idSchema,
  name: nameSchema,
  capacity: z.int().min(1).max(100_000).optional(),
  unavailable: timesSchema.optional(),
});

export const classSchema = z.object({
  id: idSchema,
  name: nameSchema,
  stage: z.string().trim().max(LIMITS.nameLength),
  isCombination: z.boolean().optional(),
  linkedClassIds: z.array(idSchema).max(LIMITS.classes).optional(),
  unavailable: timesSchema.optional(),
});

export const teacherSchema = z.object({
  id: idSchema,
  name: nameSchema,
  email: z.email().max(254).optional(),
  maxPeriodsPerWeek: z.int().min(0).max(SLOTS_PER_WEEK),
  subjectIds: z.array(idSchema).max(LIMITS.subjects).optional(),
  unavailable: timesSchema.optional(),
  maxPeriodsPerDay: perDaySchema.optional(),
  maxDaysPerWeek: z.int().min(1).max(7).optional(),
  maxConsecutive: perDaySchema.optional(),
});

export const requirementSchema = z.object({
  id: idSchema,
  classId: idSchema,
  subjectId: idSchema,
  teacherId: idSchema.optional(),
  periodsPerWeek: z.int().min(1).max(SLOTS_PER_WEEK),
  maxPerDay: perDaySchema,
  allowDouble: z.boolean().optional(),
  fixedSlots: timesSchema.optional(),
  doublesPerWeek: z.int().min(0).max(SLOTS_PER_WEEK).optional(),
  roomIds: z.array(idSchema).max(LIMITS.rooms).optional(),
  unavailable: timesSchema.optional(),
  blockId: idSchema.optional(),
});

/** The school file's shape. It does not check that the rows agree. */
export const schoolShape = z.object({
  format: z.literal(1),
  name: nameSchema,
  timezone: z.string(),
  weekDays: z.array(weekdaySchema).max(7),
  templates: z.array(templateSchema).max(LIMITS.templates),
  dayAssignments: z.array(dayAssignmentSchema).max(7),
  subjects: z.array(subjectSchema).max(LIMITS.subjects),
  rooms: z.array(roomSchema).max(LIMITS.rooms).default([]),
  classes: z.array(classSchema).max(LIMITS.classes),
  teachers: z.array(teacherSchema).max(LIMITS.teachers),
  requirements: z.array(requirementSchema).max(LIMITS.requirements),
});

/** The lists whose rows have ids. */
export const ROW_LISTS = [
  'templates',
  'subjects',
  'rooms',
  'classes',
  'teachers',
  'requirements',
] as const;

export type Time = z.infer<typeof timeSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type Template = z.infer<typeof templateSchema>;
export type Subject = z.infer<typeof subjectSchema>;
export type Room = z.infer<typeof roomSchema>;
export type ClassGroup = z.infer<typeof classSchema>;
export type Teacher = z.infer<typeof teacherSchema>;
export type Requirement = z.infer<typeof requirementSchema>;
export type School = z.infer<typeof schoolShape>;
