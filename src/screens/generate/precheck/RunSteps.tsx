import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';

const STEPS = [
  ['place', 'puzzle-outline'],
  ['improve', 'trending-up'],
  ['draft', 'calendar-edit'],
] as const;

export function RunSteps() {
  const { t } = useTranslation();
  return (
    <Card title={t('generate.steps.title')}>
      {STEPS.map(([step, icon]) => (
        <ListRow
          key={step}
          flat
          icon={icon}
          title={t(`generate.steps.${step}.title`)}
          subtitle={t(`generate.steps.${step}.subtitle`)}
        />
      ))}
    </Card>
  );
}
