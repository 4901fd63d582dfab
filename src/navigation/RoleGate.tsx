import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RolePicker } from '../screens/auth/RolePicker';
import { SignInForm } from '../screens/auth/SignInForm';
import { MembershipContext, useSession } from '../session/useSession';

/** Asks for a sign-in and a role in place, so that a link still leads where it pointed. */
export function RoleGate({ children }: { children: ReactNode }) {
  const { user, membership } = useSession();
  const isFocused = useIsFocused();
  if (membership) {
    return (
      <MembershipContext key={membership.id} value={membership}>
        {children}
      </MembershipContext>
    );
  }
  if (!isFocused) {
    return null;
  }
  return user ? <RolePicker /> : <SignInForm />;
}
