import type { Client, Session } from '@chalkweek/contract/api/auth';
import type { Membership, Profile } from '@chalkweek/contract/api/me';
import { noop } from '@tanstack/react-query';
import { CLIENT } from '../api/client/refreshToken';
import type { Services } from '../api/services';
import { createStore } from '../utils/store';
import { type Account, device } from './device';

interface SessionState {
  /** `expired` is signed out, but not by the user's own choice. */
  status: 'starting' | 'signed-in' | 'signed-out' | 'expired';
  account?: Account;
}

/** Who is using the app, and in which role. */
export function createSessionStore(
  { api, memberships: membershipService }: Services,
  forgetReplies: () => void,
) {
  const state = createStore<SessionState>({ status: 'starting' });
  // Resuming, signing in and signing out all write the one refresh token, so they take turns.
  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn(task: () => Promise<void>) {
    const turn = lastTurn.then(task);
    lastTurn = turn.catch(noop);
    return turn;
  }

  function show(account: Account) {
    state.set({ status: 'signed-in', account });
    device.keepAccount(account);
  }

  function amend(changes: Partial<Account>) {
    const { account } = state.get();
    if (account) {
      show({ ...account, ...changes });
    }
  }

  function admit(user: Profile, memberships: Membership[]) {
    const { account } = state.get();
    const keepsEveryRole = account?.memberships.every(held =>
      memberships.some(({ id }) => id === held.id),
    );
    if (account?.user.id !== user.id || !keepsEveryRole) {
      forgetReplies();
    }
    const membership =
      memberships.length === 1
        ? memberships[0]
        : memberships.find(({ id }) => id === account?.membershipId);
    const next = { user, memberships, membershipId: membership?.id };
    if (JSON.stringify(next) !== JSON.stringify(account)) {
      show(next);
    }
  }

  function leave(status: 'signed-out' | 'expired') {
    state.set({ status });
    forgetReplies();
    device.forgetAccount();
  }

  const tellServerOfSignOut = () =>
    api.endSession().then(device.settleSignOut, noop);

  async function resume() {
    if (await device.owesSignOut()) {
      leave('signed-out');
      return tellServerOfSignOut();
    }
    const account = await device.readAccount();
    const resumed = api.resumeSession(account?.user.id);
    if (account) {
      state.set({ status: 'signed-in', account });
    }
    const user = await resumed;
    const memberships = await membershipService.list();
    if (state.get().status !== 'signed-out') {
      admit(user, memberships);
    }
  }

  api.onSessionLost(() =>
    leave(state.get().account ? 'expired' : 'signed-out'),
  );

  const actions = {
    /** Signs in by any call that answers with a session: a password, a link or an invite. */
    signIn: (request: (client: Client) => Promise<Session>) =>
      inTurn(async () => {
        const session = await request(CLIENT);
        const { account } = state.get();
        if (account && account.user.id !== session.user.id) {
          leave('signed-out');
        }
        await api.startSession(session);
        await device.settleSignOut();
        admit(session.user, await membershipService.list());
      }),

    /** Works offline too: the server is told when it can next be reached. */
    async signOut() {
      leave('signed-out');
      const wiped = device.wipe();
      await inTurn(() => wiped.then(tellServerOfSignOut));
    },

    chooseMembership: (membershipId: string) => amend({ membershipId }),
    setProfile: (user: Profile) => amend({ user }),

    /** Catches up with the server: roles that have changed, or a sign-out that it has not heard of. */
    async sync() {
      const userId = state.get().account?.user.id;
      if (!userId) {
        return inTurn(async () => {
          if (await device.owesSignOut()) {
            await tellServerOfSignOut();
          }
        });
      }
      const memberships = await membershipService.list().catch(() => null);
      const { account } = state.get();
      if (memberships && account?.user.id === userId) {
        admit(account.user, memberships);
      }
    },
  };

  // With no network, a remembered user stays in and anyone else gets Sign In.
  const start = () =>
    inTurn(resume).catch(() => {
      if (state.get().status === 'starting') {
        leave('signed-out');
      }
    });

  return { state, actions, start };
}

export type SessionStore = ReturnType<typeof createSessionStore>;
