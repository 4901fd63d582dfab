import type { Link } from '@chalkweek/contract/api/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SubmitContext } from '../../../components/fields/Field';
import type { FormStatus } from '../../../hooks/useApiForm';
import { useIsWide } from '../../../hooks/useIsWide';
import { appLinkTo } from '../../../navigation/linking';
import { useSession } from '../../../session/useSession';
import { EntryFrame } from '../EntryFrame';

export interface LinkProps {
  link: Link;
  token: string;
}

interface Props extends LinkProps {
  form: FormStatus;
  children?: ReactNode;
}

/** Says what a link will do and to whose account, above the button that does it. */
export function LinkFrame({ link, token, form, children }: Props) {
  const { t } = useTranslation();
  const { user } = useSession();
  const inPhoneBrowser = !useIsWide() && Platform.OS === 'web';
  const { use, email, invite } = link;
  const about = {
    email,
    place: invite?.place ?? '',
    role: invite ? t(`accounts.aRole.${invite.role}`) : '',
  };
  return (
    <EntryFrame
      title={t(`signIn.link.${use}.title`, about)}
      lead={t(`signIn.link.${use}.lead`, about)}
    >
      {user && user.email !== email && (
        <Banner
          tone="warning"
          message={t('signIn.link.otherUser', { email: user.email })}
        />
      )}
      <SubmitContext value={form.submit}>{children}</SubmitContext>
      {form.problem ? <Banner tone="danger" message={form.problem} /> : null}
      <Button
        label={t(`signIn.link.${use}.action`)}
        busy={form.isSubmitting}
        onPress={form.submit}
      />
      {inPhoneBrowser && (
        <Button
          role="link"
          variant="text"
          icon="cellphone"
          label={t('signIn.link.openInApp')}
          href={appLinkTo(use === 'sign-in' ? 'MagicLink' : 'SetPassword', {
            token,
          })}
        />
      )}
    </EntryFrame>
  );
}
