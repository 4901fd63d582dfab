import { byId } from '@chalkweek/contract/collections';
import { weekOf } from '@chalkweek/engine/schoolIndex';
import type { Queryable } from '../db/database';
import { readSchool } from '../setup/readSchool';

export type Staff = Awaited<ReturnType<typeof loadStaff>>;

/** The teachers as they are today, with the slots that their unavailable times refer to. */
export async function loadStaff(db: Queryable, schoolId: string) {
  const school = await readSchool(db, schoolId);
  return {
    teachers: byId(school.teachers),
    slotsOn: new Map(weekOf(school).map(day => [day.weekday, day.slots])),
  };
}
