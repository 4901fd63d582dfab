import { resources, type SetupRow } from '@chalkweek/contract/api/setup';
import { useTranslation } from 'react-i18next';
import { MoreOptions } from '../../../components/fields/MoreOptions';
import { NumberField, TextField } from '../../../components/fields/TextField';
import { RowSheet } from '../rows/RowSheet';
import { type RowSheetProps, useRowForm } from '../rows/useRowForm';
import { TimesField } from '../times/TimesField';
import { nameOf } from '../wording';

export function RoomSheet({
  setup,
  row,
  onClose,
}: RowSheetProps<SetupRow<'rooms'>>) {
  const { t } = useTranslation();
  const { sheet, field } = useRowForm(resources.rooms, {
    row,
    onClose,
    nameOf,
    blank: () => ({ name: '' }),
  });
  return (
    <RowSheet {...sheet} title={t(`setup.rooms.${row ? 'edit' : 'add'}`)}>
      <TextField label={t('setup.name')} autoFocus={!row} {...field('name')} />
      <NumberField
        optional
        label={t('setup.rooms.capacity')}
        {...field('capacity')}
      />
      <MoreOptions startOpen={!!row?.unavailable?.length}>
        <TimesField week={setup.week} {...field('unavailable')} />
      </MoreOptions>
    </RowSheet>
  );
}
