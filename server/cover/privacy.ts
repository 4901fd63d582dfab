import { accessDenied } from '../http/refusal';
import type { Member } from '../http/route';
import { asLeave } from './leaveRecords';
import type { LeaveRow } from './tables';

type Reader = Pick<Member, 'roles' | 'teacherSince'>;

const isAdmin = ({ roles }: Reader) => roles.some(role => role !== 'teacher');

/** Someone who is no admin sees only what they are part of. */
export function refuseUninvolvedTeacher(caller: Member, involved: string[]) {
  if (!isAdmin(caller) && !involved.some(id => id === caller.teacherId))
    throw accessDenied();
}

/** Schools hand a leaver's row to a newcomer, so an earlier reason may be somebody else's. */
export function leaveSeenBy(reader: Reader, row: LeaveRow) {
  const isOwn = reader.teacherSince && reader.teacherSince <= row.createdAt;
  return asLeave(isAdmin(reader) || isOwn ? row : { ...row, reason: '' });
}
