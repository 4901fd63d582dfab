import { listMemberships } from '@chalkweek/contract/api/me';
import { createHttpApi } from './client/httpApi';
import { watchReachability } from './client/reachability';
import { serverUrl } from './client/serverUrl';
import type { Services } from './services';

/** The services behind a real Chalkweek server. */
export function createServices(): Services {
  const baseUrl = `${serverUrl()}/api`;
  const api = createHttpApi(baseUrl);
  watchReachability(`${baseUrl}/health`);
  return { api, memberships: { list: () => api.call(listMemberships, {}) } };
}
