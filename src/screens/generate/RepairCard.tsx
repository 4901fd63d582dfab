import { useTranslation } from 'react-i18next';
import { useStartGeneration } from '../../api/generation';
import { useVersions } from '../../api/versions';
import { Button } from '../../components/Button';
import { StatusCard } from './StatusCard';

/** Once term has begun, a fresh run would move nearly every lesson. */
export function RepairCard() {
  const { t } = useTranslation();
  const start = useStartGeneration();
  const published = useVersions().data?.find(
    ({ status }) => status === 'published',
  );
  return (
    published && (
      <StatusCard
        icon="wrench-outline"
        tone="primary"
        title={t('generate.midTerm.title')}
        subtitle={t('generate.midTerm.hint')}
        actions={
          <Button
            variant="secondary"
            label={t('generate.midTerm.action', { number: published.number })}
            busy={start.isPending}
            onPress={() => start.repair(published.id)}
          />
        }
      />
    )
  );
}
