import { getVersion, listVersions } from '@chalkweek/contract/api/versions';
import { useSchoolId } from '../session/useSession';
import { useApiQuery } from './useApiQuery';

/** The school's versions, newest first. */
export const useVersions = () =>
  useApiQuery(listVersions, { params: { schoolId: useSchoolId() } });

/** A version with its lessons and set-up. It waits while there is no id. */
export const useVersion = (versionId: string | undefined) =>
  useApiQuery(getVersion, versionId ? { params: { versionId } } : null);
