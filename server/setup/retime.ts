import { groupBy } from '@chalkweek/contract/collections';
import type { School, Slot, Time } from '@chalkweek/contract/school';
import { t } from '@chalkweek/contract/words';
import { namesOf } from '@chalkweek/engine/names';
import { type Closable, indexSchool } from '@chalkweek/engine/schoolIndex';

/** For each slot of an edited template, where it stood before. */
export interface Origins {
  templateId: string;
  indexes: (number | undefined)[];
}

function templateOn(school: School, weekday: number) {
  const day = school.dayAssignments.find(own => own.weekday === weekday);
  return school.templates.find(({ id }) => id === day?.templateId);
}

const holdsLessons = ({ kind }: Slot) => kind !== 'break';

const rankOf = (slot: Slot, slots: Slot[]) =>
  slots.filter(({ kind }) => kind === slot.kind).indexOf(slot);

/** Pairs old slots with new: as the edit says, then by label, then by rank among their kind. */
function matchSlots(from: Slot[], to: Slot[], origins: Origins['indexes']) {
  const matches = new Map<number, Slot>();
  const unmatched = new Set(to);
  const likenesses = [
    (old: Slot, slot: Slot) => origins[slot.index] === old.index,
    (old: Slot, slot: Slot) =>
      old.kind === slot.kind && old.label === slot.label,
    (old: Slot, slot: Slot) =>
      // Assembly is not Clubs, though each is its day's first activity.
      old.kind === 'teaching' &&
      slot.kind === 'teaching' &&
      rankOf(old, from) === rankOf(slot, to),
  ];
  for (const isLike of likenesses) {
    for (const old of from.filter(({ index }) => !matches.has(index))) {
      const match = [...unmatched].find(slot => isLike(old, slot));
      if (!match) continue;
      matches.set(old.index, match);
      unmatched.delete(match);
    }
  }
  return matches;
}

function changedDays(before: School, after: School, origins?: Origins) {
  return new Map(
    before.dayAssignments.flatMap(({ weekday, templateId }) => {
      const old = templateOn(before, weekday);
      const next = templateOn(after, weekday);
      if (!old || old === next) return [];
      const isEdited =
        origins?.templateId === templateId && next?.id === templateId;
      const slots = next?.slots ?? [];
      const change = {
        from: old.slots.filter(holdsLessons),
        to: slots.filter(holdsLessons),
        matches: matchSlots(old.slots, slots, isEdited ? origins.indexes : []),
      };
      return [[weekday, change] as const];
    }),
  );
}

/**
 * Carries fixed slots and unavailable times over a change of timings, each to
 * the period that it meant. `lost` words those whose period is gone.
 */
export function retime(before: School, after: School, origins?: Origins) {
  const days = changedDays(before, after, origins);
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
  return { school, lost };
}
