import type { Endpoint, InputOf, ReplyOf } from '@chalkweek/contract/endpoint';
import {
  type DataTag,
  keepPreviousData,
  type QueryKey,
  skipToken,
  useQuery,
} from '@tanstack/react-query';
import { useScreenInfo } from '../navigation/screenInfo';
import { POLL_MS } from './client/queryClient';
import { useServices } from './services';

interface Options<Reply, Data> {
  /** Keeps the reply on the device, to be read with no network. */
  offline?: boolean;
  /** How often to ask again while the screen is in view. `false` stops polling. */
  pollMs?: number | false | ((reply: Reply | undefined) => number | false);
  /** Goes on showing the last reply while one for a new input loads. */
  keepPrevious?: boolean;
  select?: (reply: Reply) => Data;
}

/** The typed key of one read, for `getQueryData` and `setQueryData`. */
export const queryKeyOf = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
) => [endpoint.path, input] as QueryKey as DataTag<QueryKey, ReplyOf<E>>;

/** Reads an endpoint and keeps it fresh. A null input waits. */
export function useApiQuery<E extends Endpoint, Data = ReplyOf<E>>(
  endpoint: E,
  input: InputOf<E> | null,
  {
    offline,
    pollMs = POLL_MS,
    keepPrevious,
    select,
  }: Options<ReplyOf<E>, Data> = {},
) {
  const { api } = useServices();
  return useQuery<ReplyOf<E>, Error, Data>({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: input ? () => api.call(endpoint, input) : skipToken,
    subscribed: useScreenInfo().inView,
    refetchInterval: ({ state }) =>
      typeof pollMs === 'function' ? pollMs(state.data) : pollMs,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    select,
    ...(offline && { meta: { offline }, gcTime: Infinity }),
  });
}
