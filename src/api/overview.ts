import { getOverview, listWorkloads } from '@chalkweek/contract/api/overview';
import type { ReplyOf } from '@chalkweek/contract/endpoint';
import { useSchoolId } from '../session/useSession';
import { useApiQuery } from './useApiQuery';

const withLookup = (reply: ReplyOf<typeof listWorkloads>) => ({
  ...reply,
  byTeacher: new Map(reply.teachers.map(load => [load.teacherId, load])),
});

/** Each teacher's periods and utilisation in the published version. */
export const useWorkloads = () =>
  useApiQuery(
    listWorkloads,
    { params: { schoolId: useSchoolId() } },
    { select: withLookup },
  );

export const useOverview = () =>
  useApiQuery(getOverview, { params: { schoolId: useSchoolId() } });
