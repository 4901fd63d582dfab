import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme/tokens';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A browser then draws a real link. */
  href?: string;
}

/** react-native-web presses only buttons on Space, though users expect it of any choice. */
const pressOnSpace = ({ role = 'button', disabled, onPress }: TappableProps) =>
  Platform.OS === 'web' &&
  !disabled &&
  role !== 'button' &&
  role !== 'link' && {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key === ' ') {
        event.preventDefault();
        onPress?.(event);
      }
    },
  };

/** The base of every control: large enough for a thumb, and it shows hover, press and disabled. */
export const Tappable = ({ style, ...rest }: TappableProps) => (
  <Pressable
    role="button"
    {...(pressOnSpace(rest) as object)}
    {...rest}
    style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
      styles.target,
      style,
      hovered && styles.hovered,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  hovered: { filter: 'brightness(0.965)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
