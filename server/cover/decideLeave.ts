import { type Leave, leaveSchema } from '@chalkweek/contract/api/leave';
import { teacherMayCancel } from '@chalkweek/contract/leaveRules';
import { t } from '@chalkweek/contract/words';
import { eq } from 'drizzle-orm';
import { schoolToday } from '../clock';
import { accessDenied, conflict, stale } from '../http/refusal';
import type { Member } from '../http/route';
import type { CoverChange } from './context';
import { dropUnneededCover, releaseFromDuties } from './leaveEffects';
import { tellAdminsOfLeave, tellTeacherOfLeave } from './leaveNotices';
import { loadLeave } from './leaveRecords';
import { leaveSeenBy } from './privacy';
import { markSchedulesChanged } from './scheduleChanges';
import { leaves } from './tables';

interface Decision {
  status: Exclude<Leave['status'], 'requested'>;
  updatedAt?: string;
}

function refuseUnlessOpenTo(leave: Leave, { status, updatedAt }: Decision) {
  const undoesApproval = leave.status === 'approved' && status === 'cancelled';
  if (leave.status !== 'requested' && !undoesApproval)
    throw conflict(t(`cover.refused.leaveIs.${leave.status}`));
  if (updatedAt && updatedAt !== leave.updatedAt)
    throw stale(leaveSchema.parse(leave));
}

export async function decideLeave(
  change: CoverChange,
  caller: Member,
  leaveId: string,
  decision: Decision,
) {
  const { tx, clock, school } = change;
  const { status } = decision;
  const before = await loadLeave(tx, leaveId);
  const byAdmin = caller.roles.includes('school_admin');
  const withdrawsOwn =
    status === 'cancelled' && before.teacherId === caller.teacherId;
  if (!byAdmin && !withdrawsOwn) throw accessDenied();
  refuseUnlessOpenTo(leaveSeenBy(caller, before), decision);
  if (!byAdmin && !teacherMayCancel(before, schoolToday(clock, school)))
    throw conflict(t('cover.refused.leaveBegun'));

  const [leave] = await tx
    .update(leaves)
    .set({ status })
    .where(eq(leaves.id, leaveId))
    .returning();
  await markSchedulesChanged(change, [leave.teacherId]);
  if (status === 'approved') await releaseFromDuties(change, leave);
  if (before.status === 'approved') await dropUnneededCover(change, leave);
  if (byAdmin) await tellTeacherOfLeave(change, leave, status);
  else await tellAdminsOfLeave(change, leave, 'withdrawn');
  return leave;
}
