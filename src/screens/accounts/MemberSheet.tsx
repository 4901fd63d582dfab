import { type Member, roleChoiceSchema } from '@chalkweek/contract/api/team';
import { useTranslation } from 'react-i18next';
import {
  useChangeRole,
  useRemoveMember,
  useResendInvite,
} from '../../api/team';
import { Button } from '../../components/Button';
import { Divider } from '../../components/layout';
import { confirm } from '../../components/overlays/confirm';
import { FormSheet } from '../../components/overlays/FormSheet';
import { toast } from '../../components/overlays/toast';
import { useApiForm } from '../../hooks/useApiForm';
import { goHome } from '../../navigation/navigationRef';
import { useMembership } from '../../session/useSession';
import { nameOf } from './MemberRow';
import { RoleField } from './RoleField';
import { TeacherField } from './TeacherField';

interface Props {
  member: Member;
  onClose: () => void;
}

/** Closes the sheet. An admin who has given up the role in use leaves Team too. */
function useFinish({ member, onClose }: Props) {
  const { id } = useMembership();
  return member.id === id ? goHome : onClose;
}

function Resend({ member: { id, email }, onClose }: Props) {
  const { t } = useTranslation();
  const resend = useResendInvite();
  return (
    <Button
      variant="secondary"
      icon="email-fast-outline"
      label={t('accounts.team.resend')}
      busy={resend.isPending}
      onPress={() =>
        resend.run(
          { params: { membershipId: id } },
          {
            toast: t('accounts.team.inviteSent', { email }),
            onSuccess: onClose,
          },
        )
      }
    />
  );
}

function Remove({ member, onClose }: Props) {
  const finish = useFinish({ member, onClose });
  const { t } = useTranslation();
  const remove = useRemoveMember();
  const verb = member.status === 'invited' ? 'withdraw' : 'remove';
  const about = {
    name: nameOf(member),
    role: t(`accounts.aRole.${member.role}`),
  };

  async function askAndRemove() {
    const agreed = await confirm({
      title: t(`accounts.team.${verb}.title`, about),
      message: t(`accounts.team.${verb}.message`, about),
      action: t(`accounts.team.${verb}.agree`),
      destructive: true,
    });
    if (agreed) {
      remove.run(
        { params: { membershipId: member.id } },
        { toast: t(`accounts.team.${verb}.done`, about), onSuccess: finish },
      );
    }
  }

  return (
    <Button
      variant="secondary"
      tone="danger"
      icon="account-remove-outline"
      label={t(`accounts.team.${verb}.action`)}
      busy={remove.isPending}
      onPress={askAndRemove}
    />
  );
}

export function MemberSheet(props: Props) {
  const { member, onClose } = props;
  const { t } = useTranslation();
  const finish = useFinish(props);
  const change = useChangeRole();
  const form = useApiForm(roleChoiceSchema, {
    defaultValues: { role: member.role },
    async onSubmit(body) {
      if (body.role === member.role) {
        return onClose();
      }
      await change.mutateAsync({ params: { membershipId: member.id }, body });
      toast(t('accounts.team.roleChanged'));
      finish();
    },
  });
  const teacherId = form.field('teacherId');
  const name = nameOf(member);
  return (
    <FormSheet
      title={name}
      subtitle={name === member.email ? undefined : member.email}
      form={form}
      onClose={onClose}
    >
      <RoleField {...form.field('role')} />
      {form.values.role === 'teacher' && member.role !== 'teacher' && (
        <TeacherField
          {...teacherId}
          onChange={teacher => teacherId.onChange(teacher?.id)}
        />
      )}
      <Divider />
      {member.status === 'invited' && <Resend {...props} />}
      <Remove {...props} />
    </FormSheet>
  );
}
