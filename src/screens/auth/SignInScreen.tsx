import { useEffect } from 'react';
import { goHome } from '../../navigation/navigationRef';
import { useSession } from '../../session/useSession';
import { SignInForm } from './SignInForm';

export default function SignInScreen() {
  const { user } = useSession();
  useEffect(() => {
    if (user) {
      goHome();
    }
  }, [user]);
  return user ? null : <SignInForm />;
}
