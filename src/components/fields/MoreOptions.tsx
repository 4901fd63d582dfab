import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from '../Button';
import { Column } from '../layout';
import { RevealContext } from './Field';

interface Props {
  label?: string;
  /** Pass whether any of the fields is already set. */
  startOpen?: boolean;
  children: ReactNode;
}

/** Folds away the fields that few schools need. It opens by itself when one has an error. */
export function MoreOptions({ label, startOpen = false, children }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(startOpen);
  const reveal = useCallback(() => setOpen(true), []);
  return (
    <Column gap="xs">
      <Button
        variant="text"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={label ?? t('common.moreOptions')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.toggle}
      />
      <Column gap="md" style={!isOpen && styles.folded}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm },
  folded: { display: 'none' },
});
