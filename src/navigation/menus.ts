import type { Role } from '@chalkweek/contract/endpoint';
import { hasScreen } from './registry';
import { mayOpen, type SectionName } from './routes';

interface MenuGroup {
  heading?: 'timetable' | 'setup' | 'account';
  sections: SectionName[];
}

const MENU: MenuGroup[] = [
  { sections: ['Dashboard', 'Cover', 'Team'] },
  { sections: ['MyTimetable', 'MySubstitutions', 'MyLeave'] },
  { sections: ['Organisation', 'Analytics'] },
  { heading: 'timetable', sections: ['Generate', 'Grid', 'Versions'] },
  {
    heading: 'setup',
    sections: [
      'Timings',
      'Subjects',
      'Classes',
      'Rooms',
      'Teachers',
      'Constraints',
      'SchoolFile',
    ],
  },
  { heading: 'account', sections: ['Notifications', 'Profile'] },
];

const TABS = {
  school_admin: ['Dashboard', 'Grid', 'Generate', 'Cover'],
  teacher: ['MyTimetable', 'MySubstitutions', 'MyLeave', 'Profile'],
  org_admin: ['Organisation', 'Analytics', 'Profile'],
} as const satisfies Record<Role, SectionName[]>;

export const menuOf = (role: Role) =>
  MENU.map(({ heading, sections }) => ({
    heading,
    sections: sections.filter(name => hasScreen(name) && mayOpen(role, name)),
  })).filter(({ sections }) => sections.length > 0);

export const tabsOf = (role: Role) => TABS[role].filter(hasScreen);

export const homeOf = (role: Role): SectionName =>
  menuOf(role)[0]?.sections[0] ?? 'NotFound';
