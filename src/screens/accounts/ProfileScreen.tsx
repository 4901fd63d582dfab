import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestLink } from '../../api/accounts';
import { Badge } from '../../components/Badge';
import { Card, Section } from '../../components/Card';
import { IconPlate } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/lists/ListRow';
import { confirm } from '../../components/overlays/confirm';
import { Screen } from '../../components/screen/Screen';
import { Text } from '../../components/Text';
import { linkTo } from '../../navigation/linkTo';
import { useMembership, useSession } from '../../session/useSession';
import { useSignOut } from '../../session/useSignOut';
import { PushToggle } from '../notifications/PushToggle';
import { NameSheet } from './NameSheet';

function ChangePassword({ email }: { email: string }) {
  const { t } = useTranslation();
  const request = useRequestLink('reset');

  async function sendLink() {
    const agreed = await confirm({
      title: t('accounts.profile.password'),
      message: t('accounts.profile.passwordQuestion', { email }),
      action: t('signIn.request.send'),
    });
    if (agreed) {
      request.run(
        { body: { email } },
        { toast: t('accounts.profile.passwordSent', { email }) },
      );
    }
  }

  return (
    <ListRow
      icon="key-outline"
      title={t('accounts.profile.password')}
      subtitle={t('accounts.profile.passwordHint')}
      onPress={sendLink}
    />
  );
}

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { user, memberships } = useSession();
  const { role, schoolName, orgName } = useMembership();
  const signOut = useSignOut();
  const [isEditing, setEditing] = useState(false);
  if (!user) {
    return null;
  }
  return (
    <Screen>
      <Card>
        <Row gap="md">
          <IconPlate name="account-outline" size={56} />
          <Column grow gap="none">
            <Text variant="title" level={2}>
              {user.displayName}
            </Text>
            <Text muted>{user.email}</Text>
          </Column>
          <IconButton
            icon="pencil-outline"
            label={t('accounts.profile.editName')}
            onPress={() => setEditing(true)}
          />
        </Row>
        <Badge
          tone="primary"
          label={t('accounts.profile.roleAt', {
            role: t(`common.roles.${role}`),
            place: schoolName ?? orgName,
          })}
        />
      </Card>
      <PushToggle />
      <Section title={t('accounts.profile.account')}>
        {memberships.length > 1 && (
          <ListRow
            {...linkTo('ChooseRole')}
            icon="swap-horizontal"
            title={t('signIn.picker.switch')}
          />
        )}
        <ChangePassword email={user.email} />
        <ListRow
          icon="logout"
          title={t('signIn.signOut.action')}
          onPress={signOut}
        />
      </Section>
      {isEditing && (
        <NameSheet
          displayName={user.displayName}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
