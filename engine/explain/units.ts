import type { Requirement } from '@chalkweek/contract/school';
import type { SchoolIndex } from '../schoolIndex';
import { countBits, DAYS, weekOf, type Week } from '../search/bits';
import { mostInRuns, totalOfLargest, unionOf } from './masks';
import { poolFinder, possibleTeachers, slotsOfKind, type Pool } from './pools';

/** A requirement, or a block of them, with bounds that every valid timetable keeps. */
export interface Unit {
  members: Requirement[];
  periods: number;
  doubles: number;
  allowDouble: boolean;
  /** Each lesson takes one row from each of these. A block may list a pool twice. */
  needs: Pool[];
  daysPerWeek: number;
  /** The slots that it may use, and those that it must. */
  open: Week;
  taken: Week;
  /** Where one of its doubles may start. */
  starts: Week;
  /** Its fewest and most periods on each day. */
  least: number[];
  most: number[];
}

export const doublesOn = ({ starts, most }: Unit, day: number) =>
  Math.min(most[day] >> 1, mostInRuns(starts[day], 1));

/** How many of its periods would fit if it had the school to itself. */
export const periodsAlone = (unit: Unit) =>
  Math.min(unit.periods, totalOfLargest(unit.most, unit.daysPerWeek));

export const doublesAlone = (unit: Unit) =>
  unit.doubles &&
  Math.min(
    unit.doubles,
    totalOfLargest(
      unit.most.map((_, day) => doublesOn(unit, day)),
      unit.daysPerWeek,
    ),
  );

export const requirementIdsOf = (units: readonly Unit[]) =>
  [...new Set(units)].flatMap(unit => unit.members.map(member => member.id));

function boundDay(unit: Unit, day: number, slots: number) {
  let open = slots;
  let starts = unit.doubles > 0 ? slots & (slots >> 1) : 0;
  let most = unit.members[0].maxPerDay;
  for (let i = 0; i < unit.needs.length; i++) {
    const pool = unit.needs[i];
    open &= pool.open[day];
    starts &= pool.starts[day];
    most = Math.min(most, pool.periodsPerDay[day]);
  }
  if (unit.doubles > 0) {
    const singles = Math.max(0, unit.periods - 2 * unit.doubles);
    if (singles === 0) open &= starts | (starts << 1);
    most = Math.min(
      most,
      singles + 2 * Math.min(most >> 1, mostInRuns(starts, 1)),
    );
  }
  const mayTouch = unit.allowDouble || most === 1;
  most = Math.min(most, mayTouch ? countBits(open) : mostInRuns(open, 1));
  unit.open[day] |= open;
  unit.starts[day] = starts;
  unit.most[day] = Math.max(most, unit.least[day]);
}

export function unitsOf(index: SchoolIndex): Unit[] {
  const teaching = slotsOfKind(index, 'teaching');
  const usable = unionOf([teaching, slotsOfKind(index, 'activity')]);
  const findPool = poolFinder(index, usable);

  function needsOf(members: Requirement[]) {
    const needs: Pool[] = [];
    const classIds = new Set<string>();
    for (const member of members) {
      const teacherIds = possibleTeachers(index, member);
      if (teacherIds.length > 0) needs.push(findPool('teachers', teacherIds));
      if (member.roomIds?.length) needs.push(findPool('rooms', member.roomIds));
      index.classIdsOf(member).forEach(id => classIds.add(id));
    }
    classIds.forEach(id => needs.push(findPool('classes', [id])));
    return needs;
  }

  function unitOf(members: Requirement[]): Unit {
    const {
      periodsPerWeek,
      doublesPerWeek = 0,
      allowDouble = false,
    } = members[0];
    const needs = needsOf(members);
    const taken = weekOf(members.flatMap(member => member.fixedSlots ?? []));
    const closed = weekOf(members.flatMap(member => member.unavailable ?? []));
    // A fixed slot counts as open even when it is not, so that the fault is reported only once.
    const unit = {
      members,
      periods: periodsPerWeek,
      doubles: doublesPerWeek,
      allowDouble,
      needs,
      daysPerWeek: needs.reduce(
        (days, pool) => Math.min(days, pool.daysPerWeek),
        DAYS,
      ),
      open: taken.slice(),
      taken,
      starts: weekOf(),
      least: taken.map(countBits),
      most: taken.map(countBits),
    };
    for (let day = 0; day < DAYS; day++) {
      const slots = (teaching[day] | taken[day]) & ~closed[day];
      if (slots !== 0) boundDay(unit, day, slots);
    }
    return unit;
  }

  return index.school.requirements
    .filter(requirement => index.blockOf(requirement)[0] === requirement)
    .map(first => unitOf(index.blockOf(first)));
}
