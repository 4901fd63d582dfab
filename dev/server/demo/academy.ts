import type { ClassGroup, School } from '@chalkweek/contract/school';
import { coursesOf, curriculum, department, ONE_DOUBLE } from './curriculum';
import { day, type Part, periods, timeOf } from './day';

const morning: Part[] = [
  ...periods(45, 1, 2),
  ['Break', 20, 'break'],
  ...periods(45, 3, 4),
  ['Lunch', 50, 'break'],
];
const fullDay = [...morning, ...periods(45, 5, 6, 7)];

const clubsDay = day('clubs', 'Clubs day', '08:45', [
  ...morning,
  ...periods(45, 5, 6),
  ['Clubs', 60, 'activity'],
]);
const eveningDay = day('evening', 'Evening session day', '08:45', [
  ...fullDay,
  ['Tea', 110, 'break'],
  ['Evening 1', 45],
  ['Evening 2', 45],
]);
const week = [
  day('assembly', 'Assembly day', '08:30', [
    ['Assembly', 30, 'activity'],
    ...fullDay,
  ]),
  day('standard', 'Standard day', '08:45', fullDay),
  clubsDay,
  eveningDay,
  day('friday', 'Friday short', '08:30', [
    ...periods(40, 1, 2, 3),
    ['Break', 25, 'break'],
    ...periods(40, 4, 5),
  ]),
];
const clubsTime = timeOf(3, clubsDay, 'Clubs');
const evening = ['Evening 1', 'Evening 2'].map(label =>
  timeOf(4, eveningDay, label),
);

const YEARS = [7, 8, 9, 10, 11, 12];
const STREAMS = ['A', 'B', 'C', 'D'];
const forms = YEARS.flatMap(year =>
  STREAMS.map((stream, index) => ({
    id: `${year}${stream}`,
    year,
    room: `Room ${year - 6}0${index + 1}`,
  })),
);

const combination = (stage: string, linkedClassIds: string[]): ClassGroup => ({
  id: linkedClassIds.join('-'),
  name: linkedClassIds.join(' + '),
  stage,
  isCombination: true,
  linkedClassIds,
});
const halfYears = YEARS.flatMap(year => [
  combination(`Year ${year}`, [`${year}A`, `${year}B`]),
  combination(`Year ${year}`, [`${year}C`, `${year}D`]),
]);
const seminars = STREAMS.map(stream =>
  combination('Years 11 and 12', [`11${stream}`, `12${stream}`]),
);

const ROOMS = {
  labs: ['Lab 1', 'Lab 2', 'Lab 3', 'Lab 4', 'Lab 5', 'Lab 6'],
  computing: ['Computer Suite 1', 'Computer Suite 2'],
  languages: ['Language Room 1', 'Language Room 2', 'Language Room 3'],
  art: ['Art Studio', 'Print Room'],
  music: ['Music Room', 'Recital Room'],
  sport: ['Sports Hall', 'Playing Field'],
  seminar: ['Lecture Theatre'],
};

function formCourses({ id, year, room }: (typeof forms)[number]) {
  const course = coursesOf(id, [room]);
  const inLab = { roomIds: ROOMS.labs };
  const languageChoice = { blockId: `${id}-languages` };
  return [
    course('maths', 5),
    course('english', 5),
    ...(year < 10
      ? [course('science', 6, { ...inLab, ...ONE_DOUBLE })]
      : [
          course('biology', 2, inLab),
          course('chemistry', 2, inLab),
          course('physics', 2, inLab),
        ]),
    course('history', 3),
    course('geography', 2),
    course('french', 3, languageChoice),
    course('spanish', 3, { ...languageChoice, roomIds: ROOMS.languages }),
    course('computing', 2, { roomIds: ROOMS.computing }),
    course('art', 2, { roomIds: ROOMS.art, ...ONE_DOUBLE }),
    ...(year < 11 ? [course('music', 2, { roomIds: ROOMS.music })] : []),
    course('clubs', 1, { fixedSlots: [clubsTime] }),
    ...(year === 12
      ? [course('workshop', 2, { fixedSlots: evening, ...ONE_DOUBLE })]
      : []),
  ];
}

