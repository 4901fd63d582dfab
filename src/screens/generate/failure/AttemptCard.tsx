import { useTranslation } from 'react-i18next';
import { useOpenAttempt } from '../../../api/generation';
import { Button } from '../../../components/Button';
import { openScreen } from '../../../navigation/navigationRef';
import { StatusCard } from '../StatusCard';

export function AttemptCard({ jobId }: { jobId: string }) {
  const { t } = useTranslation();
  const { run, isPending } = useOpenAttempt();
  const open = () =>
    run(
      { params: { jobId } },
      { onSuccess: ({ versionId }) => openScreen('Grid', { versionId }) },
    );
  return (
    <StatusCard
      icon="calendar-edit"
      tone="neutral"
      title={t('generate.failure.attemptTitle')}
      subtitle={t('generate.failure.attemptHint')}
      actions={
        <Button
          variant="secondary"
          label={t('generate.failure.attempt')}
          busy={isPending}
          onPress={open}
        />
      }
    />
  );
}
