import { MutationCache, QueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Shown as a toast when the mutation rejects. */
      errorMessage: string;
    };
  }
}

export type Mutation<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default networkMode would pause SQLite queries while offline. Data changes only through this app's
      // writes, which update the cache, and structural sharing would compare 10,000 events after each of them.
      queries: { networkMode: 'always', staleTime: Infinity, structuralSharing: false, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(_error, _input, _context, mutation) {
        if (mutation.meta) toast.error(mutation.meta.errorMessage);
      },
    }),
  });
}

/** Cancels first: invalidation alone reuses a running first load, which may have read the data before the change. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
