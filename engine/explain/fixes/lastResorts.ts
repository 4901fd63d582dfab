import { unique } from '@chalkweek/contract/collections';
import { LIMITS } from '@chalkweek/contract/limits';
import type { Requirement, Slot, Template } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { timeKey, type SchoolIndex } from '../../schoolIndex';
import { inTurns, repeated, step, type Step } from './edits';

const MOST_ADDED_PERIODS = 2;
const LAST_MINUTE = 24 * 60 - 1;

const minutesOf = (clock: string) =>
  Date.parse(`1970-01-01T${clock}Z`) / 60_000;
const clockOf = (minutes: number) =>
  new Date(minutes * 60_000).toISOString().slice(11, 16);

function addedPeriods(template: Template): Step[] {
  const model = template.slots.find(slot => slot.kind === 'teaching');
  if (!model) return [];
  const length = minutesOf(model.end) - minutesOf(model.start);
  const endOf = (slots: Slot[]) => minutesOf(slots[slots.length - 1].end);
  const after = (slots: Slot[]): Slot => ({
    index: slots.length,
    label: t('causes.fix.addedPeriod', {
      number: slots.length - template.slots.length + 1,
    }),
    start: clockOf(endOf(slots)),
    end: clockOf(endOf(slots) + length),
    kind: 'teaching',
  });
  return repeated(
    step('templates', [template], ({ slots }) => ({
      slots: [...slots, after(slots)],
    })),
    Math.min(
      MOST_ADDED_PERIODS,
      LIMITS.slotsPerDay - template.slots.length,
      Math.floor((LAST_MINUTE - endOf(template.slots)) / length),
    ),
  );
}

/** Adds periods to the ends of days, the shortest days first. */
export const longerDays = ({ school, week }: SchoolIndex): Step[] =>
  inTurns(
    school.templates
      .filter(template => week.some(day => day.slots === template.slots))
      .sort((a, b) => a.slots.length - b.slots.length)
      .map(addedPeriods),
  );

const oneFewer = ({ periodsPerWeek, doublesPerWeek }: Requirement) => ({
  periodsPerWeek: periodsPerWeek - 1,
  doublesPerWeek:
    doublesPerWeek &&
    Math.min(doublesPerWeek, Math.floor((periodsPerWeek - 1) / 2)),
});

/** Cuts periods evenly, from the longest requirements first. Each keeps its fixed ones, and at least one. */
export const cuts = (index: SchoolIndex, rows: Requirement[]): Step[] =>
  inTurns(
    unique(rows.map(index.blockOf))
      .sort((a, b) => b[0].periodsPerWeek - a[0].periodsPerWeek)
      .map(members => {
        const fixed = new Set(
          members.flatMap(member => member.fixedSlots ?? []).map(timeKey),
        );
        return repeated(
          step('requirements', members, oneFewer),
          members[0].periodsPerWeek - Math.max(1, fixed.size),
        );
      }),
  );
