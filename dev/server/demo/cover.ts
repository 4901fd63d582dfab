import type { NewLeave } from '@chalkweek/contract/api/leave';
import { addDays, datesFromTo, weekdayOf } from '@chalkweek/contract/calendar';
import { schoolToday } from '../../../server/clock';
import {
  addApprovedLeave,
  addLeaveRequest,
} from '../../../server/cover/addLeave';
import { loadVacancy } from '../../../server/cover/candidates';
import { closeSchool } from '../../../server/cover/closedDates';
import type { CoverChange } from '../../../server/cover/context';
import { loadCoverDay } from '../../../server/cover/coverDay';
import {
  decideSubstitution,
  proposeSubstitute,
} from '../../../server/cover/substitute';

const PAST_DAYS = 49;
/** Neighbours on the staff list share a subject, and should be there to cover for each other. */
const STAFF_STRIDE = 13;
const REASONS = ['Unwell', 'Training course', 'Year 8 trip', 'Family matter'];
/** How many teachers are away on each past school day, in turn. */
const AWAY_IN_TURN = [1, 0, 0, 2, 1, 0, 1, 0, 0, 0, 1, 1, 0];

const schoolDays = (from: string, to: string) =>
  datesFromTo(from, to).filter(date => weekdayOf(date) <= 5);

const dayOff = (teacherId: string, date: string, reason: string): NewLeave => ({
  teacherId,
  startDate: date,
  endDate: date,
  slotIndexes: null,
  kind: 'leave',
  reason,
});

/** Asks the best of some teachers to take each of a date's first few uncovered lessons. */
async function askForCover(
  change: CoverChange,
  date: string,
  teacherIds: string[],
  most = Infinity,
) {
  const { tx, clock, school } = change;
  const { absences } = await loadCoverDay(tx, clock, school, date);
  const asked = [];
  for (const { lessonId, substitution } of absences.flatMap(
    each => each.lessons,
  )) {
    if (substitution || asked.length === most) continue;
    const { candidates } = await loadVacancy(tx, school.id, { lessonId, date });
    const best = candidates.find(each => teacherIds.includes(each.teacherId));
    if (!best) continue;
    const proposal = { lessonId, date, substituteTeacherId: best.teacherId };
    asked.push(await proposeSubstitute(change, proposal));
  }
  return asked;
}

async function arrangeCover(...request: Parameters<typeof askForCover>) {
  const [change] = request;
  for (const { id, substituteTeacherId: teacherId } of await askForCover(
    ...request,
  )) {
    await decideSubstitution(change, { roles: ['teacher'], teacherId }, id, {
      status: 'accepted',
    });
  }
}

/** Weeks of finished cover, then two school days with work left for the admin and the teachers who have logins. */
export async function addDemoCover(
  change: CoverChange,
  teacherIds: string[],
  withLogins: string[],
) {
  const today = schoolToday(change.clock, change.school);
  const others = teacherIds.filter(id => !withLogins.includes(id));
  let turn = 0;
  const nextDayOff = (date: string) =>
    dayOff(
      others[(turn++ * STAFF_STRIDE) % others.length],
      date,
      REASONS[turn % REASONS.length],
    );

  const past = schoolDays(addDays(today, -PAST_DAYS), addDays(today, -1));
  for (const [nth, date] of past.entries()) {
    const away = AWAY_IN_TURN[(nth + others.length) % AWAY_IN_TURN.length];
    const then = { ...change, clock: { now: () => new Date(date) } };
    for (let count = 0; count < away; count++) {
      await addApprovedLeave(then, nextDayOff(date));
    }
    await arrangeCover(then, date, others);
  }

  const coming = schoolDays(today, addDays(today, 27));
  for (const date of coming.slice(0, 2)) {
    await addApprovedLeave(change, nextDayOff(date));
    await addApprovedLeave(change, nextDayOff(date));
    for (const id of withLogins) await askForCover(change, date, [id], 1);
    await askForCover(change, date, others, 1);
    await arrangeCover(change, date, others, 2);
  }
  await addLeaveRequest(change, dayOff(withLogins[0], coming[6], 'Graduation'));
  await closeSchool(change, {
    startDate: coming[15],
    endDate: coming[15],
    note: 'Staff training',
  });
}
