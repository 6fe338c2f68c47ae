import { SYNCED_TABLE_NAMES } from '@concert-history/protocol/records';
import { sql, type RawBuilder } from 'kysely';
import { buildValueList } from '../bulkStatements';
import { DEVICE_TABLE_NAMES } from '../metadataRepository';
import type { Database, Schema } from '../schema';
import { REFERENCED_ID_QUERIES } from '../sync/reconciliationRepository';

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

/** Deletions then overwrite the freed pages, which would otherwise keep the content in the file. */
async function enableSecureDelete(database: Database): Promise<void> {
  await sql`PRAGMA secure_delete = ON`.execute(database);
}

function buildIdList(rows: readonly { id: string }[]): RawBuilder<string> {
  return buildValueList(rows.map((row) => row.id));
}

/** Deletes the rows of `copiedData`, except for artists and venues that other events reference. */
export async function deleteCopiedRows(database: Database, copiedData: OwnerData): Promise<void> {
  const eventIds = buildIdList(copiedData.events);
  await enableSecureDelete(database);
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('events').where('id', 'in', eventIds).execute();
    await transaction.deleteFrom('photos').where('id', 'in', buildIdList(copiedData.photos)).execute();
    await transaction.deleteFrom('assetLocations').execute();
    for (const tableName of ['photoMatches', 'calendarEntries', 'textConflicts'] as const) {
      await transaction.deleteFrom(tableName).where('eventId', 'in', eventIds).execute();
    }
    for (const tableName of ['artists', 'venues'] as const) {
      await transaction
        .deleteFrom(tableName)
        .where('id', 'in', buildIdList(copiedData[tableName]))
        .where(sql<boolean>`id NOT IN (${REFERENCED_ID_QUERIES[tableName]})`)
        .execute();
    }
  });
}

export async function deleteAllRows(database: Database): Promise<void> {
  await enableSecureDelete(database);
  await database.transaction().execute(async (transaction) => {
    for (const tableName of [...CONTENT_TABLE_NAMES, ...SYNC_STATE_TABLE_NAMES]) {
      await transaction.deleteFrom(tableName).execute();
    }
    await transaction.deleteFrom('metadata').where('key', '!=', 'installationId').execute();
  });
}
