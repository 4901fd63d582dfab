import type { SubstitutionFilter } from '@chalkweek/contract/api/cover';
import { and, desc, eq, gt, gte, inArray, lt, lte, or } from 'drizzle-orm';
import { type Clock, schoolToday } from '../clock';
import type { Queryable } from '../db/database';
import type { ScopedSchool } from '../http/access';
import { substitutionReader } from './substitutionState';
import { substitutions } from './tables';

const PAGE_SIZE = 50;

const { id, schoolId, status, date, endsAt } = substitutions;

function selectionOf(filter: SubstitutionFilter, today: string, now: string) {
  const isAccepted = eq(status, 'accepted');
  const latestFirst = [desc(date), desc(endsAt)];
  switch (filter) {
    case 'active':
      return {
        matches: or(
          eq(status, 'proposed'),
          and(isAccepted, gte(date, today), gt(endsAt, now)),
        ),
        // Past proposals that nobody answered go last.
        order: [lt(date, today), endsAt],
      };
    case 'completed':
      return {
        matches: and(isAccepted, lte(date, today), lte(endsAt, now)),
        order: latestFirst,
      };
    case 'cancelled':
      return {
        matches: inArray(status, ['cancelled', 'declined']),
        order: latestFirst,
      };
  }
}

export async function loadSubstitutionPage(
  db: Queryable,
  clock: Clock,
  school: ScopedSchool,
  { filter, page }: { filter: SubstitutionFilter; page: number },
) {
  const today = schoolToday(clock, school);
  const now = clock.now().toISOString();
  const { matches, order } = selectionOf(filter, today, now);
  const rows = await db
    .select()
    .from(substitutions)
    .where(and(eq(schoolId, school.id), matches))
    .orderBy(...order, id)
    .offset(page * PAGE_SIZE)
    .limit(PAGE_SIZE + 1);
  return {
    today,
    substitutions: rows
      .slice(0, PAGE_SIZE)
      .map(substitutionReader(clock, school)),
    hasMore: rows.length > PAGE_SIZE,
  };
}
