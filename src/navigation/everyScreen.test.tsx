import { ROLES } from '@chalkweek/contract/endpoint';
import { t } from '@chalkweek/contract/words';
import { screen } from '@testing-library/react-native';
import { SCHOOL_ID } from '../../dev/app/fixedMemberships';
import { USER } from '../../dev/app/memoryApi';
import { wait } from '../test/render';
import { renderApp } from '../test/renderApp';
import { pathTo } from './linking';
import { navigationRef } from './navigationRef';
import { ROUTES, SCREEN_NAMES } from './routes';
import { busySchoolApi } from './test/busySchoolApi';

/** Words that each screen shows once its data is drawn, and its params. */
const SIGNS = {
  SignIn: ['Forgotten your password?'],
  RequestLink: ['Send link'],
  ForgotPassword: ['Send link'],
  MagicLink: ['Choose a new password', { token: 'abc' }],
  SetPassword: ['Choose a new password', { token: 'abc' }],
  ChooseRole: [/Hill School|Valley Trust/],
  Dashboard: ['5 school days'],
  Timings: ['Lunch'],
  Subjects: ['History'],
  Classes: ['10A'],
  Rooms: [/Lab/],
  Teachers: [/Cleo/],
  TeacherDetail: ['Workload', { teacherId: 'ben' }],
  Constraints: ['10A'],
  SchoolFile: ['Export school file'],
  Generate: ['Ready to run'],
  Versions: ['Version 1'],
  Grid: ['History'],
  Cover: ['9A Art'],
  Team: [USER.email],
  MyTimetable: [/Mathematics/, { date: '2030-01-07' }],
  MySubstitutions: ['9A Art'],
  MyLeave: ['No leave yet'],
  Organisation: ['No timetable published'],
  Analytics: ['58%'],
  SchoolDetail: ['School admins', { schoolId: SCHOOL_ID }],
  SchoolGrid: ['History', { schoolId: SCHOOL_ID }],
  Notifications: ['Ben asks for leave'],
  Profile: [USER.email],
  NotFound: ['There is nothing here'],
};

function rolesOf(name) {
  if (name === 'ChooseRole') {
    return ROLES;
  }
  return ROUTES[name].roles ?? ['visitor'];
}

test.each(
  SCREEN_NAMES.flatMap(name => rolesOf(name).map(role => [name, role])),
)('%s draws on this phone as %s', async (name, role) => {
  const [sign, params] = SIGNS[name];
  await renderApp({
    api: busySchoolApi({ signedIn: role !== 'visitor' }),
    roles: [role],
    path: name === 'NotFound' ? '/nowhere' : pathTo(name, params),
  });
  await screen.findAllByText(sign);
  await wait(500);
  expect(navigationRef.getCurrentRoute().name).toBe(name);
  expect(screen.queryByText(t('common.errors.title'))).toBeNull();
});
