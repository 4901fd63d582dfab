import { isAwayIn } from '@chalkweek/contract/leaveRules';
import { t } from '@chalkweek/contract/words';
import { eq } from 'drizzle-orm';
import { loadApprovedLeave } from './absences';
import { cancelCovers, loadLiveCovers } from './cancelCovers';
import type { CoverChange } from './context';
import { tellAdminsOfLostCover } from './coverNotices';
import { type LeaveRow, substitutions } from './tables';

const periodOf = (leave: LeaveRow) => ({
  from: leave.startDate,
  to: leave.endDate,
});

/** A teacher whose leave is approved cannot cover for others meanwhile. */
export async function releaseFromDuties(change: CoverChange, leave: LeaveRow) {
  const duties = await loadLiveCovers(
    change.tx,
    leave.schoolId,
    periodOf(leave),
    eq(substitutions.substituteTeacherId, leave.teacherId),
  );
  const cause = t('notifications.sent.causes.substituteAway', {
    name: leave.teacherName,
  });
  const cancelled = await cancelCovers(
    change,
    duties.filter(({ date, lesson }) => isAwayIn(leave, date, lesson.slot)),
    cause,
  );
  await tellAdminsOfLostCover(change, cancelled, cause);
}

/** Once leave is cancelled, its cover goes too, but for what the teacher's other leave still needs. */
export async function dropUnneededCover(change: CoverChange, leave: LeaveRow) {
  const { schoolId, teacherId, teacherName: name } = leave;
  const period = periodOf(leave);
  const approved = await loadApprovedLeave(change.tx, [schoolId], period);
  const remaining = approved.filter(other => other.teacherId === teacherId);
  const covers = await loadLiveCovers(
    change.tx,
    schoolId,
    period,
    eq(substitutions.absentTeacherId, teacherId),
  );
  await cancelCovers(
    change,
    covers.filter(
      ({ date, lesson }) =>
        !remaining.some(other => isAwayIn(other, date, lesson.slot)),
    ),
    t('notifications.sent.causes.leaveCancelled', { name }),
  );
}
