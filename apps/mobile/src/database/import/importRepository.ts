import { sql } from 'kysely';
import type { ArtistId, EventDate, EventId, VenueId } from '../../domain/records';
import { buildValueList } from '../bulkStatements';
import type { ArtistRow, Database, EventRow, VenueRow } from '../schema';

export function listLiveVenues(database: Database): Promise<VenueRow[]> {
  return database.selectFrom('venues').selectAll().where('deleted', '=', 0).orderBy('id').execute();
}

export function listLiveEventRowsByDate(
  database: Database,
  dates: readonly EventDate[],
): Promise<EventRow[]> {
  return database
    .selectFrom('events')
    .selectAll()
    .where('date', 'in', buildValueList(dates))
    .where('deleted', '=', 0)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function listLiveEventRows(database: Database, eventIds: readonly EventId[]): Promise<EventRow[]> {
  return database
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', buildValueList(eventIds))
    .where('deleted', '=', 0)
    .execute();
}

export async function listEventIdsWithManualPhotos(database: Database): Promise<EventId[]> {
  const rows = await database
    .selectFrom('photos')
    .select('eventId')
    .distinct()
    .where('source', '=', 'manual')
    .where('deleted', '=', 0)
    .execute();
  return rows.map((row) => row.eventId);
}

/** Returns the live artists among `artistIds` that no live event references. */
export function listUnusedArtists(database: Database, artistIds: readonly ArtistId[]): Promise<ArtistRow[]> {
  return database
    .selectFrom('artists')
    .selectAll()
    .where('id', 'in', buildValueList(artistIds))
    .where('deleted', '=', 0)
    .where('id', 'not in', sql<string>`(SELECT value FROM events, json_each(artistIds) WHERE deleted = 0)`)
    .execute();
}

/** Returns the live venues among `venueIds` that no live event references. */
export function listUnusedVenues(database: Database, venueIds: readonly VenueId[]): Promise<VenueRow[]> {
  return database
    .selectFrom('venues')
    .selectAll()
    .where('id', 'in', buildValueList(venueIds))
    .where('deleted', '=', 0)
    .where('id', 'not in', database.selectFrom('events').select('venueId').where('deleted', '=', 0))
    .execute();
}

export function listLiveArtistKeys(database: Database): Promise<Pick<ArtistRow, 'id' | 'nameKey'>[]> {
  return database.selectFrom('artists').select(['id', 'nameKey']).where('deleted', '=', 0).execute();
}
