import { getPrecheck } from '@chalkweek/contract/api/generation';
import { expect, test } from 'vitest';
import { changeSetup } from '../setup/changeSetup';
import { serverForSuite } from '../test/suite';
import { rememberPrechecks } from './prechecks';

const { make, db } = await serverForSuite();

test('an unchanged set-up is checked once, and each school has its own check', async () => {
  const precheckOf = rememberPrechecks(db);
  const [full, empty] = [await make.school(), await make.emptySchool()];
  const first = await precheckOf(full.schoolId);
  expect((await precheckOf(empty.schoolId)).missing).toContain('timings');
  expect(await precheckOf(full.schoolId)).toBe(first);
});

test('the pre-check follows a change to the set-up at once', async () => {
  const { admin, params, schoolId } = await make.school();
  const before = await admin.call(getPrecheck, { params });
  expect(before).toMatchObject({ missing: [], counts: { periods: 30 } });
  await db.transaction(tx =>
    changeSetup(tx, schoolId, school => ({ ...school, requirements: [] })),
  );
  expect(await admin.call(getPrecheck, { params })).toMatchObject({
    missing: ['requirements'],
    setupRevision: before.setupRevision + 1,
  });
});
