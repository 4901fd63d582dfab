import type { SetupCheck } from '@chalkweek/contract/api/generation';
import { precheck } from '@chalkweek/engine/precheck';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { countSetup } from '../setup/counts';
import { loadSchool } from '../setup/loadSchool';
import { readSetupRevision } from '../setup/revision';

const SCHOOLS_REMEMBERED = 500;

/** Gives a school's pre-check, which is worked out once for each revision of its set-up. */
export function rememberPrechecks(db: Database) {
  const checks = new LRUCache<string, SetupCheck>({ max: SCHOOLS_REMEMBERED });

  return async (schoolId: string) => {
    const setupRevision = await readSetupRevision(db, schoolId);
    const known = checks.get(schoolId);
    if (known?.setupRevision === setupRevision) return known;

    const setup = await loadSchool(db, schoolId);
    const check = {
      ...precheck(setup),
      counts: countSetup(setup),
      setupRevision,
    };
    checks.set(schoolId, check);
    return check;
  };
}
