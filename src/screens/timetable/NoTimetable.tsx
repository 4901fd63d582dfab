import { useTranslation } from 'react-i18next';
import { type SetupIndex, useSetup } from '../../api/setup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Page } from '../../components/screen/Page';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { daysOf } from '../../components/week/days';
import { Week } from '../../components/week/Week';
import { openScreen } from '../../navigation/navigationRef';

/** Before the first version: the empty week with its times, once it has any. */
export function NoTimetable({ isAdmin }: { isAdmin: boolean }) {
  const { t } = useTranslation();
  const setup = useSetup();
  const generate = {
    label: t('grid.empty.generate'),
    onPress: () => openScreen('Generate'),
  };

  function renderWeek({ school }: SetupIndex) {
    const days = daysOf(school);
    return days.some(day => day.slots.length > 0) ? (
      <>
        <Banner
          title={t('grid.empty.noVersionTitle')}
          message={t('grid.empty.noVersion')}
          action={isAdmin ? generate : undefined}
        />
        <Week days={days} cellAt={() => ({ lessons: [] })} />
      </>
    ) : (
      <EmptyState
        icon="clock-outline"
        title={t('grid.week.noTimings')}
        message={t('grid.empty.noTimings')}
      >
        {isAdmin && (
          <Button
            label={t('grid.empty.openTimings')}
            onPress={() => openScreen('Timings')}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <Page fullWidth>
      <Loaded query={setup}>{renderWeek}</Loaded>
    </Page>
  );
}
