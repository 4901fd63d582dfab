import type { Leave } from '@chalkweek/contract/api/leave';
import { leaveText } from '@chalkweek/contract/coverPhrases';
import { useTranslation } from 'react-i18next';
import { useChangeLeave } from '../../../api/leave';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { confirm } from '../../../components/overlays/confirm';
import { toast } from '../../../components/overlays/toast';
import { openScreen } from '../../../navigation/navigationRef';

function useLeaveActions(leave: Leave) {
  const { t } = useTranslation();
  const change = useChangeLeave();
  const { updatedAt, teacherName: name } = leave;
  const params = { leaveId: leave.id };

  async function end(status: 'rejected' | 'cancelled') {
    const agreed = await confirm({
      title: t(`cover.leave.${status}.title`),
      message: t(`cover.leave.${status}.message`, {
        name,
        when: leaveText(leave),
      }),
      action: t(`cover.leave.${status}.action`),
      cancel: t('cover.leave.keep'),
      destructive: true,
    });
    if (agreed) {
      change.run(
        { params, body: { status, updatedAt } },
        { toast: t(`cover.leave.${status}.done`) },
      );
    }
  }

  const showLessons = {
    label: t('cover.leave.showLessons'),
    onPress: () => openScreen('Cover', { date: leave.startDate }),
  };
  const approve = () =>
    change.run(
      { params, body: { status: 'approved', updatedAt } },
      {
        onSuccess: () =>
          toast(t('cover.leave.approved'), { action: showLessons }),
      },
    );

  return {
    end,
    approve,
    pending: change.isPending && change.variables.body.status,
  };
}

export function CancelLeave({ leave }: { leave: Leave }) {
  const { t } = useTranslation();
  const { end, pending } = useLeaveActions(leave);
  return (
    <IconButton
      plain
      icon="close-circle-outline"
      label={t('cover.leave.cancelFor', {
        name: leave.teacherName,
        when: leaveText(leave),
      })}
      disabled={Boolean(pending)}
      onPress={() => end('cancelled')}
    />
  );
}

export function AnswerRequest({ leave }: { leave: Leave }) {
  const { t } = useTranslation();
  const { end, approve, pending } = useLeaveActions(leave);
  return (
    <Row wrap justify="flex-end">
      <Button
        variant="secondary"
        tone="danger"
        label={t('cover.leave.rejected.action')}
        busy={pending === 'rejected'}
        onPress={() => end('rejected')}
      />
      <Button
        label={t('cover.leave.approve')}
        busy={pending === 'approved'}
        onPress={approve}
      />
    </Row>
  );
}
