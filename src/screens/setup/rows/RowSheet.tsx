import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitContext } from '../../../components/fields/Field';
import { FormSheet } from '../../../components/overlays/FormSheet';

interface Props extends ComponentProps<typeof FormSheet> {
  /** Counts the rows added so far. Each starts the fields afresh, with the focus on the first. */
  added: number;
  onAddNext?: () => void;
}

/** While adding, Enter saves and starts the next row, so that a list can be typed straight in. */
export function RowSheet({ added, onAddNext, children, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheet}
      otherSubmit={
        onAddNext && { label: t('setup.saveAndNext'), onPress: onAddNext }
      }
    >
      <SubmitContext key={added} value={onAddNext ?? sheet.form.submit}>
        {children}
      </SubmitContext>
    </FormSheet>
  );
}
