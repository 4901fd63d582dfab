import { SCHOOL_ID } from '../../../../dev/app/fixedMemberships';

/** A school that is partly set up. */
export const sampleOverview = {
  id: SCHOOL_ID,
  name: 'Hill School',
  timezone: 'Europe/London',
  today: '2030-01-07',
  counts: { timings: 5, subjects: 0, classes: 0, teachers: 1, requirements: 0 },
  utilisation: null,
  onLeaveToday: 0,
  uncovered: 0,
  firstUncoveredDate: null,
  leaveRequests: 0,
  published: null,
  draft: null,
};
