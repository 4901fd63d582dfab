import { formatDate } from '@chalkweek/contract/calendar';
import { courseText, dutyText } from '@chalkweek/contract/coverPhrases';
import { t } from '@chalkweek/contract/words';
import { queueMail } from '../mail/queueMail';
import { notify, notifyTeachers } from '../notifications/notify';
import type { CoverChange } from './context';
import type { SubstitutionRow } from './tables';

type Topic = 'coverAsked' | 'coverDeclined' | 'dutyCancelled' | 'coverLost';

function noticeOf(topic: Topic, row: SubstitutionRow, cause = '') {
  const facts = {
    course: courseText(row.lesson),
    duty: dutyText(row),
    name: row.substituteTeacherName,
    absent: row.absentTeacherName,
    cause,
  };
  return {
    type: 'substitution' as const,
    refId: row.id,
    title: t(`notifications.sent.${topic}.title`, facts),
    body: t(`notifications.sent.${topic}.body`, facts),
  };
}

/** By e-mail too, so that it reaches a teacher whose app is closed. */
export async function tellSubstitutes(
  { tx, school, settings }: CoverChange,
  topic: 'coverAsked' | 'dutyCancelled',
  rows: SubstitutionRow[],
  cause?: string,
) {
  const told = await notifyTeachers(
    tx,
    school.id,
    rows.map(row => ({
      ...noticeOf(topic, row, cause),
      teacherId: row.substituteTeacherId,
    })),
  );
  await queueMail(
    tx,
    told.map(({ email, title, body, refId }) => ({
      to: email,
      subject: title,
      text: t('notifications.sent.mail', {
        body,
        school: school.name,
        link: `${settings.publicUrl}/notifications?open=${refId}`,
      }),
    })),
  );
}

export const tellAbsentTeachers = (
  { tx, school }: CoverChange,
  cancelled: SubstitutionRow[],
  cause: string,
) =>
  notifyTeachers(
    tx,
    school.id,
    cancelled.map(row => ({
      ...noticeOf('coverLost', row, cause),
      teacherId: row.absentTeacherId,
    })),
  );

export const tellAdminsOfDecline = (
  { tx, school }: CoverChange,
  row: SubstitutionRow,
) =>
  notify(
    tx,
    { role: 'school_admin' },
    { schoolId: school.id, ...noticeOf('coverDeclined', row) },
  );

/** One notice for them all, which leads to the earliest. */
export async function tellAdminsOfLostCover(
  { tx, school }: CoverChange,
  cancelled: SubstitutionRow[],
  cause: string,
) {
  const [first] = cancelled.toSorted((a, b) => a.date.localeCompare(b.date));
  if (!first) return;
  await notify(
    tx,
    { role: 'school_admin' },
    {
      schoolId: school.id,
      type: 'substitution',
      refId: first.id,
      title: t('notifications.sent.coverNeeded.title', {
        count: cancelled.length,
      }),
      body: t('notifications.sent.coverNeeded.body', {
        cause,
        date: formatDate(first.date),
      }),
    },
  );
}
