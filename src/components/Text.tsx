import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { stylesByToken } from '../theme/stylesByToken';
import { colours, type Tone, tones, typography } from '../theme/tokens';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  muted?: boolean;
  tone?: Tone;
  colour?: string;
  centred?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  muted,
  tone,
  colour,
  centred,
  grow,
  level,
  style,
  ...rest
}: Props) {
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        muted && styles.muted,
        tone && inks[tone],
        centred && styles.centred,
        grow && styles.grow,
        colour !== undefined && { color: colour },
        style,
      ]}
    />
  );
}

const inks = stylesByToken(tones, ({ ink }) => ({ color: ink }));

const styles = StyleSheet.create({
  ...typography,
  // A right-to-left name stays in line with its neighbours.
  text: { flexShrink: 1, minWidth: 0, textAlign: 'left', color: colours.text },
  muted: { color: colours.muted },
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
});
