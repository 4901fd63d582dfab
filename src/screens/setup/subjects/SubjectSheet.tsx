import { resources, type SetupRow } from '@chalkweek/contract/api/setup';
import { codeFor, SUBJECT_COLOURS } from '@chalkweek/contract/defaults';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/fields/TextField';
import { RowSheet } from '../rows/RowSheet';
import { type RowSheetProps, useRowForm } from '../rows/useRowForm';
import { nameOf } from '../wording';
import { ColourField } from './ColourField';

const colourAfter = (colour = '') =>
  SUBJECT_COLOURS[
    (SUBJECT_COLOURS.indexOf(colour) + 1) % SUBJECT_COLOURS.length
  ];

export function SubjectSheet({
  setup,
  row,
  onClose,
}: RowSheetProps<SetupRow<'subjects'>>) {
  const { t } = useTranslation();
  const { sheet, field, values } = useRowForm(resources.subjects, {
    row,
    onClose,
    nameOf,
    blank: last => ({
      name: '',
      code: '',
      colour: colourAfter((last ?? setup.school.subjects.at(-1))?.colour),
    }),
  });

  function rename(name = '') {
    // The code follows the name until it is given its own.
    if (!row && values.code === codeFor(values.name)) {
      field('code').onChange(codeFor(name));
    }
    field('name').onChange(name);
  }

  return (
    <RowSheet {...sheet} title={t(`setup.subjects.${row ? 'edit' : 'add'}`)}>
      <TextField
        label={t('setup.name')}
        autoFocus={!row}
        {...field('name')}
        onChange={rename}
      />
      <TextField
        label={t('setup.subjects.code')}
        hint={t('setup.subjects.codeHint')}
        autoCapitalize="characters"
        {...field('code')}
      />
      <ColourField label={t('setup.subjects.colour')} {...field('colour')} />
    </RowSheet>
  );
}
