import { copyRequirements } from '@chalkweek/contract/api/setup';
import type { ClassGroup } from '@chalkweek/contract/school';
import { useTranslation } from 'react-i18next';
import { useCopyRequirements } from '../../../api/setup';
import { MultiPickerField } from '../../../components/fields/PickerField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { FormSheet } from '../../../components/overlays/FormSheet';
import { toast } from '../../../components/overlays/toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { optionsOf } from '../wording';

interface Props {
  source: ClassGroup;
  classes: ClassGroup[];
  onClose: () => void;
}

export function CopySheet({ source, classes, onClose }: Props) {
  const { t } = useTranslation();
  const copy = useCopyRequirements(source.id);
  const form = useApiForm(copyRequirements.body, {
    defaultValues: { classIds: [], keepTeachers: true },
    async onSubmit(body) {
      const { added } = await copy(body);
      toast(t('setup.requirements.copy.done', { count: added }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('setup.requirements.copy.title', { name: source.name })}
      submitLabel={t('setup.requirements.copy.run')}
      onClose={onClose}
    >
      <MultiPickerField
        label={t('setup.requirements.copy.to')}
        hint={t('setup.requirements.copy.toHint')}
        options={optionsOf(classes.filter(({ id }) => id !== source.id))}
        {...form.field('classIds')}
      />
      <SwitchField
        label={t('setup.requirements.copy.keepTeachers')}
        hint={t('setup.requirements.copy.keepTeachersHint')}
        {...form.field('keepTeachers')}
      />
    </FormSheet>
  );
}
