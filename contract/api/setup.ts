import * as z from 'zod';
import { endpoint } from '../endpoint';
import { LIMITS } from '../limits';
import {
  classSchema,
  dayAssignmentSchema,
  idSchema,
  requirementSchema,
  roomSchema,
  ROW_LISTS,
  schoolShape,
  subjectSchema,
  teacherSchema,
  templateSchema,
  weekdaySchema,
} from '../school';
import {
  classForm,
  requirementForm,
  roomForm,
  subjectForm,
  teacherForm,
  templateForm,
} from '../setupForms';
import {
  SCHOOL_EDITORS,
  SCHOOL_READERS,
  schoolParams,
  timestampSchema,
} from './common';

const stamp = { updatedAt: timestampSchema };
const rowParams = schoolParams.extend({ id: idSchema });
const savedSchema = z.object({ id: idSchema, ...stamp });

/** The school file, with the time at which each row was last changed. */
const setupSchema = schoolShape.extend({
  templates: z.array(templateSchema.extend(stamp)),
  dayAssignments: z.array(dayAssignmentSchema.extend(stamp)),
  subjects: z.array(subjectSchema.extend(stamp)),
  rooms: z.array(roomSchema.extend(stamp)),
  classes: z.array(classSchema.extend(stamp)),
  teachers: z.array(teacherSchema.extend(stamp)),
  requirements: z.array(requirementSchema.extend(stamp)),
});

export type RowList = (typeof ROW_LISTS)[number];
export type Setup = z.infer<typeof setupSchema>;
export type SetupRow<List extends RowList = RowList> = Setup[List][number];

export const getSetup = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/setup',
  summary: "Read a school's whole set-up, for editing",
  access: SCHOOL_READERS,
  params: schoolParams,
  reply: setupSchema,
});

function resource<Form extends object>(
  list: RowList,
  form: z.ZodType<Form, Form>,
) {
  const all = {
    path: `/schools/:schoolId/${list}`,
    params: schoolParams,
  } as const;
  const one = { path: `${all.path}/:id`, params: rowParams } as const;
  return {
    name: list,
    form,
    list: endpoint({
      ...all,
      method: 'GET',
      summary: `List the ${list}`,
      access: SCHOOL_READERS,
      reply: setupSchema.shape[list],
    }),
    create: endpoint({
      ...all,
      method: 'POST',
      summary: `Add to the ${list}`,
      access: SCHOOL_EDITORS,
      body: form,
      reply: savedSchema,
    }),
    update: endpoint({
      ...one,
      method: 'PUT',
      summary: `Replace one of the ${list}, unless it has changed since updatedAt`,
      access: SCHOOL_EDITORS,
      body: form.and(z.object(stamp)),
      reply: savedSchema,
    }),
    remove: endpoint({
      ...one,
      method: 'DELETE',
      summary: `Delete one of the ${list}, unless it is in use`,
      access: SCHOOL_EDITORS,
      query: z.object(stamp).partial(),
    }),
  };
}

export type Resource<Form extends object> = ReturnType<typeof resource<Form>>;

export const resources = {
  templates: resource('templates', templateForm),
  subjects: resource('subjects', subjectForm),
  rooms: resource('rooms', roomForm),
  classes: resource('classes', classForm),
  teachers: resource('teachers', teacherForm),
  requirements: resource('requirements', requirementForm),
};

export const assignDay = endpoint({
  method: 'PUT',
  path: '/schools/:schoolId/day-assignments',
  summary: 'Give a weekday a template, or take it out of the school week',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: z.object({
    weekday: weekdaySchema,
    /** Left out for a day with no school. */
    templateId: idSchema.optional(),
    /** Left out while the day has no template. */
    updatedAt: timestampSchema.optional(),
    dropLost: templateForm.shape.dropLost,
  }),
});

export const copyRequirements = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/classes/:id/copy-requirements',
  summary: "Copy a class's requirements to classes that lack those subjects",
  access: SCHOOL_EDITORS,
  params: rowParams,
  body: z.object({
    classIds: z.array(idSchema).min(1).max(LIMITS.classes),
    keepTeachers: z.boolean(),
  }),
  reply: z.object({ added: z.int() }),
});
