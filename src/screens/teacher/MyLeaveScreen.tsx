import { leaveText } from '@chalkweek/contract/coverPhrases';
import { teacherMayCancel } from '@chalkweek/contract/leaveRules';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '../../api/schedule';
import { useLeaveQueue } from '../../api/useLeaveQueue';
import { Button } from '../../components/Button';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Loaded } from '../../components/states/Loaded';
import { useScreenParams } from '../../navigation/useScreenParams';
import { useStore } from '../../utils/store';
import { CancelLeave } from '../cover/leave/LeaveActions';
import { LeaveBadge, LeaveLine } from '../cover/leave/LeaveCard';
import { LinkedCard, bringToTop } from '../cover/LinkedCard';
import { useToday } from '../cover/useToday';
import { QueuedLeaveCard } from './QueuedLeaveCard';
import { RequestLeaveSheet } from './RequestLeaveSheet';

export default function MyLeaveScreen() {
  const { t } = useTranslation();
  const [{ leaveId, action }, setParams] = useScreenParams<'MyLeave'>();
  const query = useSchedule();
  const today = useToday(query.data);
  const queued = useStore(useLeaveQueue().requests);
  const request = {
    icon: 'plus',
    label: t('cover.leave.request'),
    onPress: () => setParams({ action: 'request' }),
  } as const;

  return (
    <Screen actions={[{ ...request, primary: true }]}>
      {queued.map(each => (
        <QueuedLeaveCard key={each.requestKey} request={each} />
      ))}
      <Loaded query={query}>
        {schedule => (
          <>
            {schedule.leave.length + queued.length === 0 && (
              <EmptyState
                icon="calendar-remove-outline"
                title={t('cover.mine.noLeave')}
                message={t('cover.mine.noLeaveHint')}
              >
                <Button {...request} />
              </EmptyState>
            )}
            {bringToTop(schedule.leave, ({ id }) => id === leaveId).map(
              leave => (
                <LinkedCard key={leave.id} isLinked={leave.id === leaveId}>
                  <LeaveLine
                    leave={leave}
                    when={leaveText(leave)}
                    badge={<LeaveBadge status={leave.status} />}
                    action={
                      teacherMayCancel(leave, today) && (
                        <CancelLeave leave={leave} />
                      )
                    }
                  />
                </LinkedCard>
              ),
            )}
            {action === 'request' && (
              <RequestLeaveSheet
                schedule={schedule}
                today={today}
                onClose={() => setParams({ action: undefined })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
