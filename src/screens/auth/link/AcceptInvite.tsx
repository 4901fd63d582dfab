import { acceptInvite } from '@chalkweek/contract/api/auth';
import { useTranslation } from 'react-i18next';
import { useAcceptInvite } from '../../../api/accounts';
import { toast } from '../../../components/overlays/toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { goHome } from '../../../navigation/navigationRef';
import { useSession } from '../../../session/useSession';
import { LinkFrame, type LinkProps } from './LinkFrame';

/** For someone who has an account. The invite adds a role to it, but does not open it. */
export function AcceptInvite({ link, token }: LinkProps) {
  const { t } = useTranslation();
  const { user, sync, chooseMembership, signOut } = useSession();
  const accept = useAcceptInvite();
  const form = useApiForm(acceptInvite.body, {
    defaultValues: { token },
    async onSubmit(body) {
      const { membershipId } = await accept.mutateAsync({ body });
      const isHolder = user?.email === link.email;
      if (isHolder) {
        await sync();
        chooseMembership(membershipId);
      } else if (user) {
        await signOut();
      }
      goHome();
      toast(t(isHolder ? 'signIn.link.accepted' : 'signIn.link.nowSignIn'));
    },
  });
  return <LinkFrame link={link} token={token} form={form} />;
}
