import { SYNCED_TABLE_NAMES } from '@concert-history/protocol/records';
import { sql } from 'kysely';
import { DEVICE_TABLE_NAMES } from '../metadataRepository';
import type { Database, Schema } from '../schema';

/** Tables that never sync, but move with the records between the databases of one device. */
export const UNSYNCED_TABLE_NAMES = [...DEVICE_TABLE_NAMES, 'textConflicts'] as const;

const CONTENT_TABLE_NAMES = [...SYNCED_TABLE_NAMES, ...UNSYNCED_TABLE_NAMES];
const SYNC_STATE_TABLE_NAMES = ['tombstones', 'syncedTexts', 'unreconciledIds'] as const;

export type OwnerData = { [TableName in (typeof CONTENT_TABLE_NAMES)[number]]: Schema[TableName][] };

export async function countLiveEventRows(database: Database): Promise<number> {
  const { eventCount } = await database
    .selectFrom('events')
    .select((builder) => builder.fn.countAll<number>().as('eventCount'))
    .where('deleted', '=', 0)
    .executeTakeFirstOrThrow();
  return eventCount;
}

/** Reads all content, including deleted rows, in one snapshot. */
export function loadOwnerData(database: Database): Promise<OwnerData> {
  return database.transaction().execute(async (transaction) => {
    const rowsByTableName: Record<string, unknown[]> = {};
    for (const tableName of CONTENT_TABLE_NAMES) {
      rowsByTableName[tableName] = await transaction.selectFrom(tableName).selectAll().execute();
    }
    return rowsByTableName as OwnerData;
  });
}

export async function deleteAllRows(database: Database): Promise<void> {
  // Overwrites the freed pages, which would otherwise keep the content in the file.
  await sql`PRAGMA secure_delete = ON`.execute(database);
  await database.transaction().execute(async (transaction) => {
    for (const tableName of [...CONTENT_TABLE_NAMES, ...SYNC_STATE_TABLE_NAMES]) {
      await transaction.deleteFrom(tableName).execute();
    }
    await transaction.deleteFrom('metadata').where('key', '!=', 'installationId').execute();
  });
}
