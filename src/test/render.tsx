import { act, renderAsync } from '@testing-library/react-native';
import { fixedMemberships } from '../../dev/app/fixedMemberships';
import { createMemoryApi } from '../../dev/app/memoryApi';
import { AppProviders } from '../session/AppProviders';
import { MembershipContext, useSession } from '../session/useSession';

/** Lets time pass on the app's clock. */
export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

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
