import type { Substitution } from '@chalkweek/contract/api/cover';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../theme/tokens';

const TONES: Record<Substitution['status'], Tone> = {
  proposed: 'info',
  accepted: 'success',
  active: 'success',
  completed: 'neutral',
  declined: 'danger',
  cancelled: 'neutral',
};

interface Props {
  substitution: Substitution;
  today: string;
}

/** A substitution's state. A proposal that is still open on its day is flagged. */
export function SubstitutionBadge({ substitution, today }: Props) {
  const { t } = useTranslation();
  const { status, date } = substitution;
  return status === 'proposed' && date <= today ? (
    <Badge tone="warning" label={t('cover.substitution.unanswered')} />
  ) : (
    <Badge
      tone={TONES[status]}
      label={t(`cover.substitution.status.${status}`)}
    />
  );
}
