import { sumBy } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';

export const countSetup = (school: School) => ({
  templates: school.templates.length,
  subjects: school.subjects.length,
  rooms: school.rooms.length,
  classes: school.classes.length,
  teachers: school.teachers.length,
  requirements: school.requirements.length,
  periods: sumBy(school.requirements, row => row.periodsPerWeek),
});
