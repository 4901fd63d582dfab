import { useTranslation } from 'react-i18next';
import { useLink } from '../../../api/accounts';
import { hasStatus } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/states/Loaded';
import { Skeleton } from '../../../components/states/Skeleton';
import { goHome, restartAt } from '../../../navigation/navigationRef';
import { useScreenInfo } from '../../../navigation/screenInfo';
import { useScreenParams } from '../../../navigation/useScreenParams';
import { useSession } from '../../../session/useSession';
import { EntryFrame } from '../EntryFrame';
import { AcceptInvite } from './AcceptInvite';
import { ConfirmSignIn } from './ConfirmSignIn';
import { PasswordForm } from './PasswordForm';

const STEPS = {
  'sign-in': ConfirmSignIn,
  reset: PasswordForm,
  'create-account': PasswordForm,
  'add-role': AcceptInvite,
};

function DeadLink() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { name } = useScreenInfo();
  return (
    <EntryFrame
      title={t('signIn.link.deadTitle')}
      lead={t('signIn.link.deadLead')}
    >
      <Button
        label={t('signIn.link.renew')}
        onPress={() =>
          restartAt(name === 'MagicLink' ? 'RequestLink' : 'ForgotPassword')
        }
      />
      <Button
        variant="text"
        label={t(user ? 'common.goHome' : 'signIn.title')}
        onPress={goHome}
      />
    </EntryFrame>
  );
}

function OpenedLink({ token }: { token: string }) {
  const { t } = useTranslation();
  const query = useLink(token);
  if (hasStatus(query.error, 410, 422)) {
    return <DeadLink />;
  }
  if (query.data) {
    const Step = STEPS[query.data.use];
    return <Step link={query.data} token={token} />;
  }
  return (
    <EntryFrame title={t('signIn.link.checking')}>
      <Loaded query={query} skeleton={<Skeleton rows={1} />}>
        {() => null}
      </Loaded>
    </EntryFrame>
  );
}

/** Where every e-mailed link leads. Only a press uses one up, so a mail scanner that opens it does no harm. */
export default function LinkScreen() {
  const [{ token = '' }] = useScreenParams<'MagicLink' | 'SetPassword'>();
  return <OpenedLink key={token} token={token} />;
}
