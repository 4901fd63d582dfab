import { groupBy } from '@chalkweek/contract/collections';
import type {
  Requirement,
  School,
  Teacher,
  Time,
} from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import { sameTime, timeKey } from '../schoolIndex';
import {
  at,
  combination,
  group,
  room,
  school,
  subject,
  teacher,
  timesOf,
  week,
} from './builders';
import { seededRandom, type Random } from './random';

const DAYS = week(
  'attbttbttt',
  'ttbttbttt',
  'ttbttbttta',
  'ttbttbttt',
  'ttbttt',
);
const CLUB_TIME = at(3, 9);
const CLASSES_A_YEAR = 3;
const FULL_LOAD = 24;

const CURRICULUM = [
  { name: 'Science', periods: 4, double: true, room: 'Laboratory' },
  { name: 'Art', periods: 2, double: true, room: 'Studio' },
  { name: 'Maths', periods: 5 },
  { name: 'English', periods: 5 },
  { name: 'History', periods: 3 },
  { name: 'Geography', periods: 3 },
  { name: 'Sport', periods: 3, room: 'Gym' },
  { name: 'Computing', periods: 2 },
  { name: 'Music', periods: 2 },
];
const ELECTIVES = ['French', 'Spanish'];

/** Takes a course's times out of a class's free ones: one meeting a day. */
function takeTimes(free: Time[], periods: number, double?: boolean) {
  const after = (time: Time) =>
    free.find(other => timeKey(other) === timeKey(time) + 1);
  const start = double && free.find(after);
  const taken = start ? [start, after(start)!] : [];
  for (const time of free) {
    if (
      taken.length < periods &&
      taken.every(other => other.weekday !== time.weekday)
    )
      taken.push(time);
  }
  for (const time of taken) free.splice(free.indexOf(time), 1);
  return taken;
}

/** Limits and absences that the teacher's planted week just keeps. */
function tightened(
  row: Teacher,
  own: Lesson[],
  { between, chance, some }: Random,
): Teacher {
  const lengths = [...groupBy(own, lesson => lesson.weekday).values()].map(
    day => day.length,
  );
  const keys = new Set(own.map(timeKey));
  const runFrom = (key: number): number =>
    keys.has(key) ? 1 + runFrom(key + 1) : 0;
  const free = timesOf(DAYS).filter(time => !keys.has(timeKey(time)));
  return {
    ...row,
    maxPeriodsPerWeek: own.length + between(0, 6),
    ...(chance(0.5) && { unavailable: some(free, between(1, 5)) }),
    ...(chance(0.3) && { maxPeriodsPerDay: Math.max(...lengths) }),
    ...(chance(0.3) && { maxDaysPerWeek: lengths.length }),
    ...(chance(0.3) && { maxConsecutive: Math.max(...[...keys].map(runFrom)) }),
  };
}

/** A lifelike school, built around a valid timetable that comes with it. */
export function plantedTimetable(seed: number, classes: number) {
  const random = seededRandom(seed);
  const subjects = [
    ...CURRICULUM.map(course => course.name),
    ...ELECTIVES,
    'Clubs',
  ];
  const made = school({
    name: `Planted ${seed}`,
    ...DAYS,
    subjects: subjects.map(name => subject(name)),
    rooms: [],
    classes: [],
    teachers: [],
  });
  const diaries = new Map<string, Lesson[]>();
  const diaryOf = (id: string) => diaries.get(id) ?? [];
  const isFree = (id: string, times: Time[]) =>
    !diaryOf(id).some(lesson => times.some(time => sameTime(time, lesson)));
  const pools = new Map<string, string[]>();

  function findTeacher(subjectId: string, times: Time[]) {
    const found = made.teachers.find(
      ({ id, subjectIds }) =>
        (subjectId === 'clubs' || subjectIds?.includes(subjectId)) &&
        diaryOf(id).length + times.length <= FULL_LOAD &&
        isFree(id, times),
    );
    if (found) return found.id;
    const subjectIds = [...new Set([subjectId, random.pick(made.subjects).id])];
    const hired = teacher(
      `Teacher ${String(made.teachers.length + 1).padStart(3, '0')}`,
      { subjectIds },
    );
    made.teachers.push(hired);
    return hired.id;
  }

  function findRoom(kind: string, times: Time[]) {
    const roomIds = pools.get(kind) ?? [];
    pools.set(kind, roomIds);
    if (!roomIds.some(id => isFree(id, times))) {
      const built = room(`${kind} ${roomIds.length + 1}`);
      made.rooms.push(built);
      roomIds.push(built.id);
    }
    return { roomIds, roomId: roomIds.find(id => isFree(id, times))! };
  }

  function plant(
    classId: string,
    name: string,
    times: Time[],
    fields?: Partial<Requirement>,
    roomKind?: string,
  ) {
    const id = `q${made.requirements.length}`;
    const subjectId = name.toLowerCase();
    const teacherId = findTeacher(subjectId, times);
    const place = roomKind ? findRoom(roomKind, times) : undefined;
    const lessons = times.map(time => ({
      requirementId: id,
      ...time,
      teacherId,
      ...(place && { roomId: place.roomId }),
    }));
    for (const owner of place ? [teacherId, place.roomId] : [teacherId]) {
      diaries.set(owner, [...diaryOf(owner), ...lessons]);
    }
    made.requirements.push({
      id,
      classId,
      subjectId,
      ...((name === 'Clubs' || random.chance(0.95)) && { teacherId }),
      periodsPerWeek: times.length,
      maxPerDay: 1,
      ...(place && { roomIds: place.roomIds }),
      ...fields,
    });
  }

  function plantClass(classId: string, taken: Time[]) {
    const free = random
      .shuffled(timesOf(DAYS))
      .filter(time => !taken.some(other => sameTime(other, time)));
    for (const course of CURRICULUM) {
      const times = takeTimes(free, course.periods, course.double);
      const rhythm = course.double
        ? { allowDouble: true, doublesPerWeek: 1, maxPerDay: 2 }
        : {};
      plant(classId, course.name, times, rhythm, course.room);
    }
    plant(classId, 'Clubs', [CLUB_TIME], { fixedSlots: [CLUB_TIME] });
  }

  for (let first = 0; first < classes; first += CLASSES_A_YEAR) {
    const year = 7 + first / CLASSES_A_YEAR;
    const stage = `Year ${year}`;
    const forms = [...'ABC']
      .slice(0, classes - first)
      .map(letter => group(`${year}${letter}`, { stage }));
    const whole =
      forms.length > 1
        ? combination(
            stage,
            forms.map(form => form.id),
          )
        : forms[0];
    made.classes.push(...new Set([...forms, whole]));
    const electiveTimes = takeTimes(random.shuffled(timesOf(DAYS)), 3);
    for (const name of ELECTIVES)
      plant(whole.id, name, electiveTimes, { blockId: `languages-${year}` });
    for (const form of forms) plantClass(form.id, electiveTimes);
  }

  return {
    school: {
      ...made,
      teachers: made.teachers.map(row =>
        tightened(row, diaryOf(row.id), random),
      ),
    },
    lessons: made.teachers.flatMap(row => diaryOf(row.id)),
  };
}

export const plantedSchool = (seed: number, classes: number): School =>
  plantedTimetable(seed, classes).school;
