import type { Absence, CoverDay } from '@chalkweek/contract/api/cover';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Tiles } from '../../../components/layout';
import { EmptyState } from '../../../components/states/EmptyState';
import { KpiTile } from '../../../components/tiles';
import { bringToTop } from '../LinkedCard';
import { AbsenceCard } from './AbsenceCard';
import { SuggestSheet } from './SuggestSheet';

interface Props {
  day: CoverDay;
  firstTeacherId?: string;
  onRecord: () => void;
}

const needsCover = ({ lessons }: Absence) =>
  lessons.some(({ substitution }) => !substitution);

export function DayView({ day, firstTeacherId, onRecord }: Props) {
  const { t } = useTranslation();
  const [lessonId, setLessonId] = useState<string>();
  const { date, today, closed, hasTimetable, absences } = day;
  const missed = absences.flatMap(({ lessons }) => lessons);
  const uncovered = missed.filter(({ substitution }) => !substitution);
  const suggestingFor = uncovered.find(each => each.lessonId === lessonId);
  if (lessonId && !suggestingFor) {
    // It has been covered, here or by another admin.
    setLessonId(undefined);
  }
  return (
    <>
      <Tiles columns={3}>
        <KpiTile
          tone="warning"
          label={t('cover.day.away')}
          value={absences.length}
        />
        <KpiTile
          tone={uncovered.length > 0 ? 'danger' : 'neutral'}
          label={t('cover.day.uncovered')}
          value={uncovered.length}
        />
        <KpiTile
          tone="success"
          label={t('cover.day.assigned')}
          value={missed.length - uncovered.length}
        />
      </Tiles>
      {closed && (
        <Banner title={t('cover.closed.isClosed')} message={closed.note} />
      )}
      {!closed && !hasTimetable && (
        <Banner message={t('cover.day.noTimetable')} />
      )}
      {absences.length === 0 && (
        <EmptyState
          icon="account-check-outline"
          tone="success"
          title={t('cover.day.nobodyAway')}
          message={t('cover.day.nobodyAwayHint')}
        >
          <Button
            icon="plus"
            label={t('cover.leave.record')}
            onPress={onRecord}
          />
        </EmptyState>
      )}
      {bringToTop(
        bringToTop(absences, needsCover),
        ({ teacherId }) => teacherId === firstTeacherId,
      ).map(absence => (
        <AbsenceCard
          key={absence.teacherId}
          absence={absence}
          today={today}
          onSuggest={date >= today ? setLessonId : undefined}
        />
      ))}
      {suggestingFor && (
        <SuggestSheet
          missed={suggestingFor}
          date={date}
          onClose={() => setLessonId(undefined)}
        />
      )}
    </>
  );
}
