import type { Overview } from '@chalkweek/contract/api/overview';
import { formatDate } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/lists/ListRow';
import { linkTo } from '../../navigation/linkTo';

/** What the admin should do next, most urgent first. */
export function Waiting({ overview }: { overview: Overview }) {
  const { t } = useTranslation();
  const {
    firstUncoveredDate: date,
    leaveRequests,
    draft,
    published,
  } = overview;
  const isSetUp = Object.values(overview.counts).every(count => count > 0);
  const needsFirstDraft = isSetUp && !draft && !published;
  if (!date && leaveRequests === 0 && !draft && !needsFirstDraft) {
    return null;
  }
  return (
    <Section title={t('dashboard.waiting.title')}>
      {date && (
        <ListRow
          icon="account-alert-outline"
          tone="warning"
          title={t('dashboard.waiting.uncovered', {
            count: overview.uncovered,
          })}
          subtitle={
            date === overview.today
              ? t('dashboard.waiting.fromToday')
              : t('dashboard.waiting.fromDate', { date: formatDate(date) })
          }
          {...linkTo('Cover', { date })}
        />
      )}
      {leaveRequests > 0 && (
        <ListRow
          icon="calendar-question"
          tone="info"
          title={t('dashboard.waiting.requests', { count: leaveRequests })}
          subtitle={t('dashboard.waiting.requestsHint')}
          {...linkTo('Cover', { view: 'leave' })}
        />
      )}
      {draft && (
        <ListRow
          icon="pencil-outline"
          title={t('dashboard.waiting.draft', { number: draft.number })}
          subtitle={t('dashboard.waiting.draftHint')}
          {...linkTo('Grid', { versionId: draft.id })}
        />
      )}
      {needsFirstDraft && (
        <ListRow
          icon="auto-fix"
          title={t('dashboard.waiting.generate')}
          subtitle={t('dashboard.waiting.generateHint')}
          {...linkTo('Generate')}
        />
      )}
    </Section>
  );
}
