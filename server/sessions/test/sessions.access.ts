import { login, logout, refresh } from '@chalkweek/contract/api/auth';
import type { AccessRow } from '../../test/accessTable';

const someonesToken: AccessRow['input'] = async (_school, { make }) => ({
  body: { refreshToken: (await make.user()).refreshToken },
});

export const rows: AccessRow[] = [
  {
    endpoint: login,
    allowed: 'anyone',
    input: ({ admin: { email, password } }) => ({ body: { email, password } }),
  },
  { endpoint: refresh, allowed: 'anyone', input: someonesToken },
  { endpoint: logout, allowed: 'anyone', input: someonesToken },
];
