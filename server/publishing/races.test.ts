import { listNotifications } from '@chalkweek/contract/api/notifications';
import {
  deleteDraft,
  duplicateVersion,
  publishVersion,
} from '@chalkweek/contract/api/publishing';
import { listVersions } from '@chalkweek/contract/api/versions';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { lockSchool } from '../organisations/lockSchool';
import { changeSetup } from '../setup/changeSetup';
import { smallTimetable } from '../test/smallSchool';
import { serverForSuite } from '../test/suite';
import { beginDraftEdit, removeDraft } from '../versions/drafts';
import { replaceLessons } from '../versions/lessons';
import { on, statusesOf } from './test/shorthand';

const { db, make } = await serverForSuite();

const twenty = work => Promise.all(Array.from({ length: 20 }, () => work()));

const WAITING = sql`from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
const someoneWaits = () =>
  expect
    .poll(async () => (await db.execute(sql`select ${WAITING}`)).rowCount, {
      timeout: 20_000,
    })
    .toBe(1);

test('twenty drafts published at once leave exactly one published, the last', async () => {
  const { admin, draft, params, teacher } = await make.school();
  const ids = await twenty(draft);
  await Promise.all(ids.map(id => admin.call(publishVersion, on(id))));

  const versions = await admin.call(listVersions, { params });
  versions.sort((a, b) => a.publishedAt.localeCompare(b.publishedAt));
  expect(versions.map(({ status }) => status)).toEqual([
    ...Array(19).fill('archived'),
    'published',
  ]);
  expect(await teacher.call(listNotifications)).toHaveLength(20);
});

test('one draft published twenty times at once goes out once', async () => {
  const school = await make.school();
  await school.published();
  const id = await school.draft();
  const answers = await twenty(() => school.admin.send(publishVersion, on(id)));

  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([
    200,
    ...Array(19).fill(409),
  ]);
  expect(await statusesOf(school)).toEqual(['archived', 'published']);
  expect(await school.teacher.call(listNotifications)).toHaveLength(1);
});

test('twenty duplicates at once get twenty numbers', async () => {
  const { admin, published } = await make.school();
  const id = await published();
  const copies = await twenty(() => admin.call(duplicateVersion, on(id)));
  expect(new Set(copies.map(({ number }) => number)).size).toBe(20);
});

test('a draft that is published and deleted at once ends as one or the other', async () => {
  const school = await make.school();
  await school.published();
  const id = await school.draft();
  const answers = await Promise.all(
    [publishVersion, deleteDraft].map(call => school.admin.send(call, on(id))),
  );
  expect([
    [200, 409, 'archived', 'published'],
    [404, 204, 'published'],
  ]).toContainEqual([
    ...answers.map(({ statusCode }) => statusCode),
    ...(await statusesOf(school)),
  ]);
});

test.each([
  [
    'an edit to the draft',
    422,
    async (tx, key) =>
      replaceLessons(
        tx,
        await beginDraftEdit(tx, key),
        smallTimetable().slice(1),
      ),
  ],
  [
    'an edit to the set-up',
    422,
    (tx, { schoolId }) =>
      changeSetup(tx, schoolId, setup => {
        setup.teachers[0].maxPeriodsPerWeek = 9;
        return setup;
      }),
  ],
  ["the draft's deletion", 404, removeDraft],
])(
  'a publish waits for %s, and is refused for it',
  async (_what, status, edit) => {
    const school = await make.school();
    await school.published();
    const key = { id: await school.draft(), schoolId: school.schoolId };
    let answer;
    await db.transaction(async tx => {
      await lockSchool(tx, key.schoolId);
      answer = school.admin
        .send(publishVersion, on(key.id))
        .then(({ statusCode }) => statusCode);
      await someoneWaits();
      await edit(tx, key);
    });
    expect(await answer).toBe(status);
    expect((await statusesOf(school))[0]).toBe('published');
  },
);

test('a publish that loses its connection at the last step leaves nothing half done', async () => {
  const school = await make.school();
  await school.published();
  const id = await school.draft();
  await db.transaction(async tx => {
    await tx.execute(sql`lock table notifications`);
    const answer = school.admin
      .send(publishVersion, on(id))
      .then(({ statusCode }) => statusCode);
    await someoneWaits();
    await db.execute(sql`select pg_terminate_backend(pid) ${WAITING}`);
    expect(await answer).toBeGreaterThanOrEqual(500);
  });
  expect(await statusesOf(school)).toEqual(['published', 'draft']);

  await school.admin.call(publishVersion, on(id));
  expect(await school.teacher.call(listNotifications)).toHaveLength(1);
});
