import { NOTIFICATION_TYPES } from '@chalkweek/contract/api/notifications';
import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { memberRole, owningUser } from '../accounts/tables';
import { createdAt, randomId } from '../db/columns';
import { owningSchool } from '../organisations/tables';
import { owningSignIn } from '../sessions/tables';

export const notificationType = pgEnum('notification_type', NOTIFICATION_TYPES);

export const notifications = pgTable(
  'notifications',
  {
    id: randomId(),
    userId: owningUser(),
    schoolId: owningSchool(),
    role: memberRole(),
    type: notificationType().notNull(),
    refId: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    read: boolean().notNull().default(false),
    createdAt: createdAt(),
  },
  table => [
    index().on(table.userId, table.createdAt),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not read`),
  ],
);

/** A device's token goes with its sign-in, so the next user gets nobody else's news. */
export const pushTokens = pgTable(
  'push_tokens',
  { token: text().primaryKey(), signInId: owningSignIn() },
  table => [index().on(table.signInId)],
);
