import { unique } from '@chalkweek/contract/collections';
import { and, eq, inArray } from 'drizzle-orm';
import { isLive } from '../accounts/members';
import { memberships, users } from '../accounts/tables';
import type { Transaction } from '../db/database';
import { insertMany } from '../db/insertMany';
import { notifications } from './tables';

type Audience =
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

/** Someone who is only invited counts too, and finds their news when they first sign in. */
const membersIn = (tx: Transaction, schoolId: string, audience: Audience) =>
  tx
    .selectDistinctOn([users.id], {
      userId: users.id,
      email: users.email,
      teacherId: memberships.teacherId,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.schoolId, schoolId), isLive, isIn(audience)));

/** Stores a notice for each of the school's members in the audience. */
export async function notify(
  tx: Transaction,
  audience: Audience,
  notice: Notice,
) {
  const role = roleOf(audience);
  const members = await membersIn(tx, notice.schoolId, audience);
  await insertMany(
    tx,
    notifications,
    members.map(({ userId }) => ({ ...notice, role, userId })),
  );
}

/** Stores a different notice for each teacher. Returns those whose teacher has an account, with its address. */
export async function notifyTeachers(
  tx: Transaction,
  schoolId: string,
  notices: (Omit<Notice, 'schoolId'> & { teacherId: string })[],
) {
  if (notices.length === 0) return [];
  const teacherIds = unique(notices.map(({ teacherId }) => teacherId));
  const members = await membersIn(tx, schoolId, { teacherIds });
  const memberOf = new Map(members.map(row => [row.teacherId, row]));
  const addressed = notices.flatMap(notice => {
    const member = memberOf.get(notice.teacherId);
    return member
      ? { ...member, ...notice, schoolId, role: 'teacher' as const }
      : [];
  });
  await insertMany(tx, notifications, addressed);
  return addressed;
}
