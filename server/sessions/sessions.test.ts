import { login, logout, refresh } from '@chalkweek/contract/api/auth';
import { getProfile, listMemberships } from '@chalkweek/contract/api/me';
import { expect, test } from 'vitest';
import { clientOf } from '../test/client';
import { serverForSuite } from '../test/suite';
import { tokens } from './tables';

const { app, anonymous, clock, db, make } = await serverForSuite();

async function signIn(client = 'phone') {
  const { email, password } = await make.user();
  return anonymous.send(login, { body: { email, password, client } });
}
const renew = ({ refreshToken }) =>
  anonymous.send(refresh, { body: { refreshToken } });
const cookieOf = ({ cookies: [{ name, value }] }) => ({
  body: {},
  headers: { cookie: `${name}=${value}` },
});
const statusWith = async token =>
  (await clientOf(app, token).send(getProfile)).statusCode;

test('signs in whatever the case and spacing of the address', async () => {
  const { id, email, password, displayName } = await make.user();
  const session = await anonymous.call(login, {
    body: { email: ` ${email.toUpperCase()} `, password },
  });
  expect(await clientOf(app, session.sessionToken).call(getProfile)).toEqual({
    id,
    email,
    displayName,
  });
});

test('answers a wrong password and an unknown address alike', async () => {
  const { email } = await make.user();
  const wrong = await anonymous.send(login, {
    body: { email, password: 'wrong' },
  });
  const unknown = await anonymous.send(login, {
    body: { email: 'nobody@example.org', password: 'wrong' },
  });
  expect([wrong.statusCode, unknown.statusCode]).toEqual([401, 401]);
  expect(unknown.body).toBe(wrong.body);
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const response = await signIn('web');
  expect(response.json()).not.toHaveProperty('refreshToken');
  expect(response.cookies).toMatchObject([
    { httpOnly: true, sameSite: 'Strict', path: '/api/auth' },
  ]);
});

test('tokens are stored hashed, and neither kind serves as the other', async () => {
  const { sessionToken, refreshToken } = (await signIn()).json();
  const stored = JSON.stringify(await db.select().from(tokens));
  expect(stored).not.toContain(sessionToken);
  expect(stored).not.toContain(refreshToken);
  expect(await statusWith(refreshToken)).toBe(401);
  expect((await renew({ refreshToken: sessionToken })).statusCode).toBe(401);
});

test('a session lasts an hour, and a refresh token 60 days', async () => {
  const first = (await signIn()).json();
  clock.advance({ minutes: 61 });
  expect(await statusWith(first.sessionToken)).toBe(401);
  const second = (await renew(first)).json();
  expect(await statusWith(second.sessionToken)).toBe(200);
  clock.advance({ days: 61 });
  expect((await renew(second)).statusCode).toBe(401);
});

test("a phone's refresh token works once, even when sent five times at once", async () => {
  const session = (await signIn()).json();
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => renew(session)),
  );
  expect(answers.map(answer => answer.statusCode).sort()).toEqual([
    200, 401, 401, 401, 401,
  ]);
});

test.each([0, 1])(
  "two tabs that refresh together stay signed in, with tab %i's cookie kept",
  async kept => {
    const cookie = cookieOf(await signIn('web'));
    clock.advance({ hours: 2 });
    const tabs = await Promise.all([
      anonymous.send(refresh, cookie),
      anonymous.send(refresh, cookie),
    ]);
    for (const tab of tabs)
      expect(await statusWith(tab.json().sessionToken)).toBe(200);
    clock.advance({ hours: 2 });
    expect(
      (await anonymous.send(refresh, cookieOf(tabs[kept]))).statusCode,
    ).toBe(200);
    clock.advance({ minutes: 1 });
    expect(
      (await anonymous.send(refresh, cookieOf(tabs[1 - kept]))).statusCode,
    ).toBe(401);
  },
);

test('a refresh token replayed later ends its sign-in', async () => {
  const first = (await signIn()).json();
  const second = (await renew(first)).json();
  clock.advance({ minutes: 1 });
  expect((await renew(first)).statusCode).toBe(401);
  expect(await statusWith(second.sessionToken)).toBe(401);
  expect((await renew(second)).statusCode).toBe(401);
});

test('signing out ends that sign-in and no other', async () => {
  const { email, password, sessionToken } = await make.user();
  const browser = await anonymous.send(login, {
    body: { email, password, client: 'web' },
  });
  const out = await anonymous.send(logout, cookieOf(browser));
  expect(out.cookies).toMatchObject([{ value: '' }]);
  expect(await statusWith(browser.json().sessionToken)).toBe(401);
  expect((await anonymous.send(refresh, cookieOf(browser))).statusCode).toBe(
    401,
  );
  expect(await statusWith(sessionToken)).toBe(200);
});

test('lists each role with its school, zone and teacher', async () => {
  const { orgId, schoolId } = await make.school();
  const user = await make.user([
    { role: 'teacher', orgId, schoolId, teacherId: 't2' },
    { role: 'school_admin', orgId, schoolId },
    { role: 'org_admin', orgId },
  ]);
  expect(await user.call(listMemberships)).toMatchObject([
    { role: 'org_admin', orgName: 'Valley Trust', schoolId: null },
    { role: 'school_admin', schoolName: 'Hill School', teacherId: null },
    { role: 'teacher', timezone: 'Europe/London', teacherId: 't2' },
  ]);
});
