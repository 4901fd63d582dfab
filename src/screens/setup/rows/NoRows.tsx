import type { RowList } from '@chalkweek/contract/api/setup';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { openScreen } from '../../../navigation/navigationRef';
import { ROUTES } from '../../../navigation/routes';
import { EDITED_ON } from '../editedOn';

export function NoRows({
  list,
  onAdd,
}: {
  list: Exclude<RowList, 'templates'>;
  onAdd: () => void;
}) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ROUTES[EDITED_ON[list]].icon}
      title={t(`setup.${list}.emptyTitle`)}
      message={t(`setup.${list}.emptyMessage`)}
    >
      <Button icon="plus" label={t(`setup.${list}.add`)} onPress={onAdd} />
      <Button
        variant="secondary"
        label={t('setup.requirements.import')}
        onPress={() => openScreen('Constraints', { action: 'import' })}
      />
    </EmptyState>
  );
}
