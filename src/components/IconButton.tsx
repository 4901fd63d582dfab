import { Platform, StyleSheet, View } from 'react-native';
import { colours, radii, sizes, type Tone, tones } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  icon: IconName;
  /** Spoken, and a browser's tooltip. It should include `count`. */
  label: string;
  tone?: Tone;
  /** Without the tinted disc. */
  plain?: boolean;
  /** On a solid disc, as a screen's main action is. */
  filled?: boolean;
  count?: number;
}

/** react-native-web passes on no `title` prop. */
const tooltip = (label: string) =>
  Platform.OS === 'web' && {
    ref: (element: Element | null) => element?.setAttribute('title', label),
  };

export const IconButton = ({
  icon,
  label,
  plain,
  filled,
  tone = plain ? 'neutral' : 'primary',
  count = 0,
  style,
  ...rest
}: Props) => (
  <Tappable
    {...rest}
    {...(tooltip(label) as object)}
    aria-label={label}
    style={[
      styles.disc,
      !plain && { backgroundColor: tones[tone][filled ? 'ink' : 'tint'] },
      style,
    ]}
  >
    <Icon
      name={icon}
      size={22}
      colour={filled ? colours.onFill : tones[tone].ink}
    />
    {count > 0 && (
      <View style={styles.count}>
        <Text
          variant="small"
          centred
          colour={colours.onFill}
          allowFontScaling={false}
        >
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    )}
  </Tappable>
);

const styles = StyleSheet.create({
  disc: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 20,
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: tones.danger.ink,
  },
});
