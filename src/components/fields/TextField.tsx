import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { type ControlProps, Field, SubmitContext } from './Field';
import { Input, type InputProps } from './Input';

type Typing = Omit<InputProps, 'value' | 'onChange'>;
type Props = ControlProps<string, string | undefined> & Typing;

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  optional,
  grow,
  value,
  onChange,
  disabled,
  ...input
}: Props) {
  const submit = use(SubmitContext);
  return (
    <Field {...{ label, hideLabel, hint, error, optional, grow }}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        readOnly={disabled}
        value={value ?? ''}
        onChangeText={text => onChange(optional && !text ? undefined : text)}
        onSubmitEditing={input.multiline ? undefined : submit}
        {...input}
      />
    </Field>
  );
}

export const EmailField = (props: Props) => (
  <TextField
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export function PasswordField(props: Props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      end={
        <IconButton
          plain
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

/** Text that is no number gives NaN, for the schema to refuse. */
const toNumber = (text: string) => (text.trim() ? Number(text) : undefined);

export function NumberField({
  value,
  onChange,
  ...field
}: ControlProps<number, number | undefined> & Typing) {
  const [typed, setTyped] = useState('');
  const isAsTyped = Object.is(toNumber(typed), value ?? undefined);
  return (
    <TextField
      inputMode="numeric"
      {...field}
      value={isAsTyped ? typed : value?.toString()}
      onChange={(text = '') => {
        setTyped(text);
        onChange(toNumber(text));
      }}
    />
  );
}
