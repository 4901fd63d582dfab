import { unique } from '@chalkweek/contract/collections';
import type { Slot } from '@chalkweek/contract/school';
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { stylesByToken } from '../../theme/stylesByToken';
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
  const { mark } = cell;
  const { ink } = tones[mark?.tone ?? 'primary'];
  const look = [
    styles.frame,
    style,
    cell.lessons.length === 0 && styles.empty,
    (cell.unavailable || cell.dimmed) && styles.closed,
    mark && !mark.untinted && washes[mark.tone],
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

type AccentProps = Pick<WeekCell, 'lessons' | 'dimmed'>;

const coloursOf = ({ lessons }: AccentProps) =>
  unique(lessons.map(({ colour }) => colour));

/** A bar in the colour of each subject. */
export const Accent = memo(
  (props: AccentProps) => (
    <View style={[styles.accent, props.dimmed && styles.faint]}>
      {coloursOf(props).map((backgroundColor, nth) => (
        <Stripe key={nth} backgroundColor={backgroundColor} />
      ))}
    </View>
  ),
  (a, b) =>
    a.dimmed === b.dimmed && coloursOf(a).join() === coloursOf(b).join(),
);

const Stripe = memo((fill: { backgroundColor: string }) => (
  <View style={[styles.stripe, fill]} />
));

export const Flags = memo(
  ({
    tone = 'neutral',
    icon,
    label,
    locked,
  }: Partial<WeekCell['mark']> & Pick<WeekCell, 'locked'>) =>
    icon || label || locked ? (
      <View style={styles.flags}>
        {locked && <Icon name="lock" size={14} />}
        {icon && <Icon name={icon} size={14} colour={tones[tone].ink} />}
        {label ? (
          <Text variant="small" tone={tone} numberOfLines={1}>
            {label}
          </Text>
        ) : null}
      </View>
    ) : null,
);

const washes = stylesByToken(tones, ({ wash, tint }) => ({
  backgroundColor: wash,
  borderColor: tint,
}));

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
