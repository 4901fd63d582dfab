import { credentialsSchema, login } from '@chalkweek/contract/api/auth';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useServices } from '../../api/services';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/fields/TextField';
import { useApiForm } from '../../hooks/useApiForm';
import { linkTo } from '../../navigation/linkTo';
import { useSession } from '../../session/useSession';
import { EntryFrame } from './EntryFrame';

export function SignInForm() {
  const { t } = useTranslation();
  const { api } = useServices();
  const { status, signIn } = useSession();
  const password = useRef<TextInput>(null);
  const form = useApiForm(credentialsSchema, {
    defaultValues: { email: '', password: '' },
    onSubmit: credentials =>
      signIn(client => api.call(login, { body: { ...credentials, client } })),
  });
  return (
    <EntryFrame title={t('signIn.title')} lead={t('signIn.lead')}>
      {status === 'expired' && (
        <Banner message={t('common.errors.signedOut')} />
      )}
      <EmailField
        {...form.field('email')}
        label={t('signIn.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => password.current?.focus()}
      />
      <PasswordField
        {...form.field('password')}
        ref={password}
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.problem ? <Banner tone="danger" message={form.problem} /> : null}
      <Button
        label={t('signIn.submit')}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      <Button
        {...linkTo('RequestLink')}
        variant="secondary"
        icon="email-fast-outline"
        label={t('signIn.requestLink')}
      />
      <Button
        {...linkTo('ForgotPassword')}
        variant="text"
        label={t('signIn.forgot')}
      />
    </EntryFrame>
  );
}
