import type { Overview } from '@chalkweek/contract/api/overview';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Divider } from '../../components/layout';
import { ListRow } from '../../components/lists/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { linkTo } from '../../navigation/linkTo';
import { ROUTES } from '../../navigation/routes';

const STEPS = [
  { part: 'timings', screen: 'Timings' },
  { part: 'subjects', screen: 'Subjects' },
  { part: 'classes', screen: 'Classes' },
  { part: 'teachers', screen: 'Teachers' },
  { part: 'requirements', screen: 'Constraints' },
] as const;

function Imports({ isEmpty }: { isEmpty: boolean }) {
  const { t } = useTranslation();
  return (
    <Column gap="none">
      <Text variant="label" muted level={3}>
        {t('dashboard.checklist.importTitle')}
      </Text>
      <ListRow
        flat
        icon="file-table-outline"
        tone="info"
        title={t('dashboard.checklist.sheet')}
        subtitle={t('dashboard.checklist.sheetHint')}
        {...linkTo('Constraints', { action: 'import' })}
      />
      {isEmpty && (
        <ListRow
          flat
          icon={ROUTES.SchoolFile.icon}
          tone="info"
          title={t('dashboard.checklist.schoolFile')}
          subtitle={t('dashboard.checklist.schoolFileHint')}
          {...linkTo('SchoolFile')}
        />
      )}
    </Column>
  );
}

/** Shows for as long as a part of the set-up is empty. */
export function Checklist({ counts }: Pick<Overview, 'counts'>) {
  const { t } = useTranslation();
  const toDo = STEPS.filter(({ part }) => counts[part] === 0);
  if (toDo.length === 0) {
    return null;
  }
  const total = STEPS.length;
  const done = total - toDo.length;

  function renderStep({ part, screen }: (typeof STEPS)[number]) {
    const words = `dashboard.checklist.steps.${part}` as const;
    const count = counts[part];
    return (
      <ListRow
        key={part}
        flat
        icon={count > 0 ? 'check' : ROUTES[screen].icon}
        tone={count > 0 ? 'success' : 'primary'}
        title={t(`common.screens.${screen}`)}
        subtitle={
          count > 0 ? t(`${words}.count`, { count }) : t(`${words}.hint`)
        }
        trailing={
          part === toDo[0].part ? (
            <Badge tone="primary" label={t('dashboard.checklist.next')} />
          ) : undefined
        }
        {...linkTo(screen)}
      />
    );
  }

  return (
    <Card
      title={t('dashboard.checklist.title')}
      action={
        <Text variant="label" muted>
          {t('dashboard.checklist.progress', { done, total })}
        </Text>
      }
    >
      <ProgressBar
        label={t('dashboard.checklist.title')}
        percent={(done * 100) / total}
      />
      <Column gap="none">{STEPS.map(renderStep)}</Column>
      <Divider />
      <Imports
        isEmpty={counts.subjects + counts.classes + counts.teachers === 0}
      />
    </Card>
  );
}
