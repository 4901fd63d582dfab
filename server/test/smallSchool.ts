import type { School } from '@chalkweek/contract/school';
import type { Lesson } from '@chalkweek/contract/timetable';

const WEEK = [1, 2, 3, 4, 5];
const CLASS_IDS = ['9a', '9b'];
const COURSES = [
  {
    subjectId: 'maths',
    subject: 'Mathematics',
    teacherId: 't1',
    teacher: 'Ada Okafor',
  },
  {
    subjectId: 'english',
    subject: 'English',
    teacherId: 't2',
    teacher: 'Ben Larsen',
  },
  {
    subjectId: 'science',
    subject: 'Science',
    teacherId: 't3',
    teacher: 'Chen Wei',
  },
];

/** Two classes have three subjects once a day, in a day of six periods from 08:00. */
export const smallSchool = (): School => ({
  format: 1,
  name: 'Hill School',
  timezone: 'Europe/London',
  weekDays: [...WEEK],
  templates: [
    {
      id: 'day',
      name: 'Standard day',
      slots: ['08', '09', '10', '11', '12', '13'].map((hour, index) => ({
        index,
        label: `P${index + 1}`,
        start: `${hour}:00`,
        end: `${hour}:50`,
        kind: 'teaching',
      })),
    },
  ],
  dayAssignments: WEEK.map(weekday => ({ weekday, templateId: 'day' })),
  subjects: COURSES.map(({ subjectId, subject }) => ({
    id: subjectId,
    name: subject,
    code: subject.slice(0, 3).toUpperCase(),
    colour: '#4F46E5',
  })),
  rooms: [{ id: 'lab', name: 'Laboratory' }],
  classes: CLASS_IDS.map(id => ({
    id,
    name: id.toUpperCase(),
    stage: 'Year 9',
  })),
  teachers: COURSES.map(({ teacherId, teacher, subjectId }) => ({
    id: teacherId,
    name: teacher,
    maxPeriodsPerWeek: 20,
    subjectIds: [subjectId],
  })),
  requirements: CLASS_IDS.flatMap(classId =>
    COURSES.map(({ subjectId, teacherId }) => ({
      id: `${classId}-${subjectId}`,
      classId,
      subjectId,
      teacherId,
      periodsPerWeek: 5,
      maxPerDay: 1,
      ...(subjectId === 'science' && { roomIds: ['lab'] }),
    })),
  ),
});

/** A valid timetable of the small school. The later it starts, up to slot 3, the worse its score. */
export const smallTimetable = (firstSlot = 0): Lesson[] =>
  WEEK.flatMap(weekday =>
    CLASS_IDS.flatMap((classId, shift) =>
      COURSES.map(({ subjectId, teacherId }, turn) => ({
        requirementId: `${classId}-${subjectId}`,
        weekday,
        slotIndex: firstSlot + ((turn + shift) % COURSES.length),
        teacherId,
        ...(subjectId === 'science' && { roomId: 'lab' }),
      })),
    ),
  );
