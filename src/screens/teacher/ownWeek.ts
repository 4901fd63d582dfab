import type {
  LessonDetails,
  Substitution,
} from '@chalkweek/contract/api/cover';
import type { Schedule } from '@chalkweek/contract/api/schedule';
import {
  addDays,
  datesFromTo,
  formatDayAndMonth,
  holdingOn,
  weekdayOf,
  weekStartOf,
} from '@chalkweek/contract/calendar';
import {
  isAwayIn,
  overlaps,
  schoolDayOn,
} from '@chalkweek/contract/leaveRules';
import type { Slot } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import type {
  WeekCell,
  WeekDay,
  WeekLesson,
} from '../../components/week/types';
import { openScreen } from '../../navigation/navigationRef';

type DatedDay = WeekDay & { date: string };

export function ownWeekStart({ timetables }: Schedule, date: string) {
  const { days } = holdingOn(timetables, date) ?? timetables[0];
  return weekStartOf(
    date,
    days.map(({ weekday }) => weekday),
  );
}

/** The school days of the week that holds a date, and that date even if it is none. */
export function ownDays(schedule: Schedule, inWeek: string, today: string) {
  const { timetables, closedDates } = schedule;
  const start = ownWeekStart(schedule, inWeek);
  return datesFromTo(start, addDays(start, 6)).flatMap((date): DatedDay[] => {
    const slots = schoolDayOn(timetables, date)?.slots ?? [];
    const closed = closedDates.find(each => each.date === date);
    const day = {
      date,
      weekday: weekdayOf(date),
      slots: closed ? [] : slots,
      note: formatDayAndMonth(date),
      isToday: date === today,
      emptyText: closed
        ? closed.note || t('cover.closed.isClosed')
        : t('cover.mine.noSchool'),
    };
    return slots.length > 0 || date === inWeek ? [day] : [];
  });
}

/** Today or, at a weekend, the next school day. */
export const firstDayToShow = ({ timetables }: Schedule, today: string) =>
  datesFromTo(today, addDays(today, 6)).find(date =>
    schoolDayOn(timetables, date),
  ) ?? today;

const shown = (lesson: LessonDetails, struck = false): WeekLesson => ({
  title: lesson.subjectName,
  code: lesson.subjectCode,
  details: [lesson.className, lesson.roomName ?? undefined],
  colour: lesson.colour,
  struck,
});

function dutyCell({
  id,
  lesson,
  status,
  absentTeacherName: name,
}: Substitution): WeekCell {
  const isOpen = status === 'proposed';
  return {
    lessons: [shown(lesson)],
    mark: {
      tone: 'warning',
      label: t(isOpen ? 'cover.mine.asked' : 'cover.mine.cover'),
    },
    note: t(isOpen ? 'cover.mine.askedFor' : 'cover.mine.coveringFor', {
      name,
    }),
    press: {
      onPress: () => openScreen('MySubstitutions', { substitutionId: id }),
    },
  };
}

/** What the teacher does in a period, with substitutions and leave laid over the timetable. */
export function ownCell(
  schedule: Schedule,
  date: string,
  slot: Slot,
): WeekCell {
  const duty = schedule.duties.find(
    ({ lesson, status, ...each }) =>
      each.date === date &&
      overlaps(lesson.slot, slot) &&
      status !== 'declined' &&
      status !== 'cancelled',
  );
  if (duty) {
    return dutyCell(duty);
  }
  const weekday = weekdayOf(date);
  const own = holdingOn(schedule.timetables, date)?.lessons.find(
    lesson =>
      lesson.weekday === weekday && lesson.details.slot.index === slot.index,
  );
  const isAway = schedule.leave.some(
    leave => leave.status === 'approved' && isAwayIn(leave, date, slot),
  );
  const standIn = schedule.standIns.find(
    each => each.date === date && each.lessonId === own?.id,
  );
  return {
    lessons: own ? [shown(own.details, isAway)] : [],
    mark: isAway ? { tone: 'info', label: t('cover.mine.onLeave') } : undefined,
    note:
      standIn &&
      t('cover.mine.coveredBy', { name: standIn.substituteTeacherName }),
  };
}
