import type { Client } from '@chalkweek/contract/api/auth';

export const CLIENT: Client = 'web';

// The browser keeps and sends the token itself, as an HttpOnly cookie that no script can read.
export const readRefreshToken = async () => undefined;
export const keepRefreshToken = async () => {};
