/** The screen on which each part of the set-up is edited. */
export const EDITED_ON = {
  timings: 'Timings',
  templates: 'Timings',
  subjects: 'Subjects',
  rooms: 'Rooms',
  classes: 'Classes',
  teachers: 'Teachers',
  requirements: 'Constraints',
} as const;
