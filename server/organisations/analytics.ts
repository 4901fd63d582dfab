import {
  type Analytics,
  WEEKS_CHARTED,
} from '@chalkweek/contract/api/organisations';
import {
  addDays,
  holdingOn,
  weekdayOf,
  weekStartOf,
} from '@chalkweek/contract/calendar';
import { groupBy, sumBy } from '@chalkweek/contract/collections';
import { and, between, count, eq, inArray, sql } from 'drizzle-orm';
import { type Clock, schoolToday } from '../clock';
import { isLive, substitutions } from '../cover/tables';
import { type Period, versionsInForce } from '../cover/versionsInForce';
import type { Queryable } from '../db/database';
import { averageUtilisation } from '../overview/utilisation';
import { lessons, versions } from '../versions/tables';
import { schools } from './tables';

type SchoolRow = typeof schools.$inferSelect;

/** Where the week opens on Sunday, this is tomorrow on a Sunday. */
function mondayOfThisWeek(clock: Clock, school: SchoolRow) {
  const start = weekStartOf(schoolToday(clock, school), school.weekDays);
  return addDays(start, (8 - weekdayOf(start)) % 7);
}

/** By version id, with the teachers and maximums that each was published with. */
async function loadPastUtilisation(db: Queryable, versionIds: string[]) {
  const loads = await db
    .select({
      versionId: versions.id,
      maximum: sql<number>`teacher."maxPeriodsPerWeek"`,
      assigned: db.$count(
        lessons,
        and(
          eq(lessons.versionId, versions.id),
          eq(lessons.teacherId, sql`teacher.id`),
        ),
      ),
    })
    .from(versions)
    .crossJoin(
      sql`jsonb_to_recordset(${versions.snapshot} -> 'teachers') as teacher (id text, "maxPeriodsPerWeek" integer)`,
    )
    .where(inArray(versions.id, versionIds));
  return new Map(
    Array.from(
      groupBy(loads, ({ versionId }) => versionId),
      ([versionId, own]) => [versionId, averageUtilisation(own)],
    ),
  );
}

async function countDailyCover(
  db: Queryable,
  schoolIds: string[],
  { from, to }: Required<Period>,
) {
  const { schoolId, date } = substitutions;
  const days = await db
    .select({ schoolId, date, covers: count() })
    .from(substitutions)
    .where(and(inArray(schoolId, schoolIds), between(date, from, to), isLive))
    .groupBy(schoolId, date);
  return groupBy(days, day => day.schoolId);
}

/** The last weeks of each school, in the same four queries however many there are. */
export async function loadAnalytics(
  db: Queryable,
  clock: Clock,
  orgId: string,
): Promise<Analytics> {
  const members = await db
    .select()
    .from(schools)
    .where(eq(schools.orgId, orgId))
    .orderBy(schools.createdAt, schools.id);
  const lastMonday = members
    .map(school => mondayOfThisWeek(clock, school))
    .sort()
    .at(-1);
  if (!lastMonday) return { mondays: [], schools: [] };

  const mondays = Array.from({ length: WEEKS_CHARTED }, (_, week) =>
    addDays(lastMonday, 7 * (week + 1 - WEEKS_CHARTED)),
  );
  const period = { from: addDays(mondays[0], -6), to: addDays(lastMonday, 6) };
  const ids = members.map(({ id }) => id);
  const inForce = await versionsInForce(db, ids, period);
  const [utilisationIn, dailyCover] = await Promise.all([
    loadPastUtilisation(
      db,
      [...inForce.values()].flat().map(({ id }) => id),
    ),
    countDailyCover(db, ids, period),
  ]);

  function seriesOf({ id, name, weekDays }: SchoolRow) {
    const weeks = mondays.map(monday => {
      const from = weekStartOf(monday, weekDays);
      return { from, to: addDays(from, 6) };
    });
    return {
      id,
      name,
      utilisation: weeks.map(({ to }) => {
        const version = holdingOn(inForce.get(id) ?? [], to);
        return (version && utilisationIn.get(version.id)) ?? null;
      }),
      substitutions: weeks.map(({ from, to }) =>
        sumBy(dailyCover.get(id) ?? [], ({ date, covers }) =>
          from <= date && date <= to ? covers : 0,
        ),
      ),
    };
  }

  return { mondays, schools: members.map(seriesOf) };
}
