import { resources, type SetupRow } from '@chalkweek/contract/api/setup';
import { useTranslation } from 'react-i18next';
import { MoreOptions } from '../../../components/fields/MoreOptions';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { RowSheet } from '../rows/RowSheet';
import { type RowSheetProps, useRowForm } from '../rows/useRowForm';
import { TimesField } from '../times/TimesField';
import { nameOf } from '../wording';
import { LinkedClassesField } from './LinkedClassesField';

export function ClassSheet({
  setup,
  row,
  onClose,
}: RowSheetProps<SetupRow<'classes'>>) {
  const { t } = useTranslation();
  const { sheet, field, values } = useRowForm(resources.classes, {
    row,
    onClose,
    nameOf,
    blank: last => ({ name: '', stage: last?.stage ?? '' }),
  });

  function setCombination(isCombination: boolean) {
    field('isCombination').onChange(isCombination);
    field('linkedClassIds').onChange(
      isCombination ? row?.linkedClassIds : undefined,
    );
    field('unavailable').onChange(isCombination ? undefined : row?.unavailable);
  }

  return (
    <RowSheet {...sheet} title={t(`setup.classes.${row ? 'edit' : 'add'}`)}>
      <TextField label={t('setup.name')} autoFocus={!row} {...field('name')} />
      <TextField
        optional
        label={t('setup.classes.stage')}
        placeholder={t('setup.classes.stagePlaceholder')}
        {...field('stage')}
      />
      <SwitchField
        label={t('setup.classes.combination')}
        hint={t('setup.classes.combinationHint')}
        {...field('isCombination')}
        onChange={setCombination}
      />
      {values.isCombination ? (
        <LinkedClassesField
          label={t('setup.classes.linkedClasses')}
          classes={setup.school.classes.filter(
            other => !other.isCombination && other.id !== row?.id,
          )}
          {...field('linkedClassIds')}
        />
      ) : (
        <MoreOptions startOpen={!!row?.unavailable?.length}>
          <TimesField week={setup.week} {...field('unavailable')} />
        </MoreOptions>
      )}
    </RowSheet>
  );
}
