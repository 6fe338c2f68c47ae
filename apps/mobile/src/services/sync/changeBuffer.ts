import type { EventVersion, LocalChanges } from '../../domain/sync/syncStatus';

/** Collects what a sync writes, so that the screens reload once per phase instead of once per request. */
export interface ChangeBuffer {
  markDataChanged(): void;
  addSyncedEvents(events: readonly EventVersion[]): void;
  /** Does nothing if the buffer is empty. */
  flush(): void;
}

export function createChangeBuffer(onLocalChanges: (changes: LocalChanges) => void): ChangeBuffer {
  let changes: LocalChanges = { hasDataChanged: false, syncedEvents: [] };
  return {
    markDataChanged() {
      changes.hasDataChanged = true;
    },
    addSyncedEvents(events) {
      for (const { id, updatedAt } of events) changes.syncedEvents.push({ id, updatedAt });
    },
    flush() {
      if (changes.hasDataChanged || changes.syncedEvents.length > 0) onLocalChanges(changes);
      changes = { hasDataChanged: false, syncedEvents: [] };
    },
  };
}
