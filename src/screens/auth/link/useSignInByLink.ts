import type { Client, Link, Session } from '@chalkweek/contract/api/auth';
import { goHome } from '../../../navigation/navigationRef';
import { useSession } from '../../../session/useSession';

/** Signs anyone else out first, so that nothing of theirs stays on the device. */
export function useSignInByLink({ email }: Link) {
  const { user, signIn, signOut } = useSession();
  return async (request: (client: Client) => Promise<Session>) => {
    if (user && user.email !== email) {
      await signOut();
    }
    await signIn(request);
    goHome();
  };
}
