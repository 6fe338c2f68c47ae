import { getNextUpdatedAt } from '../domain/dates';
import type { IsoDateTime } from '../domain/records';
import type { SyncColumns } from './schema';

export function getInitialSyncColumns(now: IsoDateTime): SyncColumns {
  return { updatedAt: now, deleted: 0, syncState: 'local' };
}

/** Returns `row` with `changes` applied, marked for the next push. Every user edit goes through it. */
export function applyRowChanges<Row extends SyncColumns>(
  row: Row,
  changes: Partial<NoInfer<Row>>,
  now: IsoDateTime,
): Row {
  return {
    ...row,
    ...changes,
    updatedAt: getNextUpdatedAt(row.updatedAt, now),
    syncState: row.syncState === 'local' ? 'local' : 'pending',
  };
}

/** Skip a write without changes: its new `updatedAt` would override another device's edit. */
export function hasRowChanges<Row extends SyncColumns>(row: Row, changes: Partial<NoInfer<Row>>): boolean {
  return (Object.keys(changes) as (keyof Row)[]).some((column) => changes[column] !== row[column]);
}
