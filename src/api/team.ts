import {
  changeRole,
  inviteAllTeachers,
  inviteMember,
  listMembers,
  listUninvitedTeachers,
  removeMember,
  resendInvite,
} from '@chalkweek/contract/api/team';
import { useSchoolId } from '../session/useSession';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useMembers = () =>
  useApiQuery(listMembers, { params: { schoolId: useSchoolId() } });

export const useUninvitedTeachers = () =>
  useApiQuery(listUninvitedTeachers, { params: { schoolId: useSchoolId() } });

export const useInviteMember = () => useApiMutation(inviteMember);
export const useInviteAllTeachers = () => useApiMutation(inviteAllTeachers);
export const useChangeRole = () => useApiMutation(changeRole);
export const useRemoveMember = () => useApiMutation(removeMember);
export const useResendInvite = () =>
  useApiMutation(resendInvite, { invalidates: [listMembers] });
