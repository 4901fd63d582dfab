import type { LeaveRequest, NewLeave } from '@chalkweek/contract/api/leave';
import { partDayChoices } from '@chalkweek/contract/leaveRules';
import { t } from '@chalkweek/contract/words';
import { and, eq } from 'drizzle-orm';
import { invalidField } from '../http/refusal';
import { teachers } from '../setup/tables';
import type { CoverChange } from './context';
import { releaseFromDuties } from './leaveEffects';
import { tellAdminsOfLeave, tellTeacherOfLeave } from './leaveNotices';
import { markSchedulesChanged } from './scheduleChanges';
import { loadCalendar } from './schoolCalendar';
import { leaves } from './tables';

async function pickedSlots({ tx, school }: CoverChange, leave: NewLeave) {
  if (!leave.slotIndexes) return null;
  const { timetables } = await loadCalendar(tx, school.id, {
    from: leave.startDate,
    to: leave.endDate,
  });
  const { slots, problem } = partDayChoices(timetables, leave);
  if (problem) throw invalidField('slotIndexes', problem);
  const wanted = new Set(leave.slotIndexes);
  const picked = slots.filter(({ index }) => wanted.has(index));
  if (picked.length < wanted.size)
    throw invalidField('slotIndexes', t('cover.refused.unknownSlot'));
  return picked;
}

async function insertLeave(
  change: CoverChange,
  leave: LeaveRequest,
  status: 'requested' | 'approved',
) {
  const { tx, school } = change;
  const [teacher] = await tx
    .select({ name: teachers.name })
    .from(teachers)
    .where(
      and(eq(teachers.schoolId, school.id), eq(teachers.id, leave.teacherId)),
    );
  if (!teacher)
    throw invalidField('teacherId', t('cover.refused.unknownTeacher'));
  const [row] = await tx
    .insert(leaves)
    .values({
      ...leave,
      schoolId: school.id,
      teacherName: teacher.name,
      slots: await pickedSlots(change, leave),
      status,
    })
    .returning();
  await markSchedulesChanged(change, [row.teacherId]);
  return row;
}

export async function addApprovedLeave(change: CoverChange, leave: NewLeave) {
  const row = await insertLeave(change, leave, 'approved');
  await releaseFromDuties(change, row);
  await tellTeacherOfLeave(change, row, 'recorded');
  return row;
}

/** A request whose key has been seen gets the answer that it got then. */
export async function addLeaveRequest(
  change: CoverChange,
  request: LeaveRequest,
) {
  if (request.requestKey) {
    const [earlier] = await change.tx
      .select()
      .from(leaves)
      .where(
        and(
          eq(leaves.schoolId, change.school.id),
          eq(leaves.teacherId, request.teacherId),
          eq(leaves.requestKey, request.requestKey),
        ),
      );
    if (earlier) return earlier;
  }
  const row = await insertLeave(change, request, 'requested');
  await tellAdminsOfLeave(change, row, 'requested');
  return row;
}
