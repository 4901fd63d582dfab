import type { Candidate, MissedLesson } from '@chalkweek/contract/api/cover';
import { formatDate } from '@chalkweek/contract/calendar';
import { courseText, slotText } from '@chalkweek/contract/coverPhrases';
import { factLine } from '@chalkweek/contract/phrases';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAssignSubstitute, useSuggestions } from '../../../api/cover';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { Loaded } from '../../../components/states/Loaded';
import { Text } from '../../../components/Text';
import { useSchoolId } from '../../../session/useSession';
import { colours } from '../../../theme/tokens';

const SHOWN_AT_A_TIME = 20;

interface RowProps {
  candidate: Candidate;
  missed: MissedLesson;
  busy: boolean;
  onPress: () => void;
}

function CandidateRow({ candidate, missed, busy, onPress }: RowProps) {
  const { t } = useTranslation();
  const { teacherId, name, teachesSubject, periods } = candidate;
  const score = Number(candidate.score.toFixed(1));
  const expertise = t(
    teachesSubject ? 'cover.suggest.teaches' : 'cover.suggest.otherSubject',
    { subject: missed.lesson.subjectName },
  );
  const load = factLine(
    t('cover.suggest.load', {
      periods,
      maximum: candidate.maxPeriodsPerWeek,
    }),
    t('cover.suggest.covers', { count: candidate.coversThisWeek }),
  );
  const why = factLine(expertise, load);
  const trailing = busy ? (
    <ActivityIndicator aria-hidden color={colours.primary} />
  ) : (
    <Column gap="none" align="flex-end">
      <Text variant="title" tone={teachesSubject ? 'success' : 'neutral'}>
        {score}
      </Text>
      <Text variant="fine" muted>
        {t('cover.suggest.score')}
      </Text>
    </Column>
  );
  return (
    <ListRow
      title={name}
      subtitle={load}
      aria-label={t('cover.suggest.assign', { name, score, why })}
      trailing={trailing}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        <Badge
          tone={teachesSubject ? 'success' : 'neutral'}
          icon={teachesSubject ? 'check-bold' : undefined}
          label={expertise}
        />
        {missed.declinedBy.some(each => each.teacherId === teacherId) && (
          <Badge tone="danger" label={t('cover.suggest.declined')} />
        )}
      </Row>
    </ListRow>
  );
}

interface Props {
  missed: MissedLesson;
  date: string;
  onClose: () => void;
}

export function SuggestSheet({ missed, date, onClose }: Props) {
  const { t } = useTranslation();
  const { lessonId, lesson } = missed;
  const schoolId = useSchoolId();
  const query = useSuggestions(lessonId, date);
  const assign = useAssignSubstitute();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const askingId =
    assign.isPending && assign.variables.body.substituteTeacherId;

  function ask({ teacherId, name }: Candidate) {
    if (!askingId) {
      assign.run(
        {
          params: { schoolId },
          body: { lessonId, date, substituteTeacherId: teacherId },
        },
        { toast: t('cover.suggest.asked', { name }), onSuccess: onClose },
      );
    }
  }

  return (
    <Sheet
      title={t('cover.suggest.title', { course: courseText(lesson) })}
      subtitle={factLine(formatDate(date), slotText(lesson.slot))}
      onClose={onClose}
    >
      <Loaded query={query}>
        {candidates =>
          candidates.length === 0 ? (
            <EmptyState
              icon="account-off-outline"
              tone="warning"
              title={t('cover.suggest.nobody')}
              message={t('cover.suggest.nobodyHint')}
            />
          ) : (
            <Column>
              <Text muted>{t('cover.suggest.hint')}</Text>
              {candidates.slice(0, shown).map(candidate => (
                <CandidateRow
                  key={candidate.teacherId}
                  candidate={candidate}
                  missed={missed}
                  busy={askingId === candidate.teacherId}
                  onPress={() => ask(candidate)}
                />
              ))}
              {candidates.length > shown && (
                <Button
                  variant="text"
                  label={t('cover.suggest.more', {
                    count: Math.min(SHOWN_AT_A_TIME, candidates.length - shown),
                  })}
                  onPress={() => setShown(shown + SHOWN_AT_A_TIME)}
                />
              )}
            </Column>
          )
        }
      </Loaded>
    </Sheet>
  );
}
