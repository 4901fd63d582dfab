import { randomUUID } from 'node:crypto';
import { endpoint } from '@chalkweek/contract/endpoint';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import * as z from 'zod';
import { memberships } from '../accounts/tables';
import { createTestServer } from '../test/server';
import { loadLessons } from '../versions/lessons';
import { route } from './route';

const { app, db, make, stop } = await createTestServer();
afterAll(stop);

const ids = z.record(z.string(), z.string());
const probe = (path, access, parts) =>
  endpoint({
    method: 'POST',
    path,
    summary: '',
    access,
    reply: z.unknown(),
    ...parts,
  });
const bySchool = probe(
  '/probe/schools/:schoolId',
  ['school_admin', 'teacher'],
  { params: ids, query: ids, body: ids },
);
const byLesson = probe('/probe/lesson', ['school_admin'], {
  query: z.object({ lessonId: z.uuid() }),
});
const byOrganisation = probe(
  '/probe/organisations/:orgId',
  ['org_admin', 'school_admin'],
  { params: ids },
);

app.register(
  async api => {
    for (const declared of [bySchool, byLesson, byOrganisation]) {
      route(api, declared, async ({ caller, school }) => ({ caller, school }));
    }
  },
  { prefix: '/api' },
);

const ours = await make.school();
const sister = await make.school({ orgId: ours.orgId });
const lessonOf = async school => ({
  lessonId: (await loadLessons(db, await school.draft()))[0].id,
});
const statusOf = async (user, declared, input) =>
  (await user.send(declared, input)).statusCode;

test('a caller has each role that they hold in the school and that the call admits', async () => {
  const { orgId, schoolId, params } = ours;
  const user = await make.user([
    { role: 'org_admin', orgId },
    { role: 'school_admin', orgId, schoolId },
    { role: 'teacher', orgId, schoolId: sister.schoolId, teacherId: 't3' },
    { role: 'teacher', orgId, schoolId, teacherId: 't2' },
  ]);
  const { caller } = await user.call(bySchool, { params, body: {} });
  expect(caller.roles.sort()).toEqual(['school_admin', 'teacher']);
  expect(caller.teacherId).toBe('t2');
});

test('an id in the query decides the school', async () => {
  const query = await lessonOf(ours);
  expect((await ours.admin.call(byLesson, { query })).school.id).toBe(
    ours.schoolId,
  );
  expect(await statusOf(sister.admin, byLesson, { query })).toBe(403);
  expect(
    await statusOf(ours.admin, byLesson, { query: { lessonId: randomUUID() } }),
  ).toBe(404);
  expect(
    await statusOf(ours.admin, byLesson, { query: { lessonId: 'x' } }),
  ).toBe(422);
  expect(await statusOf(ours.admin, byLesson, {})).toBe(422);
});

test("a school's role counts for nothing in its organisation", async () => {
  const params = { orgId: ours.orgId };
  expect(await statusOf(ours.orgAdmin, byOrganisation, { params })).toBe(200);
  expect(await statusOf(ours.admin, byOrganisation, { params })).toBe(403);
  expect(
    await statusOf((await make.emptySchool()).orgAdmin, byOrganisation, {
      params,
    }),
  ).toBe(403);
});

test.each(['query', 'body'])(
  "another school's id in the %s is refused",
  async part => {
    const statusWith = fields =>
      statusOf(ours.admin, bySchool, {
        params: ours.params,
        body: {},
        [part]: fields,
      });
    expect(await statusWith(await lessonOf(ours))).toBe(200);
    expect(await statusWith(await lessonOf(sister))).toBe(403);
    expect(await statusWith({ versionId: await sister.draft() })).toBe(403);
    expect(await statusWith(sister.params)).toBe(403);
  },
);

test.each(['removed', 'invited'])(
  'a member who is %s is refused on the next request',
  async status => {
    const { admin, params } = await make.emptySchool();
    expect(await statusOf(admin, bySchool, { params, body: {} })).toBe(200);
    await db
      .update(memberships)
      .set({ status })
      .where(eq(memberships.userId, admin.id));
    expect(await statusOf(admin, bySchool, { params, body: {} })).toBe(403);
  },
);

test('a call for a role cannot be declared with nothing to say whose data it is', () => {
  expect(() =>
    route(app, probe('/things/:thingId', ['teacher']), async () => null),
  ).toThrow(/needs one of/);
});
