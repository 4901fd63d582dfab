import { createContext, type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  /** Speaks the label without showing it, as in a table with a heading row. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Marks the field, and makes an empty one `undefined`. */
  optional?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export interface ControlProps<Value, Changed = Value> extends FieldProps {
  value: Value | null | undefined;
  // As a method it also accepts the setter of a required value, whose schema reports an emptied field.
  onChange(value: Changed): void;
  disabled?: boolean;
}

/** What Enter does in a text field. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
/** Opens whatever the field is folded inside. */
export const RevealContext = createContext(() => {});

/** The label above a control, and the error or hint below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  optional,
  grow,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const reveal = use(RevealContext);
  useEffect(() => {
    if (error) {
      reveal();
    }
  }, [error, reveal]);

  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Row justify="space-between">
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="caption" muted>
              {t('common.form.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" muted>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
