import {
  acceptInvite,
  login,
  readLink,
  redeemLink,
  requestMagicLink,
  requestPasswordReset,
  setPassword,
} from '@chalkweek/contract/api/auth';
import { listNotifications } from '@chalkweek/contract/api/notifications';
import {
  changeRole,
  inviteMember,
  listMembers,
  removeMember,
  resendInvite,
} from '@chalkweek/contract/api/team';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { notify } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import {
  accountsSuite,
  membershipOf,
  NEW_PASSWORD,
  newAddress,
  rolesOf,
  statusOf,
} from './test/accountsSuite';

const { anonymous, clock, db, join, make, tokenSentTo } = await accountsSuite();

async function schoolInviting(email = newAddress()) {
  const school = await make.school();
  await school.admin.call(inviteMember, {
    params: school.params,
    body: { role: 'school_admin', email },
  });
  return { ...school, email };
}
const follow = (endpoint, token) =>
  statusOf(
    anonymous.send(endpoint, { body: { token, password: NEW_PASSWORD } }),
  );

test('a newcomer sets a name and a password, and the other admins are told', async () => {
  const { admin, email, params, schoolId } = await schoolInviting();
  const token = await tokenSentTo(email);
  expect(await anonymous.call(readLink, { body: { token } })).toEqual({
    use: 'create-account',
    email,
    displayName: email.split('@')[0],
    invite: { place: 'Hill School', role: 'school_admin' },
  });
  expect(await follow(acceptInvite, token)).toBe(409);
  await anonymous.call(setPassword, {
    body: { token, password: NEW_PASSWORD, displayName: 'Kim Osei' },
  });

  expect(await admin.call(listMembers, { params })).toContainEqual(
    expect.objectContaining({
      email,
      displayName: 'Kim Osei',
      status: 'active',
    }),
  );
  expect(
    await db
      .select()
      .from(notifications)
      .where(eq(notifications.schoolId, schoolId)),
  ).toMatchObject([
    { userId: admin.id, type: 'invite', title: 'Kim Osei has joined' },
  ]);
  expect(await follow(setPassword, token)).toBe(410);
});

test('an invite to someone who has an account neither changes their password nor opens it', async () => {
  const user = await make.user();
  const { email, password } = user;
  const { admin, params } = await schoolInviting(email);
  expect(
    JSON.stringify(await admin.call(listMembers, { params })),
  ).not.toContain(user.displayName);
  const token = await tokenSentTo(email);
  expect(await follow(setPassword, token)).toBe(409);
  expect(await follow(redeemLink, token)).toBe(409);

  await anonymous.call(login, { body: { email, password } });
  expect(await rolesOf(user)).toEqual([]);
  expect(await follow(acceptInvite, token)).toBe(200);
  expect(await rolesOf(user)).toEqual(['school_admin']);
  expect(await follow(acceptInvite, token)).toBe(410);
});

test("a second school's invite cannot change the password set with the first", async () => {
  const { email } = await schoolInviting();
  await schoolInviting(email);
  await join(email);
  expect(await follow(setPassword, await tokenSentTo(email))).toBe(409);
});

test('an invite cannot put a password on an account that signs in only by link', async () => {
  const { email } = await schoolInviting();
  await tokenSentTo(email);
  await anonymous.call(requestMagicLink, { body: { email } });
  expect(await follow(redeemLink, await tokenSentTo(email))).toBe(200);
  await schoolInviting(email);
  expect(await follow(setPassword, await tokenSentTo(email))).toBe(409);
});

test.each([
  [
    'an admin',
    async school =>
      school.admin.call(resendInvite, await membershipOf(school, school.email)),
  ],
  [
    'the invitee',
    ({ email }) => anonymous.call(requestPasswordReset, { body: { email } }),
  ],
])(
  'an invite expires in 7 days, and %s can have a new link sent',
  async (_who, renew) => {
    const school = await schoolInviting();
    const token = await tokenSentTo(school.email);
    clock.advance({ days: 7 });
    expect(await follow(setPassword, token)).toBe(410);
    await renew(school);
    expect(await rolesOf(await join(school.email))).toEqual(['school_admin']);
  },
);

test("a withdrawn invite's link stays dead when the address is invited again", async () => {
  const school = await schoolInviting();
  const { admin, email, params } = school;
  const token = await tokenSentTo(email);
  await admin.call(removeMember, await membershipOf(school, email));
  await admin.call(inviteMember, {
    params,
    body: { role: 'school_admin', email },
  });
  expect(await follow(setPassword, token)).toBe(410);
});

test("changing an invite's role replaces its link", async () => {
  const school = await schoolInviting();
  const token = await tokenSentTo(school.email);
  await school.admin.call(changeRole, {
    ...(await membershipOf(school, school.email)),
    body: { role: 'teacher', teacherId: 't2' },
  });
  expect(await follow(setPassword, token)).toBe(410);
  expect(await rolesOf(await join(school.email))).toEqual(['t2']);
});

test("a teacher reads the admins' notices only once they have accepted that role", async () => {
  const { admin, teacher, params, schoolId } = await make.school();
  await admin.call(inviteMember, {
    params,
    body: { role: 'school_admin', email: teacher.email },
  });
  const notice = {
    schoolId,
    type: 'leave',
    refId: '',
    title: 'Ben asks for leave',
    body: '',
  };
  await db.transaction(tx => notify(tx, { role: 'school_admin' }, notice));
  expect(await teacher.call(listNotifications)).toEqual([]);
  await follow(acceptInvite, await tokenSentTo(teacher.email));
  expect(await teacher.call(listNotifications)).toMatchObject([notice]);
});
