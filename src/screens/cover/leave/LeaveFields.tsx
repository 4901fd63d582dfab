import {
  dateRangeSchema,
  LEAVE_KINDS,
  type NewLeave,
  newLeaveSchema,
  type Timings,
} from '@chalkweek/contract/api/leave';
import { slotText } from '@chalkweek/contract/coverPhrases';
import { partDayChoices } from '@chalkweek/contract/leaveRules';
import { useTranslation } from 'react-i18next';
import { Chip, Segmented } from '../../../components/choices';
import { Field } from '../../../components/fields/Field';
import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/layout';
import { useApiForm } from '../../../hooks/useApiForm';
import { DateRangeFields } from './DateRangeFields';

export const useLeaveForm = (
  { teacherId, date }: { teacherId?: string; date: string },
  onSubmit: (leave: NewLeave) => Promise<void>,
) =>
  useApiForm(newLeaveSchema, {
    defaultValues: {
      teacherId,
      startDate: date,
      endDate: date,
      slotIndexes: null,
      kind: 'leave',
    },
    onSubmit,
  });

interface Props {
  form: ReturnType<typeof useLeaveForm>;
  /** Undefined until they have loaded. */
  timings: readonly Timings[] | undefined;
}

function PeriodChips({ form, timings }: Props) {
  const { t } = useTranslation();
  const { value, error, onChange } = form.field('slotIndexes');
  const picked = value ?? [];
  const dates = dateRangeSchema.safeParse(form.values).data;
  const choices = timings && dates && partDayChoices(timings, dates);
  const toggle = (index: number) =>
    onChange(
      picked.includes(index)
        ? picked.filter(each => each !== index)
        : [...picked, index],
    );
  return (
    <Field label={t('cover.leave.periods')} error={choices?.problem ?? error}>
      <Row wrap gap="xs">
        {choices?.slots.map(slot => (
          <Chip
            key={slot.index}
            label={slotText(slot)}
            selected={picked.includes(slot.index)}
            onPress={() => toggle(slot.index)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function LeaveFields({ form, timings }: Props) {
  const { t } = useTranslation();
  const start = form.field('startDate');
  const periods = form.field('slotIndexes');

  function moveStart(date: string) {
    // Another date can have another clock, where the same numbers are other periods.
    periods.onChange(periods.value && []);
    start.onChange(date);
  }

  return (
    <>
      <DateRangeFields
        start={{ ...start, onChange: moveStart }}
        end={form.field('endDate')}
      />
      <Field label={t('cover.leave.extent')}>
        <Segmented
          label={t('cover.leave.extent')}
          options={[
            { value: 'whole', label: t('cover.leave.wholeDays') },
            { value: 'part', label: t('cover.leave.somePeriods') },
          ]}
          value={periods.value ? 'part' : 'whole'}
          onChange={extent =>
            periods.onChange(extent === 'part' ? (periods.value ?? []) : null)
          }
        />
      </Field>
      {periods.value && <PeriodChips form={form} timings={timings} />}
      <Field label={t('cover.leave.kind')}>
        <Segmented
          label={t('cover.leave.kind')}
          options={LEAVE_KINDS.map(value => ({
            value,
            label: t(`cover.leave.kinds.${value}`),
          }))}
          {...form.field('kind')}
        />
      </Field>
      <TextField
        optional
        label={t('cover.leave.reason')}
        hint={t('cover.leave.reasonHint')}
        {...form.field('reason')}
      />
    </>
  );
}
