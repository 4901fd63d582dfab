import { readLink, redeemLink } from '@chalkweek/contract/api/auth';
import { useServices } from '../../../api/services';
import { useApiForm } from '../../../hooks/useApiForm';
import { LinkFrame, type LinkProps } from './LinkFrame';
import { useSignInByLink } from './useSignInByLink';

export function ConfirmSignIn({ link, token }: LinkProps) {
  const { api } = useServices();
  const signIn = useSignInByLink(link);
  const form = useApiForm(readLink.body, {
    defaultValues: { token },
    onSubmit: () =>
      signIn(client => api.call(redeemLink, { body: { token, client } })),
  });
  return <LinkFrame link={link} token={token} form={form} />;
}
