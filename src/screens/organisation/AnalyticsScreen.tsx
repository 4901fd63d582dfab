import {
  type Analytics,
  WEEKS_CHARTED,
} from '@chalkweek/contract/api/organisations';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnalytics } from '../../api/organisation';
import { Button } from '../../components/Button';
import { MultiPickerField } from '../../components/fields/PickerField';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { linkTo } from '../../navigation/linkTo';
import { seriesColours } from '../../theme/tokens';
import { sortNaturally } from '../../utils/names';
import { percentText } from '../dashboard/KeyFigures';
import { WeeklyChart } from './WeeklyChart';

function Charts({ mondays, schools }: Analytics) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<string[]>([]);
  const shown = sortNaturally(schools, ({ name }) => name).filter(
    ({ id }) => chosen.length === 0 || chosen.includes(id),
  );
  const chartOf = (measure: 'utilisation' | 'substitutions') => ({
    title: t(`organisation.analytics.${measure}`),
    hint: t(`organisation.analytics.${measure}Hint`),
    mondays,
    lines: shown.map((school, nth) => ({
      id: school.id,
      name: school.name,
      colour: seriesColours[nth % seriesColours.length],
      values: school[measure],
    })),
  });
  return (
    <>
      {schools.length > 2 && (
        <MultiPickerField
          label={t('organisation.analytics.schools')}
          placeholder={t('organisation.analytics.allSchools')}
          options={schools.map(({ id, name }) => ({ value: id, label: name }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <WeeklyChart
        {...chartOf('utilisation')}
        leastTop={100}
        format={percentText}
      />
      <WeeklyChart {...chartOf('substitutions')} leastTop={4} format={String} />
    </>
  );
}

const hasFigures = ({ schools }: Analytics) =>
  schools.some(({ utilisation }) => utilisation.some(week => week !== null));

export default function AnalyticsScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      subtitle={t('organisation.analytics.period', { weeks: WEEKS_CHARTED })}
    >
      <Loaded query={useAnalytics()}>
        {analytics =>
          hasFigures(analytics) ? (
            <Charts {...analytics} />
          ) : (
            <EmptyState
              icon="chart-line"
              title={t('organisation.analytics.emptyTitle')}
              message={t('organisation.analytics.emptyMessage')}
            >
              <Button
                variant="secondary"
                label={t('organisation.analytics.toSchools')}
                {...linkTo('Organisation')}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
