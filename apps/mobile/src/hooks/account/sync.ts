import { useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { toast } from 'sonner-native';
import type { SyncStatus } from '../../domain/sync/syncStatus';
import { useForegroundEffect } from '../device/useForegroundEffect';
import type { Mutation } from '../queryClient';
import { recordKeys } from '../records/catalog';
import { useMutationSuccessEffect } from '../useMutationSuccessEffect';
import { useSession } from '../useServiceContext';

function subscribeToNothing(): () => void {
  return () => undefined;
}

/** Null while signed out. */
export function useSyncStatus(): SyncStatus | null {
  const scheduler = useSession().accountSession?.syncScheduler;
  return useSyncExternalStore(
    scheduler?.subscribe ?? subscribeToNothing,
    () => scheduler?.getSnapshot() ?? null,
  );
}

/** A sync that the user asks for. Unlike a background sync, it reports its failure. */
export function useSyncNow(): Mutation {
  const scheduler = useSession().accountSession?.syncScheduler;
  return useMutation({
    async mutationFn() {
      const outcome = await scheduler?.syncNow();
      if (outcome === 'unreachable' || outcome === 'failed')
        toast.error('Couldn’t sync. Your changes are safe on this phone.');
    },
  });
}

/** Syncs at launch, on return to the foreground, on reconnect and after each change. Mount it once per session. */
export function useSyncTriggers(): void {
  const {
    context: { networkStatus },
    accountSession,
  } = useSession();
  const scheduler = accountSession?.syncScheduler;

  useForegroundEffect(() => scheduler?.requestSync());
  useMutationSuccessEffect(recordKeys.all, () => scheduler?.requestSync());

  useEffect(() => {
    if (!scheduler) return;
    scheduler.requestSync();
    return networkStatus.subscribeToChanges((isOnline) => isOnline && scheduler.requestSync());
  }, [scheduler, networkStatus]);
}
