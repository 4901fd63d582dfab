import { getHealth, getOpenApi } from '@chalkweek/contract/api/service';
import type { AccessRow } from '../../test/accessTable';

export const rows: AccessRow[] = [
  { endpoint: getHealth, allowed: 'anyone' },
  { endpoint: getOpenApi, allowed: 'anyone' },
];
