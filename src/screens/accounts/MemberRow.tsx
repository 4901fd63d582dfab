import type { Member } from '@chalkweek/contract/api/team';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import { useSession } from '../../session/useSession';
import { ROLE_LOOKS } from '../auth/roleLooks';

export const nameOf = (member: Member) =>
  member.displayName ?? member.teacherName ?? member.email;

interface Props {
  member: Member;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: Props) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { email, role, status, teacherName } = member;
  const name = nameOf(member);
  return (
    <ListRow
      {...ROLE_LOOKS[role]}
      title={name}
      subtitle={name === email ? undefined : email}
      onPress={onPress}
      aside={
        <Row wrap gap="xs">
          <Badge
            tone={ROLE_LOOKS[role].tone}
            label={t(`common.roles.${role}`)}
          />
          {status === 'invited' && (
            <Badge
              tone="warning"
              icon="email-outline"
              label={t('accounts.team.invited')}
            />
          )}
          {email === user?.email && <Badge label={t('accounts.team.you')} />}
        </Row>
      }
    >
      {teacherName && teacherName !== name ? (
        <Text variant="caption" muted>
          {t('accounts.team.teachesAs', { name: teacherName })}
        </Text>
      ) : null}
    </ListRow>
  );
}
