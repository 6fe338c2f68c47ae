import { sql } from 'kysely';
import type { IsoDateTime } from '../../domain/records';
import { buildValueList, upsertRows } from '../bulkStatements';
import type { Database, SyncedTableName, TombstoneRow } from '../schema';

const TOMBSTONE_COLUMNS = ['id', 'updatedAt', 'syncState'] as const;
const PURGED_EVENT_IDS = sql`(SELECT id FROM tombstones WHERE tableName = 'events')`;

function insertTombstones(
  database: Database,
  tableName: SyncedTableName,
  purgedRows: Omit<TombstoneRow, 'tableName'>[],
): Promise<void> {
  const tombstones = purgedRows.map(({ id, updatedAt, syncState }) => ({
    tableName,
    id,
    updatedAt,
    syncState,
  }));
  return upsertRows(database, 'tombstones', tombstones);
}

/**
 * Replaces rows deleted before `cutoff`, and the photos of such events, with tombstones. An artist or venue
 * stays while any event row references it. A live photo that the server has stays until the server purges it,
 * because another device can still restore its event. An event stays while it has a text conflict.
 * Returns the paths of the photo files to delete.
 */
export function purgeRowsDeletedBefore(database: Database, cutoff: IsoDateTime): Promise<string[]> {
  const isExpired = sql<boolean>`deleted = 1 AND updatedAt < ${cutoff}`;

  return database.transaction().execute(async (transaction) => {
    const events = await transaction
      .deleteFrom('events')
      .where(isExpired)
      .where('id', 'not in', transaction.selectFrom('textConflicts').select('eventId'))
      .returning(TOMBSTONE_COLUMNS)
      .execute();
    await insertTombstones(transaction, 'events', events);
    const eventIds = buildValueList(events.map((event) => event.id));
    const photos = await transaction
      .deleteFrom('photos')
      .where(sql<boolean>`(${isExpired}) OR (syncState = 'local' AND eventId IN ${PURGED_EVENT_IDS})`)
      .returning([...TOMBSTONE_COLUMNS, 'filePath'])
      .execute();
    const artists = await transaction
      .deleteFrom('artists')
      .where(isExpired)
      .where('id', 'not in', sql<string>`(SELECT value FROM events, json_each(events.artistIds))`)
      .returning(TOMBSTONE_COLUMNS)
      .execute();
    const venues = await transaction
      .deleteFrom('venues')
      .where(isExpired)
      .where('id', 'not in', transaction.selectFrom('events').select('venueId'))
      .returning(TOMBSTONE_COLUMNS)
      .execute();

    await transaction.deleteFrom('photoMatches').where('eventId', 'in', eventIds).execute();
    await transaction.deleteFrom('calendarEntries').where('eventId', 'in', eventIds).execute();
    await transaction.deleteFrom('syncedTexts').where('id', 'in', eventIds).execute();
    await insertTombstones(transaction, 'photos', photos);
    await insertTombstones(transaction, 'artists', artists);
    await insertTombstones(transaction, 'venues', venues);
    return photos.flatMap((photo) => photo.filePath ?? []);
  });
}
