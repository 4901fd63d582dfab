import {
  createSchool,
  getAnalytics,
  inviteAdmin,
  listSchoolAdmins,
  listSchools,
  listTimezones,
  withdrawAdminInvite,
} from '@chalkweek/contract/api/organisations';
import { useMembership, useSchoolId } from '../session/useSession';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

const useOrganisation = () => ({ params: { orgId: useMembership().orgId } });

export const useSchools = () => useApiQuery(listSchools, useOrganisation());

export const useAnalytics = () => useApiQuery(getAnalytics, useOrganisation());

export const useTimezones = () =>
  useApiQuery(listTimezones, {}, { pollMs: false });

export const useCreateSchool = () =>
  useApiMutation(createSchool, { invalidates: [listSchools, getAnalytics] });

export const useSchoolAdmins = () =>
  useApiQuery(listSchoolAdmins, { params: { schoolId: useSchoolId() } });

const changesAdmins = { invalidates: [listSchoolAdmins] };

export const useInviteAdmin = () => useApiMutation(inviteAdmin, changesAdmins);

export const useWithdrawAdminInvite = () =>
  useApiMutation(withdrawAdminInvite, changesAdmins);
