import { sumBy } from '@chalkweek/contract/collections';
import { LIMITS } from '@chalkweek/contract/limits';
import { slotSchema } from '@chalkweek/contract/school';
import { refineWith } from '@chalkweek/contract/schoolFile/rowChecks';
import type { TemplateForm } from '@chalkweek/contract/setupForms';
import { t } from '@chalkweek/contract/words';
import moment from 'moment';
import * as z from 'zod';

type Slots = TemplateForm['slots'];

const MINUTES_A_DAY = 24 * 60;
const minutesOf = (clock: string) => moment.duration(clock).asMinutes();
const later = (clock: string, minutes: number) =>
  moment
    .utc(0)
    .add(minutesOf(clock) + minutes, 'minutes')
    .format('HH:mm');

const lengthSchema = z.int().min(1).max(MINUTES_A_DAY);
const planShape = z.object({
  start: slotSchema.shape.start,
  periods: z.int().min(1).max(LIMITS.slotsPerDay),
  minutes: lengthSchema,
  breaks: z.array(z.object({ after: z.int().min(1), minutes: lengthSchema })),
});
type DayPlan = z.infer<typeof planShape>;

function planProblems({ start, periods, minutes, breaks }: DayPlan) {
  const end =
    minutesOf(start) +
    periods * minutes +
    sumBy(breaks, pause => pause.minutes);
  if (end >= MINUTES_A_DAY) {
    return [{ path: ['start'], message: t('setup.timings.fill.pastMidnight') }];
  }
  return breaks.flatMap(({ after }, position) =>
    after < periods
      ? []
      : {
          path: ['breaks', position, 'after'],
          message: t('setup.timings.fill.breakOutside'),
        },
  );
}

export const dayPlanSchema = planShape.superRefine(refineWith(planProblems));

export const USUAL_BREAK = { after: 2, minutes: 20 };
export const USUAL_DAY: DayPlan = {
  start: '08:30',
  periods: 6,
  minutes: 45,
  breaks: [USUAL_BREAK],
};

export function fillDay({ start, periods, minutes, breaks }: DayPlan) {
  const slots: Slots = [];
  function add(label: string, kind: Slots[number]['kind'], length: number) {
    const from = slots.at(-1)?.end ?? start;
    slots.push({ label, kind, start: from, end: later(from, length) });
  }
  for (let number = 1; number <= periods; number++) {
    add(t('setup.timings.period', { number }), 'teaching', minutes);
    for (const pause of breaks.filter(({ after }) => after === number)) {
      add(t('setup.timings.kinds.break'), 'break', pause.minutes);
    }
  }
  return slots;
}

/** Ends the day with one more period, as long as the last. */
export function withPeriodAdded(slots: Slots): Slots {
  const periods = slots.filter(({ kind }) => kind === 'teaching');
  const last = periods.at(-1);
  const length = last
    ? minutesOf(last.end) - minutesOf(last.start)
    : USUAL_DAY.minutes;
  const start = slots.at(-1)?.end ?? USUAL_DAY.start;
  const label = t('setup.timings.period', { number: periods.length + 1 });
  return [
    ...slots,
    { label, kind: 'teaching', start, end: later(start, length) },
  ];
}

/** Puts a break before a slot, and moves the rest of the day to make room. */
export function withBreakBefore(slots: Slots, position: number): Slots {
  const { start } = slots[position];
  const moved = (clock: string) => later(clock, USUAL_BREAK.minutes);
  return [
    ...slots.slice(0, position),
    {
      label: t('setup.timings.kinds.break'),
      kind: 'break',
      start,
      end: moved(start),
    },
    ...slots.slice(position).map(slot => ({
      ...slot,
      start: moved(slot.start),
      end: moved(slot.end),
    })),
  ];
}
