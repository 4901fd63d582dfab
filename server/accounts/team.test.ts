import { exportSchoolFile } from '@chalkweek/contract/api/schoolFile';
import {
  changeRole,
  inviteMember,
  listMembers,
  removeMember,
} from '@chalkweek/contract/api/team';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { notifications } from '../notifications/tables';
import { serverForSuite } from '../test/suite';
import { findMembers } from './team';
import {
  membershipOf,
  newAddress,
  rolesOf,
  statusOf,
} from './test/accountsSuite';

const { db, make } = await serverForSuite();

const adminOf = (...schools) =>
  make.user(
    schools.map(({ orgId, schoolId }) => ({
      role: 'school_admin',
      orgId,
      schoolId,
    })),
  );
const readsTeam = (user, { params }) =>
  statusOf(user.send(listMembers, { params }));

test('a changed role holds from the next request', async () => {
  const school = await make.school();
  const { admin, teacher, params } = school;
  const become = async body =>
    admin.call(changeRole, {
      ...(await membershipOf(school, teacher.email)),
      body,
    });

  await become({ role: 'school_admin' });
  expect(await readsTeam(teacher, school)).toBe(200);
  await become({ role: 'teacher', teacherId: 't2' });
  expect(await readsTeam(teacher, school)).toBe(403);
  expect(await rolesOf(teacher)).toEqual(['t2']);
  expect(
    (await admin.call(exportSchoolFile, { params })).teachers[1].email,
  ).toBe(teacher.email);
});

test('a removed member loses that school and its notices at once, and keeps any other', async () => {
  const [left, kept] = [await make.school(), await make.school()];
  const user = await adminOf(left, kept);
  await db
    .insert(notifications)
    .values(
      [left, kept].map(({ schoolId }) => ({
        schoolId,
        userId: user.id,
        type: 'leave',
        refId: '',
        title: '',
        body: '',
      })),
    );
  await left.admin.call(removeMember, await membershipOf(left, user.email));
  expect(await readsTeam(user, left)).toBe(403);
  expect(await readsTeam(user, kept)).toBe(200);
  expect(
    await db
      .select()
      .from(notifications)
      .where(eq(notifications.userId, user.id)),
  ).toMatchObject([{ schoolId: kept.schoolId }]);
});

test('someone removed from their last two schools at once is signed out', async () => {
  const schools = [await make.school(), await make.school()];
  const user = await adminOf(...schools);
  await Promise.all(
    schools.map(async school =>
      school.admin.call(removeMember, await membershipOf(school, user.email)),
    ),
  );
  expect(await readsTeam(user, schools[0])).toBe(401);
});

describe.each([
  ['removed', removeMember, () => undefined],
  ['made a teacher', changeRole, teacherId => ({ role: 'teacher', teacherId })],
])('the last admin cannot be %s', (_what, endpoint, bodyFor) => {
  test('while the next is only invited', async () => {
    const school = await make.school();
    const { admin, params } = school;
    await admin.call(inviteMember, {
      params,
      body: { role: 'school_admin', email: newAddress() },
    });
    const answer = await admin.send(endpoint, {
      ...(await membershipOf(school, admin.email)),
      body: bodyFor('t2'),
    });
    expect(answer.statusCode).toBe(409);
    expect(answer.json().reason).toMatch(/at least one admin/);
    expect(await admin.call(exportSchoolFile, { params })).toEqual(
      school.setup,
    );
  });

  test('by two requests at once', async () => {
    for (let round = 0; round < 5; round++) {
      const school = await make.school();
      const admins = [school.admin, await adminOf(school)];
      const inputs = await Promise.all(
        admins.map(({ email }) => membershipOf(school, email)),
      );
      const answers = await Promise.all(
        admins.map((admin, i) =>
          statusOf(
            admin.send(endpoint, { ...inputs[i], body: bodyFor(`t${i + 2}`) }),
          ),
        ),
      );
      expect(answers.sort()).toEqual([204, 409]);
      const members = await findMembers(db, school.schoolId);
      expect(
        members.filter(({ role }) => role === 'school_admin'),
      ).toHaveLength(1);
    }
  });
});

test.each([
  [
    'a role that is held',
    ({ admin: { email } }) => ({ role: 'school_admin', email }),
    /already has this role/,
  ],
  [
    'a second timetable',
    ({ teacher: { email } }) => ({ teacherId: 't2', email }),
    /already has this role/,
  ],
  [
    'a teacher who is taken',
    () => ({ teacherId: 't1' }),
    /already signs in as this teacher/,
  ],
  [
    'a teacher of no school here',
    () => ({ teacherId: 'elsewhere' }),
    /no longer in the school/,
  ],
  ['the organisation', () => ({ role: 'org_admin' }), /role/],
])('an invite to %s is refused', async (_what, bodyFor, reason) => {
  const school = await make.school();
  const answer = await school.admin.send(inviteMember, {
    params: school.params,
    body: { role: 'teacher', email: newAddress(), ...bodyFor(school) },
  });
  expect(answer.statusCode).toBe(422);
  expect(answer.json().reason).toMatch(reason);
  expect(await findMembers(db, school.schoolId)).toHaveLength(2);
});
