import {
  assignSubstitute,
  changeSubstitution,
  closeDates,
  getCoverDay,
  getSubstitution,
  listClosedDates,
  listSubstitutions,
  reopenDates,
  type SubstitutionFilter,
  suggestSubstitutes,
} from '@chalkweek/contract/api/cover';
import { useSchoolId } from '../session/useSession';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

/** With no date, the school's today, which is kept for reading offline. */
export const useCoverDay = (date?: string) =>
  useApiQuery(
    getCoverDay,
    { params: { schoolId: useSchoolId() }, query: { date } },
    { offline: !date },
  );

export const useSuggestions = (lessonId: string, date: string) =>
  useApiQuery(suggestSubstitutes, { query: { lessonId, date } });

export const useSubstitutions = (filter: SubstitutionFilter, page: number) =>
  useApiQuery(
    listSubstitutions,
    { params: { schoolId: useSchoolId() }, query: { filter, page } },
    { offline: filter === 'active' },
  );

export const useSubstitution = (substitutionId?: string) =>
  useApiQuery(
    getSubstitution,
    substitutionId ? { params: { substitutionId } } : null,
    { pollMs: false },
  );

export const useClosedDates = () =>
  useApiQuery(listClosedDates, { params: { schoolId: useSchoolId() } });

export const useAssignSubstitute = () => useApiMutation(assignSubstitute);
export const useChangeSubstitution = () => useApiMutation(changeSubstitution);
export const useCloseDates = () => useApiMutation(closeDates);
export const useReopenDates = () => useApiMutation(reopenDates);
