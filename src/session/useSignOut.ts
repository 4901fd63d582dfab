import { useTranslation } from 'react-i18next';
import { confirm } from '../components/overlays/confirm';
import { goHome } from '../navigation/navigationRef';
import { useSession } from './useSession';

/** Asks first, then signs out and returns to Sign In. */
export function useSignOut() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return async () => {
    const agreed = await confirm({
      title: t('signIn.signOut.title'),
      message: t('signIn.signOut.message'),
      action: t('signIn.signOut.action'),
    });
    if (agreed) {
      signOut();
      goHome();
    }
  };
}
