import { append } from '@chalkweek/contract/collections';
import { and, desc, eq, gte, inArray, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { schools } from '../organisations/tables';
import { versions } from '../versions/tables';

/** With no `to`, it has no end. */
export interface Period {
  from: string;
  to?: string;
}

interface VersionInForce {
  id: string;
  startDate: string;
}

/**
 * Each school's versions that hold on some date of a period, in the order in
 * which they take over, for `holdingOn`. On any date, of the versions that have
 * started, the one that was published last holds.
 */
export async function versionsInForce(
  db: Queryable,
  schoolIds: string[],
  { from, to }: Period,
) {
  const started = alias(versions, 'started');
  const firstPublishedAt = db
    .select({ publishedAt: sql`max(${started.publishedAt})` })
    .from(started)
    .where(and(eq(started.schoolId, schools.id), lte(started.startDate, from)));
  const newestFirst = await db
    .select({
      schoolId: schools.id,
      id: versions.id,
      startDate: versions.startDate,
    })
    .from(schools)
    .innerJoin(versions, eq(versions.schoolId, schools.id))
    .where(
      and(
        inArray(schools.id, schoolIds),
        gte(
          versions.publishedAt,
          sql`coalesce(${firstPublishedAt}, '-infinity')`,
        ),
        to ? lte(versions.startDate, to) : undefined,
      ),
    )
    .orderBy(
      desc(versions.publishedAt),
      versions.status,
      desc(versions.updatedAt),
    );

  const bySchool = new Map<string, VersionInForce[]>();
  for (const { schoolId, id, startDate } of newestFirst) {
    const replacedOn = bySchool.get(schoolId)?.at(-1)?.startDate;
    if (!startDate) continue;
    if (!replacedOn || (replacedOn > startDate && replacedOn > from))
      append(bySchool, schoolId, { id, startDate });
  }
  for (const inForce of bySchool.values()) inForce.reverse();
  return bySchool;
}
