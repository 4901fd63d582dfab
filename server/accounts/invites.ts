import type { Teacher } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { invalidField } from '../http/refusal';
import { lockSchool } from '../organisations/lockSchool';
import { enqueue } from '../queue/queues';
import { teachers } from '../setup/tables';
import { addressOf, type InSchool } from './members';
import { memberships, users } from './tables';

export interface Invitee {
  email: string;
  /** For a new account. Its owner can change it as they accept. */
  displayName?: string;
  teacherId?: string;
}

type Post = Pick<
  typeof memberships.$inferInsert,
  'role' | 'orgId' | 'schoolId'
>;

// A whole school's invites must not hold up a sign-in link or a cover request.
const AFTER_OTHER_MAIL = -1;

export const queueInvites = (tx: Transaction, membershipIds: string[]) =>
  enqueue(
    tx,
    'mail',
    membershipIds.map(membershipId => ({ purpose: 'invite', membershipId })),
    AFTER_OTHER_MAIL,
  );

/** Gives each invitee their account, new or not, and locks it against being closed. */
async function withAccounts(tx: Transaction, invitees: Invitee[]) {
  const byAddress = new Map(
    invitees.map(one => [one.email.toLowerCase(), one]),
  );
  const accounts = await tx
    .insert(users)
    .values(
      [...byAddress.keys()].sort().map(email => ({
        email,
        displayName: byAddress.get(email)?.displayName || email.split('@')[0],
      })),
    )
    .onConflictDoUpdate({
      target: users.email,
      set: { email: sql`excluded.email` },
    })
    .returning({ userId: users.id, email: users.email });
  return accounts.map(({ userId, email }) => ({
    userId,
    teacherId: byAddress.get(email)?.teacherId,
  }));
}

/**
 * Invites people to a role, which is theirs once they follow the link. Someone
 * who is invited already gets a new link, and someone who holds the role gets none.
 * Gives the number of links that go out.
 */
export async function invite(tx: Transaction, post: Post, invitees: Invitee[]) {
  if (invitees.length === 0) return 0;
  const people = await withAccounts(tx, invitees);
  await tx
    .insert(memberships)
    .values(
      people.map(one => ({ ...post, ...one, status: 'invited' as const })),
    )
    .onConflictDoNothing();
  const open = await tx
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        inArray(
          memberships.userId,
          people.map(({ userId }) => userId),
        ),
        eq(memberships.orgId, post.orgId),
        post.schoolId
          ? eq(memberships.schoolId, post.schoolId)
          : isNull(memberships.schoolId),
        eq(memberships.role, post.role),
        eq(memberships.status, 'invited'),
      ),
    );
  await queueInvites(
    tx,
    open.map(({ id }) => id),
  );
  return open.length;
}

export const postAt = (school: InSchool, role: Post['role']): Post => ({
  role,
  orgId: school.orgId,
  schoolId: school.id,
});

export async function inviteSchoolAdmin(
  tx: Transaction,
  school: InSchool,
  { email, displayName }: Invitee,
) {
  await lockSchool(tx, school.id);
  await invite(tx, postAt(school, 'school_admin'), [{ email, displayName }]);
}

export async function refuseSharedAddress(
  tx: Transaction,
  schoolId: string,
  teacherId: string,
  address: string,
) {
  const [other] = await tx
    .select({ name: teachers.name })
    .from(teachers)
    .where(
      and(
        eq(teachers.schoolId, schoolId),
        ne(teachers.id, teacherId),
        eq(sql`lower(${teachers.email})`, address),
      ),
    );
  if (!other) return;
  throw invalidField('email', t('accounts.refused.sharedAddress', other));
}

/**
 * Call after `changeSetup` has saved a teacher, in its transaction. A new address
 * is invited, or refused if a colleague has it. An unchanged one sends nothing.
 * `changeSetup` itself takes the old address's access away.
 */
export async function inviteTeacher(
  tx: Transaction,
  school: InSchool,
  teacher: Pick<Teacher, 'id' | 'name' | 'email'>,
  previousEmail: string | null | undefined,
) {
  const email = addressOf(teacher);
  if (!email || email === previousEmail?.toLowerCase()) return;
  await refuseSharedAddress(tx, school.id, teacher.id, email);
  await invite(tx, postAt(school, 'teacher'), [
    { email, displayName: teacher.name, teacherId: teacher.id },
  ]);
}
