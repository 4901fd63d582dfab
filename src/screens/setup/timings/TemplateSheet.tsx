import { resources, type SetupRow } from '@chalkweek/contract/api/setup';
import { weekdayName } from '@chalkweek/contract/phrases';
import type { Template } from '@chalkweek/contract/school';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/choices';
import { Field } from '../../../components/fields/Field';
import { MoreOptions } from '../../../components/fields/MoreOptions';
import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/layout';
import { shortDayName } from '../../../components/week/wording';
import { RowSheet } from '../rows/RowSheet';
import { type RowSheetProps, useRowForm } from '../rows/useRowForm';
import { nameOf } from '../wording';
import { QuickFill } from './QuickFill';
import { SlotsField } from './SlotsField';
import { useLossQuestion } from './useLossQuestion';
import { daysUsing, daysWithoutTemplate, WEEKDAYS } from './weekdays';

interface Props extends RowSheetProps<SetupRow<'templates'>> {
  /** The template that a new one starts from. */
  original?: Template;
}

export function TemplateSheet({
  setup: { school },
  row,
  original,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { saveAsking, question } = useLossQuestion();
  const { sheet, field, values } = useRowForm(resources.templates, {
    row,
    onClose,
    nameOf,
    blank: () => ({
      name: original
        ? t('setup.timings.copyName', { name: original.name })
        : '',
      slots: original?.slots ?? [],
      weekdays: daysWithoutTemplate(school),
    }),
    send: (save, given) => saveAsking(dropLost => save({ ...given, dropLost })),
  });
  // Days are sent only once they are touched, so that an edit of the slots never undoes a colleague's change to the week.
  const days = values.weekdays ?? (row ? daysUsing(school, row.id) : []);
  const toggleDay = (weekday: number) =>
    field('weekdays').onChange(
      days.includes(weekday)
        ? days.filter(other => other !== weekday)
        : [...days, weekday],
    );

  return (
    <RowSheet
      {...sheet}
      onAddNext={undefined}
      width={760}
      title={t(`setup.timings.${row ? 'edit' : 'add'}`)}
    >
      <TextField
        label={t('setup.name')}
        placeholder={t('setup.timings.namePlaceholder')}
        autoFocus={!row}
        {...field('name')}
      />
      <Field label={t('setup.timings.usedOn')}>
        <Row wrap gap="xs">
          {WEEKDAYS.map(weekday => (
            <Chip
              key={weekday}
              label={shortDayName(weekday)}
              aria-label={weekdayName(weekday)}
              selected={days.includes(weekday)}
              onPress={() => toggleDay(weekday)}
              style={styles.day}
            />
          ))}
        </Row>
      </Field>
      <MoreOptions
        label={t('setup.timings.fill.title')}
        startOpen={values.slots.length === 0}
      >
        <QuickFill onFill={field('slots').onChange} />
      </MoreOptions>
      <SlotsField field={field} />
      {question}
    </RowSheet>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, maxWidth: 64, paddingHorizontal: 0 },
});
