import {
  acceptInvite,
  login,
  readLink,
  redeemLink,
  refresh,
  requestMagicLink,
  requestPasswordReset,
  setPassword,
} from '@chalkweek/contract/api/auth';
import { getProfile, updateProfile } from '@chalkweek/contract/api/me';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createLog } from '../log';
import { links } from './tables';
import {
  accountsSuite,
  NEW_PASSWORD,
  newAddress,
  statusOf,
} from './test/accountsSuite';

const logged = [];
const { anonymous, app, clock, db, make, smtp, tokenSentTo, unreadMailTo } =
  await accountsSuite({
    log: createLog('debug', { write: line => logged.push(line) }),
  });

async function ask(request, { email }) {
  await anonymous.call(request, { body: { email } });
  return tokenSentTo(email);
}
const follow = (endpoint, token, password = NEW_PASSWORD) =>
  statusOf(anonymous.send(endpoint, { body: { token, password } }));
const signIn = (email, password) =>
  statusOf(anonymous.send(login, { body: { email, password } }));

describe.each([
  ['a sign-in link', requestMagicLink, redeemLink, '/magic-link', 15],
  ['a reset link', requestPasswordReset, setPassword, '/set-password', 60],
])('%s', (_name, request, redeem, page, minutes) => {
  test('outlives a mail scanner, and then signs its user in', async () => {
    const { id, email } = await make.user();
    await anonymous.call(request, { body: { email: email.toUpperCase() } });
    const url = new URL((await smtp.next(email)).links[0]);
    expect(url.pathname).toBe(page);
    const token = url.searchParams.get('token');
    await app.inject(url.pathname + url.search);
    expect(await anonymous.call(readLink, { body: { token } })).toMatchObject({
      email,
    });
    expect(
      await anonymous.call(redeem, { body: { token, password: NEW_PASSWORD } }),
    ).toMatchObject({ user: { id } });
  });

  test('works once, even when sent four times at once', async () => {
    const token = await ask(request, await make.user());
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => follow(redeem, token)),
    );
    expect(answers.sort()).toEqual([200, 410, 410, 410]);
  });

  test(`expires after ${minutes} minutes`, async () => {
    clock.advance({ minutes: 1 });
    const token = await ask(request, await make.user());
    clock.advance({ minutes: minutes - 1 });
    expect(await follow(readLink, token)).toBe(200);
    clock.advance({ minutes: 1 });
    expect(await follow(redeem, token)).toBe(410);
  });

  test('is random, and reaches neither the database nor the log', async () => {
    const user = await make.user();
    const token = await ask(request, user);
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
    expect(await ask(request, user)).not.toBe(token);
    expect(JSON.stringify(await db.select().from(links))).not.toContain(token);
    expect(await follow(redeem, token)).toBe(200);
    expect(logged.join()).toContain(redeem.path);
    expect(logged.join()).not.toContain(token);
    expect(logged.join()).not.toContain(NEW_PASSWORD);
  });

  test('is promised alike to an unknown address, which gets no mail', async () => {
    const stranger = newAddress();
    const answers = [];
    for (const email of [(await make.user()).email, stranger]) {
      const { statusCode, headers, body } = await anonymous.send(request, {
        body: { email },
      });
      answers.push({ statusCode, body, ...headers, date: '' });
    }
    expect(answers[0].statusCode).toBe(204);
    expect(answers[1]).toEqual(answers[0]);
    expect(await unreadMailTo(stranger)).toEqual([]);
  });
});

test('a link does only what it was sent for', async () => {
  const user = await make.user();
  const magic = await ask(requestMagicLink, user);
  const reset = await ask(requestPasswordReset, user);
  expect(await follow(setPassword, magic)).toBe(409);
  expect(await follow(acceptInvite, magic)).toBe(409);
  expect(await follow(redeemLink, reset)).toBe(409);
  expect(await follow(redeemLink, magic)).toBe(200);
});

test('a new password ends the old one, with its sign-ins and links', async () => {
  const user = await make.user();
  const { email, password, refreshToken } = user;
  const earlier = await ask(requestMagicLink, user);
  const token = await ask(requestPasswordReset, user);
  expect(await follow(setPassword, token, 'too short')).toBe(422);
  expect(await signIn(email, password)).toBe(200);

  expect(await follow(setPassword, token)).toBe(200);
  expect(await signIn(email, NEW_PASSWORD)).toBe(200);
  expect(await signIn(email, password)).toBe(401);
  expect(await statusOf(user.send(getProfile))).toBe(401);
  expect(await statusOf(user.send(refresh, { body: { refreshToken } }))).toBe(
    401,
  );
  expect(await follow(redeemLink, earlier)).toBe(410);
});

test('a link that waited for the mail server still works, and was never in the queue', async () => {
  const { email } = await make.user();
  smtp.refuseWith(421);
  await anonymous.call(requestMagicLink, { body: { email } });
  await expect
    .poll(
      async () =>
        (await db.execute(sql`select state, data from pgboss.job`)).rows,
    )
    .toEqual([{ state: 'retry', data: { purpose: 'sign-in', to: email } }]);
  clock.advance({ hours: 1 });
  smtp.refuseWith(null);
  await db.execute(sql`update pgboss.job set start_after = now()`);
  expect(await follow(redeemLink, await tokenSentTo(email))).toBe(200);
});

test('a user changes their name, and nothing else with it', async () => {
  const user = await make.user();
  await user.call(updateProfile, {
    body: { displayName: ' Zoë 李 ', email: newAddress() },
  });
  expect(await user.call(getProfile)).toEqual({
    id: user.id,
    email: user.email,
    displayName: 'Zoë 李',
  });
  for (const displayName of [' ', 'Two\nlines']) {
    expect(
      await statusOf(user.send(updateProfile, { body: { displayName } })),
    ).toBe(422);
  }
});
