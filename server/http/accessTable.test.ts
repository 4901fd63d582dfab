import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { rows } from './test/allRows';

const server = await serverForSuite();
const { make } = server;

const elsewhere = await make.school();

/** Each gives a caller who stands in that relation to the school. */
const CALLERS = {
  'no sign-in': () => server.anonymous,
  'no role': () => make.user(),
  "another organisation's admin": () =>
    make.user([{ role: 'org_admin', orgId: elsewhere.orgId }]),
  "a sister school's admin and teacher": async ({ orgId }) => {
    const { schoolId } = await make.school({ orgId });
    return make.user([
      { role: 'school_admin', orgId, schoolId },
      { role: 'teacher', orgId, schoolId, teacherId: 't2' },
    ]);
  },
  teacher: school => school.teacher,
  org_admin: school => school.orgAdmin,
  school_admin: school => school.admin,
};

function expectedAnswer({ allowed, status = 'success' }, caller) {
  if (allowed === 'anyone') return status;
  if (caller === 'no sign-in') return 401;
  return allowed === 'any user' || allowed.includes(caller) ? status : 403;
}

test('every route is in the table', () => {
  const listed = new Set(rows.map(row => row.endpoint));
  const missing = server.routes.filter(({ endpoint }) => !listed.has(endpoint));
  expect(server.routes).not.toEqual([]);
  expect(missing.map(({ name }) => name)).toEqual([]);
});

test.each(rows.map(row => [row.endpoint.method, row.endpoint.path, row]))(
  '%s %s',
  async (_method, _path, row) => {
    let school;
    let input;
    for (const [name, callerFor] of Object.entries(CALLERS)) {
      if (!school) {
        school = await make.school();
        input = await row.input?.(school, server);
      }
      const caller = await callerFor(school);
      const { statusCode, body } = await caller.send(row.endpoint, input);
      const answer = statusCode < 300 ? 'success' : statusCode;
      expect
        .soft(answer, `${name}: ${body.slice(0, 200)}`)
        .toBe(expectedAnswer(row, name));
      if (answer === 'success' && row.endpoint.method !== 'GET')
        school = undefined;
    }
  },
);
