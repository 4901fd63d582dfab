import type { SetupCheck } from '@chalkweek/contract/api/generation';
import { useTranslation } from 'react-i18next';
import { useStartGeneration } from '../../../api/generation';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { StatusCard } from '../StatusCard';
import { describeCounts } from '../wording';
import { Findings, Warnings } from './Findings';

function RunButton({ again }: { again?: boolean }) {
  const { t } = useTranslation();
  const start = useStartGeneration();
  return (
    <Button
      icon="play"
      variant={again ? 'secondary' : 'primary'}
      label={t(again ? 'generate.runAgain' : 'generate.run')}
      busy={start.isPending}
      onPress={start.fresh}
    />
  );
}

export function PrecheckCard({ problems, warnings, counts }: SetupCheck) {
  const { t } = useTranslation();
  const count = problems.length;
  return (
    <StatusCard
      icon={count > 0 ? 'clipboard-alert-outline' : 'clipboard-check-outline'}
      tone={count > 0 ? 'danger' : 'success'}
      title={t('generate.precheck.problems', { count })}
      subtitle={describeCounts(counts)}
      actions={<RunButton />}
    >
      {count > 0 && (
        <>
          <Findings findings={problems} tone="danger" />
          <Text variant="caption" muted>
            {t('generate.precheck.problemsHint')}
          </Text>
        </>
      )}
      <Warnings warnings={warnings} />
    </StatusCard>
  );
}

/** The pre-check steps back once a run of the same set-up has a draft or a report. */
export const PrecheckLine = ({ counts }: SetupCheck) => (
  <Row>
    <Text grow variant="caption" muted>
      {describeCounts(counts)}
    </Text>
    <RunButton again />
  </Row>
);
