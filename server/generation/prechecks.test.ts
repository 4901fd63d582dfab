import { getPrecheck } from '@chalkweek/contract/api/generation';
import { expect, test } from 'vitest';
import { changeSetup } from '../setup/changeSetup';
import { serverForSuite } from '../test/suite';
import { readPrecheck } from './prechecks';

const { make, db } = await serverForSuite();

test('an unchanged set-up is checked once, and each school has its own check', async () => {
  const [full, empty] = [await make.school(), await make.emptySchool()];
  const first = await readPrecheck(db, full.schoolId);
  expect((await readPrecheck(db, empty.schoolId)).missing).toContain('timings');
  expect(await readPrecheck(db, full.schoolId)).toBe(first);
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

test('a change that was undone is not taken for the next one with its revision', async () => {
  const { schoolId } = await make.school();
  const keep = (tx, count) =>
    changeSetup(tx, schoolId, school => ({
      ...school,
      requirements: school.requirements.slice(0, count),
    }));
  const undone = db.transaction(async tx => {
    await keep(tx, 1);
    await readPrecheck(tx, schoolId);
    tx.rollback();
  });
  await expect(undone).rejects.toThrow('Rollback');
  await db.transaction(tx => keep(tx, 2));
  expect((await readPrecheck(db, schoolId)).counts.requirements).toBe(2);
});
