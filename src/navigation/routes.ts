import { type Role, ROLES } from '@chalkweek/contract/endpoint';
import type { IconName } from '../components/Icon';

type NoParams = Record<never, never>;
/** `edit` opens the form of the row with that id. */
type RowParams = { edit?: string };
type GridParams = {
  versionId?: string;
  view?: 'class' | 'teacher' | 'room';
  /** The class, teacher or room on show. */
  id?: string;
};

/** Every screen, with what its address can hold. An address is text, and a user can type anything into it. */
export type ScreenParams = {
  SignIn: NoParams;
  RequestLink: NoParams;
  ForgotPassword: NoParams;
  MagicLink: { token?: string };
  SetPassword: { token?: string };
  ChooseRole: NoParams;

  Dashboard: NoParams;
  Timings: RowParams;
  Subjects: RowParams;
  Classes: RowParams;
  Rooms: RowParams;
  Teachers: RowParams;
  TeacherDetail: { teacherId: string };
  Constraints: RowParams & {
    classId?: string;
    teacherId?: string;
    action?: 'import';
  };
  SchoolFile: NoParams;
  Generate: Pick<GridParams, 'view' | 'id'>;
  Versions: NoParams;
  Grid: GridParams;
  Cover: {
    date?: string;
    filter?: 'active' | 'completed' | 'cancelled';
    view?: 'leave';
    leaveId?: string;
    substitutionId?: string;
    teacherId?: string;
    action?: 'record';
  };
  Team: { action?: 'invite' };

  MyTimetable: { date?: string };
  MySubstitutions: { substitutionId?: string };
  MyLeave: { leaveId?: string; action?: 'request' };

  Organisation: NoParams;
  Analytics: NoParams;
  SchoolDetail: { schoolId: string };
  SchoolGrid: GridParams & { schoolId: string };

  /** `open` goes on to what the latest notification with that `refId` is about. */
  Notifications: { open?: string };
  Profile: NoParams;
  NotFound: NoParams;
};
export type ScreenName = keyof ScreenParams;

/** A screen and its params, as the arguments of `openScreen`. */
export type ScreenTarget = {
  [Name in ScreenName]: NoParams extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

type Route = { path: string } & (
  | { kind: 'entry' }
  | { kind: 'page'; roles: readonly Role[] }
  | { kind: 'section'; roles: readonly Role[]; icon: IconName }
);

/** Fills the window, and needs no role. */
const entry = (path: string) => ({ kind: 'entry', path }) as const;
/** Opens over a section, with a back button. */
const page = (path: string, ...roles: Role[]) =>
  ({ kind: 'page', path, roles }) as const;
/** Is reached from the menu or the tabs. */
const section = (path: string, icon: IconName, ...roles: Role[]) =>
  ({ kind: 'section', path, icon, roles }) as const;

const ADMIN = 'school_admin';

export const ROUTES = {
  SignIn: entry('sign-in'),
  RequestLink: entry('request-link'),
  ForgotPassword: entry('forgot-password'),
  MagicLink: entry('magic-link'),
  SetPassword: entry('set-password'),
  ChooseRole: entry('roles'),

  Dashboard: section('dashboard', 'view-dashboard-outline', ADMIN),
  Timings: section('timings', 'clock-outline', ADMIN),
  Subjects: section('subjects', 'book-open-outline', ADMIN),
  Classes: section('classes', 'account-group-outline', ADMIN),
  Rooms: section('rooms', 'door', ADMIN),
  Teachers: section('teachers', 'human-male-board', ADMIN),
  TeacherDetail: page('teachers/:teacherId', ADMIN),
  Constraints: section('constraints', 'tune-variant', ADMIN),
  SchoolFile: section('school-file', 'file-swap-outline', ADMIN),
  Generate: section('generate', 'auto-fix', ADMIN),
  Versions: section('versions', 'history', ADMIN),
  Grid: section('timetable', 'calendar-month-outline', ADMIN),
  Cover: section('cover', 'account-switch-outline', ADMIN),
  Team: section('team', 'shield-account-outline', ADMIN),

  MyTimetable: section('my-timetable', 'calendar-month-outline', 'teacher'),
  MySubstitutions: section('my-substitutions', 'swap-horizontal', 'teacher'),
  MyLeave: section('my-leave', 'calendar-remove-outline', 'teacher'),

  Organisation: section('schools', 'domain', 'org_admin'),
  Analytics: section('analytics', 'chart-line', 'org_admin'),
  SchoolDetail: page('schools/:schoolId', 'org_admin'),
  SchoolGrid: page('schools/:schoolId/timetable', 'org_admin'),

  Notifications: section('notifications', 'bell-outline', ADMIN, 'teacher'),
  Profile: section('profile', 'account-circle-outline', ...ROLES),
  NotFound: section('*', 'compass-off-outline', ...ROLES),
} satisfies Record<ScreenName, Route>;

export type SectionName = {
  [Name in ScreenName]: (typeof ROUTES)[Name]['kind'] extends 'section'
    ? Name
    : never;
}[ScreenName];

export const SCREEN_NAMES = Object.keys(ROUTES) as ScreenName[];

export const isSection = (name: ScreenName): name is SectionName =>
  ROUTES[name].kind === 'section';

export function mayOpen(role: Role, name: ScreenName) {
  const route = ROUTES[name];
  return route.kind === 'entry' || route.roles.includes(role);
}
