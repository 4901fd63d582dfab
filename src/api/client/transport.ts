import { errorSchema } from '@chalkweek/contract/api/common';
import type { Endpoint, InputOf, ReplyOf } from '@chalkweek/contract/endpoint';
import axios, { type AxiosError } from 'axios';
import { ApiError } from '../errors';

export const TIMEOUT_MS = 15_000;
const REPLIES_KEPT = 50;

interface Parts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

function toApiError({ response, code }: AxiosError) {
  if (response) {
    const body = errorSchema.safeParse(response.data).data;
    return new ApiError(response.status, body);
  }
  return new ApiError(code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

/** Turns an endpoint into a request. An unchanged read is a 304, and gives the same object as before. */
export function createTransport(baseURL: string) {
  const replies = new Map<string, { etag: string; data: unknown }>();
  const http = axios.create({
    baseURL,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    paramsSerializer: { indexes: null },
    validateStatus: status => (status >= 200 && status < 300) || status === 304,
  });
  http.interceptors.response.use(undefined, error =>
    Promise.reject(toApiError(error)),
  );

  function remember(address: string, etag: string, data: unknown) {
    replies.delete(address);
    replies.set(address, { etag, data });
    if (replies.size > REPLIES_KEPT) {
      const [oldest] = replies.keys();
      replies.delete(oldest);
    }
  }

  async function send<E extends Endpoint>(
    { method, path }: E,
    input: InputOf<E>,
    token?: string,
  ): Promise<ReplyOf<E>> {
    const { params = {}, query, body } = input as Parts;
    const url = path.replace(/:(\w+)/g, (_, name) =>
      encodeURIComponent(params[name]),
    );
    const address = `${method} ${http.getUri({ url, params: query })}`;
    const known = replies.get(address);
    const response = await http.request({
      method,
      url,
      params: query,
      data: JSON.stringify(body),
      transformRequest: [],
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': body !== undefined && 'application/json',
        'If-None-Match': known?.etag,
      },
    });
    const data = response.status === 304 ? known?.data : response.data;
    if (method === 'GET' && response.headers.etag) {
      remember(address, response.headers.etag, data);
    }
    return response.status === 204 ? (undefined as ReplyOf<E>) : data;
  }

  return { send, forgetReplies: () => replies.clear() };
}
