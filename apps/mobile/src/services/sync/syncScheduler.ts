import { MAX_SYNC_ROW_COUNT } from '@concert-history/protocol/limits';
import { setIsAccountDeleted } from '../../database/account/accountStateRepository';
import { getSyncFailure, hasErrorCode } from '../../domain/sync/apiError';
import { getRetryDelayMs } from '../../domain/sync/retryDelay';
import type { LocalChanges, SyncFailure } from '../../domain/sync/syncStatus';
import type { SignedInContext } from '../account/accountContext';
import { createAuthorizedSender } from '../account/authorizedSender';
import { createChangeBuffer } from './changeBuffer';
import { runSync } from './runSync';
import type { SyncContext } from './syncContext';
import { createSyncStatusStore, type SyncStatusStore } from './syncStatusStore';

export type SyncOutcome = 'synced' | 'stopped' | SyncFailure;

export interface SyncScheduler extends Pick<SyncStatusStore, 'subscribe' | 'getSnapshot'> {
  /** Starts a sync. All requests made during a sync share one that follows it. */
  requestSync: () => void;
  /** Like `requestSync`, and resolves when that sync has ended. Never rejects. */
  syncNow: () => Promise<SyncOutcome>;
  /** Aborts the current request, and resolves once the database is no longer in use. It is final. */
  stop: () => Promise<void>;
}

/** Runs the syncs of one account, one at a time. It does nothing until the first request. */
export function createSyncScheduler(
  context: SignedInContext,
  onLocalChanges: (changes: LocalChanges) => void,
): SyncScheduler {
  const { subscribe, getSnapshot, updateStatus, reloadStatus } = createSyncStatusStore(context.database);
  const abortController = new AbortController();
  const syncContext: SyncContext = {
    ...context,
    sendAuthorized: createAuthorizedSender(context, abortController.signal),
    maxRowCount: MAX_SYNC_ROW_COUNT,
    reportProgress: (progress) => updateStatus({ progress }),
    changeBuffer: createChangeBuffer(onLocalChanges),
  };
  let lastSync: Promise<unknown> = Promise.resolve();
  let queuedSync: Promise<SyncOutcome> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function syncAndReloadStatus(): Promise<'synced'> {
    try {
      await reloadStatus();
      updateStatus(await runSync(syncContext));
      // A server restore can undo a deletion.
      if (getSnapshot().isAccountDeleted) await setIsAccountDeleted(context.database, false);
      return 'synced';
    } catch (error) {
      if (hasErrorCode(error, 'accountDeleted')) await setIsAccountDeleted(context.database, true);
      throw error;
    } finally {
      syncContext.changeBuffer.flush();
      await reloadStatus();
    }
  }

  function getFailureOutcome(error: unknown): SyncOutcome {
    return abortController.signal.aborted ? 'stopped' : getSyncFailure(error);
  }

  async function runQueuedSync(): Promise<SyncOutcome> {
    queuedSync = null;
    clearTimeout(retryTimer);
    if (abortController.signal.aborted) return 'stopped';

    updateStatus({ state: 'syncing' });
    const outcome = await syncAndReloadStatus().catch(getFailureOutcome);
    updateStatus({ state: outcome === 'synced' || outcome === 'stopped' ? 'idle' : outcome, progress: null });

    const isRetryable = outcome === 'unreachable' || outcome === 'failed';
    failureCount = isRetryable ? failureCount + 1 : 0;
    if (isRetryable) retryTimer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    return outcome;
  }

  function syncNow(): Promise<SyncOutcome> {
    queuedSync ??= lastSync.then(runQueuedSync);
    lastSync = queuedSync;
    return queuedSync;
  }

  function requestSync(): void {
    void syncNow();
  }

  async function stop(): Promise<void> {
    abortController.abort();
    await lastSync;
    clearTimeout(retryTimer);
  }

  return { subscribe, getSnapshot, requestSync, syncNow, stop };
}
