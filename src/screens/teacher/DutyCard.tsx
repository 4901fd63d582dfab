import type { Substitution } from '@chalkweek/contract/api/cover';
import { useTranslation } from 'react-i18next';
import { useChangeSubstitution } from '../../api/cover';
import { Button } from '../../components/Button';
import { Beside, Row } from '../../components/layout';
import { confirm } from '../../components/overlays/confirm';
import { Text } from '../../components/Text';
import { LessonLine } from '../cover/LessonLine';
import { LinkedCard } from '../cover/LinkedCard';
import { SubstitutionBadge } from '../cover/SubstitutionBadge';

function AnswerDuty({ duty: { id, updatedAt } }: { duty: Substitution }) {
  const { t } = useTranslation();
  const change = useChangeSubstitution();
  const pending = change.isPending && change.variables.body.status;

  const answer = (status: 'accepted' | 'declined') =>
    change.run(
      { params: { substitutionId: id }, body: { status, updatedAt } },
      { toast: t(`cover.mine.${status}`) },
    );

  async function decline() {
    const agreed = await confirm({
      title: t('cover.mine.declineTitle'),
      message: t('cover.mine.declineMessage'),
      action: t('cover.mine.decline'),
      destructive: true,
    });
    if (agreed) {
      answer('declined');
    }
  }

  return (
    <Row wrap justify="flex-end">
      <Button
        variant="secondary"
        tone="danger"
        label={t('cover.mine.decline')}
        busy={pending === 'declined'}
        onPress={decline}
      />
      <Button
        label={t('cover.mine.accept')}
        busy={pending === 'accepted'}
        onPress={() => answer('accepted')}
      />
    </Row>
  );
}

interface Props {
  duty: Substitution;
  today: string;
  isLinked?: boolean;
}

export function DutyCard({ duty, today, isLinked }: Props) {
  const { t } = useTranslation();
  return (
    <LinkedCard isLinked={isLinked}>
      <Beside aside={duty.status === 'proposed' && <AnswerDuty duty={duty} />}>
        <LessonLine lesson={duty.lesson} date={duty.date}>
          <Text variant="label">
            {t('cover.mine.for', { name: duty.absentTeacherName })}
          </Text>
          <SubstitutionBadge substitution={duty} today={today} />
        </LessonLine>
      </Beside>{' '}
    </LinkedCard>
  );
}
