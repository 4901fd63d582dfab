import {
  combination,
  group,
  lesson,
  requirement,
  school,
  week,
} from '@chalkweek/engine/test/builders';

/** Tuesday has a clock of its own. On Monday, 8A and 10A split between History and Science. */
export function sampleVersion(fields = {}) {
  const days = week('tbt', 'tt');
  days.templates[0].slots[1].label = 'Lunch';
  return {
    id: 'v1',
    number: 1,
    status: 'draft',
    note: '',
    authorName: 'Dana Whitfield',
    createdAt: '2030-01-07T09:00:00Z',
    publishedAt: null,
    startDate: null,
    school: school({
      ...days,
      classes: [
        group('10A'),
        group('8A'),
        combination('Options', ['8a', '10a']),
      ],
      requirements: [
        requirement('maths'),
        requirement('history', {
          classId: 'options',
          subjectId: 'history',
          blockId: 'b',
        }),
        requirement('science', {
          classId: 'options',
          subjectId: 'science',
          blockId: 'b',
        }),
      ],
    }),
    lessons: [
      lesson('maths', 2, 1),
      lesson('history', 1, 0, { teacherId: 'ben' }),
      lesson('science', 1, 0, { teacherId: 'cleo', roomId: 'lab' }),
    ],
    ...fields,
  };
}
