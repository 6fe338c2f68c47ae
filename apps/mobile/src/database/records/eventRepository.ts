import { sql } from 'kysely';
import { normalizeEventFields } from '../../domain/events/eventFields';
import type { ArtistId, EventFields, EventId, IsoDateTime, VenueId } from '../../domain/records';
import { upsertRows } from '../bulkStatements';
import { toSqlBoolean, type Database, type EventRow, type SyncColumns } from '../schema';
import { applyRowChanges, getInitialSyncColumns } from '../syncColumns';

export interface EventContent extends EventFields {
  artistIds: readonly ArtistId[];
  venueId: VenueId;
}

export function parseArtistIds(eventRow: Pick<EventRow, 'artistIds'>): ArtistId[] {
  return JSON.parse(eventRow.artistIds) as ArtistId[];
}

/** Keeps the first occurrence of each id. */
export function serializeArtistIds(artistIds: readonly ArtistId[]): string {
  return JSON.stringify([...new Set(artistIds)]);
}

export function getEventColumns(event: EventContent): Omit<EventRow, 'id' | 'createdAt' | keyof SyncColumns> {
  return {
    ...normalizeEventFields(event),
    cancelled: toSqlBoolean(event.cancelled),
    artistIds: serializeArtistIds(event.artistIds),
    venueId: event.venueId,
  };
}

export function getEventFields(eventRow: EventRow): EventFields {
  return normalizeEventFields({ ...eventRow, cancelled: eventRow.cancelled === 1 });
}

export function createEventRow(eventId: EventId, event: EventContent, now: IsoDateTime): EventRow {
  return { id: eventId, ...getEventColumns(event), createdAt: now, ...getInitialSyncColumns(now) };
}

export function getEventRow(database: Database, eventId: EventId): Promise<EventRow> {
  return database
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow(() => new Error(`No event row for eventId=${eventId}`));
}

/** Includes deleted rows. */
export function listEventRowsByArtist(database: Database, artistId: ArtistId): Promise<EventRow[]> {
  return database
    .selectFrom('events')
    .selectAll()
    .where(sql<boolean>`instr(artistIds, ${JSON.stringify(artistId)}) > 0`)
    .execute();
}

/** Includes deleted rows. */
export function listEventRowsByVenue(database: Database, venueId: VenueId): Promise<EventRow[]> {
  return database.selectFrom('events').selectAll().where('venueId', '=', venueId).execute();
}

/** Soft delete: the row stays restorable, and sync needs it to propagate the deletion. */
export function deleteEvent(database: Database, eventId: EventId, now: IsoDateTime): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const eventRow = await getEventRow(transaction, eventId);
    await upsertRows(transaction, 'events', [applyRowChanges(eventRow, { deleted: 1 }, now)]);
  });
}
