import {
  and,
  desc,
  eq,
  getTableColumns,
  type SQLWrapper,
  sql,
} from 'drizzle-orm';
import { memberships } from '../accounts/tables';
import type { Queryable } from '../db/database';
import { schools } from '../organisations/tables';
import { notifications } from './tables';

const SHOWN = 100;

/** News is in a user's list only while they hold the role that it was sent to. */
const isInInboxOf = (userId: string | SQLWrapper) =>
  and(
    eq(notifications.userId, userId),
    sql`exists (
      select from ${memberships} held
      where held.user_id = ${userId} and held.status = 'active'
        and held.school_id = ${notifications}.school_id
        and held.role = coalesce(${notifications}.role, held.role))`,
  );

export const loadInbox = (db: Queryable, userId: string) =>
  db
    .select({ ...getTableColumns(notifications), schoolName: schools.name })
    .from(notifications)
    .innerJoin(schools, eq(schools.id, notifications.schoolId))
    .where(isInInboxOf(userId))
    .orderBy(desc(notifications.createdAt), notifications.id)
    .limit(SHOWN);

export const unreadCountOf = (userId: string | SQLWrapper) => sql<number>`(
  select count(*)::int from (
    select from ${notifications} where ${isInInboxOf(userId)} and not read
    limit ${sql.raw(String(SHOWN))}) unread)`;
