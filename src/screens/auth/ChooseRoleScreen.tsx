import { homeOf } from '../../navigation/menus';
import { restartAt } from '../../navigation/navigationRef';
import { useSession } from '../../session/useSession';
import { RolePicker } from './RolePicker';
import { SignInForm } from './SignInForm';

export default function ChooseRoleScreen() {
  return useSession().user ? (
    <RolePicker onChosen={({ role }) => restartAt(homeOf(role))} />
  ) : (
    <SignInForm />
  );
}
