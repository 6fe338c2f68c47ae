import { jsonArrayFrom } from 'kysely/helpers/sqlite';
import { indexById } from '../../domain/collections';
import { compareEventsNewestFirst } from '../../domain/events/catalog';
import type { Artist, Catalog, EventSummary, Venue } from '../../domain/records';
import { UNDELIVERED_VENUE } from '../../domain/venues/venueIdentity';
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

const EVENT_COLUMNS = [
  'id',
  'date',
  'endDate',
  'role',
  'artistIds',
  'venueId',
  'title',
  'tourName',
  'note',
  'rating',
  'companions',
  'setlist',
  'cancelled',
  'createdAt',
  'updatedAt',
  'syncState',
] as const;

type SummaryRow = Pick<EventRow, (typeof EVENT_COLUMNS)[number]>;

/** Tolerates missing references, because sync can deliver an event before its artists and venue. */
function buildEventSummaries(eventRows: SummaryRow[], artists: Artist[], venues: Venue[]): EventSummary[] {
  const artistsById = indexById(artists);
  const venuesById = indexById(venues);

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
      venue: venuesById.get(row.venueId) ?? UNDELIVERED_VENUE,
    };
  });
}

/** Reads all live records in one snapshot. */
export function loadCatalog(database: Database): Promise<Catalog> {
  return database.transaction().execute(async (transaction) => {
    // The native module converts each value of a result separately, so one JSON text is much faster to read.
    const { artistsJson, eventsJson } = await transaction
      .selectNoFrom((builder) => [
        jsonArrayFrom(builder.selectFrom('artists').select(ARTIST_COLUMNS).where('deleted', '=', 0))
          .$castTo<string>()
          .as('artistsJson'),
        jsonArrayFrom(builder.selectFrom('events').select(EVENT_COLUMNS).where('deleted', '=', 0))
          .$castTo<string>()
          .as('eventsJson'),
      ])
      .executeTakeFirstOrThrow();
    // SQLite's JSON would round the coordinates to 15 digits.
    const venues = await transaction
      .selectFrom('venues')
      .select(VENUE_COLUMNS)
      .where('deleted', '=', 0)
      .execute();
    const artists = JSON.parse(artistsJson) as Artist[];
    const eventRows = JSON.parse(eventsJson) as SummaryRow[];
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
