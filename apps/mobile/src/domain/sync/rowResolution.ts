import type { IsoDateTime, SyncState } from '../records';

/** What a full row and a tombstone have in common. */
export interface RowVersion {
  id: string;
  updatedAt: IsoDateTime;
  syncState: SyncState;
}

export interface SyncedRow extends RowVersion {
  deleted: 0 | 1;
}

/** `localRow` or `pulledRow` is undefined where that side has a tombstone or nothing. */
export interface RowResolution<Row> {
  localRow: Row | undefined;
  pulledRow: Row | undefined;
  resolvedRow: Row;
}

export function isPending({ syncState }: Pick<RowVersion, 'syncState'>): boolean {
  return syncState === 'local' || syncState === 'pending';
}

/** Marks an automatic change for the next push. It keeps `updatedAt`, so that any user edit wins over it. */
export function markPending<Row extends RowVersion>(row: Row): Row {
  return isPending(row) ? row : { ...row, syncState: 'pending' };
}

export function isLocalVersionKept(localVersion: RowVersion, pulledVersion: RowVersion): boolean {
  return isPending(localVersion) && localVersion.updatedAt > pulledVersion.updatedAt;
}

function applyTombstone<Row extends SyncedRow>(row: Row, { updatedAt, syncState }: RowVersion): Row {
  return { ...row, deleted: 1, updatedAt, syncState };
}

export function resolvePulledRow<Row extends SyncedRow>(
  pulledRow: Row,
  localRow: Row | undefined,
  localTombstone: RowVersion | undefined,
): Row {
  if (localRow && isLocalVersionKept(localRow, pulledRow)) return { ...localRow, syncState: 'pending' };
  if (localTombstone && isLocalVersionKept(localTombstone, pulledRow)) {
    return applyTombstone(pulledRow, localTombstone);
  }
  return pulledRow;
}

export function resolvePulledTombstone<Row extends SyncedRow>(
  pulledTombstone: RowVersion,
  localRow: Row,
): Row {
  return isLocalVersionKept(localRow, pulledTombstone) ? localRow : applyTombstone(localRow, pulledTombstone);
}
