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

/** The addresses of `names`. Sections are tabs, inside the drawer, inside the stack's `Home`. */
export const linkingOf = (names: ScreenName[]) =>
  ({
    prefixes: [SCHEME, serverUrl()],
    config: {
      initialRouteName: 'Home',
      screens: {
        Home: {
          screens: { Tabs: { screens: pathsOf(names.filter(isSection)) } },
        },
        ...pathsOf(names.filter(name => !isSection(name))),
      },
    },
  }) as LinkingOptions<ParamListBase>;

/** The navigation state that shows one screen, with no history but home. */
export function stateOf(name: ScreenName, params?: object) {
  const route = { name, params };
  if (!isSection(name)) {
    return { index: 1, routes: [{ name: 'Home' }, route] };
  }
  const tabs = { name: 'Tabs', state: { routes: [route] } };
  return { routes: [{ name: 'Home', state: { routes: [tabs] } }] };
}

const { config } = linkingOf(SCREEN_NAMES);

export const pathTo = (name: ScreenName, params?: object) =>
  getPathFromState(stateOf(name, params), config);

/** The address by which a browser hands a screen over to the phone app. */
export const appLinkTo = (name: ScreenName, params?: object) =>
  SCHEME + pathTo(name, params).slice(1);
