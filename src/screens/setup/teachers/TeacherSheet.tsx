import { resources, type SetupRow } from '@chalkweek/contract/api/setup';
import { USUAL_WEEKLY_LOAD } from '@chalkweek/contract/defaults';
import { useTranslation } from 'react-i18next';
import { MoreOptions } from '../../../components/fields/MoreOptions';
import { MultiPickerField } from '../../../components/fields/PickerField';
import {
  EmailField,
  NumberField,
  TextField,
} from '../../../components/fields/TextField';
import { RowSheet } from '../rows/RowSheet';
import { type RowSheetProps, useRowForm } from '../rows/useRowForm';
import { TimesField } from '../times/TimesField';
import { nameOf, optionsOf } from '../wording';

export const EXTRA_LIMITS = [
  'maxPeriodsPerDay',
  'maxDaysPerWeek',
  'maxConsecutive',
] as const;

export function TeacherSheet({
  setup,
  row,
  ...endings
}: RowSheetProps<SetupRow<'teachers'>> & { onDeleted?: () => void }) {
  const { t } = useTranslation();
  const { sheet, field, values } = useRowForm(resources.teachers, {
    ...endings,
    row,
    nameOf,
    blank: last => ({
      name: '',
      maxPeriodsPerWeek: last?.maxPeriodsPerWeek ?? USUAL_WEEKLY_LOAD,
    }),
  });
  const emailHint =
    row?.email && row.email.toLowerCase() !== values.email?.toLowerCase()
      ? t('setup.teachers.emailChangeHint', { email: row.email })
      : t('setup.teachers.emailHint');
  return (
    <RowSheet {...sheet} title={t(`setup.teachers.${row ? 'edit' : 'add'}`)}>
      <TextField
        label={t('setup.name')}
        autoFocus={!row}
        autoCapitalize="words"
        {...field('name')}
      />
      <EmailField
        optional
        label={t('setup.teachers.email')}
        hint={emailHint}
        {...field('email')}
        onChange={typed => field('email').onChange(typed?.trim() || undefined)}
      />
      <NumberField
        label={t('setup.teachers.maxPeriodsPerWeek')}
        {...field('maxPeriodsPerWeek')}
      />
      <MultiPickerField
        label={t('setup.teachers.subjects')}
        options={optionsOf(setup.school.subjects)}
        {...field('subjectIds')}
      />
      <MoreOptions
        startOpen={
          !!row?.unavailable?.length || EXTRA_LIMITS.some(limit => row?.[limit])
        }
      >
        {EXTRA_LIMITS.map(limit => (
          <NumberField
            key={limit}
            optional
            label={t(`setup.teachers.${limit}`)}
            {...field(limit)}
          />
        ))}
        <TimesField week={setup.week} {...field('unavailable')} />
      </MoreOptions>
    </RowSheet>
  );
}
