import { StyleSheet, View } from 'react-native';
import { colours, radii, sizes, type Tone, tones } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  icon: IconName;
  /** Spoken, not shown. It should include `count`. */
  label: string;
  tone?: Tone;
  /** Without the tinted disc. */
  plain?: boolean;
  count?: number;
}

export const IconButton = ({
  icon,
  label,
  plain,
  tone = plain ? 'neutral' : 'primary',
  count = 0,
  style,
  ...rest
}: Props) => (
  <Tappable
    {...rest}
    aria-label={label}
    style={[
      styles.disc,
      !plain && { backgroundColor: tones[tone].tint },
      style,
    ]}
  >
    <Icon name={icon} size={22} colour={tones[tone].ink} />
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
