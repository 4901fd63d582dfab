import {
  changeLeave,
  getLeave,
  listLeave,
  listPublishedTimings,
  type NewLeave,
  recordLeave,
  requestLeave,
} from '@chalkweek/contract/api/leave';
import { nanoid } from 'nanoid/non-secure';
import { useSchoolId } from '../session/useSession';
import { isRefusal } from './client/leaveQueue';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';
import { useLeaveQueue } from './useLeaveQueue';

/** One teacher's leave or, with none given, the school's requests and coming leave. */
export const useLeaveList = (teacherId?: string) =>
  useApiQuery(listLeave, {
    params: { schoolId: useSchoolId() },
    query: { teacherId },
  });

export const useLeave = (leaveId?: string) =>
  useApiQuery(getLeave, leaveId ? { params: { leaveId } } : null);

export const usePublishedTimings = (from: string) =>
  useApiQuery(
    listPublishedTimings,
    { params: { schoolId: useSchoolId() }, query: { from } },
    { keepPrevious: true },
  );

export const useRecordLeave = () => useApiMutation(recordLeave);
export const useChangeLeave = () => useApiMutation(changeLeave);

/** The one write that works offline: a request that gets no answer is queued. */
export function useRequestLeave() {
  const schoolId = useSchoolId();
  const queue = useLeaveQueue();
  const { mutateAsync } = useApiMutation(requestLeave);
  return async (leave: NewLeave) => {
    const body = { ...leave, requestKey: nanoid() };
    try {
      await mutateAsync({ params: { schoolId }, body });
      return 'sent';
    } catch (error) {
      if (isRefusal(error)) {
        throw error;
      }
      await queue.add({ schoolId, ...body });
      return 'queued';
    }
  };
}
