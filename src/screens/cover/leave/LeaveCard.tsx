import type { Leave } from '@chalkweek/contract/api/leave';
import { leaveText } from '@chalkweek/contract/coverPhrases';
import { factLine } from '@chalkweek/contract/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconPlate } from '../../../components/Icon';
import { Beside, Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../theme/tokens';
import { LinkedCard } from '../LinkedCard';
import { AnswerRequest, CancelLeave } from './LeaveActions';

const TONES: Record<Leave['status'], Tone> = {
  requested: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function LeaveBadge({ status }: Pick<Leave, 'status'>) {
  const { t } = useTranslation();
  return (
    <Badge tone={TONES[status]} label={t(`cover.leave.status.${status}`)} />
  );
}

interface LineProps {
  leave: Pick<Leave, 'kind' | 'reason'>;
  /** Left out where the screen is about one teacher. */
  name?: string;
  when: string;
  badge: ReactNode;
  action?: ReactNode;
}

export function LeaveLine({ leave, name, when, badge, action }: LineProps) {
  const { t } = useTranslation();
  const { kind, reason } = leave;
  return (
    <Row align="flex-start">
      <IconPlate
        tone="info"
        name={kind === 'holiday' ? 'beach' : 'calendar-remove-outline'}
      />
      <Column grow gap="xs">
        <Column gap="none">
          {name ? <Text variant="strong">{name}</Text> : null}
          <Text variant={name ? 'body' : 'strong'}>{when}</Text>
          <Text variant="caption" muted>
            {factLine(t(`cover.leave.kinds.${kind}`), reason)}
          </Text>
        </Column>
        {badge}
      </Column>
      {action}
    </Row>
  );
}

interface Props {
  leave: Leave;
  withName?: boolean;
  isLinked?: boolean;
}

/** Leave with what an admin can do about it. */
export const LeaveCard = ({ leave, withName, isLinked }: Props) => (
  <LinkedCard isLinked={isLinked}>
    <Beside
      aside={leave.status === 'requested' && <AnswerRequest leave={leave} />}
    >
      <LeaveLine
        leave={leave}
        name={withName ? leave.teacherName : undefined}
        when={leaveText(leave)}
        badge={<LeaveBadge status={leave.status} />}
        action={leave.status === 'approved' && <CancelLeave leave={leave} />}
      />
    </Beside>{' '}
  </LinkedCard>
);
