import { accessDenied } from '../http/refusal';
import type { Member } from '../http/route';

/** Someone who is no admin sees only what they are part of. */
export function refuseUninvolvedTeacher(caller: Member, involved: string[]) {
  const isAdmin = caller.roles.some(role => role !== 'teacher');
  if (!isAdmin && !involved.some(id => id === caller.teacherId))
    throw accessDenied();
}
