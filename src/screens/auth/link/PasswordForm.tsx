import {
  newPasswordSchema,
  setPassword,
  SHORTEST_PASSWORD,
} from '@chalkweek/contract/api/auth';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../api/services';
import {
  EmailField,
  PasswordField,
  TextField,
} from '../../../components/fields/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { LinkFrame, type LinkProps } from './LinkFrame';
import { useSignInByLink } from './useSignInByLink';

export function PasswordForm({ link, token }: LinkProps) {
  const { t } = useTranslation();
  const { api } = useServices();
  const signIn = useSignInByLink(link);
  const isNew = link.use === 'create-account';
  const form = useApiForm(newPasswordSchema, {
    defaultValues: {
      password: '',
      displayName: isNew ? link.displayName : undefined,
    },
    onSubmit: values =>
      signIn(client =>
        api.call(setPassword, { body: { ...values, token, client } }),
      ),
  });
  return (
    <LinkFrame link={link} token={token} form={form}>
      {isNew && (
        <TextField
          {...form.field('displayName')}
          label={t('signIn.link.name')}
          autoComplete="name"
        />
      )}
      {/* A password manager files the new password under this. */}
      <EmailField
        disabled
        label={t('signIn.email')}
        autoComplete="username"
        value={link.email}
        onChange={() => {}}
      />
      <PasswordField
        {...form.field('password')}
        label={t('signIn.link.newPassword')}
        hint={t('signIn.link.passwordHint', { least: SHORTEST_PASSWORD })}
        autoComplete="new-password"
        enterKeyHint="go"
      />
    </LinkFrame>
  );
}
