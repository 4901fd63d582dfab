import type { Layout } from './board';

/** A valid timetable. */
export interface Scored {
  layout: Layout;
  penalty: number;
}

export interface Offer extends Scored {
  temperature: number;
}

/** The other searches of the same school, on other threads. */
export interface Peers {
  send(offer: Offer): void;
  /** What they have sent since the last call. */
  receive(): Offer[];
}

export const lowestOf = (timetables: Scored[]): Scored =>
  timetables.reduce((a, b) => (b.penalty < a.penalty ? b : a));
