import * as z from 'zod';
import { endpoint } from '../endpoint';
import { idSchema } from '../school';
import { emailSchema } from './auth';
import { SCHOOL_EDITORS, schoolParams } from './common';

export const SCHOOL_ROLES = ['teacher', 'school_admin'] as const;

const membershipParams = z.object({ membershipId: z.uuid() });

/** One role of one person. `id` is the membership's. */
const memberSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Null until they accept, since an invite must not tell whose account an address is. */
  displayName: z.string().nullable(),
  role: z.enum(SCHOOL_ROLES),
  teacherName: z.string().nullable(),
  status: z.enum(['invited', 'active']),
});

const asAdmin = z.object({ role: z.literal('school_admin') });
const asTeacher = z.object({ role: z.literal('teacher'), teacherId: idSchema });

export const roleChoiceSchema = z.discriminatedUnion('role', [
  asAdmin,
  asTeacher,
]);

export const invitationSchema = z.discriminatedUnion('role', [
  asAdmin.extend({ email: emailSchema }),
  asTeacher.extend({ email: emailSchema }),
]);

const uninvitedTeacherSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  /** Why "Invite all" passes this teacher over, if it does. */
  obstacle: z.enum(['noAddress', 'sharedAddress', 'removed']).nullable(),
});

export const listMembers = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/members',
  summary: "List a school's members and open invites",
  access: SCHOOL_EDITORS,
  params: schoolParams,
  reply: z.array(memberSchema),
});

export const inviteMember = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/members',
  summary: 'Invite an admin, or a teacher, whose e-mail becomes this address',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  body: invitationSchema,
});

export const resendInvite = endpoint({
  method: 'POST',
  path: '/memberships/:membershipId/resend',
  summary: 'Send an open invite again, with a new link',
  access: SCHOOL_EDITORS,
  params: membershipParams,
});

export const changeRole = endpoint({
  method: 'PUT',
  path: '/memberships/:membershipId',
  summary: 'Replace a membership with one in another role',
  access: SCHOOL_EDITORS,
  params: membershipParams,
  body: roleChoiceSchema,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/memberships/:membershipId',
  summary: 'Take a role away, or withdraw the invite to it',
  access: SCHOOL_EDITORS,
  params: membershipParams,
});

export const listUninvitedTeachers = endpoint({
  method: 'GET',
  path: '/schools/:schoolId/uninvited-teachers',
  summary: 'List the teachers who have neither a membership nor an open invite',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  reply: z.array(uninvitedTeacherSchema),
});

export const inviteAllTeachers = endpoint({
  method: 'POST',
  path: '/schools/:schoolId/uninvited-teachers/invite',
  summary: 'Invite every uninvited teacher who has no obstacle',
  access: SCHOOL_EDITORS,
  params: schoolParams,
  reply: z.object({ invited: z.int() }),
});

export type Member = z.infer<typeof memberSchema>;
export type RoleChoice = z.infer<typeof roleChoiceSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type UninvitedTeacher = z.infer<typeof uninvitedTeacherSchema>;
