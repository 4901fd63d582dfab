import type { School } from '@chalkweek/contract/school';

export const countSetup = (school: School) => ({
  templates: school.templates.length,
  subjects: school.subjects.length,
  rooms: school.rooms.length,
  classes: school.classes.length,
  teachers: school.teachers.length,
  requirements: school.requirements.length,
  periods: school.requirements.reduce(
    (sum, row) => sum + row.periodsPerWeek,
    0,
  ),
});
