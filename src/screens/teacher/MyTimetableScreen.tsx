import { plausibleDateSchema } from '@chalkweek/contract/api/leave';
import type { Schedule } from '@chalkweek/contract/api/schedule';
import { formatDate } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '../../api/schedule';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { openScreen } from '../../navigation/navigationRef';
import { useScreenParams } from '../../navigation/useScreenParams';
import { useToday } from '../cover/useToday';
import { groupOfDuty } from './dutyGroups';
import { OwnTimetable } from './OwnTimetable';

function MyTimetable({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'MyTimetable'>();
  const today = useToday(schedule);
  const { timetables, duties } = schedule;
  if (timetables.length === 0) {
    return (
      <EmptyState
        icon="calendar-month-outline"
        title={t('cover.mine.noTimetable')}
        message={t('cover.mine.noTimetableHint')}
      />
    );
  }
  const toAnswer = duties.filter(
    duty => groupOfDuty(duty, today) === 'toAnswer',
  );
  const next = timetables.find(({ startDate }) => startDate > today);
  return (
    <>
      {toAnswer.length > 0 && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={t('cover.mine.waiting', { count: toAnswer.length })}
          action={{
            label: t('cover.mine.answer'),
            onPress: () => openScreen('MySubstitutions'),
          }}
        />
      )}
      {next && (
        <Banner
          message={t('cover.mine.startsOn', {
            date: formatDate(next.startDate),
          })}
          action={{
            label: t('cover.mine.show'),
            onPress: () => setParams({ date: next.startDate }),
          }}
        />
      )}
      <OwnTimetable
        schedule={schedule}
        today={today}
        picked={plausibleDateSchema.safeParse(params.date).data}
        onPick={date => setParams({ date })}
      />
    </>
  );
}

export default function MyTimetableScreen() {
  const query = useSchedule();
  return (
    <Screen fullWidth>
      <Loaded query={query}>
        {schedule => <MyTimetable schedule={schedule} />}
      </Loaded>
    </Screen>
  );
}
