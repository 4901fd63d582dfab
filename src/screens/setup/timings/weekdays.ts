import type { School } from '@chalkweek/contract/school';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const daysUsing = ({ dayAssignments }: School, templateId: string) =>
  WEEKDAYS.filter(weekday =>
    dayAssignments.some(
      day => day.weekday === weekday && day.templateId === templateId,
    ),
  );

export const daysWithoutTemplate = ({ weekDays, dayAssignments }: School) =>
  weekDays.filter(
    weekday => !dayAssignments.some(day => day.weekday === weekday),
  );
