import { plausibleDateSchema } from '@chalkweek/contract/api/leave';
import { datesFromTo } from '@chalkweek/contract/calendar';
import { schoolDayOn } from '@chalkweek/contract/leaveRules';
import { useTranslation } from 'react-i18next';
import { usePublishedTimings, useRecordLeave } from '../../../api/leave';
import { useWorkloads } from '../../../api/overview';
import { PickerField } from '../../../components/fields/PickerField';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { toast } from '../../../components/overlays/toast';
import { Loaded } from '../../../components/states/Loaded';
import { useSchoolId } from '../../../session/useSession';
import { LeaveFields, useLeaveForm } from './LeaveFields';

interface Props {
  teacherId?: string;
  date: string;
  today: string;
  onClose: () => void;
  /** Is given the first date on which the leave can still need cover. */
  onRecorded: (date: string, teacherId: string) => void;
}

export function RecordLeaveSheet({
  today,
  onClose,
  onRecorded,
  ...start
}: Props) {
  const { t } = useTranslation();
  const schoolId = useSchoolId();
  const staff = useWorkloads();
  const record = useRecordLeave();
  const form = useLeaveForm(start, async body => {
    const leave = await record.mutateAsync({ params: { schoolId }, body });
    toast(t('cover.leave.recorded', { name: leave.teacherName }));
    const dates = datesFromTo(leave.startDate, leave.endDate);
    onRecorded(
      dates.find(isComingSchoolDay) ?? leave.startDate,
      leave.teacherId,
    );
  });
  const timings = usePublishedTimings(
    plausibleDateSchema.catch(today).parse(form.values.startDate),
  ).data;

  function isComingSchoolDay(date: string): boolean {
    return date >= today && Boolean(schoolDayOn(timings ?? [], date));
  }

  return (
    <FormSheet title={t('cover.leave.record')} form={form} onClose={onClose}>
      <Loaded query={staff}>
        {({ teachers }) => (
          <>
            <PickerField
              label={t('cover.leave.teacher')}
              options={teachers.map(({ teacherId, name }) => ({
                value: teacherId,
                label: name,
              }))}
              {...form.field('teacherId')}
            />
            <LeaveFields form={form} timings={timings} />
          </>
        )}
      </Loaded>
    </FormSheet>
  );
}
