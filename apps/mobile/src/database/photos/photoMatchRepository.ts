import { groupByKey } from '../../domain/collections';
import type { EventId } from '../../domain/records';
import { buildValueList, upsertRows } from '../bulkStatements';
import type { AssetLocationRow, Database, PhotoMatchRow } from '../schema';

export async function listMatchesByEvent(
  database: Database,
  eventIds: readonly EventId[],
): Promise<Map<EventId, PhotoMatchRow[]>> {
  const rows = await database
    .selectFrom('photoMatches')
    .selectAll()
    .where('eventId', 'in', buildValueList(eventIds))
    .execute();
  return groupByKey(rows, (row) => row.eventId);
}

/** Replaces all matches of `eventIds` with `rows`. */
export function replaceMatches(
  database: Database,
  eventIds: readonly EventId[],
  rows: readonly PhotoMatchRow[],
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('photoMatches').where('eventId', 'in', buildValueList(eventIds)).execute();
    await upsertRows(transaction, 'photoMatches', rows);
  });
}

export function listAssetLocations(
  database: Database,
  localAssetIds: readonly string[],
): Promise<AssetLocationRow[]> {
  return database
    .selectFrom('assetLocations')
    .selectAll()
    .where('localAssetId', 'in', buildValueList(localAssetIds))
    .execute();
}

export function storeAssetLocations(database: Database, rows: readonly AssetLocationRow[]): Promise<void> {
  return database.transaction().execute((transaction) => upsertRows(transaction, 'assetLocations', rows));
}
