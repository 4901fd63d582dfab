import { getSchedule, type Schedule } from '@chalkweek/contract/api/schedule';
import { useMembership } from '../session/useSession';
import { useApiQuery } from './useApiQuery';

/** The one read behind all of a teacher's screens and their bell. In any other role it waits. */
export function useSchedule<Data = Schedule>(
  select?: (schedule: Schedule) => Data,
) {
  const { schoolId, teacherId } = useMembership();
  return useApiQuery(
    getSchedule,
    schoolId && teacherId ? { params: { schoolId, teacherId } } : null,
    { offline: true, select },
  );
}
