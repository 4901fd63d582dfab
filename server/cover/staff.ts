import { byId } from '@chalkweek/contract/collections';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { dayAssignments, teachers, templates } from '../setup/tables';

export type StaffMember = typeof teachers.$inferSelect;
export type Staff = Awaited<ReturnType<typeof loadStaff>>;

/** The teachers as they are today, with the slots that their unavailable times refer to. */
export async function loadStaff(db: Queryable, schoolId: string) {
  const members = await db
    .select()
    .from(teachers)
    .where(eq(teachers.schoolId, schoolId));
  const days = await db
    .select({ weekday: dayAssignments.weekday, slots: templates.slots })
    .from(dayAssignments)
    .innerJoin(
      templates,
      and(
        eq(templates.schoolId, dayAssignments.schoolId),
        eq(templates.id, dayAssignments.templateId),
      ),
    )
    .where(eq(dayAssignments.schoolId, schoolId));
  return {
    teachers: byId(members),
    slotsOn: new Map(days.map(({ weekday, slots }) => [weekday, slots])),
  };
}
