import { DateTimeInput } from './DateTimeInput';
import { type ControlProps, Field } from './Field';

interface Props extends ControlProps<string> {
  min?: string;
  max?: string;
}

export interface DateTimeInputProps extends Props {
  mode: 'date' | 'time';
}

/** A day, as YYYY-MM-DD. */
export const DateField = (props: Props) => (
  <Field {...props}>
    <DateTimeInput {...props} mode="date" />
  </Field>
);

/** A time of day, as HH:mm. */
export const TimeField = (props: ControlProps<string>) => (
  <Field {...props}>
    <DateTimeInput {...props} mode="time" />
  </Field>
);
