import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const POLL_MS = 15_000;

export const createQueryClient = (onError: (error: Error) => void) =>
  new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        // The user gets Retry at once, and the next poll tries again anyway.
        retry: false,
        staleTime: 2_000,
        gcTime: 30 * 60_000,
      },
      // An edit made offline must fail now, not wait unseen for a connection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
