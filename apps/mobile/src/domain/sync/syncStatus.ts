import type { SyncedTableName } from '@concert-history/protocol/records';
import type { EventId, IsoDateTime, PhotoId } from '../records';

export interface SyncProgress {
  phase: 'pull' | 'push' | 'upload' | 'download';
  /** The unit is revisions for `pull`, rows for `push`, and photos otherwise. */
  completedCount: number;
  totalCount: number;
}

/** A row that the server would reject. It stays pending until the user corrects or deletes it. */
export interface HeldBackRow {
  tableName: SyncedTableName;
  id: string;
  invalidFields: string[];
}

/** A photo that the server does not accept. It stays on the device, and each sync tries it again. */
export interface RejectedPhoto {
  photoId: PhotoId;
  eventId: EventId;
  reason: 'quotaExceeded' | 'payloadTooLarge' | 'invalidImage';
}

export type SyncFailure = 'unreachable' | 'failed' | 'sessionExpired' | 'accountDeleted';

export interface SyncStatus {
  state: 'idle' | 'syncing' | SyncFailure;
  /** True from the state `accountDeleted` until a sync succeeds, also while offline and after a restart. */
  isAccountDeleted: boolean;
  /** Null unless a sync is transferring something. */
  progress: SyncProgress | null;
  /** Changes and photo files that have not reached the server. A new event counts once with its new artists. */
  pendingCount: number;
  heldBackRows: HeldBackRow[];
  /** True if the account is full. Only deletions are pushed until the other changes fit. */
  isRowQuotaExceeded: boolean;
  rejectedPhotos: RejectedPhoto[];
  /** Live events with an unresolved note or setlist conflict. */
  conflictEventIds: EventId[];
  lastSyncAt: IsoDateTime | null;
}

export interface EventVersion {
  id: EventId;
  updatedAt: IsoDateTime;
}

/** What a sync wrote to the device's database. */
export interface LocalChanges {
  /** True if content changed, so cached queries are stale. */
  hasDataChanged: boolean;
  /** Events whose only change is `syncState = 'synced'`. A cached event with another `updatedAt` is newer. */
  syncedEvents: EventVersion[];
}
