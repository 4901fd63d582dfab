import type { UninvitedTeacher } from '@chalkweek/contract/api/team';
import { groupBy } from '@chalkweek/contract/collections';
import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { teachers } from '../setup/tables';
import { invite, postAt } from './invites';
import { addressOf, type InSchool } from './members';
import { memberships } from './tables';

export async function findUninvitedTeachers(
  db: Queryable,
  schoolId: string,
): Promise<UninvitedTeacher[]> {
  const staff = await db
    .select({ id: teachers.id, name: teachers.name, email: teachers.email })
    .from(teachers)
    .where(eq(teachers.schoolId, schoolId))
    .orderBy(teachers.position);
  const history = await db
    .select({ teacherId: memberships.teacherId, status: memberships.status })
    .from(memberships)
    .where(eq(memberships.schoolId, schoolId));
  const idsIn = (rows: typeof history) =>
    new Set(rows.map(row => row.teacherId));
  const everInvited = idsIn(history);
  const onTeam = idsIn(history.filter(({ status }) => status !== 'removed'));
  const byAddress = groupBy(staff, addressOf);

  function obstacleTo(teacher: (typeof staff)[number]) {
    if (!teacher.email) return 'noAddress';
    if (everInvited.has(teacher.id)) return 'removed';
    return byAddress.get(addressOf(teacher))?.length === 1
      ? null
      : 'sharedAddress';
  }

  return staff
    .filter(({ id }) => !onTeam.has(id))
    .map(teacher => ({ ...teacher, obstacle: obstacleTo(teacher) }));
}

/** Gives how many were invited. The caller holds the school's lock. */
export async function inviteUninvitedTeachers(
  tx: Transaction,
  school: InSchool,
) {
  const invitees = (await findUninvitedTeachers(tx, school.id)).flatMap(
    ({ id, name, email, obstacle }) =>
      email && !obstacle ? { email, displayName: name, teacherId: id } : [],
  );
  await invite(tx, postAt(school, 'teacher'), invitees);
  return invitees.length;
}
