import type { Substitution } from '@chalkweek/contract/api/cover';
import { courseText } from '@chalkweek/contract/coverPhrases';
import { useTranslation } from 'react-i18next';
import { useChangeSubstitution } from '../../api/cover';
import { IconButton } from '../../components/IconButton';
import { confirm } from '../../components/overlays/confirm';

const CANCELLABLE: Substitution['status'][] = [
  'proposed',
  'accepted',
  'active',
];

export function CancelSubstitution(props: { substitution: Substitution }) {
  const { t } = useTranslation();
  const change = useChangeSubstitution();
  const { id, lesson, status, updatedAt } = props.substitution;
  const name = props.substitution.substituteTeacherName;

  async function cancel() {
    const agreed = await confirm({
      title: t('cover.substitution.cancelTitle'),
      message: t('cover.substitution.cancelMessage', { name }),
      action: t('cover.substitution.cancel'),
      cancel: t('cover.substitution.keep'),
      destructive: true,
    });
    if (agreed) {
      change.run(
        {
          params: { substitutionId: id },
          body: { status: 'cancelled', updatedAt },
        },
        { toast: t('cover.substitution.cancelled') },
      );
    }
  }

  return (
    CANCELLABLE.includes(status) && (
      <IconButton
        plain
        icon="close-circle-outline"
        label={t('cover.substitution.cancelFor', {
          name,
          course: courseText(lesson),
          slot: lesson.slot.label,
        })}
        disabled={change.isPending}
        onPress={cancel}
      />
    )
  );
}
