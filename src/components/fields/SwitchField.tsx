import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { colours, sizes } from '../../theme/tokens';
import { Row } from '../layout';
import { Text } from '../Text';
import { type ControlProps, Field } from './Field';

/** Except on iOS the thumb overhangs its track, where a white one would vanish. */
const paint = (isOn?: boolean | null) =>
  Platform.OS === 'ios'
    ? { trackColor: { false: colours.outline, true: colours.primary } }
    : {
        trackColor: { false: colours.border, true: colours.tint },
        thumbColor: isOn ? colours.primary : colours.outline,
        // Only a browser's switch has this.
        activeThumbColor: colours.primary,
      };

export const SwitchField = ({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
}: ControlProps<boolean>) => (
  <Field hideLabel label={label} error={error}>
    <Row>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="caption" muted>
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch
        {...paint(value)}
        aria-label={label}
        disabled={disabled}
        value={value ?? false}
        onValueChange={onChange}
      />
    </Row>
  </Field>
);

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
