import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsWide } from '../../../hooks/useIsWide';
import { space } from '../../../theme/tokens';
import { CheckSheet, type CheckSheetProps } from './CheckSheet';

/** Says how the draft stands, and opens the details. */
export function CheckButton(props: Omit<CheckSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const { violations, score } = props.check;
  const count = violations.length;
  const state =
    count > 0 ? t('grid.check.problems', { count }) : t('grid.check.valid');
  const button = {
    tone: count > 0 ? 'danger' : 'success',
    icon: count > 0 ? 'alert-circle' : 'check-circle',
    onPress: () => setOpen(true),
  } as const;
  return (
    <>
      {isWide ? (
        <Button
          {...button}
          variant="secondary"
          label={`${state} · ${t('grid.check.penalty', { penalty: score.penalty })}`}
          style={styles.button}
        />
      ) : (
        <IconButton {...button} label={state} count={count} />
      )}
      {isOpen && <CheckSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: space.md },
});
