import { groupBy, sumBy } from '@chalkweek/contract/collections';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadBar } from '../LoadBar';
import { TeacherAvailability } from '../times/TeacherAvailability';
import { OwnerLists, type ViewProps } from './OwnerLists';

export function ByTeacher(view: ViewProps) {
  const { t } = useTranslation();
  const { school, week } = view.setup;
  return (
    <OwnerLists
      {...view}
      table="teachers"
      owners={school.teachers}
      rowsByOwner={useMemo(
        () => groupBy(school.requirements, row => row.teacherId),
        [school],
      )}
      renderLoad={({ name, maxPeriodsPerWeek: maximum }, rows) => {
        const periods = sumBy(rows, row => row.periodsPerWeek);
        return (
          <LoadBar
            percent={(100 * periods) / maximum}
            label={t('setup.requirements.loadOf', { name })}
            caption={t('setup.requirements.teacherLoad', { periods, maximum })}
          />
        );
      }}
      renderFooter={teacher => (
        <TeacherAvailability teacher={teacher} week={week} />
      )}
    />
  );
}
