import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FormStatus } from '../../hooks/useApiForm';
import { useIsWide } from '../../hooks/useIsWide';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SubmitContext } from '../fields/Field';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import { confirm } from './confirm';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends Omit<SheetProps, 'footer'> {
  form: FormStatus;
  submitLabel?: string;
  /** A second way to submit, beside the main button. */
  otherSubmit?: { label: string; onPress: () => void };
  onDelete?: () => void;
}

/** A form in a sheet. It shows why a save failed, and asks before it drops what was typed. */
export function FormSheet({
  form,
  submitLabel,
  otherSubmit,
  onDelete,
  onClose,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const hasRoomToCancel = useIsWide() || !otherSubmit;

  async function close() {
    const mayClose =
      !form.isDirty ||
      (await confirm({
        title: t('common.form.discardTitle'),
        message: t('common.form.discardMessage'),
        action: t('common.form.discard'),
        cancel: t('common.form.keepEditing'),
        destructive: true,
      }));
    if (mayClose) {
      onClose();
    }
  }

  const footer = (
    <>
      {form.problem ? <Banner tone="danger" message={form.problem} /> : null}
      <Row wrap justify="flex-end">
        {onDelete && (
          <IconButton
            tone="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={onDelete}
            style={styles.apart}
          />
        )}
        {hasRoomToCancel && (
          <Button
            variant="secondary"
            tone="neutral"
            label={t('common.cancel')}
            onPress={close}
          />
        )}
        {otherSubmit && <Button variant="secondary" {...otherSubmit} />}
        <Button
          label={submitLabel ?? t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </Row>
    </>
  );
  return (
    <Sheet {...sheet} onClose={close} footer={footer}>
      <SubmitContext value={form.submit}>{children}</SubmitContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({ apart: { marginRight: 'auto' } });
