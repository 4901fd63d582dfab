import {
  exportSchoolFile,
  importSchoolFile,
} from '@chalkweek/contract/api/schoolFile';
import type { AccessRow } from '../../test/accessTable';

export const rows: AccessRow[] = [
  {
    endpoint: exportSchoolFile,
    allowed: ['school_admin', 'org_admin'],
    input: ({ params }) => ({ params }),
  },
  {
    endpoint: importSchoolFile,
    allowed: ['school_admin'],
    input: ({ params, setup }) => ({ params, body: setup }),
    // A school with a teacher to refuse is not empty.
    status: 409,
  },
];
