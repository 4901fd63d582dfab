import { unique } from '@chalkweek/contract/collections';
import type { School } from '@chalkweek/contract/school';
import type { TemplateForm } from '@chalkweek/contract/setupForms';
import { t } from '@chalkweek/contract/words';
import { Refusal } from '../http/refusal';
import { retime } from './retime';
import { withNamedRow } from './rows';

/** With no template, the days leave the school week. */
function withDays(
  school: School,
  weekdays: number[],
  templateId?: string,
): School {
  const weekDays = school.weekDays.filter(
    weekday => !weekdays.includes(weekday),
  );
  const dayAssignments = school.dayAssignments.filter(
    ({ weekday }) => !weekdays.includes(weekday),
  );
  if (templateId) {
    weekDays.push(...weekdays);
    dayAssignments.push(...weekdays.map(weekday => ({ weekday, templateId })));
  }
  return { ...school, weekDays: weekDays.sort(), dayAssignments };
}

function agreed(
  { lost, ...edited }: ReturnType<typeof retime>,
  dropLost = false,
) {
  if (lost.length === 0 || dropLost) return edited;
  throw new Refusal(422, {
    reason: t('setup.timings.lost.title', { count: lost.length }),
    problems: lost,
  });
}

export function withTemplate(
  school: School,
  id: string,
  { name, slots, weekdays, dropLost }: TemplateForm,
) {
  let next = withNamedRow(school, 'templates', {
    id,
    name,
    slots: slots.map((slot, index) => ({ ...slot, index })),
  });
  if (weekdays) {
    const formerDays = school.dayAssignments
      .filter(day => day.templateId === id)
      .map(day => day.weekday);
    next = withDays(withDays(next, formerDays), unique(weekdays), id);
  }
  const edit = { templateId: id, origins: slots.map(slot => slot.index) };
  return agreed(retime(school, next, edit), dropLost);
}

export const withDayAssigned = (
  school: School,
  day: { weekday: number; templateId?: string; dropLost?: boolean },
) =>
  agreed(
    retime(school, withDays(school, [day.weekday], day.templateId)),
    day.dropLost,
  );
