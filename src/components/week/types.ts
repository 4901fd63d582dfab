import type { Slot, Time } from '@chalkweek/contract/school';
import type { Ref } from 'react';
import type { View } from 'react-native';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../Icon';
import type { TappableProps } from '../Tappable';

export interface WeekDay {
  weekday: number;
  /** Empty for a day that has no periods. */
  slots: readonly Slot[];
  /** Follows the day's name, as its date does. */
  note?: string;
  isToday?: boolean;
  /** Why there are no slots. By default, that timings are not set up. */
  emptyText?: string;
}

export interface WeekLesson {
  title: string;
  /** Stands for the title where there is little room. */
  code?: string;
  /** Such as the class and the room. Those left undefined are skipped. */
  details: readonly (string | undefined)[];
  colour: string;
  /** Crossed out: it does not take place as planned. */
  struck?: boolean;
}

export interface WeekCell {
  lessons: readonly WeekLesson[];
  /** Tints the cell and labels it. A substitution's tone is `warning`. */
  mark?: { tone: Tone; icon?: IconName; label?: string; untinted?: boolean };
  /** A line of its own under the lessons, such as "Covering for Ada Okafor". */
  note?: string;
  /** Spoken after the rest, in place of the mark's label. */
  hint?: string;
  unavailable?: boolean;
  locked?: boolean;
  outlined?: boolean;
  dimmed?: boolean;
  /** Makes the cell a control. */
  press?: TappableProps & { ref?: Ref<View> };
}

export type CellAt = (time: Time, slot: Slot) => WeekCell;
