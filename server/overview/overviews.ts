import type { Overview } from '@chalkweek/contract/api/overview';
import { groupBy } from '@chalkweek/contract/collections';
import { and, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { type Clock, schoolToday } from '../clock';
import { loadCoverFigures } from '../cover/figures';
import { leaves } from '../cover/tables';
import type { Queryable } from '../db/database';
import { found } from '../http/refusal';
import { schools } from '../organisations/tables';
import { SETUP_TABLES, type SetupList } from '../setup/loadSchool';
import { dayAssignments, templates } from '../setup/tables';
import { versions } from '../versions/tables';
import { averageUtilisation } from './utilisation';
import { loadWorkloads } from './workloads';

function loadCounts(db: Queryable, which: SQL) {
  const countOf = (list: SetupList) =>
    db.$count(SETUP_TABLES[list], eq(SETUP_TABLES[list].schoolId, schools.id));
  const templatesWithSlots = db
    .select({ id: templates.id })
    .from(templates)
    .where(and(eq(templates.schoolId, schools.id), ne(templates.slots, [])));
  const isDayWithPeriods = and(
    eq(dayAssignments.schoolId, schools.id),
    sql`${dayAssignments.weekday} = any(${schools.weekDays})`,
    inArray(dayAssignments.templateId, templatesWithSlots),
  );
  return db
    .select({
      id: schools.id,
      name: schools.name,
      timezone: schools.timezone,
      counts: {
        timings: db.$count(dayAssignments, isDayWithPeriods),
        subjects: countOf('subjects'),
        classes: countOf('classes'),
        teachers: countOf('teachers'),
        requirements: countOf('requirements'),
      },
      leaveRequests: db.$count(
        leaves,
        and(eq(leaves.schoolId, schools.id), eq(leaves.status, 'requested')),
      ),
    })
    .from(schools)
    .where(which)
    .orderBy(schools.createdAt, schools.id);
}

/** Each school's published version and newest draft. */
function loadCurrentVersions(db: Queryable, schoolIds: string[]) {
  const { id, schoolId, status, number, publishedAt, startDate } = versions;
  return db
    .selectDistinctOn([schoolId, status], {
      id,
      schoolId,
      status,
      number,
      publishedAt,
      startDate,
    })
    .from(versions)
    .where(and(inArray(schoolId, schoolIds), ne(status, 'archived')))
    .orderBy(schoolId, status, desc(number));
}

function timetableStatus(
  current: Awaited<ReturnType<typeof loadCurrentVersions>>,
) {
  const [published = null] = current.flatMap(
    ({ id, number, publishedAt, startDate }) =>
      publishedAt && startDate ? { id, number, publishedAt, startDate } : [],
  );
  const draft = current.find(({ number }) => number > (published?.number ?? 0));
  return { published, draft: draft ?? null };
}

/** The key figures of the schools that match, in the same few queries however many there are. */
export async function loadOverviews(
  db: Queryable,
  clock: Clock,
  which: SQL,
): Promise<Overview[]> {
  const counted = await loadCounts(db, which);
  const ids = counted.map(({ id }) => id);
  const [current, workloads, cover] = await Promise.all([
    loadCurrentVersions(db, ids),
    loadWorkloads(db, ids),
    loadCoverFigures(db, clock, counted),
  ]);
  const versionsOf = groupBy(current, ({ schoolId }) => schoolId);
  const workloadsOf = groupBy(workloads, ({ schoolId }) => schoolId);
  return counted.map(school => {
    const timetable = timetableStatus(versionsOf.get(school.id) ?? []);
    return {
      ...school,
      ...timetable,
      ...found(cover.get(school.id)),
      today: schoolToday(clock, school),
      utilisation:
        timetable.published &&
        averageUtilisation(workloadsOf.get(school.id) ?? []),
    };
  });
}
