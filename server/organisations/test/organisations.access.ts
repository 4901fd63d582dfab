import { randomUUID } from 'node:crypto';
import {
  createSchool,
  getAnalytics,
  inviteAdmin,
  listSchoolAdmins,
  listSchools,
  listTimezones,
  withdrawAdminInvite,
} from '@chalkweek/contract/api/organisations';
import type { AccessRow } from '../../test/accessTable';

const newcomer = () => ({ email: `${randomUUID()}@example.org` });

export const rows: AccessRow[] = [
  { endpoint: listTimezones, allowed: 'any user' },
  {
    endpoint: listSchools,
    allowed: ['org_admin'],
    input: ({ orgId }) => ({ params: { orgId } }),
  },
  {
    endpoint: getAnalytics,
    allowed: ['org_admin'],
    input: ({ orgId }) => ({ params: { orgId } }),
  },
  {
    endpoint: createSchool,
    allowed: ['org_admin'],
    input: ({ orgId }) => ({
      params: { orgId },
      body: { name: randomUUID(), timezone: 'Asia/Kolkata' },
    }),
  },
  {
    endpoint: listSchoolAdmins,
    allowed: ['org_admin'],
    input: ({ params }) => ({ params }),
  },
  {
    endpoint: inviteAdmin,
    allowed: ['org_admin'],
    input: ({ params }) => ({ params, body: newcomer() }),
  },
  {
    endpoint: withdrawAdminInvite,
    allowed: ['org_admin'],
    async input({ orgAdmin, params }) {
      await orgAdmin.call(inviteAdmin, { params, body: newcomer() });
      const admins = await orgAdmin.call(listSchoolAdmins, { params });
      const [invited] = admins.filter(({ displayName }) => !displayName);
      return { params: { membershipId: invited.id } };
    },
  },
];
