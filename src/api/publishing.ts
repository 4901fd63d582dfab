import {
  deleteDraft,
  duplicateVersion,
  publishVersion,
} from '@chalkweek/contract/api/publishing';
import { getOverview } from '@chalkweek/contract/api/overview';
import { getLatestJob } from '@chalkweek/contract/api/generation';
import { listVersions } from '@chalkweek/contract/api/versions';
import { useApiMutation } from './useApiMutation';

const changesDrafts = {
  invalidates: [listVersions, getOverview, getLatestJob],
};

export const usePublishVersion = () => useApiMutation(publishVersion);

export const useDuplicateVersion = () =>
  useApiMutation(duplicateVersion, changesDrafts);

export const useDeleteDraft = () => useApiMutation(deleteDraft, changesDrafts);
