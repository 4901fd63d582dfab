import * as z from 'zod';
import { LIMITS } from './limits';
import {
  classSchema,
  idSchema,
  type Requirement,
  requirementSchema,
  roomSchema,
  slotSchema,
  subjectSchema,
  teacherSchema,
  templateSchema,
  type Time,
  weekdaySchema,
} from './school';
import {
  combinationProblems,
  doublesProblems,
  refineWith,
  templateProblems,
} from './schoolFile/rowChecks';
import { t } from './words';

// What a user gives for each kind of row. The form and the server both check it with these.

const NO_ID = { id: true } as const;

export const templateForm = templateSchema
  .omit(NO_ID)
  .extend({
    /** A slot's `index` is where it stood before this edit. A new slot has none. */
    slots: z
      .array(slotSchema.partial({ index: true }))
      .min(1, t('setup.timings.needsSlot'))
      .max(LIMITS.slotsPerDay),
    /** The days that follow this template. Left out, they stay as they are. */
    weekdays: z.array(weekdaySchema).max(7).optional(),
    /** Agrees to drop fixed slots and unavailable times whose period is gone. */
    dropLost: z.boolean().optional(),
  })
  .superRefine(refineWith(templateProblems));

export const subjectForm = subjectSchema.omit(NO_ID);
export const roomForm = roomSchema.omit(NO_ID);
export const teacherForm = teacherSchema.omit(NO_ID);
export const classForm = classSchema
  .omit(NO_ID)
  .superRefine(refineWith(combinationProblems));

function fixedSlotProblems({
  periodsPerWeek: count,
  fixedSlots = [],
  unavailable = [],
}: Pick<Requirement, 'periodsPerWeek' | 'fixedSlots' | 'unavailable'>) {
  const path = ['fixedSlots'];
  if (fixedSlots.length > count)
    return [{ path, message: t('setup.refused.tooManyFixed', { count }) }];
  const isClosed = (time: Time) =>
    unavailable.some(
      ({ weekday, slotIndex }) =>
        weekday === time.weekday && slotIndex === time.slotIndex,
    );
  return fixedSlots.some(isClosed)
    ? [{ path, message: t('setup.refused.fixedButUnavailable') }]
    : [];
}

export const requirementForm = requirementSchema
  .omit({ ...NO_ID, blockId: true })
  .partial({ maxPerDay: true })
  .extend({
    /** The requirements that it runs together with. Left out, they stay as they are. */
    runsWith: z.array(idSchema).max(LIMITS.classes).optional(),
  })
  .superRefine(
    refineWith(({ periodsPerWeek, doublesPerWeek, maxPerDay = 2 }) =>
      doublesProblems({
        periodsPerWeek,
        doublesPerWeek,
        maxPerDay,
        allowDouble: true,
      }),
    ),
  )
  .superRefine(refineWith(fixedSlotProblems));

export type TemplateForm = z.infer<typeof templateForm>;
export type RequirementForm = z.infer<typeof requirementForm>;
