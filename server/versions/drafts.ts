import type { Lesson } from '@chalkweek/contract/timetable';
import { t } from '@chalkweek/contract/words';
import { eq, max } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { conflict } from '../http/refusal';
import { lockSchool } from '../organisations/lockSchool';
import { addLessons, type VersionKey } from './lessons';
import { loadVersionSummary } from './read';
import { lessonsToStartFrom } from './retiming';
import { versions } from './tables';

type VersionRow = typeof versions.$inferInsert;
type Details = Pick<VersionRow, 'note' | 'generationReport'>;

const stamp = {
  id: versions.id,
  schoolId: versions.schoolId,
  updatedAt: versions.updatedAt,
};

export async function createDraft(
  tx: Transaction,
  details: Details & Pick<VersionRow, 'schoolId' | 'createdBy'>,
  lessons: Lesson[],
) {
  await lockSchool(tx, details.schoolId);
  const [{ last }] = await tx
    .select({ last: max(versions.number) })
    .from(versions)
    .where(eq(versions.schoolId, details.schoolId));
  const [draft] = await tx
    .insert(versions)
    .values({ ...details, number: (last ?? 0) + 1 })
    .returning(stamp);
  await addLessons(tx, draft, lessons);
  return draft;
}

/**
 * Comes before every change to a draft's lessons. It locks the school, refuses
 * a frozen version, and moves `updatedAt`, which tells a run to leave the draft alone.
 */
export async function beginDraftEdit(
  tx: Transaction,
  key: VersionKey,
  details: Details = {},
) {
  await lockSchool(tx, key.schoolId);
  const { status } = await loadVersionSummary(tx, key);
  if (status !== 'draft') throw conflict(t('server.notADraft'));
  const [draft] = await tx
    .update(versions)
    .set({ ...details, status })
    .where(eq(versions.id, key.id))
    .returning(stamp);
  return draft;
}

export async function copyAsDraft(
  tx: Transaction,
  key: VersionKey,
  createdBy: string,
) {
  const { schoolId } = key;
  await lockSchool(tx, schoolId);
  const { number } = await loadVersionSummary(tx, key);
  const draft = await createDraft(
    tx,
    { schoolId, createdBy, note: t('versions.copyOf', { number }) },
    await lessonsToStartFrom(tx, key),
  );
  return loadVersionSummary(tx, draft);
}

export async function removeDraft(tx: Transaction, key: VersionKey) {
  await lockSchool(tx, key.schoolId);
  const { status } = await loadVersionSummary(tx, key);
  if (status !== 'draft') throw conflict(t('versions.refused.kept'));
  await tx.delete(versions).where(eq(versions.id, key.id));
}
