import { groupBy } from '@chalkweek/contract/collections';
import type { School, Slot, Time } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import { type Closable, indexSchool } from '@chalkweek/engine/schoolIndex';
import { matchSlots, type Origins } from './matchSlots';
import { shiftsOn } from './shifts';

interface TemplateEdit {
  templateId: string;
  origins: Origins;
}

function templateOn(school: School, weekday: number) {
  const day = school.dayAssignments.find(own => own.weekday === weekday);
  return school.templates.find(({ id }) => id === day?.templateId);
}

const holdsLessons = ({ kind }: Slot) => kind !== 'break';

function changedDays(before: School, after: School, edit?: TemplateEdit) {
  return new Map(
    before.dayAssignments.flatMap(({ weekday, templateId }) => {
      const old = templateOn(before, weekday);
      const next = templateOn(after, weekday);
      if (!old || old === next) return [];
      const isEdited =
        edit?.templateId === templateId && next?.id === templateId;
      const slots = next?.slots ?? [];
      const change = {
        old: old.slots,
        from: old.slots.filter(holdsLessons),
        to: slots.filter(holdsLessons),
        matches: matchSlots(old.slots, slots, isEdited ? edit.origins : []),
      };
      return [[weekday, change] as const];
    }),
  );
}

/**
 * Carries fixed slots and unavailable times over a change of timings, each to
 * the period that it meant. `lost` words those whose period is gone,
 * and `shifts` say what the change does to lessons.
 */
export function retime(before: School, after: School, edit?: TemplateEdit) {
  const days = changedDays(before, after, edit);
  const names = namesOf(indexSchool(before));
  const lost: string[] = [];

  const carry = (times: Time[], kind: 'fixed' | 'unavailable', name: string) =>
    [...groupBy(times, time => time.weekday)].flatMap(([weekday, own]) => {
      const day = days.get(weekday);
      if (!day) return own;
      const at = ({ index }: Slot) => ({ weekday, slotIndex: index });
      const marked = day.from.filter(({ index }) =>
        own.some(time => time.slotIndex === index),
      );
      const isDayOff =
        kind === 'unavailable' &&
        marked.length > 1 &&
        marked.length === day.from.length;
      if (isDayOff && day.to.length > 0) return day.to.map(at);
      return marked.flatMap(slot => {
        const match = day.matches.get(slot.index);
        if (match && holdsLessons(match)) return at(match);
        lost.push(
          t(`setup.timings.lost.${kind}`, { name, time: names.slot(at(slot)) }),
        );
        return [];
      });
    });

  const withClosures = <Row extends Closable>(row: Row, name: string) =>
    row.unavailable
      ? { ...row, unavailable: carry(row.unavailable, 'unavailable', name) }
      : row;

  const school: School = {
    ...after,
    requirements: after.requirements.map(row => {
      const name = names.requirement(row.id);
      const fixedSlots = row.fixedSlots && carry(row.fixedSlots, 'fixed', name);
      return withClosures(fixedSlots ? { ...row, fixedSlots } : row, name);
    }),
    teachers: after.teachers.map(row => withClosures(row, row.name)),
    classes: after.classes.map(row => withClosures(row, row.name)),
    rooms: after.rooms.map(row => withClosures(row, row.name)),
  };
  const shifts = [...days].flatMap(([weekday, { old, matches }]) =>
    shiftsOn({ weekday, slots: old }, matches),
  );
  return { school, lost, shifts };
}
