import { newSchoolSchema } from '@chalkweek/contract/api/organisations';
import { useTranslation } from 'react-i18next';
import {
  useCreateSchool,
  useSchools,
  useTimezones,
} from '../../api/organisation';
import { PickerField } from '../../components/fields/PickerField';
import { EmailField, TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { toast } from '../../components/overlays/toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useMembership } from '../../session/useSession';

/** The newest school's zone or the device's comes first, and may go by a name that the list lacks. */
function useZoneChoices() {
  const likely =
    useSchools().data?.at(-1)?.timezone ??
    Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { data: listed = [] } = useTimezones();
  const zones = listed.some(({ name }) => name === likely)
    ? listed
    : [{ name: likely, countries: [] }, ...listed];
  return {
    likely,
    options: zones.map(({ name, countries }) => ({
      value: name,
      label: name.replaceAll('_', ' '),
      detail: countries.join(', '),
    })),
  };
}

export function NewSchoolSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { orgId } = useMembership();
  const { likely, options } = useZoneChoices();
  const { mutateAsync: create } = useCreateSchool();
  const form = useApiForm(newSchoolSchema, {
    defaultValues: { name: '', timezone: likely },
    async onSubmit(body) {
      await create({ params: { orgId }, body });
      onClose();
      const outcome = body.adminEmail ? 'createdAndInvited' : 'created';
      toast(t(`organisation.newSchool.${outcome}`, { name: body.name }));
    },
  });
  return (
    <FormSheet
      title={t('organisation.newSchool.title')}
      submitLabel={t('organisation.newSchool.submit')}
      form={form}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('organisation.newSchool.name')}
        {...form.field('name')}
      />
      <PickerField
        label={t('organisation.newSchool.timezone')}
        hint={t('organisation.newSchool.timezoneHint')}
        options={options}
        {...form.field('timezone')}
      />
      <EmailField
        optional
        label={t('organisation.newSchool.adminEmail')}
        hint={t('organisation.newSchool.adminHint')}
        {...form.field('adminEmail')}
      />
    </FormSheet>
  );
}
