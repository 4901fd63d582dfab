import { SUBSTITUTION_FILTERS } from '@chalkweek/contract/api/cover';
import { plausibleDateSchema } from '@chalkweek/contract/api/leave';
import { formatDate } from '@chalkweek/contract/calendar';
import { useTranslation } from 'react-i18next';
import { useCoverDay, useSubstitution } from '../../api/cover';
import { useLeaveList } from '../../api/leave';
import { Banner } from '../../components/Banner';
import { Segmented } from '../../components/choices';
import { Screen } from '../../components/screen/Screen';
import { Loaded } from '../../components/states/Loaded';
import type { ScreenParams } from '../../navigation/routes';
import { useScreenParams } from '../../navigation/useScreenParams';
import { DateRow } from './day/DateRow';
import { DayView } from './day/DayView';
import { ClosedDates } from './leave/ClosedDates';
import { LeaveView } from './leave/LeaveView';
import { RecordLeaveSheet } from './leave/RecordLeaveSheet';
import { SubstitutionsView } from './SubstitutionsView';
import { useToday } from './useToday';

type Params = ScreenParams['Cover'];

const VIEWS = ['day', 'leave', 'substitutions'] as const;
const PARAMS_OF: Record<(typeof VIEWS)[number], Params> = {
  day: {},
  leave: { view: 'leave' },
  substitutions: { filter: 'active' },
};
const NO_FORM: Params = { action: undefined, teacherId: undefined };
const ONLY_THE_DATE: Params = {
  ...NO_FORM,
  view: undefined,
  filter: undefined,
  leaveId: undefined,
  substitutionId: undefined,
};

export default function CoverScreen() {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'Cover'>();
  const leave = useLeaveList();
  const linked = useSubstitution(params.substitutionId).data;
  const current = useCoverDay();
  const today = useToday(current.data);
  const picked =
    plausibleDateSchema.safeParse(params.date).data ?? linked?.date;
  const date = picked ?? today;
  // Yesterday's copy of "today" must not stand in for this date.
  const day = useCoverDay(
    date === (current.data?.date ?? today) ? undefined : date,
  );

  const filter = SUBSTITUTION_FILTERS.find(each => each === params.filter);
  const otherView = params.view || params.leaveId ? 'leave' : 'day';
  const view = filter ? 'substitutions' : otherView;
  const waiting =
    leave.data?.filter(({ status }) => status === 'requested') ?? [];
  const show = (next: Params) => setParams({ ...ONLY_THE_DATE, ...next });
  const showDate = (next: string, teacherId?: string) =>
    show({ date: next === today ? undefined : next, teacherId });
  const record = () => setParams({ ...NO_FORM, action: 'record' });

  return (
    <Screen
      subtitle={view === 'day' ? formatDate(date) : undefined}
      actions={[
        {
          icon: 'plus',
          label: t('cover.leave.record'),
          onPress: record,
          primary: true,
        },
      ]}
    >
      <Segmented
        label={t('cover.views.label')}
        options={VIEWS.map(value => ({
          value,
          label: t(`cover.views.${value}`),
        }))}
        value={view}
        onChange={next => show(PARAMS_OF[next])}
      />
      {view === 'day' && (
        <>
          {waiting.length > 0 && (
            <Banner
              message={t('cover.day.waiting', { count: waiting.length })}
              action={{
                label: t('cover.day.review'),
                onPress: () => show(PARAMS_OF.leave),
              }}
            />
          )}
          <DateRow date={date} today={today} onChange={showDate} />
          <Loaded query={day}>
            {data => (
              <DayView
                day={data}
                firstTeacherId={params.teacherId ?? linked?.absentTeacherId}
                onRecord={record}
              />
            )}
          </Loaded>
        </>
      )}
      {view === 'leave' && (
        <Loaded query={leave}>
          {data => (
            <>
              <LeaveView leave={data} linkedId={params.leaveId} />
              <ClosedDates date={date} />
            </>
          )}
        </Loaded>
      )}
      {filter && (
        <SubstitutionsView
          filter={filter}
          onFilter={next => show({ filter: next })}
        />
      )}
      {params.action === 'record' &&
        (current.isFetched || !current.isLoading) && (
          <RecordLeaveSheet
            teacherId={params.teacherId}
            date={date}
            today={today}
            onClose={() => setParams(NO_FORM)}
            onRecorded={showDate}
          />
        )}
    </Screen>
  );
}
