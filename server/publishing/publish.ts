import {
  MOST_DAYS_AHEAD,
  type Publication,
} from '@chalkweek/contract/api/publishing';
import type { Version } from '@chalkweek/contract/api/versions';
import { addDays, formatDate } from '@chalkweek/contract/calendar';
import { unique } from '@chalkweek/contract/collections';
import { t } from '@chalkweek/contract/words';
import { describeViolation } from '@chalkweek/engine/rules/describe';
import { indexSchool } from '@chalkweek/engine/schoolIndex';
import { findViolations } from '@chalkweek/engine/validate';
import { eq, sql } from 'drizzle-orm';
import { schoolToday } from '../clock';
import { carryCoverOver } from '../cover/carryOver';
import type { CoverChange } from '../cover/context';
import { refuseWhileImproving } from '../generation/jobDraft';
import { conflict, invalid, invalidField, Refusal } from '../http/refusal';
import { notify } from '../notifications/notify';
import { copyAsDraft } from '../versions/drafts';
import { isPublishedIn } from '../versions/published';
import { loadVersion, loadVersionSummary } from '../versions/read';
import { versions } from '../versions/tables';

const MOST_PROBLEMS_LISTED = 100;

function refuseStartDate(startDate: string, today: string) {
  if (startDate < today)
    throw invalidField(
      'startDate',
      t('versions.refused.past', { today: formatDate(today) }),
    );
  if (startDate > addDays(today, MOST_DAYS_AHEAD))
    throw invalidField('startDate', t('versions.refused.farAhead'));
}

function refuseBrokenRules({ school, lessons }: Version) {
  const index = indexSchool(school);
  const violations = findViolations(index, lessons);
  if (violations.length > 0) {
    throw new Refusal(422, {
      reason: t('versions.refused.broken', { count: violations.length }),
      problems: unique(
        violations
          .slice(0, MOST_PROBLEMS_LISTED)
          .map(violation => describeViolation(index, violation)),
      ),
    });
  }
  if (lessons.length === 0) throw invalid(t('versions.refused.empty'));
}

export async function publish(
  change: CoverChange,
  { versionId, userId }: { versionId: string; userId: string },
  publication: Publication,
) {
  const { tx, clock, school } = change;
  const schoolId = school.id;
  const today = schoolToday(clock, school);
  const { note = '', startDate = today } = publication;

  const version = await loadVersion(tx, { id: versionId, schoolId });
  if (version.status === 'published')
    throw conflict(t('versions.refused.published', { number: version.number }));
  refuseStartDate(startDate, today);
  await refuseWhileImproving(tx, version);
  // An archived version never changes, so it comes back as a copy.
  const draft =
    version.status === 'draft'
      ? version
      : await loadVersion(tx, await copyAsDraft(tx, version, userId));
  refuseBrokenRules(draft);

  const archived = await tx
    .update(versions)
    .set({ status: 'archived' })
    .where(isPublishedIn([schoolId]))
    .returning({ publishedAt: versions.publishedAt });
  const previous = archived.at(0)?.publishedAt ?? null;
  await tx
    .update(versions)
    .set({
      status: 'published',
      note,
      startDate,
      snapshot: draft.school,
      // The order of publishing decides which version holds, and two servers' clocks may differ.
      publishedAt: sql`greatest(${clock.now().toISOString()}, ${previous}::timestamptz + interval '1 millisecond')`,
    })
    .where(eq(versions.id, draft.id));

  await carryCoverOver(change, draft.id);
  const starts = t('versions.notice.body', { date: formatDate(startDate) });
  await notify(
    tx,
    { role: 'teacher' },
    {
      schoolId,
      type: 'publish',
      refId: draft.id,
      title: t('versions.notice.title'),
      body: `${starts} ${note}`.trim(),
    },
  );
  return loadVersionSummary(tx, draft);
}
