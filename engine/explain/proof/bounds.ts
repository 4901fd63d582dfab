import type { Unit } from '../units';

type Field = 'open' | 'taken' | 'starts' | 'least' | 'most';

/** Tightens units' bounds in place, and can take the changes back. */
export class Bounds {
  /** The units changed since this was last emptied. */
  readonly changed = new Set<Unit>();
  private readonly trail: { days: number[]; day: number; before: number }[] =
    [];

  get mark() {
    return this.trail.length;
  }

  undoTo(mark: number) {
    for (const { days, day, before } of this.trail.splice(mark).reverse())
      days[day] = before;
    this.changed.clear();
  }

  keepOpen(unit: Unit, day: number, slots: number) {
    this.set(unit, 'open', day, unit.open[day] & slots);
  }

  keepStarts(unit: Unit, day: number, slots: number) {
    this.set(unit, 'starts', day, unit.starts[day] & slots);
  }

  take(unit: Unit, day: number, slots: number) {
    this.set(unit, 'taken', day, unit.taken[day] | slots);
  }

  atLeast(unit: Unit, day: number, periods: number) {
    if (periods > unit.least[day]) this.set(unit, 'least', day, periods);
  }

  atMost(unit: Unit, day: number, periods: number) {
    if (periods < unit.most[day]) this.set(unit, 'most', day, periods);
  }

  private set(unit: Unit, field: Field, day: number, value: number) {
    const days = unit[field];
    if (days[day] === value) return;
    this.trail.push({ days, day, before: days[day] });
    days[day] = value;
    this.changed.add(unit);
  }
}
