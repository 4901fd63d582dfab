import { listMembers } from '@chalkweek/contract/api/team';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { editing } from '../setup/test/editing';
import { serverForSuite } from '../test/suite';

const { db, make } = await serverForSuite();

async function countWaiting() {
  const { rowCount } = await db.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

test('two schools that swap two teachers at the same moment both succeed', async () => {
  const schools = [editing(await make.school()), editing(await make.school())];
  const emails = ['ada@example.org', 'nia@example.org'];
  const save = (school, nth) =>
    school.edit('teachers', 't2', { email: emails[nth] });
  await Promise.all(schools.map(save));

  emails.reverse();
  const saving = await db.transaction(async tx => {
    // Holds each between locking its leaver and locking its newcomer.
    await tx.execute(sql`lock table links`);
    const started = schools.map(save);
    await expect.poll(countWaiting).toBe(2);
    return started;
  });

  expect(await Promise.all(saving)).toMatchObject([
    { statusCode: 200 },
    { statusCode: 200 },
  ]);
  for (const [nth, { admin, params }] of schools.entries()) {
    expect(await admin.call(listMembers, { params })).toContainEqual(
      expect.objectContaining({
        email: emails[nth],
        teacherName: 'Ben Larsen',
      }),
    );
  }
});
