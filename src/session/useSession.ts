import type { Membership } from '@chalkweek/contract/api/me';
import { createContext, use } from 'react';
import { useScreenInfo } from '../navigation/screenInfo';
import { useStore } from '../utils/store';
import type { SessionStore } from './sessionStore';

export const SessionContext = createContext<SessionStore | null>(null);
export const MembershipContext = createContext<Membership | null>(null);

export function useSession() {
  const { state, actions } = use(SessionContext)!;
  const { status, account } = useStore(state);
  const memberships = account?.memberships ?? [];
  return {
    status,
    user: account?.user,
    memberships,
    membership: memberships.find(({ id }) => id === account?.membershipId),
    ...actions,
  };
}

/** The role in use. Only for what is drawn behind sign-in. */
export const useMembership = () => use(MembershipContext)!;

/** The role's school or, for an organisation admin, the one in the screen's address. */
export function useSchoolId() {
  const { schoolId: inAddress } = useScreenInfo();
  const schoolId = useMembership().schoolId ?? inAddress;
  if (!schoolId) {
    throw new Error('This screen is not about a school.');
  }
  return schoolId;
}
