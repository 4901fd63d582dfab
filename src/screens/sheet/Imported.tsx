import type { SheetPreview } from '@chalkweek/contract/api/sheet';
import { useTranslation } from 'react-i18next';
import { usePrecheck } from '../../api/generation';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/states/EmptyState';
import { openScreen } from '../../navigation/navigationRef';

interface Props {
  saved: SheetPreview;
  onClose: () => void;
}

export function Imported({ saved, onClose }: Props) {
  const { t } = useTranslation();
  const { data: check } = usePrecheck();
  const next = check?.missing.includes('timings') ? 'Timings' : 'Generate';

  function goOn() {
    onClose();
    openScreen(next);
  }

  return (
    <EmptyState
      icon="check"
      tone="success"
      title={t('sheet.saved')}
      message={t('sheet.savedCounts', {
        added: saved.added.length,
        changed: saved.changed.length,
      })}
    >
      <Button
        variant="secondary"
        tone="neutral"
        label={t('common.done')}
        onPress={onClose}
      />
      {check && <Button label={t(`sheet.next.${next}`)} onPress={goOn} />}
    </EmptyState>
  );
}
