import { Platform } from 'react-native';

declare const process: { env: { CHALKWEEK_SERVER_URL?: string } };

/** The address given when the bundle was made. A debug build defaults to the computer that it came from. */
export function serverUrl() {
  const address = process.env.CHALKWEEK_SERVER_URL;
  if (address) {
    return address.replace(/\/+$/, '');
  }
  if (__DEV__) {
    return `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:3000`;
  }
  throw new Error('Set CHALKWEEK_SERVER_URL when building the phone app.');
}
