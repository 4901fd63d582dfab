import { ScrollView, StyleSheet, View } from 'react-native';
import { colours, radii, space, surfaces } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a picker, which is searched too. */
  detail?: string;
  /** An accent in a picker, such as a subject's. */
  colour?: string;
}

interface ChoiceProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

interface ChipProps extends TappableProps {
  label: string;
  icon?: IconName;
  /** Makes the chip a toggle. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps) {
  const colour = selected ? colours.onFill : colours.text;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={[styles.chip, selected && styles.selectedChip, style]}
    >
      {icon && <Icon name={icon} size={18} colour={colour} />}
      <Text variant="label" colour={colour} numberOfLines={1}>
        {label}
      </Text>
    </Tappable>
  );
}

/** One choice from a row of chips that scrolls sideways. */
export const Chips = <const Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.chipWindow}
    contentContainerStyle={styles.chips}
  >
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        label={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

/** One choice from two to four. */
export const Segmented = <const Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) => (
  <View role="radiogroup" aria-label={label} style={styles.segments}>
    {options.map(option => {
      const selected = option.value === value;
      return (
        <Tappable
          key={option.value}
          role="radio"
          aria-checked={selected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, selected && styles.selectedSegment]}
        >
          <Text
            variant="label"
            centred
            muted
            tone={selected ? 'primary' : undefined}
          >
            {option.label}
          </Text>
        </Tappable>
      );
    })}
  </View>
);

/** Room for the focus ring, which a scrolling row would cut off. */
const RING = 4;

const styles = StyleSheet.create({
  chip: {
    ...surfaces.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: 280,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
  },
  selectedChip: {
    backgroundColor: colours.primary,
    borderColor: colours.primary,
  },
  chipWindow: { flexGrow: 0, flexShrink: 0, margin: -RING },
  chips: { gap: space.xs, padding: RING },
  segments: {
    ...surfaces.card,
    flexDirection: 'row',
    maxWidth: 520,
    backgroundColor: colours.sunken,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    margin: -1,
    paddingHorizontal: space.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: {
    backgroundColor: colours.card,
    borderColor: colours.primary,
  },
});
