import { editDraft } from '@chalkweek/contract/api/edits';
import type { AccessRow } from '../../test/accessTable';

export const rows: AccessRow[] = [
  {
    endpoint: editDraft,
    allowed: ['school_admin'],
    input: async school => ({
      params: { versionId: await school.draft() },
      body: { removed: [], added: [] },
    }),
  },
];
