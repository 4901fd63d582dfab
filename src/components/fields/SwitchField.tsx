import { Pressable, StyleSheet, Switch } from 'react-native';
import { colours, sizes } from '../../theme/tokens';
import { Row } from '../layout';
import { Text } from '../Text';
import { type ControlProps, Field } from './Field';

// A browser's switch has a second thumb colour, which React Native's types do not know.
const thumb = { thumbColor: colours.card, activeThumbColor: colours.card };
const track = { false: colours.outline, true: colours.primary };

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
        {...thumb}
        trackColor={track}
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
