import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Dependencies } from '../ports/dependencies';
import { openOwnerDatabase } from '../services/openOwnerDatabase';
import { loadPreferences } from '../services/preferences';
import { purgeExpiredRows } from '../services/records/purgeExpiredRows';
import type { OwnerDatabase } from '../services/serviceContext';
import { preferencesKey } from './preferences';
import { createQueryClient } from './queryClient';
import { useDependencies } from './useDependencies';

export interface StartupResult {
  ownerDatabase: OwnerDatabase;
  /** The cache for the queries on `ownerDatabase`. */
  queryClient: QueryClient;
}

async function runStartup(dependencies: Dependencies): Promise<StartupResult> {
  const queryClient = createQueryClient();
  queryClient.setQueryData(preferencesKey, await loadPreferences(dependencies));

  const ownerDatabase = await openOwnerDatabase(dependencies, null);
  // A failed purge must not block access to the data. The next launch repeats it.
  await purgeExpiredRows({ ...dependencies, ...ownerDatabase }).catch(() => undefined);
  return { ownerDatabase, queryClient };
}

/** Everything that the first screen waits for. It uses neither the network nor the gazetteer. */
export function useStartup(): UseQueryResult<StartupResult> {
  const dependencies = useDependencies();
  return useQuery({ queryKey: ['startup'], queryFn: () => runStartup(dependencies), gcTime: Infinity });
}
