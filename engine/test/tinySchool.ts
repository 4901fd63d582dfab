import type { Requirement, School } from '@chalkweek/contract/school';
import {
  combination,
  group,
  room,
  school,
  subject,
  teacher,
  timesOf,
  week,
} from './builders';
import { seededRandom } from './random';

const CLOCKS = [
  'tt',
  'ttt',
  'ttt',
  'tttt',
  'ttbt',
  'tbtt',
  'tta',
  'attt',
  'ttat',
];

const idOf = (row: { id: string }) => row.id;

/** A random school small enough for `exhaustive`. About half have a timetable. */
export function tinySchool(seed: number): School {
  const { between, chance, pick, some } = seededRandom(seed);
  const maybe = <Fields>(probability: number, fields: Fields) =>
    chance(probability) ? fields : undefined;

  const days = week(
    ...Array.from({ length: between(2, 3) }, () => pick(CLOCKS)),
  );
  const activities = timesOf(days, 'activity');
  const times = [...timesOf(days), ...activities];
  const closures = (probability: number) =>
    maybe(probability, { unavailable: some(times, between(1, 3)) });

  const subjects = ['Maths', 'History', 'Science'].map(name => subject(name));
  const rooms = ['Lab', 'Hall', 'Studio']
    .slice(0, between(2, 3))
    .map(name => room(name, closures(0.35)));
  const plain = ['8A', '8B', '8C']
    .slice(0, between(2, 3))
    .map(name => group(name, closures(0.2)));
  const classes = chance(0.5)
    ? [...plain, combination('Year 8', some(plain, between(2, 3)).map(idOf))]
    : plain;
  const teachers = ['Ada', 'Ben', 'Cleo', 'Dev']
    .slice(0, between(3, 4))
    .map(name =>
      teacher(name, {
        maxPeriodsPerWeek: chance(0.25) ? between(2, 5) : 12,
        subjectIds: some(subjects, between(1, 3)).map(idOf),
        ...closures(0.35),
        ...maybe(0.2, { maxPeriodsPerDay: between(1, 3) }),
        ...maybe(0.2, { maxDaysPerWeek: between(1, 2) }),
        ...maybe(0.2, { maxConsecutive: between(1, 2) }),
      }),
    );

  const rhythm = (periodsPerWeek: number) => {
    if (periodsPerWeek > 1 && chance(0.25)) {
      const doublesPerWeek = between(1, Math.floor(periodsPerWeek / 2));
      return {
        periodsPerWeek,
        maxPerDay: pick([2, 2, 3, 4]),
        allowDouble: true,
        doublesPerWeek,
      };
    }
    const even = Math.ceil(periodsPerWeek / days.weekDays.length);
    const maxPerDay = chance(0.8) ? between(even, 2) : between(1, 3);
    return {
      periodsPerWeek,
      maxPerDay,
      ...maybe(maxPerDay > 1 ? 0.4 : 0, { allowDouble: true }),
    };
  };

  const requirements: Requirement[] = [];
  const wanted = between(2, 5);
  while (requirements.length < wanted) {
    const staff = some(teachers, chance(0.18) ? 2 : 1);
    // One long requirement at most, or the ways to place them multiply out of reach.
    const periods = between(1, requirements.length > 0 ? 2 : 5 - staff.length);
    const shared = {
      ...rhythm(periods),
      ...(staff.length > 1 && { blockId: `b${requirements.length}` }),
    };
    for (const member of staff) {
      const pins = activities.length > 0 && chance(0.5) ? activities : times;
      requirements.push({
        id: `q${requirements.length}`,
        classId: pick(classes).id,
        subjectId: pick(subjects).id,
        ...shared,
        ...maybe(0.8, {
          teacherId: (chance(0.9) ? member : pick(teachers)).id,
        }),
        ...maybe(0.4, {
          roomIds: some(
            rooms,
            periods > 2 && times.length > 6 ? 1 : between(1, 2),
          ).map(idOf),
        }),
        ...maybe(0.15, { fixedSlots: some(pins, chance(0.85) ? 1 : 2) }),
        ...closures(0.15),
      });
    }
  }
  return school({
    name: `Tiny ${seed}`,
    ...days,
    subjects,
    rooms,
    classes,
    teachers,
    requirements,
  });
}
