import type { Closure } from '@chalkweek/contract/api/cover';
import type { DateRange } from '@chalkweek/contract/api/leave';
import { datesFromTo } from '@chalkweek/contract/calendar';
import { t } from '@chalkweek/contract/words';
import { and, between, eq } from 'drizzle-orm';
import { insertMany } from '../db/insertMany';
import { cancelCovers, loadLiveCovers } from './cancelCovers';
import type { CoverChange } from './context';
import { markEverySchedule } from './scheduleChanges';
import { closedDates } from './tables';

export async function closeSchool(
  change: CoverChange,
  { startDate: from, endDate: to, note }: Closure,
) {
  const { tx, school } = change;
  await insertMany(
    tx,
    closedDates,
    datesFromTo(from, to).map(date => ({ schoolId: school.id, date, note })),
    ['schoolId', 'date'],
  );
  await cancelCovers(
    change,
    await loadLiveCovers(tx, school.id, { from, to }),
    t('notifications.sent.causes.closed'),
  );
  await markEverySchedule(change);
}

export async function reopenSchool(
  change: CoverChange,
  { startDate, endDate }: DateRange,
) {
  await change.tx
    .delete(closedDates)
    .where(
      and(
        eq(closedDates.schoolId, change.school.id),
        between(closedDates.date, startDate, endDate),
      ),
    );
  await markEverySchedule(change);
}
