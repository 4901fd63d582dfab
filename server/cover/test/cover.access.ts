import {
  assignSubstitute,
  changeSubstitution,
  closeDates,
  getCoverDay,
  getSubstitution,
  listClosedDates,
  listSubstitutions,
  reopenDates,
  suggestSubstitutes,
} from '@chalkweek/contract/api/cover';
import {
  changeLeave,
  getLeave,
  listLeave,
  listPublishedTimings,
  recordLeave,
  requestLeave,
} from '@chalkweek/contract/api/leave';
import { getSchedule } from '@chalkweek/contract/api/schedule';
import type { Role } from '@chalkweek/contract/endpoint';
import type { AccessRow } from '../../test/accessTable';
import type { TestSchool } from '../../test/builders';

// The table's teacher is t1.
const date = '2130-01-09';
const day = { startDate: date, endDate: date };
const ADMIN: Role[] = ['school_admin'];
const READERS: Role[] = ['school_admin', 'org_admin'];

async function leaveOf({ admin, params }: TestSchool, teacherId: string) {
  const body = { ...day, teacherId };
  return { leaveId: (await admin.call(recordLeave, { params, body })).id };
}

async function vacancy(school: TestSchool, teacherId: string) {
  const { admin, params, setup } = school;
  const [{ id: requirementId }] = setup.requirements.filter(
    requirement => requirement.teacherId === teacherId,
  );
  await school.published([
    { requirementId, teacherId, weekday: 1, slotIndex: 0 },
  ]);
  await leaveOf(school, teacherId);
  const { absences } = await admin.call(getCoverDay, {
    params,
    query: { date },
  });
  return { lessonId: absences[0].lessons[0].lessonId, date };
}

const coverOf =
  (absentId: string, substituteTeacherId: string, status?: string) =>
  async (school: TestSchool) => {
    const { id } = await school.admin.call(assignSubstitute, {
      params: school.params,
      body: { ...(await vacancy(school, absentId)), substituteTeacherId },
    });
    return { params: { substitutionId: id }, body: status && { status } };
  };

const leave =
  (teacherId: string, status?: string) => async (school: TestSchool) => ({
    params: await leaveOf(school, teacherId),
    body: status && { status },
  });

const inSchool =
  (parts?: object) =>
  ({ params }: TestSchool) => ({ params, ...parts });

const scheduleOf =
  (teacherId: string) =>
  ({ params }: TestSchool) => ({ params: { ...params, teacherId } });

async function approvalOfOwnRequest({ teacher, params }: TestSchool) {
  const body = { ...day, teacherId: 't1' };
  const { id } = await teacher.call(requestLeave, { params, body });
  return { params: { leaveId: id }, body: { status: 'approved' } };
}

const row = (
  endpoint: AccessRow['endpoint'],
  allowed: Role[],
  input: AccessRow['input'],
): AccessRow => ({ endpoint, allowed, input });

export const rows = [
  row(listLeave, READERS, inSchool()),
  row(listPublishedTimings, READERS, inSchool({ query: { from: date } })),
  row(getLeave, [...READERS, 'teacher'], leave('t1')),
  row(getLeave, READERS, leave('t2')),
  row(recordLeave, ADMIN, inSchool({ body: { ...day, teacherId: 't1' } })),
  row(
    requestLeave,
    ['teacher'],
    inSchool({ body: { ...day, teacherId: 't1' } }),
  ),
  row(requestLeave, [], inSchool({ body: { ...day, teacherId: 't2' } })),
  row(changeLeave, [...ADMIN, 'teacher'], leave('t1', 'cancelled')),
  row(changeLeave, ADMIN, leave('t2', 'cancelled')),
  row(changeLeave, ADMIN, approvalOfOwnRequest),

  row(getCoverDay, READERS, inSchool()),
  row(listSubstitutions, READERS, inSchool()),
  row(suggestSubstitutes, READERS, async school => ({
    query: await vacancy(school, 't1'),
  })),
  row(assignSubstitute, ADMIN, async school => ({
    params: school.params,
    body: { ...(await vacancy(school, 't2')), substituteTeacherId: 't1' },
  })),
  row(getSubstitution, [...READERS, 'teacher'], coverOf('t2', 't1')),
  row(getSubstitution, READERS, coverOf('t2', 't3')),
  row(changeSubstitution, ['teacher'], coverOf('t2', 't1', 'accepted')),
  row(changeSubstitution, [], coverOf('t1', 't2', 'declined')),
  row(changeSubstitution, ADMIN, coverOf('t2', 't1', 'cancelled')),

  row(listClosedDates, READERS, inSchool()),
  row(closeDates, ADMIN, inSchool({ body: day })),
  row(reopenDates, ADMIN, inSchool({ query: day })),

  row(getSchedule, ['teacher'], scheduleOf('t1')),
  row(getSchedule, [], scheduleOf('t2')),
];
