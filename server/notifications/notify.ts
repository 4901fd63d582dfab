import { and, eq, inArray, ne } from 'drizzle-orm';
import { profileColumns } from '../accounts/profile';
import { memberships, users } from '../accounts/tables';
import type { Transaction } from '../db/database';
import { insertMany } from '../db/insertMany';
import { notifications } from './tables';

export type Audience =
  | { role: 'school_admin' | 'teacher' }
  | { teacherIds: string[] }
  | { userIds: string[] };

export type Notice = Pick<
  typeof notifications.$inferInsert,
  'schoolId' | 'type' | 'refId' | 'title' | 'body'
>;

function isIn(audience: Audience) {
  if ('role' in audience) return eq(memberships.role, audience.role);
  return 'teacherIds' in audience
    ? inArray(memberships.teacherId, audience.teacherIds)
    : inArray(memberships.userId, audience.userIds);
}

function roleOf(audience: Audience) {
  if ('role' in audience) return audience.role;
  return 'teacherIds' in audience ? 'teacher' : null;
}

/**
 * Stores a notice for each of the school's members in the audience, and returns
 * who they are. Someone who is only invited finds it when they first sign in.
 */
export async function notify(
  tx: Transaction,
  audience: Audience,
  notice: Notice,
) {
  const recipients = await tx
    .selectDistinct(profileColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.schoolId, notice.schoolId),
        ne(memberships.status, 'removed'),
        isIn(audience),
      ),
    );
  await insertMany(
    tx,
    notifications,
    recipients.map(user => ({
      ...notice,
      role: roleOf(audience),
      userId: user.id,
    })),
  );
  return recipients;
}
