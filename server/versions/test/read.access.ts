import {
  getVersion,
  listLessons,
  listVersions,
} from '@chalkweek/contract/api/versions';
import type { AccessRow } from '../../test/accessTable';

export const rows: AccessRow[] = [
  {
    endpoint: listVersions,
    allowed: ['school_admin', 'org_admin'],
    input: ({ params }) => ({ params }),
  },
  {
    endpoint: listLessons,
    allowed: ['school_admin', 'org_admin'],
    input: ({ params }) => ({ params }),
  },
  {
    endpoint: getVersion,
    allowed: ['school_admin', 'org_admin'],
    input: async school => ({
      params: { versionId: await school.published() },
    }),
  },
];
