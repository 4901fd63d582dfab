import {
  exportSchoolFile,
  importSchoolFile,
} from '@chalkweek/contract/api/schoolFile';
import { useSchoolId } from '../session/useSession';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

export const useSchoolFile = () =>
  useApiQuery(exportSchoolFile, { params: { schoolId: useSchoolId() } });

export const useImportSchoolFile = () => useApiMutation(importSchoolFile);

/** A read made on demand, so that the file is never an old copy. */
export const useExportSchoolFile = () =>
  useApiMutation(exportSchoolFile, { invalidates: [] });
