import { use, useCallback } from 'react';
import { ApiError } from '../api/errors';
import { toastError } from '../components/overlays/toast';
import { SessionContext } from '../session/useSession';
import { openScreen, restartAt } from './navigationRef';
import { mayOpen, type ScreenTarget } from './routes';

/** Opens a screen of a given school, first changing to a role there that may see it. */
export function useOpenInSchool() {
  const { state, actions } = use(SessionContext)!;
  return useCallback(
    (schoolId: string, ...target: ScreenTarget) => {
      const { account } = state.get();
      const fitting = (account?.memberships ?? []).filter(
        held => held.schoolId === schoolId && mayOpen(held.role, target[0]),
      );
      if (fitting.some(({ id }) => id === account?.membershipId)) {
        openScreen(...target);
      } else if (fitting.length > 0) {
        actions.chooseMembership(fitting[0].id);
        restartAt(...target);
      } else {
        toastError(new ApiError(403));
      }
    },
    [state, actions],
  );
}
