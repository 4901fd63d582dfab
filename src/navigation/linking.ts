import {
  getPathFromState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { serverUrl } from '../api/client/serverUrl';
import { isSection, ROUTES, SCREEN_NAMES, type ScreenName } from './routes';

const SCHEME = 'chalkweek://';

const pathsOf = (names: ScreenName[]) =>
  Object.fromEntries(names.map(name => [name, ROUTES[name].path]));

/** Sections are tabs, inside the drawer, inside the stack's `Home`. */
export const linking = {
  prefixes: [SCHEME, serverUrl()],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: {
        screens: { Tabs: { screens: pathsOf(SCREEN_NAMES.filter(isSection)) } },
      },
      ...pathsOf(SCREEN_NAMES.filter(name => !isSection(name))),
    },
  },
} as LinkingOptions<ParamListBase>;

/** The navigation state that shows one screen, with no history but home. */
export function stateOf(name: ScreenName, params?: object) {
  const route = { name, params };
  if (!isSection(name)) {
    return { index: 1, routes: [{ name: 'Home' }, route] };
  }
  const tabs = { name: 'Tabs', state: { routes: [route] } };
  return { routes: [{ name: 'Home', state: { routes: [tabs] } }] };
}

export const pathTo = (name: ScreenName, params?: object) =>
  getPathFromState(stateOf(name, params), linking.config);

/** The address by which a browser hands a screen over to the phone app. */
export const appLinkTo = (name: ScreenName, params?: object) =>
  SCHEME + pathTo(name, params).slice(1);
