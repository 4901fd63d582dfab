import {
  countBits,
  dayOf,
  DAYS,
  lowestBit,
  slotOf,
  timeAt,
} from '../search/bits';
import { periodsAlone, type Unit } from './units';

// Periods flow from a unit's week through one of its days to a slot, and on
// through that slot's day to the sink. These number the nodes.
const SINK = 0;
const FIRST_DAY = 1;
const FIRST_SLOT = FIRST_DAY + DAYS;
const FIRST_UNIT = FIRST_SLOT + timeAt(DAYS, 0);
const WHOLE_WEEK = DAYS;
const NODES_A_UNIT = DAYS + 1;

export const slotNode = (day: number, slot: number) =>
  FIRST_SLOT + timeAt(day, slot);
export const unitNode = (position: number, day = WHOLE_WEEK) =>
  FIRST_UNIT + position * NODES_A_UNIT + day;

const isSlotNode = (node: number) => node >= FIRST_SLOT && node < FIRST_UNIT;

function addSlots(nodes: number[], day: number, slots: number) {
  for (; slots !== 0; slots &= slots - 1)
    nodes.push(slotNode(day, lowestBit(slots)));
}

/** What there is to share out. An allotment uses it up. */
export interface Supply {
  /** How many lessons each time can hold. */
  places: Int16Array;
  /** Each day's slots that still have a place. */
  vacant: number[];
  /** How many more periods each day can hold. */
  dayRoom: number[];
}

/** Gives competing units as many of their periods as any timetable could: a maximum flow. */
export class Allotment {
  /** Periods left over, beyond those that a unit cannot place even alone. */
  shortfall = 0;
  /** Whether the slots and days that units must use are too many in themselves. */
  overbooked = false;
  private readonly held: number[];
  /** Nodes from which the sink cannot be reached. */
  private readonly cutOff = new Set<number>();

  constructor(
    readonly units: readonly Unit[],
    private readonly supply: Supply,
  ) {
    this.held = new Array(units.length * NODES_A_UNIT).fill(0);
    for (let i = 0; i < units.length; i++) this.placeTaken(i);
    const placed = units.map((_, i) => this.placeLeast(i));
    for (let i = 0; i < units.length; i++) {
      let left = periodsAlone(units[i]) - placed[i];
      while (
        left > 0 &&
        (this.placeDirectly(i) || this.placeByShifting(unitNode(i)))
      )
        left--;
      this.shortfall += Math.max(0, left);
    }
  }

  heldBy(position: number, day: number) {
    return this.held[position * NODES_A_UNIT + day];
  }

  /** Whether this unit is among those that the shortfall comes from. */
  isStuck(position: number) {
    return this.cutOff.has(unitNode(position));
  }

  /** Where one more period could flow from a node, or flow back. */
  successors(node: number): number[] {
    const { vacant, dayRoom } = this.supply;
    const next: number[] = [];
    if (node >= FIRST_UNIT) {
      const position = Math.floor((node - FIRST_UNIT) / NODES_A_UNIT);
      const day = (node - FIRST_UNIT) % NODES_A_UNIT;
      const { open, least, most } = this.units[position];
      if (day === WHOLE_WEEK) {
        for (let other = 0; other < DAYS; other++) {
          if (countBits(this.heldBy(position, other)) < most[other])
            next.push(unitNode(position, other));
        }
      } else {
        const held = this.heldBy(position, day);
        addSlots(next, day, open[day] & ~held);
        if (countBits(held) > least[day]) next.push(unitNode(position));
      }
    } else if (node >= FIRST_SLOT) {
      const day = dayOf(node - FIRST_SLOT);
      const bit = 1 << slotOf(node - FIRST_SLOT);
      if (vacant[day] & bit) next.push(FIRST_DAY + day);
      for (let i = 0; i < this.units.length; i++) {
        if (this.movable(i, day) & bit) next.push(unitNode(i, day));
      }
    } else if (node >= FIRST_DAY) {
      const day = node - FIRST_DAY;
      if (dayRoom[day] > 0) next.push(SINK);
      addSlots(
        next,
        day,
        this.units.reduce((slots, _, i) => slots | this.movable(i, day), 0),
      );
    } else {
      for (let day = 0; day < DAYS; day++) next.push(FIRST_DAY + day);
    }
    return next;
  }

