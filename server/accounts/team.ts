import type {
  Invitation,
  Member,
  RoleChoice,
} from '@chalkweek/contract/api/team';
import type { Teacher } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database';
import { conflict, found, invalid, invalidField } from '../http/refusal';
import { changeSetup } from '../setup/changeSetup';
import { teachers } from '../setup/tables';
import {
  invite,
  type Invitee,
  postAt,
  queueInvites,
  refuseSharedAddress,
} from './invites';
import { addressOf, type InSchool, isLive } from './members';
import { revokeMemberships } from './revoke';
import { memberships, users } from './tables';

// Whatever writes here needs the school's lock, so that its checks still hold when it saves.

export const findMembers = (
  db: Queryable,
  schoolId: string,
  ...filters: SQL[]
) =>
  db
    .select({
      id: memberships.id,
      userId: users.id,
      email: users.email,
      displayName: sql<
        string | null
      >`case when ${memberships.status} = 'active' then ${users.displayName} end`,
      role: sql<Member['role']>`${memberships.role}`,
      // As a join, this is planned row by row against every teacher just after "Invite all".
      teacherName: sql<string | null>`${db
        .select({ name: teachers.name })
        .from(teachers)
        .where(
          and(
            eq(teachers.schoolId, schoolId),
            eq(teachers.id, memberships.teacherId),
          ),
        )}`,
      status: sql<Member['status']>`${memberships.status}`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.schoolId, schoolId), isLive, ...filters))
    .orderBy(memberships.id);

export async function findMember(db: Queryable, schoolId: string, id: string) {
  const [member] = await findMembers(db, schoolId, eq(memberships.id, id));
  return found(member);
}

type FoundMember = Awaited<ReturnType<typeof findMember>>;

async function refuseLastAdmin(
  tx: Transaction,
  schoolId: string,
  member: Member,
) {
  if (member.role !== 'school_admin' || member.status !== 'active') return;
  const admins = await findMembers(
    tx,
    schoolId,
    eq(memberships.role, 'school_admin'),
    eq(memberships.status, 'active'),
  );
  if (admins.length === 1) throw conflict(t('accounts.refused.lastAdmin'));
}

/** Checks that the address may take the role. A teacher's e-mail is always that of whoever signs in as them. */
async function prepareRole(
  tx: Transaction,
  schoolId: string,
  wanted: Invitation,
): Promise<Invitee> {
  const { email, role } = wanted;
  const [same] = await findMembers(
    tx,
    schoolId,
    eq(users.email, email),
    eq(memberships.role, role),
  );
  if (same) throw invalid(t('accounts.refused.hasRole', { email }));
  if (role !== 'teacher') return { email };

  const { teacherId } = wanted;
  const [holder] = await findMembers(
    tx,
    schoolId,
    eq(memberships.teacherId, teacherId),
  );
  if (holder)
    throw invalidField(
      'teacherId',
      t('accounts.refused.teacherTaken', { email: holder.email }),
    );
  await refuseSharedAddress(tx, schoolId, teacherId, email);
  const isWanted = ({ id }: Teacher) => id === teacherId;
  const saved = await changeSetup(tx, schoolId, school => {
    const teacher = school.teachers.find(isWanted);
    if (!teacher)
      throw invalidField('teacherId', t('accounts.refused.unknownTeacher'));
    if (addressOf(teacher) !== email) teacher.email = email;
    return school;
  });
  const displayName = saved.teachers.find(isWanted)?.name;
  return { email, displayName, teacherId };
}

export async function addToTeam(
  tx: Transaction,
  school: InSchool,
  invitation: Invitation,
) {
  const invitee = await prepareRole(tx, school.id, invitation);
  await invite(tx, postAt(school, invitation.role), [invitee]);
}

export async function replaceRole(
  tx: Transaction,
  school: InSchool,
  member: FoundMember,
  choice: RoleChoice,
) {
  const { userId, email, status } = member;
  await prepareRole(tx, school.id, { ...choice, email });
  await refuseLastAdmin(tx, school.id, member);
  // The new role comes first, since an account with none is closed.
  const [{ id }] = await tx
    .insert(memberships)
    .values({ ...postAt(school, choice.role), ...choice, userId, status })
    .returning();
  await revokeMemberships(tx, [member.id]);
  if (status === 'invited') await queueInvites(tx, [id]);
}

export async function removeFromTeam(
  tx: Transaction,
  schoolId: string,
  member: Member,
) {
  await refuseLastAdmin(tx, schoolId, member);
  await revokeMemberships(tx, [member.id]);
}
