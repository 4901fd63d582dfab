import type { Membership } from '@chalkweek/contract/api/me';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/lists/ListRow';
import { useScreenInfo } from '../../navigation/screenInfo';
import { useSession } from '../../session/useSession';
import { useSignOut } from '../../session/useSignOut';
import { sortNaturally } from '../../utils/names';
import { EntryFrame } from './EntryFrame';
import { ROLE_LOOKS } from './roleLooks';

const placeOf = ({ schoolName, orgName }: Membership) => schoolName ?? orgName;

export function RolePicker({
  onChosen,
}: {
  onChosen?: (chosen: Membership) => void;
}) {
  const { t } = useTranslation();
  const { user, memberships, membership, chooseMembership, sync } =
    useSession();
  const { goBack } = useScreenInfo();
  const signOut = useSignOut();
  const hasRoles = memberships.length > 0;
  return (
    <EntryFrame
      title={t(
        hasRoles ? 'common.screens.ChooseRole' : 'signIn.picker.noneTitle',
      )}
      lead={t(hasRoles ? 'signIn.picker.lead' : 'signIn.picker.noneLead', {
        email: user?.email ?? '',
      })}
    >
      <Column>
        {sortNaturally(memberships, placeOf).map(held => (
          <ListRow
            key={held.id}
            {...ROLE_LOOKS[held.role]}
            title={placeOf(held)}
            subtitle={t(`common.roles.${held.role}`)}
            trailing={
              held === membership ? (
                <Badge tone="primary" label={t('signIn.picker.current')} />
              ) : undefined
            }
            onPress={() => {
              chooseMembership(held.id);
              onChosen?.(held);
            }}
          />
        ))}
        {!hasRoles && (
          <Button label={t('signIn.picker.checkAgain')} onPress={sync} />
        )}
      </Column>
      <Row justify="center">
        {membership && goBack && (
          <Button variant="text" label={t('common.back')} onPress={goBack} />
        )}
        <Button
          variant="text"
          label={t('signIn.signOut.action')}
          onPress={signOut}
        />
      </Row>
    </EntryFrame>
  );
}
