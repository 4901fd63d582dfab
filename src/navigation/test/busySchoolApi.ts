import { readLink } from '@chalkweek/contract/api/auth';
import { getCoverDay } from '@chalkweek/contract/api/cover';
import { getLatestJob, getPrecheck } from '@chalkweek/contract/api/generation';
import { listLeave } from '@chalkweek/contract/api/leave';
import { listNotifications } from '@chalkweek/contract/api/notifications';
import {
  getAnalytics,
  listSchoolAdmins,
  listSchools,
} from '@chalkweek/contract/api/organisations';
import { getOverview, listWorkloads } from '@chalkweek/contract/api/overview';
import { getSetup } from '@chalkweek/contract/api/setup';
import { listMembers } from '@chalkweek/contract/api/team';
import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { SCHOOL_ID } from '../../../dev/app/fixedMemberships';
import { USER } from '../../../dev/app/memoryApi';
import { sampleOverview } from '../../screens/dashboard/test/sampleOverview';
import { DUTY, teacherApi } from '../../screens/teacher/test/teacherApi';
import { sampleVersion } from '../../screens/versions/test/sampleVersion';

const { date, lessonId, lesson, updatedAt } = DUTY;
const version = sampleVersion();

const REPLIES = new Map([
  [readLink, { ...USER, use: 'reset' }],
  [getOverview, sampleOverview],
  [listSchools, [sampleOverview]],
  [listSchoolAdmins, []],
  [getSetup, version.school],
  [listVersions, [version]],
  [getVersion, version],
  [getLatestJob, { job: null }],
  [
    getPrecheck,
    { missing: [], problems: [], warnings: [], counts: { classes: 3 } },
  ],
  [listWorkloads, { isPublished: false, teachers: [] }],
  [listLeave, []],
  [listMembers, [{ ...USER, role: 'school_admin', status: 'active' }]],
  [
    listNotifications,
    [
      {
        id: 'n',
        schoolId: SCHOOL_ID,
        type: 'leave',
        refId: 'l',
        title: 'Ben asks for leave',
        createdAt: updatedAt,
      },
    ],
  ],
  [
    getAnalytics,
    {
      mondays: [date],
      schools: [{ ...sampleOverview, utilisation: [58], substitutions: [3] }],
    },
  ],
  [
    getCoverDay,
    {
      date,
      today: date,
      hasTimetable: true,
      absences: [
        {
          teacherId: 'ben',
          teacherName: 'Ben Larsen',
          leave: [],
          lessons: [{ lessonId, lesson, declinedBy: [] }],
        },
      ],
    },
  ],
]);

/** Has something for every screen to draw. */
export function busySchoolApi(options) {
  const api = teacherApi(options);
  REPLIES.forEach((reply, endpoint) => api.answer(endpoint, () => reply));
  return api;
}
