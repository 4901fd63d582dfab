import { formatDate } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { useOverview } from '../../api/overview';
import { Card } from '../../components/Card';
import { Tiles } from '../../components/layout';
import { Screen } from '../../components/screen/Screen';
import { Loaded } from '../../components/states/Loaded';
import { IconTile } from '../../components/tiles';
import { linkTo } from '../../navigation/linkTo';
import { Checklist } from './Checklist';
import { KeyFigures } from './KeyFigures';
import { Waiting } from './Waiting';

function QuickActions() {
  const { t } = useTranslation();
  return (
    <Card title={t('dashboard.quickActions')}>
      <Tiles columns={3}>
        <IconTile
          icon="calendar-remove-outline"
          tone="warning"
          label={t('dashboard.recordLeave')}
          {...linkTo('Cover', { action: 'record' })}
        />
        <IconTile
          icon="auto-fix"
          label={t('dashboard.generate')}
          {...linkTo('Generate')}
        />
        <IconTile
          icon="account-plus-outline"
          tone="info"
          label={t('dashboard.invite')}
          {...linkTo('Team', { action: 'invite' })}
        />
      </Tiles>
    </Card>
  );
}

export default function DashboardScreen() {
  const query = useOverview();
  return (
    <Screen
      subtitle={
        query.data && `${formatDate(query.data.today)} · ${query.data.name}`
      }
    >
      <Loaded query={query}>
        {overview => (
          <>
            <Checklist counts={overview.counts} />
            <KeyFigures overview={overview} />
            <QuickActions />
            <Waiting overview={overview} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
