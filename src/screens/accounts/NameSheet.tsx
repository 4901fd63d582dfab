import { updateProfile } from '@chalkweek/contract/api/me';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/accounts';
import { TextField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { toast } from '../../components/overlays/toast';
import { useApiForm } from '../../hooks/useApiForm';

interface Props {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: Props) {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const form = useApiForm(updateProfile.body, {
    defaultValues: { displayName },
    async onSubmit(body) {
      await update.mutateAsync({ body });
      onClose();
      toast(t('common.saved'));
    },
  });
  return (
    <FormSheet
      title={t('accounts.profile.editName')}
      form={form}
      onClose={onClose}
    >
      <TextField
        {...form.field('displayName')}
        label={t('accounts.profile.name')}
        autoComplete="name"
      />
    </FormSheet>
  );
}
