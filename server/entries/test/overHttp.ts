import type { Endpoint } from '@chalkweek/contract/endpoint';
import { type Input, pathOf } from '../../test/client';

/** Calls an API process as a user. */
export function overHttp(url: string, user: { sessionToken: string }) {
  const send = (endpoint: Endpoint, { params, body }: Input = {}) =>
    fetch(url + pathOf(endpoint, params), {
      method: endpoint.method,
      body: JSON.stringify(body),
      headers: {
        authorization: `Bearer ${user.sessionToken}`,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
    });

  /** Gives the reply, and throws on a refusal. */
  async function call(endpoint: Endpoint, input?: Input) {
    const response = await send(endpoint, input);
    const text = await response.text();
    if (!response.ok) throw new Error(`${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return { send, call };
}
