import { getSchedule } from '@chalkweek/contract/api/schedule';
import { fixedId } from '../../../../dev/app/fixedMemberships';
import { createMemoryApi } from '../../../../dev/app/memoryApi';

const MONDAY = '2030-01-07';
const slots = [
  { index: 0, label: 'P1', start: '08:00', end: '08:50', kind: 'teaching' },
  { index: 1, label: 'P2', start: '09:00', end: '09:50', kind: 'teaching' },
] as const;

const lessonOf = (subjectName: string, slotIndex: number) => ({
  slot: slots[slotIndex],
  className: '9A',
  subjectName,
  subjectCode: subjectName.slice(0, 3),
  colour: '#4F46E5',
  roomName: 'Room 4',
});

export const DUTY = {
  id: fixedId(30),
  lessonId: fixedId(31),
  lesson: lessonOf('Art', 1),
  date: MONDAY,
  absentTeacherId: 't2',
  absentTeacherName: 'Ben Larsen',
  substituteTeacherId: 't1',
  substituteTeacherName: 'Sam Rivera',
  status: 'proposed',
  score: 50,
  updatedAt: `${MONDAY}T07:00:00.000Z`,
} as const;

/** Answers as on a Monday, for a teacher with Mathematics then, Science on Tuesday and one duty. */
export function teacherApi(options?: Parameters<typeof createMemoryApi>[0]) {
  const api = createMemoryApi(options);
  api.answer(getSchedule, () => ({
    today: MONDAY,
    timetables: [
      {
        startDate: MONDAY,
        days: [1, 2].map(weekday => ({ weekday, slots: [...slots] })),
        lessons: [
          { id: fixedId(32), weekday: 1, details: lessonOf('Mathematics', 0) },
          { id: fixedId(33), weekday: 2, details: lessonOf('Science', 0) },
        ],
      },
    ],
    closedDates: [],
    leave: [],
    duties: [DUTY],
    standIns: [],
    unread: 1,
  }));
  return api;
}
