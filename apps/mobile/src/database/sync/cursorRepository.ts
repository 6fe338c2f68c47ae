import { INITIAL_CURSOR, type Cursor } from '@concert-history/protocol/sync';
import type { IsoDateTime } from '../../domain/records';
import { getMetadataValue, setMetadataValue } from '../metadataRepository';
import type { Database } from '../schema';
import { VERSIONED_TABLE_NAMES } from './pendingRepository';

const CURSOR_KEY = 'syncCursor';
const LAST_SYNC_AT_KEY = 'lastSyncAt';

export async function getCursor(database: Database): Promise<Cursor> {
  const storedValue = await getMetadataValue(database, CURSOR_KEY);
  return storedValue === null ? INITIAL_CURSOR : (JSON.parse(storedValue) as Cursor);
}

export function setCursor(database: Database, cursor: Cursor): Promise<void> {
  return setMetadataValue(database, CURSOR_KEY, JSON.stringify(cursor));
}

export function getLastSyncAt(database: Database): Promise<IsoDateTime | null> {
  return getMetadataValue(database, LAST_SYNC_AT_KEY);
}

export function setLastSyncAt(database: Database, now: IsoDateTime): Promise<void> {
  return setMetadataValue(database, LAST_SYNC_AT_KEY, now);
}

/** Discards all knowledge of what the server has, so that every row and photo file is offered again. */
export function resetSyncState(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    for (const tableName of VERSIONED_TABLE_NAMES) {
      await transaction
        .updateTable(tableName)
        .set({ syncState: 'pending' })
        .where('syncState', '!=', 'local')
        .execute();
    }
    await transaction
      .updateTable('photos')
      .set((builder) => ({
        remoteUrl: null,
        uploadState: builder
          .case()
          .when('filePath', 'is', null)
          .then('none' as const)
          .else('pending' as const)
          .end(),
      }))
      .execute();
    await transaction.deleteFrom('syncedTexts').execute();
    await setCursor(transaction, INITIAL_CURSOR);
  });
}
