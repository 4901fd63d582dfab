import {
  deleteDraft,
  duplicateVersion,
  publishVersion,
} from '@chalkweek/contract/api/publishing';
import type { AccessRow } from '../../test/accessTable';

export const rows: AccessRow[] = [
  publishVersion,
  duplicateVersion,
  deleteDraft,
].map(endpoint => ({
  endpoint,
  allowed: ['school_admin'],
  input: async school => ({
    params: { versionId: await school.draft() },
    ...('body' in endpoint && { body: { note: 'Spring term' } }),
  }),
}));
