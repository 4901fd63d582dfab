import type { Workload } from '@chalkweek/contract/api/overview';
import { useTranslation } from 'react-i18next';
import { LoadBar } from '../LoadBar';

export function Utilisation({
  load,
  isPublished,
}: {
  load: Workload;
  isPublished: boolean;
}) {
  const { t } = useTranslation();
  return (
    <LoadBar
      percent={load.utilisation}
      label={t('setup.teachers.utilisation', load)}
      caption={t(`setup.teachers.${isPublished ? 'load' : 'limit'}`, load)}
    />
  );
}
