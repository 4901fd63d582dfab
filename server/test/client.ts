import type { Endpoint, InputOf, ReplyOf } from '@chalkweek/contract/endpoint';
import type { FastifyInstance } from 'fastify';

export interface Input {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
  headers?: Record<string, string>;
}

export const pathOf = ({ path }: Endpoint, params: Input['params'] = {}) =>
  `/api${path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))}`;

/** Calls the real app, in process, as the holder of a session token. */
export function clientOf(app: FastifyInstance, sessionToken?: string) {
  /** Gives the whole response, whatever its status. */
  const send = (
    endpoint: Endpoint,
    { params, query, body, headers }: Input = {},
  ) =>
    app.inject({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      query,
      payload: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
        ...headers,
      },
    });

  /** Gives the reply, and throws on a refusal. */
  async function call<E extends Endpoint>(
    endpoint: E,
    input?: InputOf<E>,
  ): Promise<ReplyOf<E>> {
    const { statusCode, body } = await send(endpoint, input as Input);
    if (statusCode >= 400)
      throw new Error(
        `${endpoint.method} ${endpoint.path}: ${statusCode} ${body}`,
      );
    return body ? JSON.parse(body) : (undefined as ReplyOf<E>);
  }

  return { send, call };
}
