import type { Version, VersionSummary } from '@chalkweek/contract/api/versions';
import { and, desc, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { readSchool, readSetupStamp } from '../setup/readSchool';
import { loadLessons, type VersionKey } from './lessons';
import { versions } from './tables';

const summaryColumns = {
  id: versions.id,
  schoolId: versions.schoolId,
  number: versions.number,
  status: versions.status,
  note: versions.note,
  authorName: users.displayName,
  createdAt: versions.createdAt,
  updatedAt: versions.updatedAt,
  publishedAt: versions.publishedAt,
  startDate: versions.startDate,
};

const isAuthor = eq(users.id, versions.createdBy);

const hasKey = ({ id, schoolId }: VersionKey) =>
  and(eq(versions.id, id), eq(versions.schoolId, schoolId));

const summaries = (db: Queryable) =>
  db.select(summaryColumns).from(versions).innerJoin(users, isAuthor);

export const loadVersionSummaries = (
  db: Queryable,
  schoolId: string,
): Promise<VersionSummary[]> =>
  summaries(db)
    .where(eq(versions.schoolId, schoolId))
    .orderBy(desc(versions.number));

export async function loadVersionSummary(
  db: Queryable,
  key: VersionKey,
): Promise<VersionSummary> {
  const [summary] = await summaries(db).where(hasKey(key));
  return found(summary);
}

/** Changes with all that `loadVersion` gives: every change to lessons moves `updatedAt`. */
export async function readVersionStamp(db: Queryable, key: VersionKey) {
  const summary = await loadVersionSummary(db, key);
  const isDraft = summary.status === 'draft';
  return [summary, isDraft && (await readSetupStamp(db, key.schoolId))];
}

export async function loadVersion(
  db: Queryable,
  key: VersionKey,
): Promise<Version> {
  const [row] = await db
    .select({
      ...summaryColumns,
      generationReport: versions.generationReport,
      snapshot: versions.snapshot,
    })
    .from(versions)
    .innerJoin(users, isAuthor)
    .where(hasKey(key));
  const { snapshot, ...version } = found(row);
  return {
    ...version,
    school: snapshot ?? (await readSchool(db, key.schoolId)),
    lessons: await loadLessons(db, key.id),
  };
}
