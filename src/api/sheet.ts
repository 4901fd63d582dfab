import { importSheet, previewSheet } from '@chalkweek/contract/api/sheet';
import { useApiMutation } from './useApiMutation';

export const usePreviewSheet = () =>
  useApiMutation(previewSheet, { invalidates: [] });

export const useImportSheet = () => useApiMutation(importSheet);
