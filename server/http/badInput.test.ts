import { login } from '@chalkweek/contract/api/auth';
import { importSchoolFile } from '@chalkweek/contract/api/schoolFile';
import { LIMITS } from '@chalkweek/contract/limits';
import { expect, test } from 'vitest';
import { smallSchool } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';

const { app, anonymous, make } = await serverForSuite();
const { admin, params } = await make.emptySchool();

const upload = (payload, type = 'application/json') =>
  app.inject({
    method: 'POST',
    url: `/api/schools/${params.schoolId}/file`,
    headers: {
      'content-type': type,
      authorization: `Bearer ${admin.sessionToken}`,
    },
    payload,
  });

test('a 422 has a reason and a message for each field', async () => {
  const response = await anonymous.send(login, { body: { email: 'nobody' } });
  expect(response.statusCode).toBe(422);
  const { reason, fields } = response.json();
  expect(Object.keys(fields)).toEqual(['email', 'password']);
  expect(reason).toBe(`email: ${fields.email}`);
});

test.each([
  ['broken JSON', 400, '{"name":'],
  ['an empty body', 400, ''],
  ['a prototype key', 400, '{"__proto__":{"admin":true}}'],
  ['bytes that are not text', 400, Buffer.from([0xff, 0xfe, 0x00])],
  ['another media type', 415, '<school/>', 'application/xml'],
  ['plain text', 422, 'hello', 'text/plain'],
  ['deep nesting', 422, '['.repeat(100_000) + ']'.repeat(100_000)],
  ['a file past the limit', 413, ' '.repeat(LIMITS.fileBytes + 1)],
])('%s gets a %i with a reason', async (_name, status, payload, type) => {
  const response = await upload(payload, type);
  expect(response.statusCode).toBe(status);
  expect(response.json().reason).toMatch(status === 413 ? /16 MB/ : /\w+ \w+/);
});

test('a million items are refused before they are parsed', async () => {
  const response = await upload('['.repeat(1e6));
  expect(response.json().reason).toMatch(/more items than any school/);
});

test.each(['Ada\0', 'Ada\ud800'])(
  'text that cannot be stored, %j, is refused by its field',
  async name => {
    const body = smallSchool();
    body.teachers[1].name = name;
    const response = await admin.send(importSchoolFile, { params, body });
    expect(response.statusCode).toBe(422);
    expect(Object.keys(response.json().fields)).toEqual(['teachers.1.name']);
  },
);

test.each([
  ['/api/nothing', 404],
  ['/api/versions/%E0%A4%A', 400],
])('%s gets a %i with a reason', async (url, status) => {
  const response = await app.inject(url);
  expect([response.statusCode, Object.keys(response.json())]).toEqual([
    status,
    ['reason'],
  ]);
});
