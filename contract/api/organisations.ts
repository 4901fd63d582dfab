import * as z from 'zod';
import { endpoint } from '../endpoint';
import { nameSchema } from '../school';
import { emailSchema } from './auth';
import { dateSchema, schoolParams } from './common';
import { overviewSchema } from './overview';

export const WEEKS_CHARTED = 12;

const ORG_ADMINS = ['org_admin'] as const;
const orgParams = z.object({ orgId: z.uuid() });

export const newSchoolSchema = z.object({
  name: nameSchema,
  timezone: nameSchema,
  adminEmail: emailSchema.optional(),
});

export const adminInviteSchema = z.object({ email: emailSchema });

/** `id` is the membership's. */
const schoolAdminSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Null until they accept the invite. */
  displayName: z.string().nullable(),
});

const analyticsSchema = z.object({
  /** Oldest first. Each stands for the school week that holds it. */
  mondays: z.array(dateSchema),
  schools: z.array(
    z.object({
      id: z.uuid(),
      name: z.string(),
      /** Of the version that held as each week ended, as it was published. */
      utilisation: z.array(z.int().nullable()),
      /** Those neither declined nor cancelled. */
      substitutions: z.array(z.int()),
    }),
  ),
});

export const listSchools = endpoint({
  method: 'GET',
  path: '/organisations/:orgId/schools',
  summary: "List an organisation's schools with their key figures",
  access: ORG_ADMINS,
  params: orgParams,
  reply: z.array(overviewSchema),
});

export const createSchool = endpoint({
  method: 'POST',
  path: '/organisations/:orgId/schools',
  summary: 'Create an empty school and invite its admin',
  access: ORG_ADMINS,
  params: orgParams,
  body: newSchoolSchema,
  reply: z.object({ id: z.uuid() }),
});

export const getAnalytics = endpoint({
  method: 'GET',
  path: '/organisations/:orgId/analytics',
  summary: "Read each school's utilisation and substitutions by week",
  access: ORG_ADMINS,
  params: orgParams,
  reply: analyticsSchema,
});

export const listTimezones = endpoint({
  method: 'GET',
  path: '/timezones',
  summary: 'List the time zones to offer for a new school',
  access: 'signed-in',
  reply: z.array(
    z.object({ name: z.string(), countries: z.array(z.string()) }),
  ),
});

export const listSchoolAdmins = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/admins',
  summary: "List a school's admins and those invited to be",
  access: ORG_ADMINS,
  params: schoolParams,
  reply: z.array(schoolAdminSchema),
});

export const inviteAdmin = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/admin-invites',
  summary: 'Invite a school admin, or send their invite again',
  access: ORG_ADMINS,
  params: schoolParams,
  body: adminInviteSchema,
});

export const withdrawAdminInvite = endpoint({
  method: 'DELETE',
  path: '/admin-invites/:membershipId',
  summary: "Withdraw a school admin's open invite",
  access: ORG_ADMINS,
  params: z.object({ membershipId: z.uuid() }),
});

export type NewSchool = z.infer<typeof newSchoolSchema>;
export type SchoolAdmin = z.infer<typeof schoolAdminSchema>;
export type Analytics = z.infer<typeof analyticsSchema>;
