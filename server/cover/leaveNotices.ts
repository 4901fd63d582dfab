import { leaveText } from '@chalkweek/contract/coverPhrases';
import { t } from '@chalkweek/contract/words';
import { type Notice, notify } from '../notifications/notify';
import type { CoverChange } from './context';
import type { LeaveRow } from './tables';

type ByTeacher = 'requested' | 'withdrawn';
type ByAdmin = 'recorded' | 'approved' | 'rejected' | 'cancelled';

// The reason stays out: a notification can show on a locked screen.
const noticeOf = (leave: LeaveRow, event: ByTeacher | ByAdmin): Notice => ({
  schoolId: leave.schoolId,
  type: 'leave',
  refId: leave.id,
  title: t(`notifications.sent.leave.${event}`, { name: leave.teacherName }),
  body: leaveText(leave),
});

export const tellAdminsOfLeave = (
  { tx }: CoverChange,
  leave: LeaveRow,
  event: ByTeacher,
) => notify(tx, { role: 'school_admin' }, noticeOf(leave, event));

export const tellTeacherOfLeave = (
  { tx }: CoverChange,
  leave: LeaveRow,
  event: ByAdmin,
) => notify(tx, { teacherIds: [leave.teacherId] }, noticeOf(leave, event));
