import * as z from 'zod';
import { endpoint, ROLES } from '../endpoint';
import { timestampSchema } from './common';

export const NOTIFICATION_TYPES = [
  'substitution',
  'publish',
  'leave',
  'invite',
] as const;

/** What a notification is about. A push message carries the same. */
export const notificationLinkSchema = z.object({
  id: z.uuid(),
  schoolId: z.uuid(),
  /** The role in which the user was told, if it was one. */
  role: z.enum(ROLES).nullish(),
  type: z.enum(NOTIFICATION_TYPES),
  refId: z.string(),
});

const notificationSchema = notificationLinkSchema.extend({
  schoolName: z.string(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: timestampSchema,
});

export const listNotifications = endpoint({
  method: 'GET',
  path: '/me/notifications',
  summary: "List the user's latest notifications, newest first",
  access: 'signed-in',
  reply: z.array(notificationSchema),
});

export const countUnread = endpoint({
  method: 'GET',
  path: '/me/notifications/unread',
  summary: 'Count unread notifications, up to 100',
  access: 'signed-in',
  reply: z.object({ unread: z.int() }),
});

export const markRead = endpoint({
  method: 'POST',
  path: '/me/notifications/read',
  summary: 'Mark some notifications as read or, with no ids, all',
  access: 'signed-in',
  body: z.object({ ids: z.array(z.uuid()).max(100).optional() }),
});

export const savePushToken = endpoint({
  method: 'PUT',
  path: '/me/push-tokens',
  summary: "Keep this device's push token for as long as it is signed in",
  access: 'signed-in',
  body: z.object({ token: z.string().regex(/^[ -~]{1,2000}$/) }),
});

export const dropPushToken = endpoint({
  method: 'DELETE',
  path: '/me/push-tokens',
  summary: "Forget this device's push token",
  access: 'signed-in',
});

export type Notification = z.infer<typeof notificationSchema>;
export type NotificationLink = z.infer<typeof notificationLinkSchema>;
