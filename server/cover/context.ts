import type { Transaction } from '../db/database';
import type { ScopedSchool } from '../http/access';
import { lockSchool } from '../organisations/lockSchool';
import type { Services } from '../services';

/** What a change to a school's cover works with. The transaction holds the school's lock. */
export interface CoverChange extends Pick<Services, 'clock' | 'settings'> {
  tx: Transaction;
  school: Omit<ScopedSchool, 'orgId'>;
}

export const changeCover = <Result>(
  { db, clock, settings, school }: Services & Pick<CoverChange, 'school'>,
  work: (change: CoverChange) => Promise<Result>,
) =>
  db.transaction(async tx =>
    work({ tx, clock, settings, school: await lockSchool(tx, school.id) }),
  );
