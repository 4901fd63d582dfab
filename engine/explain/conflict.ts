import type { Time } from '@chalkweek/contract/school';
import type { Limit, TeacherCap } from './limits';
import type { Owner } from './pools';

export interface Count {
  needed: number;
  room: number;
}

export interface Shortage extends Count {
  of: 'periods' | 'doubles';
  /** Set when one day alone shows it. */
  weekday?: number;
}

type Fact =
  | { kind: 'noTeacher'; subjectId: string }
  | ({ kind: 'weekLoad'; owner: Owner } & Count)
  /** Requirements with no named teacher need more hours than their subjects' teachers have left. */
  | ({ kind: 'staffing'; owner: Owner; subjectIds: string[] } & Count)
  /** A block needs more teachers or rooms at once than it can choose from. */
  | ({ kind: 'blockSeats'; owner: Owner } & Count)
  | { kind: 'pinClosed'; time: Time }
  | ({ kind: 'pinsExceed'; weekday?: number } & Count)
  | { kind: 'pinsTouch'; weekday: number }
  | ({ kind: 'pinsCollide'; owner: Owner; time: Time } & Count)
  | ({
      kind: 'pinsOverwork';
      owner: Owner;
      cap: Exclude<TeacherCap, 'maxPeriodsPerWeek'>;
      weekday?: number;
    } & Count)
  /** One requirement does not fit, even alone. */
  | ({ kind: 'cramped' } & Shortage)
  /** An owner has more periods than its own week holds. */
  | ({ kind: 'overfull'; owner: Owner } & Count)
  /** Some of an owner's lessons are confined to too few slots. */
  | ({ kind: 'squeeze'; owner: Owner } & Shortage)
  /** So are lessons that clash in pairs, with no one owner. */
  | ({ kind: 'clique' } & Shortage)
  /** Classes with no free period outnumber their teachers who are free at one time. */
  | ({ kind: 'uncovered'; classIds: string[]; time: Time } & Count)
  /** Every arrangement was tried. */
  | { kind: 'tangle' };

/** A proof that these requirements alone have no timetable. */
export type Conflict = Fact & {
  requirementIds: string[];
  /** The settings that the proof rests on, where the prover knows them. */
  limits?: Limit[];
};

export const shortfallOf = (conflict: Conflict) =>
  'needed' in conflict ? conflict.needed - conflict.room : 1;

export const isAboutPins = ({ kind }: Conflict) => kind.startsWith('pin');
