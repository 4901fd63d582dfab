/** For each list, a row that the small school can take. */
export const NEW_ROWS = {
  templates: {
    name: 'Evening',
    slots: [{ label: 'E1', start: '18:00', end: '19:00', kind: 'teaching' }],
  },
  subjects: { name: 'Art', code: 'ART', colour: '#DB2777' },
  rooms: { name: 'Gym', capacity: 60 },
  classes: { name: '10A', stage: 'Year 10' },
  teachers: { name: 'Dara Novak', maxPeriodsPerWeek: 20 },
  requirements: { classId: '9a', subjectId: 'maths', periodsPerWeek: 2 },
};
