import { QueryClient } from '@tanstack/react-query';

const MAX_RETRY_COUNT = 2;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Writes and live events invalidate queries, so age alone rarely needs to.
        staleTime: 60_000,
        // After a timeout the user has waited long enough, and is offered Retry.
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && error.isTransient && error.code !== 'timeout',
      },
      // By default an offline write would wait unseen and run later. It must fail visibly.
      mutations: { networkMode: 'always' },
    },
  });
}
