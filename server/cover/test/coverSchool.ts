import {
  assignSubstitute,
  changeSubstitution,
  getCoverDay,
  getSubstitution,
  suggestSubstitutes,
} from '@chalkweek/contract/api/cover';
import {
  changeLeave,
  type NewLeave,
  recordLeave,
} from '@chalkweek/contract/api/leave';
import { listNotifications } from '@chalkweek/contract/api/notifications';
import type { School, Slot, Teacher } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';
import type { TestUser } from '../../test/builders';
import type { TestServer } from '../../test/server';

export const [MONDAY, TUESDAY, THURSDAY, FRIDAY] = [
  '2030-01-07',
  '2030-01-08',
  '2030-01-10',
  '2030-01-11',
];

const slotsOf = (...rows: string[]): Slot[] =>
  rows.map((row, index) => {
    const [label, start, end] = row.split(' ');
    const kind = label === 'Break' ? 'break' : 'teaching';
    return { index, label, start, end, kind };
  });

const teacher = (
  name: string,
  subjectId: string,
  more?: Partial<Teacher>,
): Teacher => ({
  id: name.split(' ')[0].toLowerCase(),
  name,
  subjectIds: [subjectId],
  maxPeriodsPerWeek: 20,
  ...more,
});

const TEACHERS = [
  teacher('Ada Okafor', 'maths'),
  teacher('Ben Larsen', 'maths', { maxPeriodsPerWeek: 8 }),
  teacher('Dev Shah', 'art'),
  teacher('Cleo Marsh', 'art'),
  teacher('Eve Novak', 'maths', { maxPeriodsPerWeek: 1, maxDaysPerWeek: 1 }),
  teacher('Fay Osei', 'art', { unavailable: [{ weekday: 1, slotIndex: 3 }] }),
];

/** Each teacher's lessons, as weekday and slot. */
const TIMES: Record<string, string> = {
  ada: '1.0 1.1 1.3 1.4 2.0 5.0 5.1',
  ben: '1.0 2.1',
  eve: '2.3',
  fay: '1.1',
};

export const coverLessons = (): Lesson[] =>
  Object.entries(TIMES).flatMap(([teacherId, times]) =>
    times.split(' ').map(time => {
      const [weekday, slotIndex] = time.split('.').map(Number);
      const roomId = teacherId === 'ada' ? 'r4' : undefined;
      const requirementId = `${teacherId}-${time}`;
      return { requirementId, weekday, slotIndex, teacherId, roomId };
    }),
  );

/** Ada has four lessons on Monday, one on Tuesday and two on a short Friday. Each teacher has a class of their own. */
export const coverSetup = (): School => ({
  format: 1,
  name: 'Hill School',
  timezone: 'Europe/London',
  weekDays: [1, 2, 3, 4, 5],
  templates: [
    {
      id: 'full',
      name: 'Full day',
      slots: slotsOf(
        'P1 08:00 08:50',
        'P2 09:00 09:50',
        'Break 09:50 10:10',
        'P3 10:10 11:00',
        'P4 11:10 12:00',
        'P5 13:00 13:50',
      ),
    },
    {
      id: 'short',
      name: 'Friday short',
      slots: slotsOf('F1 08:30 09:00', 'F2 09:00 09:30', 'F3 09:30 10:00'),
    },
  ],
  dayAssignments: [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    templateId: weekday === 5 ? 'short' : 'full',
  })),
  subjects: [
    { id: 'maths', name: 'Mathematics', code: 'MAT', colour: '#4F46E5' },
    { id: 'art', name: 'Art', code: 'ART', colour: '#DB2777' },
  ],
  rooms: [{ id: 'r4', name: 'Room 4' }],
  classes: TEACHERS.map(({ id }, at) => ({
    id,
    name: `9${'ABCDEF'[at]}`,
    stage: 'Year 9',
  })),
  teachers: structuredClone(TEACHERS),
  requirements: coverLessons().map(({ requirementId, teacherId, roomId }) => ({
    id: requirementId,
    classId: teacherId,
    subjectId: teacherId === 'fay' ? 'art' : 'maths',
    teacherId,
    periodsPerWeek: 1,
    maxPerDay: 1,
    roomIds: roomId ? [roomId] : [],
  })),
});

type Row = { id: string };

/** That school with its timetable published, at 07:30 on Monday, and shorthand for what its people do. */
export async function coverSchool(
  { make, clock }: Pick<TestServer, 'make' | 'clock'>,
  { setup = coverSetup(), lessons = coverLessons() } = {},
) {
  clock.set(`${MONDAY}T07:30:00Z`);
  const school = await make.school({ setup });
  const { admin, params } = school;
  await school.published(lessons);

  const missed = async (date = MONDAY) => {
    const day = await admin.call(getCoverDay, { params, query: { date } });
    return day.absences.flatMap(absence => absence.lessons);
  };

  return {
    ...school,
    ada: school.teacher,
    ben: await school.teacherUser('ben'),
    cleo: await school.teacherUser('cleo'),
    missed,
    away: (teacherId: string, date = MONDAY, more?: Partial<NewLeave>) =>
      admin.call(recordLeave, {
        params,
        body: { teacherId, startDate: date, endDate: date, ...more },
      }),
    cancelLeave: ({ id }: Row) =>
      admin.call(changeLeave, {
        params: { leaveId: id },
        body: { status: 'cancelled' },
      }),
    /** `nth` counts that date's missed lessons. */
    suggest: async (nth: number, date = MONDAY) =>
      admin.call(suggestSubstitutes, {
        query: { lessonId: (await missed(date))[nth].lessonId, date },
      }),
    assign: async (substituteTeacherId: string, nth: number, date = MONDAY) => {
      const { lessonId } = (await missed(date))[nth];
      return admin.call(assignSubstitute, {
        params,
        body: { lessonId, date, substituteTeacherId },
      });
    },
    answer: (user: TestUser, { id }: Row, status: string) =>
      user.send(changeSubstitution, {
        params: { substitutionId: id },
        body: { status },
      }),
    statusOf: async ({ id: substitutionId }: Row) =>
      (await admin.call(getSubstitution, { params: { substitutionId } }))
        .status,
  };
}

/** The titles of a user's notifications, in alphabetical order. */
export const newsOf = async (user: TestUser) =>
  (await user.call(listNotifications)).map(({ title }) => title).sort();
