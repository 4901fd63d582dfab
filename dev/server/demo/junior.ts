import type { School } from '@chalkweek/contract/school';
import { coursesOf, curriculum, department, ONE_DOUBLE } from './curriculum';
import { day, periods } from './day';

const weekDays = [1, 2, 3, 4, 5];

const schoolDay = day('day', 'School day', '09:00', [
  ...periods(50, 1, 2),
  ['Playtime', 20, 'break'],
  ...periods(45, 3, 4),
  ['Lunch', 60, 'break'],
  ...periods(45, 5, 6),
]);

const classes = [3, 4, 5, 6].flatMap(year =>
  ['Heron', 'Otter'].map(house => ({
    id: `${year}${house[0]}`,
    name: `${year} ${house}`,
    stage: `Year ${year}`,
  })),
);

const teachers = [
  ...department(
    ['english', 'history'],
    ['Grace Lindqvist', 'Peter Oduya', 'Molly Fairbairn', 'Anil Kapoor'],
    { maxPeriodsPerWeek: 24 },
  ),
  ...department(
    ['maths', 'computing'],
    ['Hana Novak', 'Chris Ellery', 'Bisi Afolabi'],
    { maxPeriodsPerWeek: 24 },
  ),
  ...department(['science', 'geography'], ['Laura Keane', 'Diego Fuentes'], {
    maxPeriodsPerWeek: 24,
  }),
  ...department(['art', 'music'], ['Wren Hollis', 'Katya Morozova'], {
    maxPeriodsPerWeek: 18,
    maxDaysPerWeek: 4,
  }),
  ...department(['sport'], ['Marlon Greaves'], { maxPeriodsPerWeek: 20 }),
  ...department(['french'], ['Aurélie Besson'], {
    maxPeriodsPerWeek: 18,
    maxDaysPerWeek: 4,
  }),
];

const courses = classes.flatMap(({ id }) => {
  const course = coursesOf(id, [id]);
  return [
    course('english', 7, { allowDouble: true }),
    course('maths', 6, { allowDouble: true }),
    course('science', 3),
    course('history', 2),
    course('geography', 2),
    course('computing', 2, { roomIds: ['library'] }),
    course('french', 2),
    course('art', 2, ONE_DOUBLE),
    course('music', 2),
    course('sport', 2, { roomIds: ['hall'] }),
  ];
});

export const junior: School = {
  format: 1,
  name: 'Millpond Junior School',
  timezone: 'Europe/London',
  weekDays,
  templates: [schoolDay],
  dayAssignments: weekDays.map(weekday => ({
    weekday,
    templateId: schoolDay.id,
  })),
  rooms: [
    ...classes.map(({ id }, index) => ({
      id,
      name: `Classroom ${index + 1}`,
      capacity: 30,
    })),
    { id: 'library', name: 'Library' },
    { id: 'hall', name: 'Hall' },
  ],
  classes,
  ...curriculum(teachers, courses),
};
