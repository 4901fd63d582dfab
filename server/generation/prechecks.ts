import type { SetupCheck } from '@chalkweek/contract/api/generation';
import { precheck } from '@chalkweek/engine/precheck';
import type { Queryable } from '../db/database';
import { countSetup } from '../setup/counts';
import { readRevision, type Revision } from '../setup/readSchool';

const checks = new WeakMap<Revision, SetupCheck>();

/** It is worked out once for each revision of the set-up. */
export async function readPrecheck(db: Queryable, schoolId: string) {
  const revision = await readRevision(db, schoolId);
  const { school, setupRevision } = revision;
  const check = checks.get(revision) ?? {
    ...precheck(school),
    counts: countSetup(school),
    setupRevision,
  };
  checks.set(revision, check);
  return check;
}
