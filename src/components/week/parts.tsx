import { unique } from '@chalkweek/contract/collections';
import type { Slot } from '@chalkweek/contract/school';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours, radii, surfaces, tones } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { WeekCell } from './types';
import { spokenCell } from './wording';

interface FrameProps {
  dayName: string;
  slot: Slot;
  cell: WeekCell;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A period's ground, which shows its state. */
export function CellFrame({
  dayName,
  slot,
  cell,
  style,
  children,
}: FrameProps) {
  const tone = cell.mark && tones[cell.mark.tone];
  const ink = tone?.ink ?? colours.primary;
  const look = [
    styles.frame,
    style,
    cell.lessons.length === 0 && styles.empty,
    (cell.unavailable || cell.dimmed) && styles.closed,
    tone &&
      !cell.mark?.untinted && {
        backgroundColor: tone.wash,
        borderColor: tone.tint,
      },
    cell.outlined && [
      styles.outlined,
      { borderColor: ink, boxShadow: `0 0 0 1px ${ink}` },
    ],
  ];
  return cell.press ? (
    <Tappable
      aria-label={spokenCell(dayName, slot, cell)}
      {...cell.press}
      style={look}
    >
      {children}
    </Tappable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={spokenCell(dayName, slot, cell)}
      style={look}
    >
      {children}
    </View>
  );
}

/** A bar in the colour of each subject. */
export const Accent = ({
  lessons,
  dimmed,
}: Pick<WeekCell, 'lessons' | 'dimmed'>) => (
  <View style={[styles.accent, dimmed && styles.faint]}>
    {unique(lessons.map(({ colour }) => colour)).map((backgroundColor, nth) => (
      <View key={nth} style={[styles.stripe, { backgroundColor }]} />
    ))}
  </View>
);

export const Flags = ({ mark, locked }: Pick<WeekCell, 'mark' | 'locked'>) =>
  mark || locked ? (
    <View style={styles.flags}>
      {locked && <Icon name="lock" size={14} />}
      {mark?.icon && (
        <Icon name={mark.icon} size={14} colour={tones[mark.tone].ink} />
      )}
      {mark?.label ? (
        <Text variant="small" tone={mark.tone} numberOfLines={1}>
          {mark.label}
        </Text>
      ) : null}
    </View>
  ) : null;

const styles = StyleSheet.create({
  frame: { ...surfaces.card, pointerEvents: 'box-only' },
  empty: { backgroundColor: colours.page, borderStyle: 'dashed' },
  closed: { backgroundColor: colours.sunken, borderColor: colours.sunken },
  outlined: { borderStyle: 'solid' },
  accent: {
    alignSelf: 'stretch',
    width: 4,
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  faint: { opacity: 0.3 },
  stripe: { flex: 1 },
  flags: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
  },
});
