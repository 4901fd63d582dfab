import { groupBy } from '@chalkweek/contract/collections';
import { useTranslation } from 'react-i18next';
import { useInviteAllTeachers, useUninvitedTeachers } from '../../api/team';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { confirm } from '../../components/overlays/confirm';
import { toast } from '../../components/overlays/toast';
import { useSchoolId } from '../../session/useSession';

/** Shows itself while there are teachers to invite, as there are after an import. */
export function InviteAll() {
  const { t } = useTranslation();
  const schoolId = useSchoolId();
  const { data: uninvited = [] } = useUninvitedTeachers();
  const inviteAll = useInviteAllTeachers();
  const byObstacle = groupBy(uninvited, ({ obstacle }) => obstacle);
  const count = byObstacle.get(null)?.length ?? 0;
  if (count === 0) {
    return null;
  }

  async function invite() {
    const leftOut = [...byObstacle].flatMap(([obstacle, { length }]) =>
      obstacle ? t(`accounts.inviteAll.${obstacle}`, { count: length }) : [],
    );
    const agreed = await confirm({
      title: t('accounts.inviteAll.question', { count }),
      message: [t('accounts.inviteAll.explanation'), ...leftOut].join('\n'),
      action: t('accounts.team.invite'),
    });
    if (agreed) {
      inviteAll.run(
        { params: { schoolId } },
        {
          onSuccess: ({ invited }) =>
            toast(t('accounts.inviteAll.done', { count: invited })),
        },
      );
    }
  }

  return (
    <Banner
      icon="email-fast-outline"
      title={t('accounts.inviteAll.title', { count })}
      message={t('accounts.inviteAll.message')}
    >
      <Row>
        <Button
          tone="info"
          label={t('accounts.inviteAll.action')}
          busy={inviteAll.isPending}
          onPress={invite}
        />
      </Row>
    </Banner>
  );
}
