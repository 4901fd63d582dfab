import { isAwayIn } from '@chalkweek/contract/leaveRules';
import { t } from '@chalkweek/contract/words';
import { eq } from 'drizzle-orm';
import { schoolToday } from '../clock';
import type { Queryable } from '../db/database';
import { accessDenied, conflict, found, invalid, stale } from '../http/refusal';
import type { Member } from '../http/route';
import { loadVacancy } from './candidates';
import type { CoverChange } from './context';
import { tellAdminsOfDecline, tellSubstitutes } from './coverNotices';
import { markSchedulesChanged } from './scheduleChanges';
import {
  lessonColumns,
  substitutionReader,
  teachersIn,
} from './substitutionState';
import { substitutions } from './tables';

interface Proposal {
  lessonId: string;
  date: string;
  substituteTeacherId: string;
}

interface Decision {
  status: 'accepted' | 'declined' | 'cancelled';
  updatedAt?: string;
}

export async function loadSubstitution(db: Queryable, id: string) {
  const [row] = await db
    .select()
    .from(substitutions)
    .where(eq(substitutions.id, id));
  return found(row);
}

export async function proposeSubstitute(
  change: CoverChange,
  proposal: Proposal,
) {
  const { tx, school, clock } = change;
  const { date, substituteTeacherId } = proposal;
  if (date < schoolToday(clock, school))
    throw invalid(t('cover.refused.datePassed'));
  const { lesson, candidates, leave, cover } = await loadVacancy(
    tx,
    school.id,
    proposal,
  );
  const absence = leave.find(each => isAwayIn(each, date, lesson.details.slot));
  if (!absence) throw conflict(t('cover.refused.notAbsent'));
  if (cover)
    throw conflict(
      t('cover.refused.alreadyCovered', { name: cover.substituteTeacherName }),
    );
  const chosen = candidates.find(
    each => each.teacherId === substituteTeacherId,
  );
  if (!chosen) throw conflict(t('cover.refused.notFree'));

  const rows = await tx
    .insert(substitutions)
    .values({
      ...lessonColumns(lesson, date, school),
      schoolId: school.id,
      absentTeacherId: absence.teacherId,
      absentTeacherName: absence.teacherName,
      substituteTeacherId,
      substituteTeacherName: chosen.name,
      score: chosen.score,
    })
    .returning();
  await markSchedulesChanged(change, teachersIn(rows));
  await tellSubstitutes(change, 'coverAsked', rows);
  return rows[0];
}

/** The substitute answers a proposal. An admin cancels until the lesson is completed. */
export async function decideSubstitution(
  change: CoverChange,
  caller: Pick<Member, 'roles' | 'teacherId'>,
  id: string,
  { status, updatedAt }: Decision,
) {
  const { tx, clock, school } = change;
  const asOfNow = substitutionReader(clock, school);
  const before = asOfNow(await loadSubstitution(tx, id));
  const cancels = status === 'cancelled';
  const isTheirs = cancels
    ? caller.roles.includes('school_admin')
    : caller.teacherId === before.substituteTeacherId;
  if (!isTheirs) throw accessDenied();
  const isAgreed = before.status === 'accepted' || before.status === 'active';
  if (before.status !== 'proposed' && !(cancels && isAgreed))
    throw conflict(t(`cover.refused.substitutionIs.${before.status}`));
  if (updatedAt && updatedAt !== before.updatedAt) throw stale(before);

  const [row] = await tx
    .update(substitutions)
    .set({ status })
    .where(eq(substitutions.id, id))
    .returning();
  await markSchedulesChanged(change, teachersIn([row]));
  if (cancels) {
    const cause = t('notifications.sent.causes.byAdmin');
    await tellSubstitutes(change, 'dutyCancelled', [row], cause);
  }
  if (status === 'declined') await tellAdminsOfDecline(change, row);
  return asOfNow(row);
}
