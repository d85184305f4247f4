import { QueryClient } from '@tanstack/react-query';

/** The first element of every query key. */
export type ReadOrigin = 'server' | 'local';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The connection monitor owns retries and the mode. By default, reads would pause offline.
      queries: { networkMode: 'always', retry: false, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateReads(queryClient: QueryClient, origin: ReadOrigin): void {
  void queryClient.invalidateQueries({ queryKey: [origin] });
}
