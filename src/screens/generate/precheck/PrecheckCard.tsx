import type {
  GenerationJob,
  SetupCheck,
} from '@chalkweek/contract/api/generation';
import { useTranslation } from 'react-i18next';
import { useStartGeneration } from '../../../api/generation';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { type Status, StatusCard } from '../StatusCard';
import { describeCounts } from '../wording';
import { Findings, Warnings } from './Findings';

interface Props {
  check: SetupCheck;
  /** The latest run, if it was of this very set-up. */
  lastRun: GenerationJob | null;
}

export function PrecheckCard({ check, lastRun }: Props) {
  const { t } = useTranslation();
  const start = useStartGeneration();
  const { problems, warnings, counts } = check;
  // A run's draft or report says more than the pre-check, which then steps back.
  const isAnswered = Boolean(lastRun?.versionId || lastRun?.causes.length);

  function status(): Status {
    if (isAnswered) {
      return {
        icon: 'clipboard-list-outline',
        tone: 'neutral',
        title: t('generate.precheck.title'),
      };
    }
    return problems.length > 0
      ? {
          icon: 'clipboard-alert-outline',
          tone: 'danger',
          title: t('generate.precheck.problems', { count: problems.length }),
        }
      : {
          icon: 'clipboard-check-outline',
          tone: 'success',
          title: t('generate.precheck.ready'),
        };
  }

  return (
    <StatusCard
      {...status()}
      subtitle={describeCounts(counts)}
      actions={
        <Button
          icon="play"
          variant={isAnswered ? 'secondary' : 'primary'}
          label={t(isAnswered ? 'generate.runAgain' : 'generate.run')}
          busy={start.isPending}
          onPress={start.fresh}
        />
      }
    >
      {problems.length > 0 && !isAnswered && (
        <>
          <Findings findings={problems} tone="danger" />
          <Text variant="caption" muted>
            {t('generate.precheck.problemsHint')}
          </Text>
        </>
      )}
      {warnings.length > 0 && <Warnings warnings={warnings} />}
    </StatusCard>
  );
}
