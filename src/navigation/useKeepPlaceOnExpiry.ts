import { use, useEffect } from 'react';
import { SessionContext } from '../session/useSession';
import { stateOf } from './linking';
import { navigationRef } from './navigationRef';
import { isSection, SCREEN_NAMES } from './routes';

/** The tabs forget their state when Sign In replaces them, so an expired user's place is set again as a link. */
export function useKeepPlaceOnExpiry() {
  const { state } = use(SessionContext)!;
  useEffect(
    () =>
      state.subscribe(() => {
        if (state.get().status === 'expired' && navigationRef.isReady()) {
          const route = navigationRef.getCurrentRoute();
          const name = SCREEN_NAMES.find(known => known === route?.name);
          if (name && isSection(name)) {
            navigationRef.resetRoot(stateOf(name, route?.params));
          }
        }
      }),
    [state],
  );
}
