import type { Schedule } from '@chalkweek/contract/api/schedule';
import { useTranslation } from 'react-i18next';
import { useRequestLeave } from '../../api/leave';
import { FormSheet } from '../../components/overlays/FormSheet';
import { toast } from '../../components/overlays/toast';
import { useMembership } from '../../session/useSession';
import { LeaveFields, useLeaveForm } from '../cover/leave/LeaveFields';

interface Props {
  schedule: Schedule;
  today: string;
  onClose: () => void;
}

export function RequestLeaveSheet({ schedule, today, onClose }: Props) {
  const { t } = useTranslation();
  const teacherId = useMembership().teacherId ?? undefined;
  const request = useRequestLeave();
  const form = useLeaveForm({ teacherId, date: today }, async leave => {
    const outcome = await request(leave);
    toast(t(outcome === 'sent' ? 'cover.leave.sent' : 'cover.queue.kept'));
    onClose();
  });
  return (
    <FormSheet
      title={t('cover.leave.request')}
      submitLabel={t('cover.leave.send')}
      form={form}
      onClose={onClose}
    >
      <LeaveFields form={form} timings={schedule.timetables} />
    </FormSheet>
  );
}
