import { randomUUID } from 'node:crypto';
import { setPassword } from '@chalkweek/contract/api/auth';
import { listMemberships } from '@chalkweek/contract/api/me';
import { listMembers } from '@chalkweek/contract/api/team';
import { sql } from 'drizzle-orm';
import { afterAll, expect } from 'vitest';
import { found } from '../../http/refusal';
import type { Services } from '../../services';
import type { TestSchool } from '../../test/builders';
import { clientOf } from '../../test/client';
import { serverForSuite } from '../../test/suite';
import { startWorker } from '../../worker';

export const NEW_PASSWORD = 'three unrelated words';

export const newAddress = () => `${randomUUID()}@example.org`;

export const statusOf = async (response: Promise<{ statusCode: number }>) =>
  (await response).statusCode;

export const rolesOf = async (user: ReturnType<typeof clientOf>) =>
  (await user.call(listMemberships)).map(held => held.teacherId ?? held.role);

/** The input that names someone's place on a school's team. */
export async function membershipOf(
  { admin, params }: TestSchool,
  email: string,
) {
  const members = await admin.call(listMembers, { params });
  const { id } = found(members.find(member => member.email === email));
  return { params: { membershipId: id } };
}

/** A server whose worker sends its mail. */
export async function accountsSuite(handedIn?: Partial<Services>) {
  const server = await serverForSuite(handedIn);
  const { app, anonymous, db, smtp } = server;
  afterAll((await startWorker(server.services)).stop);

  async function tokenSentTo(email: string) {
    const [link] = (await smtp.next(email)).links;
    return found(new URL(link).searchParams.get('token'));
  }

  return {
    ...server,
    tokenSentTo,

    /** Waits for the queue to empty first. */
    async unreadMailTo(email: string) {
      await expect
        .poll(
          async () => (await db.execute(sql`select from pgboss.job`)).rowCount,
        )
        .toBe(0);
      return smtp.unread.filter(({ to }) => to === email);
    },

    /** Sets a password with the next link to the address, and gives its holder, signed in. */
    async join(email: string) {
      const { sessionToken, user } = await anonymous.call(setPassword, {
        body: { token: await tokenSentTo(email), password: NEW_PASSWORD },
      });
      return { ...user, ...clientOf(app, sessionToken) };
    },
  };
}
