import type { Member } from '@chalkweek/contract/api/team';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/team';
import { SearchList } from '../../components/lists/SearchList';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { useScreenParams } from '../../navigation/useScreenParams';
import { InviteAll } from './InviteAll';
import { InviteSheet } from './InviteSheet';
import { MemberRow, nameOf } from './MemberRow';
import { MemberSheet } from './MemberSheet';

const roleThenName = (member: Member) => `${member.role} ${nameOf(member)}`;
const textOf = ({ displayName, teacherName, email }: Member) =>
  [displayName, teacherName, email].join(' ');

function tally(members: Member[]) {
  const active = members.filter(({ status }) => status === 'active').length;
  return { active, invited: members.length - active };
}

export default function TeamScreen() {
  const { t } = useTranslation();
  const [{ action }, setParams] = useScreenParams<'Team'>();
  const team = useMembers();
  const [openId, setOpenId] = useState<string>();
  const open = team.data?.find(({ id }) => id === openId);
  return (
    <Screen
      scroll={false}
      subtitle={team.data && t('accounts.team.summary', tally(team.data))}
      actions={[
        {
          primary: true,
          icon: 'account-plus-outline',
          label: t('accounts.team.invite'),
          onPress: () => setParams({ action: 'invite' }),
        },
      ]}
    >
      <Loaded query={team}>
        {members => (
          <SearchList
            items={members}
            nameOf={roleThenName}
            textOf={textOf}
            searchLabel={t('accounts.team.search')}
            header={<InviteAll />}
            renderItem={member => (
              <MemberRow member={member} onPress={() => setOpenId(member.id)} />
            )}
            empty={
              <EmptyState
                icon="shield-account-outline"
                title={t('accounts.team.emptyTitle')}
                message={t('accounts.team.emptyMessage')}
              />
            }
          />
        )}
      </Loaded>
      {action === 'invite' && (
        <InviteSheet onClose={() => setParams({ action: undefined })} />
      )}
      {open && (
        <MemberSheet member={open} onClose={() => setOpenId(undefined)} />
      )}
    </Screen>
  );
}
