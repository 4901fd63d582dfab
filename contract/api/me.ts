import * as z from 'zod';
import { endpoint, ROLES } from '../endpoint';
import { nameSchema } from '../school';

export const displayNameSchema = nameSchema.regex(/^\P{Cc}*$/u);

export const profileSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  displayName: z.string(),
});

/** One role. An organisation admin's has no school, and only a teacher's has a teacher. */
export const membershipSchema = z.object({
  id: z.uuid(),
  role: z.enum(ROLES),
  orgId: z.uuid(),
  orgName: z.string(),
  schoolId: z.uuid().nullable(),
  schoolName: z.string().nullable(),
  timezone: z.string().nullable(),
  teacherId: z.string().nullable(),
});

export const getProfile = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Read the signed-in user',
  access: 'signed-in',
  reply: profileSchema,
});

export const updateProfile = endpoint({
  method: 'PUT',
  path: '/me',
  summary: "Change the signed-in user's name",
  access: 'signed-in',
  body: z.object({ displayName: displayNameSchema }),
  reply: profileSchema,
});

export const listMemberships = endpoint({
  method: 'GET',
  path: '/me/memberships',
  summary: 'List the roles that the signed-in user holds',
  access: 'signed-in',
  reply: z.array(membershipSchema),
});

export type Profile = z.infer<typeof profileSchema>;
export type Membership = z.infer<typeof membershipSchema>;
