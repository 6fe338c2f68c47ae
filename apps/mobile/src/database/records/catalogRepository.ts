import { indexById } from '../../domain/collections';
import { compareEventsNewestFirst } from '../../domain/events/catalog';
import type { Artist, Catalog, EventSummary, Venue } from '../../domain/records';
import { UNKNOWN_VENUE } from '../../domain/venues/venueIdentity';
import { buildValueList } from '../bulkStatements';
import type { Database, EventRow } from '../schema';
import { parseArtistIds } from './eventRepository';

const ARTIST_COLUMNS = ['id', 'name'] as const;
const VENUE_COLUMNS = [
  'id',
  'name',
  'city',
  'countryCode',
  'lat',
  'lng',
  'locationPrecision',
  'providerPlaceId',
] as const;

/** Tolerates missing references, because sync can deliver an event before its artists and venue. */
function buildEventSummaries(eventRows: EventRow[], artists: Artist[], venues: Venue[]): EventSummary[] {
  const artistsById = indexById(artists);
  const venuesById = indexById(venues);
  const missingVenue: Venue = { ...UNKNOWN_VENUE, id: 'missing' };

  return eventRows.map((row) => {
    const artistIds = parseArtistIds(row);
    return {
      id: row.id,
      date: row.date,
      endDate: row.endDate,
      role: row.role,
      title: row.title,
      tourName: row.tourName,
      note: row.note,
      rating: row.rating,
      companions: row.companions,
      setlist: row.setlist,
      cancelled: row.cancelled === 1,
      createdAt: row.createdAt,
      updatedAt: row.updatedAt,
      syncState: row.syncState,
      artistIds,
      artists: artistIds
        .map((artistId) => artistsById.get(artistId))
        .filter((artist) => artist !== undefined),
      venueId: row.venueId,
      venue: venuesById.get(row.venueId) ?? missingVenue,
    };
  });
}

/** Reads all live records in one snapshot. */
export function loadCatalog(database: Database): Promise<Catalog> {
  return database.transaction().execute(async (transaction) => {
    const artists = await transaction
      .selectFrom('artists')
      .select(ARTIST_COLUMNS)
      .where('deleted', '=', 0)
      .execute();
    const venues = await transaction
      .selectFrom('venues')
      .select(VENUE_COLUMNS)
      .where('deleted', '=', 0)
      .execute();
    const eventRows = await transaction.selectFrom('events').selectAll().where('deleted', '=', 0).execute();
    const events = buildEventSummaries(eventRows, artists, venues).sort(compareEventsNewestFirst);
    return { events, artists, venues };
  });
}

/** Resolves the references of `eventRows`, including those to deleted artists and venues. */
export async function loadEventSummaries(database: Database, eventRows: EventRow[]): Promise<EventSummary[]> {
  const artistIds = buildValueList(eventRows.flatMap(parseArtistIds));
  const venueIds = buildValueList(eventRows.map((row) => row.venueId));
  const artists = await database
    .selectFrom('artists')
    .select(ARTIST_COLUMNS)
    .where('id', 'in', artistIds)
    .execute();
  const venues = await database
    .selectFrom('venues')
    .select(VENUE_COLUMNS)
    .where('id', 'in', venueIds)
    .execute();
  return buildEventSummaries(eventRows, artists, venues);
}

/** Most recently deleted first. `updatedAt` is the deletion time. */
export async function listDeletedEvents(database: Database): Promise<EventSummary[]> {
  const eventRows = await database
    .selectFrom('events')
    .selectAll()
    .where('deleted', '=', 1)
    .orderBy('updatedAt', 'desc')
    .execute();
  return loadEventSummaries(database, eventRows);
}
