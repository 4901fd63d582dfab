import { login } from '@chalkweek/contract/api/auth';
import type { ErrorBody } from '@chalkweek/contract/api/common';
import type { Profile } from '@chalkweek/contract/api/me';
import type { Endpoint, InputOf, ReplyOf } from '@chalkweek/contract/endpoint';
import { TIMEOUT_MS } from '../../src/api/client/transport';
import { ApiError } from '../../src/api/errors';
import type { Api } from '../../src/api/services';
import { fixedId } from './fixedMemberships';

export const USER: Profile = {
  id: fixedId(3),
  email: 'sam@example.org',
  displayName: 'Sam Rivera',
};

interface Trouble {
  delayMs?: number;
  error?: ApiError;
}

/** Answers with what it is given, and can be told to be slow, time out or refuse. It knows none of the server's rules. */
export function createMemoryApi({ user = USER, signedIn = true } = {}) {
  const answers = new Map<Endpoint, (input: never) => unknown>([
    [login, () => ({ sessionToken: '', user })],
  ]);
  const troubles = new Map<Endpoint, Trouble>();
  const calls: { endpoint: Endpoint; input: unknown }[] = [];
  let reportLost = () => {};

  const api: Api = {
    async call<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
      calls.push({ endpoint, input });
      const { delayMs, error } = troubles.get(endpoint) ?? {};
      if (delayMs) {
        await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      }
      const answer = answers.get(endpoint);
      if (error || !answer) {
        throw (
          error ??
          new ApiError(404, { reason: `Nothing answers ${endpoint.path}` })
        );
      }
      return answer(input as never) as ReplyOf<E>;
    },
    async startSession() {
      signedIn = true;
    },
    async resumeSession() {
      if (!signedIn) {
        reportLost();
        throw new ApiError(401);
      }
      return user;
    },
    async endSession() {
      signedIn = false;
    },
    onSessionLost(listener) {
      reportLost = listener;
    },
  };

  return {
    ...api,
    answer: <E extends Endpoint>(
      endpoint: E,
      reply: (input: InputOf<E>) => ReplyOf<E>,
    ) => answers.set(endpoint, reply),
    slow: (endpoint: Endpoint, delayMs: number) =>
      troubles.set(endpoint, { delayMs }),
    timeOut: (endpoint: Endpoint) =>
      troubles.set(endpoint, {
        delayMs: TIMEOUT_MS,
        error: new ApiError('timeout'),
      }),
    refuse: (
      endpoint: Endpoint,
      status: ApiError['status'],
      body?: ErrorBody,
    ) => troubles.set(endpoint, { error: new ApiError(status, body) }),
    recover: (endpoint: Endpoint) => troubles.delete(endpoint),
    loseSession: () => reportLost(),
    callsTo: (endpoint: Endpoint) =>
      calls.filter(call => call.endpoint === endpoint).map(call => call.input),
  };
}
