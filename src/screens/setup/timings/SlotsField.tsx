import { LIMITS } from '@chalkweek/contract/limits';
import { slotSchema } from '@chalkweek/contract/school';
import type { TemplateForm } from '@chalkweek/contract/setupForms';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TimeField } from '../../../components/fields/DateField';
import { Field } from '../../../components/fields/Field';
import { PickerField } from '../../../components/fields/PickerField';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Divider, Row } from '../../../components/layout';
import type { useApiForm } from '../../../hooks/useApiForm';
import { useIsWide } from '../../../hooks/useIsWide';
import { withBreakBefore, withPeriodAdded } from './dayPlan';

type Props = Pick<
  ReturnType<typeof useApiForm<TemplateForm, TemplateForm>>,
  'field'
>;

/** A day's slots in order: a line each at a desk, and two on a phone. */
export function SlotsField({ field }: Props) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const Line = isWide ? Row : Column;
  const { value: slots, error, onChange } = field('slots');
  const isFull = slots.length >= LIMITS.slotsPerDay;
  const kinds = slotSchema.shape.kind.options.map(value => ({
    value,
    label: t(`setup.timings.kinds.${value}`),
  }));

  function renderSlot(slot: TemplateForm['slots'][number], position: number) {
    const number = position + 1;
    const cell = (column: 'label' | 'kind' | 'start' | 'end') => ({
      grow: true,
      hideLabel: true,
      label: t('setup.timings.slotField', {
        column: t(`setup.timings.columns.${column}`),
        number,
      }),
    });
    const insert = (
      <IconButton
        plain
        icon="playlist-plus"
        label={t('setup.timings.insertSlot', { number })}
        disabled={isFull}
        onPress={() => onChange(withBreakBefore(slots, position))}
      />
    );
    return (
      <Line key={position} gap="xs" align="stretch">
        <Row grow={isWide} gap="xs" align="flex-start">
          <TextField {...cell('label')} {...field(`slots.${position}.label`)} />
          <PickerField
            presorted
            options={kinds}
            {...cell('kind')}
            {...field(`slots.${position}.kind`)}
          />
          {!isWide && insert}
        </Row>
        <Row grow={isWide} gap="xs" align="flex-start">
          <TimeField {...cell('start')} {...field(`slots.${position}.start`)} />
          <TimeField {...cell('end')} {...field(`slots.${position}.end`)} />
          {isWide && insert}
          <IconButton
            plain
            icon="close"
            label={t('setup.timings.removeSlot', { number })}
            onPress={() => onChange(slots.filter(other => other !== slot))}
          />
        </Row>
        {!isWide && <Divider />}
      </Line>
    );
  }

  return (
    <Field
      label={t('setup.timings.slots')}
      error={
        slots.length === 0 || slots.length > LIMITS.slotsPerDay
          ? error
          : undefined
      }
    >
      {slots.map(renderSlot)}
      <Row>
        <Button
          variant="text"
          icon="plus"
          label={t('setup.timings.addSlot')}
          disabled={isFull}
          onPress={() => onChange(withPeriodAdded(slots))}
        />
      </Row>
    </Field>
  );
}
