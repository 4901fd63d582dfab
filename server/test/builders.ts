import { randomBytes } from 'node:crypto';
import type { School } from '@chalkweek/contract/school';
import type { FastifyInstance } from 'fastify';
import { hashPassword } from '../sessions/secrets';
import { startSignIn } from '../sessions/signIns';
import { clientOf } from './client';
import {
  addOrganisation,
  addSchool,
  addUser,
  addVersion,
  type Post,
} from './records';
import { smallSchool, smallTimetable } from './smallSchool';

const password = 'a long test password';
let passwordHash: Promise<string> | undefined;

// Tokens issued by this clock stay good wherever a test moves its own.
const farFuture = { now: () => new Date('2200-01-01') };

/** Each builder makes rows of its own, so that tests can share a database. */
export function buildersFor(app: FastifyInstance) {
  const { db } = app.services;

  /** A user who is signed in, and who can also sign in with `email` and `password`. */
  async function user(posts: Post[] = [], displayName = 'Sam Rivera') {
    const email = `${randomBytes(6).toString('hex')}@example.org`;
    passwordHash ??= hashPassword(password);
    const id = await addUser(
      db,
      { email, displayName, passwordHash: await passwordHash },
      posts,
    );
    const { sessionToken, refreshToken } = await db.transaction(tx =>
      startSignIn(tx, farFuture, id),
    );
    return {
      id,
      email,
      password,
      displayName,
      sessionToken,
      refreshToken,
      ...clientOf(app, sessionToken),
    };
  }

  async function withAdmins(
    setup: Parameters<typeof addSchool>[2],
    inOrgId?: string,
  ) {
    const orgId = inOrgId ?? (await addOrganisation(db, 'Valley Trust'));
    const schoolId = await addSchool(db, orgId, setup);
    return {
      orgId,
      schoolId,
      params: { schoolId },
      admin: await user(
        [{ role: 'school_admin', orgId, schoolId }],
        'Dana Whitfield',
      ),
      orgAdmin: await user([{ role: 'org_admin', orgId }], 'Omar Haddad'),
    };
  }

  const emptySchool = ({
    name = 'Hill School',
    orgId,
  }: { name?: string; orgId?: string } = {}) =>
    withAdmins({ name, timezone: 'Europe/London' }, orgId);

  /** A school with a user in each role. `teacher` is the set-up's first teacher. */
  async function school({
    setup = smallSchool(),
    orgId,
  }: { setup?: School; orgId?: string } = {}) {
    const made = await withAdmins(setup, orgId);
    const { schoolId, admin } = made;
    const teacherUser = (teacherId: string) =>
      user(
        [{ role: 'teacher', orgId: made.orgId, schoolId, teacherId }],
        setup.teachers.find(({ id }) => id === teacherId)?.name,
      );
    return {
      ...made,
      setup,
      teacher: await teacherUser(setup.teachers[0].id),
      teacherUser,
      draft: (lessons = smallTimetable()) =>
        addVersion(db, { schoolId, createdBy: admin.id, lessons }),
      published: (lessons = smallTimetable(), startDate = '2020-01-06') =>
        addVersion(db, { schoolId, createdBy: admin.id, lessons, startDate }),
    };
  }

  return { user, emptySchool, school };
}

export type TestSchool = Awaited<
  ReturnType<ReturnType<typeof buildersFor>['school']>
>;
export type TestUser = TestSchool['admin'];
