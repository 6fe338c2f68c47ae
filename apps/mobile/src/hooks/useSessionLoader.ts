import { useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { markCatalogEventsSynced } from '../domain/events/catalog';
import type { LocalChanges } from '../domain/sync/syncStatus';
import { loadPreferences } from '../services/preferences';
import { closeSession, openSession, type Session } from '../services/session';
import { photoKeys } from './photos/photos';
import { preferencesKey } from './preferences';
import { createQueryClient, reloadQueries } from './queryClient';
import { createCatalogCache } from './records/catalog';
import { useDependencies } from './useDependencies';
import type { SessionValue } from './useServiceContext';

interface LoadedSession {
  sessionId: string;
  session: SessionValue;
  /** Each session has its own cache, so that one account never sees another's data. */
  queryClient: QueryClient;
}

function applySyncChanges(queryClient: QueryClient, { hasDataChanged, syncedEvents }: LocalChanges): void {
  const { patchCatalog, reloadCatalog } = createCatalogCache(queryClient);
  if (hasDataChanged) {
    void reloadCatalog();
    void reloadQueries(queryClient, photoKeys.all);
  } else {
    void patchCatalog((catalog) => markCatalogEventsSynced(catalog, syncedEvents));
  }
}

/** Loads everything that the first screen waits for. */
export function useSessionLoader(): UseQueryResult<LoadedSession> {
  const dependencies = useDependencies();
  const loaderQueryClient = useQueryClient();
  const openSessionRef = useRef<Session>(null);

  async function loadSession(): Promise<LoadedSession> {
    const previousSession = openSessionRef.current;
    openSessionRef.current = null;
    if (previousSession) await closeSession(previousSession);

    const queryClient = createQueryClient();
    queryClient.setQueryData(preferencesKey, await loadPreferences(dependencies));
    const session = await openSession(dependencies, (changes) => applySyncChanges(queryClient, changes));
    openSessionRef.current = session;

    const reloadSession = (): void => void loaderQueryClient.resetQueries();
    return {
      sessionId: dependencies.generateId(),
      queryClient,
      session: { ...session, isAfterAccountChange: previousSession !== null, reloadSession },
    };
  }

  return useQuery({ queryKey: ['session'], queryFn: loadSession });
}
