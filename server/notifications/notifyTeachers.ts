import { and, eq, inArray, ne } from 'drizzle-orm';
import { memberships, users } from '../accounts/tables';
import type { Transaction } from '../db/database';
import { insertMany } from '../db/insertMany';
import type { Notice } from './notify';
import { notifications } from './tables';

type TeacherNotice = Omit<Notice, 'schoolId'> & { teacherId: string };

/** Stores a different notice for each teacher. Returns those whose teacher has an account, with its address. */
export async function notifyTeachers(
  tx: Transaction,
  schoolId: string,
  notices: TeacherNotice[],
) {
  if (notices.length === 0) return [];
  const teacherIds = new Set(notices.map(({ teacherId }) => teacherId));
  const accounts = await tx
    .select({
      teacherId: memberships.teacherId,
      role: memberships.role,
      userId: users.id,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(memberships.schoolId, schoolId),
        ne(memberships.status, 'removed'),
        inArray(memberships.teacherId, [...teacherIds]),
      ),
    );
  const accountOf = new Map(accounts.map(row => [row.teacherId, row]));
  const addressed = notices.flatMap(notice => {
    const account = accountOf.get(notice.teacherId);
    return account ? { ...account, ...notice, schoolId } : [];
  });
  await insertMany(tx, notifications, addressed);
  return addressed;
}
