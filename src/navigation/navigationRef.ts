import { getDrawerStatusFromState } from '@react-navigation/drawer';
import {
  CommonActions,
  createNavigationContainerRef,
  DrawerActions,
  type DrawerNavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { stateOf } from './linking';
import { isSection, type ScreenTarget } from './routes';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

// A tapped notification can start the app, and so asks for its screen before there are any.
const waiting: (() => void)[] = [];

function whenReady(move: () => void) {
  if (navigationRef.isReady()) {
    move();
  } else {
    waiting.push(move);
  }
}

export const openWaitingScreens = () =>
  waiting.splice(0).forEach(move => move());

function isDrawerOpen() {
  const drawer = navigationRef.getRootState()?.routes[0].state as
    DrawerNavigationState<ParamListBase> | undefined;
  return drawer?.history && getDrawerStatusFromState(drawer) === 'open';
}

/** Opens any screen from anywhere. */
export function openScreen(...[name, params]: ScreenTarget) {
  const inTabs = { screen: 'Tabs', params: { screen: name, params } };
  const action = isSection(name)
    ? CommonActions.navigate('Home', inTabs, { pop: true })
    : CommonActions.navigate(name, params, { pop: true });
  whenReady(() => {
    if (isDrawerOpen()) {
      navigationRef.dispatch(DrawerActions.closeDrawer());
      // An open drawer is an entry in a browser's history, which must go before the next is added.
      setTimeout(() => navigationRef.dispatch(action));
    } else {
      navigationRef.dispatch(action);
    }
  });
}

/** Opens a screen and drops all others, as after a change of user or role. */
export function restartAt(...[name, params]: ScreenTarget) {
  whenReady(() => navigationRef.resetRoot(stateOf(name, params)));
}

/** Starts again from whatever comes next: Sign In, the role picker or the role's home. */
export function goHome() {
  whenReady(() => navigationRef.resetRoot({ routes: [{ name: 'Home' }] }));
}
