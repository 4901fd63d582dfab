import type { Role } from '@chalkweek/contract/endpoint';
import { mayOpen, type SectionName } from './routes';

interface MenuGroup {
  heading?: 'timetable' | 'setup';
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
];

export const TABS = {
  school_admin: ['Dashboard', 'Grid', 'Generate', 'Cover'],
  teacher: ['MyTimetable', 'MySubstitutions', 'MyLeave', 'Profile'],
  org_admin: ['Organisation', 'Analytics', 'Profile'],
} as const satisfies Record<Role, SectionName[]>;

export const menuOf = (role: Role) =>
  MENU.map(({ heading, sections }) => ({
    heading,
    sections: sections.filter(name => mayOpen(role, name)),
  })).filter(({ sections }) => sections.length > 0);

export const homeOf = (role: Role): SectionName => menuOf(role)[0].sections[0];
