import { getOverview, listWorkloads } from '@chalkweek/contract/api/overview';
import type { AccessRow } from '../../test/accessTable';

export const rows: AccessRow[] = [getOverview, listWorkloads].map(endpoint => ({
  endpoint,
  allowed: ['school_admin', 'org_admin'],
  input: ({ params }) => ({ params }),
}));
