export const DEMO_PASSWORD = 'chalkweek-demo';

export type DemoSchool = 'academy' | 'junior' | 'empty';

interface Login {
  email: string;
  /** Where the user teaches, this is also their name on the staff list. */
  displayName: string;
  about: string;
  orgAdmin?: true;
  administers?: DemoSchool[];
  teachesAt?: Exclude<DemoSchool, 'empty'>;
}

export const LOGINS: Login[] = [
  {
    email: 'admin@chalkweek.test',
    displayName: 'Helen Marsh',
    about: 'School admin at Alderbrook Academy',
    administers: ['academy'],
  },
  {
    email: 'teacher@chalkweek.test',
    displayName: 'Priya Nair',
    about: 'Teacher at Alderbrook Academy',
    teachesAt: 'academy',
  },
  {
    email: 'org@chalkweek.test',
    displayName: 'Marcus Bell',
    about: 'Organisation admin',
    orgAdmin: true,
  },
  {
    email: 'new@chalkweek.test',
    displayName: 'Nadia Rahman',
    about: 'School admin at a school with no set-up yet',
    administers: ['empty'],
  },
  {
    email: 'deputy@chalkweek.test',
    displayName: 'Tom Adeyemi',
    about: 'Two roles: school admin and teacher',
    administers: ['academy'],
    teachesAt: 'academy',
  },
  {
    email: 'head@chalkweek.test',
    displayName: 'Grace Lindqvist',
    about: 'Three roles: organisation admin, school admin and teacher',
    orgAdmin: true,
    administers: ['junior'],
    teachesAt: 'junior',
  },
];
