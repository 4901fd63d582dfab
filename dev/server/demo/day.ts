import type { Slot, Template } from '@chalkweek/contract/school';
import moment from 'moment-timezone';

export type Part = [label: string, minutes: number, kind?: Slot['kind']];

/** A template whose slots follow on from `opens`. */
export function day(
  id: string,
  name: string,
  opens: string,
  parts: Part[],
): Template {
  const clock = moment.utc(opens, 'HH:mm');
  const slots = parts.map(([label, minutes, kind = 'teaching'], index) => ({
    index,
    label,
    start: clock.format('HH:mm'),
    end: clock.add(minutes, 'minutes').format('HH:mm'),
    kind,
  }));
  return { id, name, slots };
}

export const periods = (minutes: number, ...numbers: number[]) =>
  numbers.map((number): Part => [`P${number}`, minutes]);

export const timeOf = (weekday: number, template: Template, label: string) => ({
  weekday,
  slotIndex: template.slots.findIndex(slot => slot.label === label),
});
