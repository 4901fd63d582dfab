import type { Absence, MissedLesson } from '@chalkweek/contract/api/cover';
import { unique } from '@chalkweek/contract/collections';
import { courseText, leaveText } from '@chalkweek/contract/coverPhrases';
import { factLine, listOf } from '@chalkweek/contract/phrases';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Divider, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { CancelSubstitution } from '../CancelSubstitution';
import { CancelLeave } from '../leave/LeaveActions';
import { LessonLine } from '../LessonLine';
import { SubstitutionBadge } from '../SubstitutionBadge';

interface DayProps {
  today: string;
  /** Left out on a day that has passed. */
  onSuggest?: (lessonId: string) => void;
}

function MissedLine({
  missed,
  today,
  onSuggest,
}: DayProps & { missed: MissedLesson }) {
  const { t } = useTranslation();
  const { lessonId, lesson, substitution, declinedBy } = missed;
  if (substitution) {
    return (
      <LessonLine
        lesson={lesson}
        action={<CancelSubstitution substitution={substitution} />}
      >
        <Text variant="label">{substitution.substituteTeacherName}</Text>
        <SubstitutionBadge substitution={substitution} today={today} />
      </LessonLine>
    );
  }
  const suggest = onSuggest && (
    <Button
      variant="secondary"
      label={t('cover.suggest.action')}
      aria-label={t('cover.suggest.actionFor', {
        course: courseText(lesson),
        slot: lesson.slot.label,
      })}
      onPress={() => onSuggest(lessonId)}
      style={styles.suggest}
    />
  );
  return (
    <LessonLine lesson={lesson} action={suggest}>
      <Badge tone="danger" label={t('cover.day.uncovered')} />
      {declinedBy.length > 0 && (
        <Text variant="caption" muted>
          {t('cover.day.declinedBy', {
            names: listOf(unique(declinedBy.map(({ name }) => name))),
          })}
        </Text>
      )}
    </LessonLine>
  );
}

export function AbsenceCard({
  absence,
  ...day
}: DayProps & { absence: Absence }) {
  const { t } = useTranslation();
  return (
    <Card>
      {absence.leave.map((leave, nth) => (
        <Row key={leave.id}>
          <Column grow gap="none">
            {nth === 0 && (
              <Text variant="heading" level={2}>
                {absence.teacherName}
              </Text>
            )}
            <Text variant="caption" muted>
              {factLine(
                leave.reason || t(`cover.leave.kinds.${leave.kind}`),
                leaveText(leave),
              )}
            </Text>
          </Column>
          <CancelLeave leave={leave} />
        </Row>
      ))}
      {absence.lessons.length === 0 && (
        <Text muted>{t('cover.day.noLessons')}</Text>
      )}
      {absence.lessons.map(missed => (
        <Fragment key={missed.lessonId}>
          <Divider />
          <MissedLine missed={missed} {...day} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ suggest: { paddingHorizontal: space.md } });
