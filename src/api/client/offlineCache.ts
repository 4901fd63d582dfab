import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

/** Android reads at most 2 MB from one entry, and a character can take three bytes. */
export const CACHE_CHARACTERS = 400_000;

/** Keeps the most recently synced replies that fit, without the failures of later polls. */
export function serializeNewest({ clientState, ...rest }: PersistedClient) {
  let room = CACHE_CHARACTERS;
  const queries = clientState.queries
    .map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const size = JSON.stringify(query).length;
      const fits = size <= room;
      room -= fits ? size : 0;
      return fits;
    });
  return JSON.stringify({ ...rest, clientState: { queries, mutations: [] } });
}

export const createOfflineCache = (): Omit<
  PersistQueryClientOptions,
  'queryClient'
> => ({
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'chalkweek.replies',
    serialize: serializeNewest,
    throttleTime: 250,
  }),
  // Raise this when a kept reply changes shape.
  buster: '1',
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.offline === true && state.data !== undefined,
  },
});
