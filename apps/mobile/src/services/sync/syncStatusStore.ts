import { getIsAccountDeleted } from '../../database/account/accountStateRepository';
import type { Database } from '../../database/schema';
import { listConflictEventIds } from '../../database/sync/conflictRepository';
import { getLastSyncAt } from '../../database/sync/cursorRepository';
import { countPendingChanges } from '../../database/sync/pendingRepository';
import { listPhotosToUpload } from '../../database/sync/photoTransferRepository';
import type { SyncStatus } from '../../domain/sync/syncStatus';

export interface SyncStatusStore {
  subscribe: (listener: () => void) => () => void;
  /** Returns the same object until the status changes. */
  getSnapshot: () => SyncStatus;
  updateStatus: (changes: Partial<SyncStatus>) => void;
  /** Reads the fields that the database determines. */
  reloadStatus: () => Promise<void>;
}

const INITIAL_STATUS: SyncStatus = {
  state: 'idle',
  isAccountDeleted: false,
  progress: null,
  pendingCount: 0,
  heldBackRows: [],
  isRowQuotaExceeded: false,
  rejectedPhotos: [],
  conflictEventIds: [],
  lastSyncAt: null,
};

export function createSyncStatusStore(database: Database): SyncStatusStore {
  const listeners = new Set<() => void>();
  let status = INITIAL_STATUS;

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    for (const listener of listeners) listener();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    getSnapshot: () => status,
    updateStatus,
    async reloadStatus() {
      updateStatus({
        isAccountDeleted: await getIsAccountDeleted(database),
        pendingCount: (await countPendingChanges(database)) + (await listPhotosToUpload(database)).length,
        conflictEventIds: await listConflictEventIds(database),
        lastSyncAt: await getLastSyncAt(database),
      });
    },
  };
}
