import {
  invitationSchema,
  type UninvitedTeacher,
} from '@chalkweek/contract/api/team';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteMember } from '../../api/team';
import { EmailField } from '../../components/fields/TextField';
import { FormSheet } from '../../components/overlays/FormSheet';
import { toast } from '../../components/overlays/toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useSchoolId } from '../../session/useSession';
import { RoleField } from './RoleField';
import { TeacherField } from './TeacherField';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const schoolId = useSchoolId();
  const invite = useInviteMember();
  const [picked, setPicked] = useState<UninvitedTeacher>();
  const form = useApiForm(invitationSchema, {
    defaultValues: { role: 'teacher', email: '' },
    async onSubmit(body) {
      await invite.mutateAsync({ params: { schoolId }, body });
      onClose();
      toast(t('accounts.team.inviteSent', { email: body.email }));
    },
  });
  const email = form.field('email');
  const teacherId = form.field('teacherId');

  function pick(teacher: UninvitedTeacher | undefined) {
    teacherId.onChange(teacher?.id);
    // The last teacher's address must not stay behind for this one.
    if (teacher?.email || email.value === picked?.email) {
      email.onChange(teacher?.email ?? '');
    }
    setPicked(teacher);
  }

  return (
    <FormSheet
      title={t('accounts.team.inviteTitle')}
      submitLabel={t('accounts.team.sendInvite')}
      form={form}
      onClose={onClose}
    >
      <RoleField {...form.field('role')} />
      {form.values.role === 'teacher' && (
        <TeacherField {...teacherId} onChange={pick} />
      )}
      <EmailField {...email} label={t('signIn.email')} autoComplete="off" />
    </FormSheet>
  );
}
