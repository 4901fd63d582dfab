import { act, renderAsync } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { fixedMemberships } from '../../dev/app/fixedMemberships';
import { createMemoryApi } from '../../dev/app/memoryApi';
import { AppProviders } from '../session/AppProviders';
import { MembershipContext, useSession } from '../session/useSession';

/** Lets time pass on the app's clock. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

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

function InRole({ children }) {
  const { membership } = useSession();
  return (
    membership && (
      <MembershipContext value={membership}>{children}</MembershipContext>
    )
  );
}

/** Draws one part, with the services and a role but no navigation. */
export async function renderPart(
  part,
  { api = createMemoryApi(), role = 'school_admin' } = {},
) {
  await renderAsync(
    <AppProviders services={{ api, memberships: fixedMemberships(role) }}>
      <InRole>{part}</InRole>
    </AppProviders>,
  );
  await wait();
  return api;
}
