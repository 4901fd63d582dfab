import { createStore, useStore } from '../utils/store';
import { navigationRef } from './navigationRef';
import { SCREEN_NAMES, type ScreenName } from './routes';

const current = createStore<ScreenName | undefined>(undefined);

export function noteCurrentScreen() {
  const route = navigationRef.getCurrentRoute();
  current.set(SCREEN_NAMES.find(name => name === route?.name));
}

/** For what is drawn outside the navigators, such as the sidebar. */
export const useCurrentScreen = () => useStore(current);
