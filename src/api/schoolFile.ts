import {
  exportSchoolFile,
  importSchoolFile,
} from '@chalkweek/contract/api/schoolFile';
import { useApiMutation } from './useApiMutation';

export const useImportSchoolFile = () => useApiMutation(importSchoolFile);

/** A read made on demand, so that the file is never an old copy. */
export const useExportSchoolFile = () =>
  useApiMutation(exportSchoolFile, { invalidates: [] });
