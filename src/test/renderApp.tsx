import { renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { fixedMemberships } from '../../dev/app/fixedMemberships';
import { createMemoryApi } from '../../dev/app/memoryApi';
import { wait } from './render';

/** Starts the whole app, signed in with `roles`, as if by a link to `path`. */
export async function renderApp({
  api = createMemoryApi(),
  roles = ['school_admin'],
  path,
  push,
} = {}) {
  Linking.getInitialURL.mockResolvedValue(path ? `chalkweek:/${path}` : null);
  await renderAsync(
    <App api={api} memberships={fixedMemberships(...roles)} push={push} />,
  );
  await wait();
  return api;
}
