import {
  login,
  requestMagicLink,
  requestPasswordReset,
} from '@chalkweek/contract/api/auth';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { buildApp } from '../app';
import { serverForSuite } from '../test/suite';
import { rateLimits } from './tables';

const { app, clock, db, make, services } = await serverForSuite();
const apps = [app, buildApp(services)];
afterAll(() => apps[1].close());
beforeEach(() => clock.advance({ hours: 1 }));

let sent = 0;
/** Calls go to two API instances in turn, as from a load balancer. */
const post = ({ path }, { email, password }, remoteAddress = '192.0.2.1') =>
  apps[sent++ % 2].inject({
    method: 'POST',
    url: `/api${path}`,
    payload: { email, password },
    remoteAddress,
  });

async function tally(count, send) {
  const answers = await Promise.all(
    Array.from({ length: count }, (_, i) => send(i)),
  );
  const byStatus = {};
  for (const { statusCode } of answers)
    byStatus[statusCode] = (byStatus[statusCode] ?? 0) + 1;
  return byStatus;
}

test('guesses are limited across processes, alike for known and unknown addresses', async () => {
  const refusals = [];
  for (const email of [(await make.user()).email, 'nobody@example.org']) {
    const guess = () => post(login, { email, password: 'wrong' });
    expect(await tally(14, guess)).toEqual({ 401: 10, 429: 4 });
    const { body, headers } = await guess();
    refusals.push([body, headers['retry-after']]);
  }
  expect(refusals[0]).toEqual([
    '{"reason":"Too many attempts. Try again in 15 minutes."}',
    '900',
  ]);
  expect(refusals[1]).toEqual(refusals[0]);
});

test('guesses lock out only the network that made them, and only for a while', async () => {
  const user = await make.user();
  await tally(60, () => post(login, { ...user, password: 'wrong' }));
  expect((await post(login, user)).statusCode).toBe(429);
  expect((await post(login, user, '192.0.2.2')).statusCode).toBe(200);
  clock.advance({ minutes: 15 });
  expect((await post(login, user)).statusCode).toBe(200);
});

test('guesses from many networks are limited too, and a sign-in link still goes out', async () => {
  const user = await make.user();
  expect(
    await tally(52, i =>
      post(login, { ...user, password: 'wrong' }, `198.51.100.${i}`),
    ),
  ).toEqual({ 401: 50, 429: 2 });
  expect((await post(requestMagicLink, user)).statusCode).toBe(204);
});

test('a right password does not count', async () => {
  const user = await make.user();
  for (let i = 0; i < 12; i++)
    expect((await post(login, user)).statusCode).toBe(200);
});

test('60 staff behind one school address all get in, after a slip each', async () => {
  const staff = await Promise.all(
    Array.from({ length: 60 }, () => make.user()),
  );
  expect(
    await tally(60, i => post(login, { ...staff[i], password: 'slip' })),
  ).toEqual({ 401: 60 });
  expect(await tally(60, i => post(login, staff[i]))).toEqual({ 200: 60 });
  expect(await tally(60, i => post(requestMagicLink, staff[i]))).toEqual({
    204: 60,
  });
});

test('links are limited for an address, known or not, and for a network', async () => {
  for (const email of [(await make.user()).email, 'nobody@example.org']) {
    expect(
      await tally(8, i =>
        post(
          i % 2 ? requestMagicLink : requestPasswordReset,
          { email },
          `198.51.100.${i}`,
        ),
      ),
    ).toEqual({ 204: 5, 429: 3 });
  }
  const toAnyone = () =>
    post(requestMagicLink, { email: `${sent}@example.org` });
  for (let round = 0; round < 10; round++)
    expect(await tally(30, toAnyone)).toEqual({ 204: 30 });
  expect((await toAnyone()).statusCode).toBe(429);

  clock.advance({ minutes: 15 });
  expect((await toAnyone()).statusCode).toBe(204);
  expect(await db.$count(rateLimits)).toBe(2);
});