  private movable(position: number, day: number) {
    return this.heldBy(position, day) & ~this.units[position].taken[day];
  }

  private hasRoomAt(time: number) {
    return this.supply.places[time] > 0 && this.supply.dayRoom[dayOf(time)] > 0;
  }

  private occupy(time: number, lessons = 1) {
    const { places, vacant, dayRoom } = this.supply;
    dayRoom[dayOf(time)] -= lessons;
    places[time] -= lessons;
    if (places[time] === 0) vacant[dayOf(time)] &= ~(1 << slotOf(time));
    else vacant[dayOf(time)] |= 1 << slotOf(time);
  }

  private placeTaken(position: number) {
    const { taken } = this.units[position];
    for (let day = 0; day < DAYS; day++) {
      this.held[position * NODES_A_UNIT + day] = taken[day];
      for (let slots = taken[day]; slots !== 0; slots &= slots - 1) {
        const time = timeAt(day, lowestBit(slots));
        if (this.hasRoomAt(time)) this.occupy(time);
        else this.overbooked = true;
      }
    }
  }

  /** Returns how many periods the unit's days must have between them. */
  private placeLeast(position: number) {
    const { least } = this.units[position];
    let placed = 0;
    for (let day = 0; day < DAYS; day++) {
      if (least[day] === 0) continue;
      placed += least[day];
      for (
        let held = countBits(this.heldBy(position, day));
        held < least[day];
        held++
      ) {
        if (!this.placeByShifting(unitNode(position, day)))
          this.overbooked = true;
      }
    }
    return placed;
  }

  /** Takes a vacant slot on the roomiest day, which leaves little to shift later. */
  private placeDirectly(position: number) {
    const { open, most } = this.units[position];
    const { vacant, dayRoom } = this.supply;
    const first = position * NODES_A_UNIT;
    let best = 0;
    let bestRoom = 0;
    for (let day = 0; day < DAYS; day++) {
      if (dayRoom[day] <= bestRoom) continue;
      const held = this.held[first + day];
      if (open[day] & vacant[day] & ~held && countBits(held) < most[day]) {
        best = day;
        bestRoom = dayRoom[day];
      }
    }
    if (bestRoom === 0) return false;
    const slot = lowestBit(
      open[best] & vacant[best] & ~this.held[first + best],
    );
    this.held[first + best] |= 1 << slot;
    this.occupy(timeAt(best, slot));
    return true;
  }

  /** Finds the shortest chain of units that can each move on and so free a slot. */
  private placeByShifting(start: number) {
    const cameFrom = new Map<number, number | undefined>([[start, undefined]]);
    const reached = [start];
    for (let i = 0; i < reached.length; i++) {
      for (const node of this.successors(reached[i])) {
        if (cameFrom.has(node) || this.cutOff.has(node)) continue;
        cameFrom.set(node, reached[i]);
        reached.push(node);
        if (isSlotNode(node) && this.hasRoomAt(node - FIRST_SLOT)) {
          this.shiftAlong(cameFrom, node);
          return true;
        }
      }
    }
    for (const node of reached) this.cutOff.add(node);
    return false;
  }

  private shiftAlong(cameFrom: Map<number, number | undefined>, end: number) {
    let node = end;
    for (
      let from = cameFrom.get(node);
      from !== undefined;
      from = cameFrom.get(node)
    ) {
      const slot = Math.min(node, from);
      const unitDay = Math.max(node, from);
      if (isSlotNode(slot) && unitDay >= FIRST_UNIT) {
        this.held[unitDay - FIRST_UNIT] ^= 1 << slotOf(slot - FIRST_SLOT);
        this.occupy(slot - FIRST_SLOT, slot === node ? 1 : -1);
      }
      node = from;
    }
  }
}
