import type { LessonDetails } from './api/cover';
import type { DateRange, Leave } from './api/leave';
import { formatDate } from './calendar';
import { listOf } from './phrases';
import type { Slot } from './school';
import { t } from './words';

/** "8B Mathematics" */
export const courseText = (lesson: LessonDetails): string =>
  t('rules.course', { class: lesson.className, subject: lesson.subjectName });

/** "P3, 09:30–10:15" */
export const slotText = ({ label, start, end }: Slot): string =>
  t('cover.phrase.slot', { label, start, end });

/** "8B Mathematics in Room 4 on Mon 4 Jan 2027, P3, 09:30–10:15" */
export const dutyText = (duty: {
  lesson: LessonDetails;
  date: string;
}): string =>
  t(duty.lesson.roomName ? 'cover.phrase.dutyInRoom' : 'cover.phrase.duty', {
    course: courseText(duty.lesson),
    room: duty.lesson.roomName ?? '',
    date: formatDate(duty.date),
    slot: slotText(duty.lesson.slot),
  });

export const datesText = ({ startDate, endDate }: DateRange): string =>
  startDate === endDate
    ? formatDate(startDate)
    : t('cover.phrase.dates', {
        from: formatDate(startDate),
        to: formatDate(endDate),
      });

/** "Mon 4 Jan 2027, P1 and P2" */
export const leaveText = (leave: DateRange & Pick<Leave, 'slots'>): string =>
  leave.slots
    ? t('cover.phrase.partDay', {
        dates: datesText(leave),
        slots: listOf(
          leave.slots.map(({ label }) => label),
          'and',
          Infinity,
        ),
      })
    : datesText(leave);
