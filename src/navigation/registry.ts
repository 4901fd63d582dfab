import { accounts } from '../screens/accounts/screens';
import { auth } from '../screens/auth/screens';
import { cover } from '../screens/cover/screens';
import { dashboard } from '../screens/dashboard/screens';
import { generate } from '../screens/generate/screens';
import { notifications } from '../screens/notifications/screens';
import { organisation } from '../screens/organisation/screens';
import { setup } from '../screens/setup/screens';
import { timetable } from '../screens/timetable/screens';
import { versions } from '../screens/versions/screens';
import type { ScreenName } from './routes';

export const FEATURES = [
  accounts,
  auth,
  cover,
  dashboard,
  generate,
  notifications,
  organisation,
  setup,
  timetable,
  versions,
];

export const componentOf = (name: ScreenName) =>
  FEATURES.find(({ screens }) => screens[name])?.screens[name];
