import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { colours, radii, sizes, space, tones } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { FieldProps } from './Field';

export const inputBox = {
  minHeight: sizes.target,
  paddingLeft: space.sm,
  paddingRight: space.sm,
  borderWidth: 1,
  borderColor: colours.outline,
  borderRadius: radii.sm,
  backgroundColor: colours.card,
} as const;

// Below 16, Safari on a phone zooms in on the field.
export const inputText = { fontSize: 16, color: colours.text } as const;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  icon?: IconName;
  /** A button inside the box. */
  end?: ReactElement;
}

export const Input = ({ invalid, icon, end, ...input }: InputProps) => (
  <View style={styles.frame}>
    <TextInput
      // Enter puts a phone's keyboard away, but at a desk it must not lose the user's place.
      blurOnSubmit={Platform.select({ web: false })}
      {...input}
      aria-invalid={invalid}
      placeholderTextColor={colours.muted}
      style={[
        styles.input,
        input.multiline && styles.multiline,
        input.readOnly && styles.readOnly,
        icon && styles.afterIcon,
        end && styles.beforeEnd,
        invalid && styles.invalid,
      ]}
    />
    {icon && (
      <View style={styles.icon}>
        <Icon name={icon} />
      </View>
    )}
    {end && <View style={styles.end}>{end}</View>}
  </View>
);

interface OpenerProps extends Pick<FieldProps, 'label' | 'error'> {
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function Opener({
  label,
  error,
  text,
  placeholder,
  icon,
  disabled,
  onPress,
}: OpenerProps) {
  const { t } = useTranslation();
  const value = text || (placeholder ?? t('common.picker.choose'));
  return (
    <Tappable
      aria-label={t('common.picker.labelled', { label, value })}
      disabled={disabled}
      onPress={onPress}
      style={[styles.opener, error !== undefined && styles.invalid]}
    >
      <Text grow muted={!text} numberOfLines={2}>
        {value}
      </Text>
      <Icon name={icon} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: {
    ...inputBox,
    ...inputText,
    width: '100%',
    paddingVertical: space.xs,
  },
  multiline: { minHeight: 88, paddingVertical: space.sm, verticalAlign: 'top' },
  readOnly: { backgroundColor: colours.sunken },
  afterIcon: { paddingLeft: 38 },
  beforeEnd: { paddingRight: sizes.target },
  invalid: { borderColor: tones.danger.ink },
  icon: { position: 'absolute', left: space.sm, pointerEvents: 'none' },
  end: { position: 'absolute', right: 0 },
  opener: {
    ...inputBox,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
});
