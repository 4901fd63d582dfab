import { LIMITS } from '@chalkweek/contract/limits';
import { ROW_LISTS, type School } from '@chalkweek/contract/school';
import { parseSchoolFile } from '@chalkweek/contract/schoolFile';
import { disagreements } from '@chalkweek/contract/schoolFile/agreement';
import { t } from '@chalkweek/contract/words';
import type { Transaction } from '../db/database';
import { dropOutdatedSearches } from '../generation/outdated';
import { invalid, invalidField, invalidFields } from '../http/refusal';
import { lockSchool } from '../organisations/lockSchool';
import { isUsableZone } from '../organisations/timezones';
import { retimeDrafts } from '../versions/retiming';
import { readSchool } from './readSchool';
import { saveSetup } from './saveSetup';
import type { Shift } from './shifts';

/** The next set-up and, after a change of timings, what that does to lessons. */
export type Edited = School | { school: School; shifts: Shift[] };

/**
 * Writes a set-up. Under the school's lock, `change` is given
 * a copy of today's school and returns the next, which must pass as a school file.
 * Only the rows that differ are written, and the revision rises if any do.
 */
export async function changeSetup(
  tx: Transaction,
  schoolId: string,
  change: (school: School, revision: number) => unknown,
): Promise<School> {
  const { setupRevision } = await lockSchool(tx, schoolId);
  const before = await readSchool(tx, schoolId);
  const after = checkedSchool(
    await change(structuredClone(before), setupRevision),
  );
  if (!isUsableZone(after.timezone))
    throw invalidFields({ timezone: t('schoolFile.timezone') });
  return saveSetup(tx, schoolId, setupRevision, before, after);
}

/**
 * The quick way, for rows whose shape an endpoint has checked. `edit` leaves the
 * school that it is given alone, so the rows that it keeps need no copy and no second parse.
 */
export async function editSetup(
  tx: Transaction,
  schoolId: string,
  edit: (school: School) => Edited | Promise<Edited>,
) {
  const { setupRevision } = await lockSchool(tx, schoolId);
  const before = await readSchool(tx, schoolId);
  const edited = await edit(before);
  const { school: after, shifts } =
    'shifts' in edited ? edited : { school: edited, shifts: [] };
  for (const list of ROW_LISTS) {
    const limit = LIMITS[list];
    if (after[list].length > limit)
      throw invalid(t('fields.tooMany', { limit }));
  }
  const [problem] = disagreements(after);
  if (problem) {
    throw invalidField(problem.path.slice(2).join('.'), problem.message);
  }
  await saveSetup(tx, schoolId, setupRevision, before, after);
  if (shifts.length > 0) {
    await retimeDrafts(tx, schoolId, shifts);
    await dropOutdatedSearches(tx, schoolId);
  }
  return { before, after };
}

function checkedSchool(data: unknown): School {
  const parsed = parseSchoolFile(data);
  // Through JSON, a field set to undefined compares equal to one left out.
  if (parsed.ok) return JSON.parse(JSON.stringify(parsed.school));
  const fields = parsed.problems.map(({ path, message }) => [
    path.replace(/\[(\d+)\]/g, '.$1'),
    message,
  ]);
  throw invalid(parsed.problems[0].message, Object.fromEntries(fields));
}
