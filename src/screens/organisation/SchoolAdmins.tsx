import {
  adminInviteSchema,
  type SchoolAdmin,
} from '@chalkweek/contract/api/organisations';
import { useTranslation } from 'react-i18next';
import { useInviteAdmin, useWithdrawAdminInvite } from '../../api/organisation';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmailField } from '../../components/fields/TextField';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/lists/ListRow';
import { confirm } from '../../components/overlays/confirm';
import { FormSheet } from '../../components/overlays/FormSheet';
import { toast } from '../../components/overlays/toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useSchoolId } from '../../session/useSession';

export function InviteAdminSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const params = { schoolId: useSchoolId() };
  const { mutateAsync: invite } = useInviteAdmin();
  const form = useApiForm(adminInviteSchema, {
    defaultValues: { email: '' },
    async onSubmit(body) {
      await invite({ params, body });
      onClose();
      toast(t('organisation.admins.sent', body));
    },
  });
  return (
    <FormSheet
      title={t('organisation.admins.invite')}
      submitLabel={t('organisation.admins.send')}
      form={form}
      onClose={onClose}
    >
      <EmailField
        autoFocus
        label={t('organisation.admins.email')}
        {...form.field('email')}
      />
    </FormSheet>
  );
}

function OpenInvite({ id, email }: SchoolAdmin) {
  const { t } = useTranslation();
  const params = { schoolId: useSchoolId() };
  const invitation = useInviteAdmin();
  const withdrawal = useWithdrawAdminInvite();

  const resend = () =>
    invitation.run(
      { params, body: { email } },
      { toast: t('organisation.admins.sent', { email }) },
    );

  async function withdraw() {
    const agreed = await confirm({
      title: t('organisation.admins.withdrawTitle'),
      message: t('organisation.admins.withdrawMessage', { email }),
      action: t('organisation.admins.withdraw'),
      destructive: true,
    });
    if (agreed) {
      withdrawal.run(
        { params: { membershipId: id } },
        { toast: t('organisation.admins.withdrawn') },
      );
    }
  }

  return (
    <ListRow
      flat
      icon="email-outline"
      tone="warning"
      title={email}
      subtitle={t('organisation.admins.invited')}
      actions={
        <>
          <IconButton
            plain
            icon="email-sync-outline"
            label={t('organisation.admins.resend', { email })}
            disabled={invitation.isPending}
            onPress={resend}
          />
          <IconButton
            plain
            icon="close"
            label={t('organisation.admins.withdrawFor', { email })}
            onPress={withdraw}
          />
        </>
      }
    />
  );
}

export function SchoolAdmins({ admins }: { admins: SchoolAdmin[] }) {
  const { t } = useTranslation();
  return (
    <Card title={t('organisation.admins.title')}>
      {admins.length === 0 && (
        <Banner tone="warning" message={t('organisation.admins.none')} />
      )}
      {admins.map(admin =>
        admin.displayName === null ? (
          <OpenInvite key={admin.id} {...admin} />
        ) : (
          <ListRow
            key={admin.id}
            flat
            icon="shield-account-outline"
            title={admin.displayName}
            subtitle={admin.email}
          />
        ),
      )}
    </Card>
  );
}
