import { tones } from '../../theme/tokens';
import type { DateTimeInputProps } from './DateField';
import { inputBox, inputText } from './Input';

/** The browser's own control. It gives '' while it is empty or half typed. */
export const DateTimeInput = ({
  mode,
  label,
  error,
  value,
  onChange,
  min,
  max,
  disabled,
}: DateTimeInputProps) => (
  <input
    type={mode}
    aria-label={label}
    aria-invalid={Boolean(error)}
    value={value ?? ''}
    min={min}
    // With no limit, the year takes six digits.
    max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
    disabled={disabled}
    onChange={event => onChange(event.target.value)}
    style={error ? invalid : box}
  />
);

const box = {
  ...inputBox,
  ...inputText,
  boxSizing: 'border-box',
  width: '100%',
  minWidth: 0,
  borderStyle: 'solid',
  fontFamily: 'inherit',
} as const;
const invalid = { ...box, borderColor: tones.danger.ink };
