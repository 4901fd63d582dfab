import {
  countUnread,
  dropPushToken,
  listNotifications,
  markRead,
  savePushToken,
} from '@chalkweek/contract/api/notifications';
import type { AccessRow } from '../../test/accessTable';

export const rows: AccessRow[] = [
  { endpoint: listNotifications, allowed: 'any user' },
  { endpoint: countUnread, allowed: 'any user' },
  { endpoint: markRead, allowed: 'any user', input: () => ({ body: {} }) },
  {
    endpoint: savePushToken,
    allowed: 'any user',
    input: () => ({ body: { token: 'device' } }),
  },
  { endpoint: dropPushToken, allowed: 'any user' },
];
