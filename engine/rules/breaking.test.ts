import { expect, test } from 'vitest';
import { applyChanges } from '../changes';
import { indexSchool, sameTime, timeKey } from '../schoolIndex';
import { scopeOf } from '../scope';
import { at, timesOf } from '../test/builders';
import { plantedTimetable } from '../test/plantedSchool';
import { seededRandom } from '../test/random';
import { findViolations, scoreLessons, validate } from '../validate';
import { timeOf, type RuleName } from './violation';

const SEEDS = [...Array(10).keys()];

/** A valid timetable, with ways to pick a random lesson of it and to spoil it. */
function workbench(seed: number) {
  const { school, lessons } = plantedTimetable(seed, 6);
  const index = indexSchool(school);
  const all = seededRandom(seed)
    .shuffled(lessons)
    .map(lesson => ({
      ...lesson,
      lesson,
      row: index.requirements.get(lesson.requirementId)!,
    }));
  type Picked = (typeof all)[number];
  const pick = (fits: (one: Picked) => unknown = ({ row }) => !row.blockId) =>
    all.find(fits)!;
  const edit = ({ lesson }: Picked, fields: object) =>
    validate(
      school,
      lessons.map(one => (one === lesson ? { ...one, ...fields } : one)),
    );
  const change = (
    table: 'teachers' | 'classes' | 'rooms' | 'requirements',
    one: Picked,
    set: Record<string, unknown>,
  ) => {
    const id = {
      teachers: one.teacherId,
      classes: one.row.classId,
      rooms: one.roomId!,
      requirements: one.row.id,
    }[table];
    return validate(applyChanges(school, [{ table, id, set }]), lessons);
  };
  const partnerOf = (one: Picked, shares: (other: Picked) => unknown) =>
    all.find(
      other =>
        !sameTime(other, one) && shares(other) && shares(other) === shares(one),
    );
  return {
    pick,
    edit,
    change,
    close: (table: Parameters<typeof change>[0], one = pick()) =>
      change(table, one, { unavailable: [timeOf(one)] }),
    stack(shares: (one: Picked) => unknown) {
      const moved = pick(one => partnerOf(one, shares));
      return edit(moved, timeOf(partnerOf(moved, shares)!));
    },
    double: pick(({ row }) => row.doublesPerWeek),
    spread: pick(({ row }) => !row.allowDouble && row.periodsPerWeek > 1),
    colleagueOf: (one: Picked) =>
      pick(other => other.teacherId !== one.teacherId).teacherId,
  };
}

const BREAKERS: Record<
  RuleName,
  (bench: ReturnType<typeof workbench>) => ReturnType<typeof validate>
> = {
  'teacher-clash': ({ stack }) => stack(one => one.teacherId),
  'class-clash': ({ stack }) => stack(({ row }) => !row.blockId && row.classId),
  'room-clash': ({ stack }) => stack(one => one.roomId),
  'teacher-unavailable': ({ close }) => close('teachers'),
  'class-unavailable': ({ close }) => close('classes'),
  'room-unavailable': ({ close, double }) => close('rooms', double),
  'requirement-unavailable': ({ close }) => close('requirements'),
  'slot-kind': ({ edit, pick }) => edit(pick(), at(2, 2)),
  'periods-per-week': ({ change, spread }) =>
    change('requirements', spread, { periodsPerWeek: 1 }),
  'max-per-day': ({ change, double }) =>
    change('requirements', double, { maxPerDay: 1 }),
  'fixed-slot': ({ edit, pick }) =>
    edit(
      pick(({ row }) => row.fixedSlots),
      at(2, 0),
    ),
  'double-not-allowed': ({ change, double }) =>
    change('requirements', double, { allowDouble: false }),
  'doubles-missing': ({ change, spread }) =>
    change('requirements', spread, { doublesPerWeek: 1 }),
  'wrong-teacher': ({ change, spread, colleagueOf }) =>
    change('requirements', spread, { teacherId: colleagueOf(spread) }),
  'one-teacher': ({ edit, spread, colleagueOf }) =>
    edit(spread, { teacherId: colleagueOf(spread) }),
  'wrong-room': ({ edit, double }) => edit(double, { roomId: 'gym 1' }),
  'block-apart': ({ edit, pick }) =>
    edit(
      pick(({ row }) => row.blockId),
      at(1, 0),
    ),
  'teacher-week-load': ({ change, spread }) =>
    change('teachers', spread, { maxPeriodsPerWeek: 1 }),
  'teacher-day-load': ({ change, double }) =>
    change('teachers', double, { maxPeriodsPerDay: 1 }),
  'teacher-days': ({ change, spread }) =>
    change('teachers', spread, { maxDaysPerWeek: 1 }),
  'teacher-consecutive': ({ change, double }) =>
    change('teachers', double, { maxConsecutive: 1 }),
  'unknown-requirement': ({ edit, pick }) =>
    edit(pick(), { requirementId: 'gone' }),
  'unknown-teacher': ({ edit, pick }) => edit(pick(), { teacherId: 'gone' }),
  'unknown-room': ({ edit, pick }) => edit(pick(), { roomId: 'gone' }),
};

test.each(SEEDS)(
  'breaking any one rule in valid timetable %i is caught',
  seed => {
    const bench = workbench(seed);
    expect(bench.edit(bench.pick(), {}).violations).toEqual([]);
    for (const [rule, spoil] of Object.entries(BREAKERS)) {
      expect(spoil(bench).violations.map(found => found.rule)).toContain(rule);
    }
  },
);

test.each(SEEDS)(
  'a move in timetable %i breaks and costs the same in its scope as in the whole',
  seed => {
    const { school, lessons } = plantedTimetable(seed, 6);
    const index = indexSchool(school);
    const { pick } = seededRandom(seed);
    for (let move = 0; move < 20; move++) {
      const before = pick(lessons);
      const after = { ...before, ...pick(timesOf(school)) };
      const edited = lessons.map(lesson =>
        lesson === before ? after : lesson,
      );
      const outcome = (scope?: ReturnType<typeof scopeOf>) => ({
        broken: findViolations(index, edited, scope)
          .map(found => found.key)
          .sort(),
        cost:
          scoreLessons(index, edited, scope).penalty -
          scoreLessons(index, lessons, scope).penalty,
      });
      expect(
        outcome(scopeOf(index, [before, after])),
        `to ${timeKey(after)}`,
      ).toEqual(outcome());
    }
  },
);