const lateStarts = [2, 4].map(weekday => ({ weekday, slotIndex: 0 }));

const teachers = [
  ...department(
    ['maths', 'clubs', 'workshop'],
    [
      'Priya Nair',
      'Tom Adeyemi',
      'Ingrid Solberg',
      'Callum Reid',
      'Mei Tanaka',
      'Yusuf Demir',
    ],
  ),
  ...department(
    ['english', 'clubs', 'seminar'],
    [
      'Siobhán Doyle',
      'Daniel Okoro',
      'Ruth Feldman',
      'Owen Pritchard',
      'Amara Diallo',
      'Lucy Hartley',
    ],
  ),
  ...department(
    ['science', 'biology', 'clubs'],
    ['Farah Siddiqui', 'George Whitlock', 'Elena Petrova'],
  ),
  ...department(
    ['science', 'chemistry', 'clubs'],
    ['Kwame Mensah', 'Hannah Brandt'],
  ),
  ...department(
    ['science', 'physics', 'clubs'],
    ['Arjun Mehta', 'Fiona Sinclair'],
  ),
  ...department(
    ['history', 'clubs', 'seminar'],
    ['Edward Lacey', 'Zainab Hussein', 'Marta Kowalska', 'Neil Forsyth'],
  ),
  ...department(['geography', 'clubs'], ['Isla Munro', 'Samuel Boateng']),
  ...department(['geography'], ['Joanne Pike'], {
    maxPeriodsPerWeek: 16,
    maxDaysPerWeek: 3,
  }),
  ...department(
    ['french'],
    ['Camille Roux', 'Étienne Marchand', 'Leila Benali', 'Alice Thornton'],
  ),
  ...department(
    ['spanish'],
    ['Lucía Navarro', 'Mateo Ortega', 'Rosa Quintero', 'Ben Ashworth'],
  ),
  ...department(['computing'], ['Jin Park', 'Tessa Vance', 'Imran Qureshi'], {
    maxPeriodsPerWeek: 22,
    unavailable: lateStarts,
  }),
  ...department(
    ['art', 'clubs'],
    ['Noor Bakker', 'Felix Arden', 'Chloe Mbeki'],
    { maxPeriodsPerWeek: 22 },
  ),
  ...department(['music'], ['Gareth Bowen', 'Sofia Marino'], {
    maxPeriodsPerWeek: 20,
    maxDaysPerWeek: 4,
  }),
  ...department(['sport'], ['Jade Campbell', 'Rory Gallagher'], {
    maxPeriodsPerWeek: 18,
    maxPeriodsPerDay: 4,
  }),
];

/** 24 classes, with assembly, clubs, an evening session, a short Friday and combinations. */
export const academy: School = {
  format: 1,
  name: 'Alderbrook Academy',
  timezone: 'Europe/London',
  weekDays: [1, 2, 3, 4, 5],
  templates: week,
  dayAssignments: week.map(({ id }, index) => ({
    weekday: index + 1,
    templateId: id,
  })),
  rooms: [...forms.map(form => form.room), ...Object.values(ROOMS).flat()].map(
    name => ({ id: name, name }),
  ),
  classes: [
    ...forms.map(({ id, year }) => ({
      id,
      name: id,
      stage: `Year ${year}`,
      unavailable: year === 12 ? [] : evening,
    })),
    ...halfYears,
    ...seminars,
  ],
  ...curriculum(teachers, [
    // Seniors first, since fewer teachers can take their subjects.
    ...forms.toReversed().flatMap(formCourses),
    ...halfYears.map(({ id }) =>
      coursesOf(id, ROOMS.sport)('sport', 2, ONE_DOUBLE),
    ),
    ...seminars.map(({ id }) => coursesOf(id, ROOMS.seminar)('seminar', 2)),
  ]),
};
