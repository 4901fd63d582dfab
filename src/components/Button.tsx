import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, radii, space, type Tone, tones } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  /** Filled, tinted, or words alone. */
  variant?: 'primary' | 'secondary' | 'text';
  tone?: Tone;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  tone = 'primary',
  busy,
  onPress,
  style,
  ...rest
}: Props) {
  const { ink, tint } = tones[tone];
  const fills = { primary: ink, secondary: tint, text: undefined };
  const colour = variant === 'primary' ? colours.onFill : ink;
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        variant === 'text' && styles.text,
        { backgroundColor: fills[variant] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colour} />
      ) : (
        icon && <Icon name={icon} colour={colour} />
      )}
      <Text variant="strong" centred colour={colour}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.md,
  },
  text: { paddingHorizontal: space.sm },
});
