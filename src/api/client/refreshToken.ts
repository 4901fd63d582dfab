import type { Client } from '@chalkweek/contract/api/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.chalkweek.session';

export const CLIENT: Client = 'phone';

export async function readRefreshToken() {
  const saved = await getGenericPassword({ service });
  return saved ? saved.password : undefined;
}

export async function keepRefreshToken(token: string | undefined) {
  if (token) {
    await setGenericPassword('refresh', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  } else {
    await resetGenericPassword({ service });
  }
}
