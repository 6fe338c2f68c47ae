import { upsertRows } from '../../database/bulkStatements';
import { listArtistRows, listLiveArtistsByName } from '../../database/records/artistRepository';
import { getEventRow, parseArtistIds, serializeArtistIds } from '../../database/records/eventRepository';
import { findLiveDuplicateVenue, findVenueRow } from '../../database/records/venueRepository';
import type { Database } from '../../database/schema';
import { applyRowChanges } from '../../database/syncColumns';
import type { ArtistId, ConcertEvent, EventId, IsoDateTime, VenueId } from '../../domain/records';
import type { WriteContext } from '../serviceContext';

type EventReferences = Pick<ConcertEvent, 'artistIds' | 'venueId'>;

/** Returns the id of the restored artist, or of its live duplicate. */
export async function restoreArtist(
  database: Database,
  artistId: ArtistId,
  now: IsoDateTime,
): Promise<ArtistId> {
  const [artistRow] = await listArtistRows(database, [artistId]);
  if (!artistRow?.deleted) return artistId;

  const [duplicateRow] = await listLiveArtistsByName(database, [artistRow.name]);
  if (duplicateRow) return duplicateRow.id;
  await upsertRows(database, 'artists', [applyRowChanges(artistRow, { deleted: 0 }, now)]);
  return artistId;
}

/** Returns the id of the restored venue, or of its live duplicate. */
export async function restoreVenue(database: Database, venueId: VenueId, now: IsoDateTime): Promise<VenueId> {
  const venueRow = await findVenueRow(database, venueId);
  if (!venueRow?.deleted) return venueId;

  const duplicateRow = await findLiveDuplicateVenue(database, venueRow);
  if (duplicateRow) return duplicateRow.id;
  await upsertRows(database, 'venues', [applyRowChanges(venueRow, { deleted: 0 }, now)]);
  return venueId;
}

/** Undeletes each deleted artist or venue, or substitutes its live duplicate. An undelivered id stays. */
export async function restoreReferences(
  database: Database,
  references: EventReferences,
  now: IsoDateTime,
): Promise<EventReferences> {
  const artistIds: ArtistId[] = [];
  for (const artistId of references.artistIds) artistIds.push(await restoreArtist(database, artistId, now));
  return { artistIds, venueId: await restoreVenue(database, references.venueId, now) };
}

/** Undeletes an event together with its artists and venue. */
export function restoreEvent({ database, clock }: WriteContext, eventId: EventId): Promise<void> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const eventRow = await getEventRow(transaction, eventId);
    const references = { artistIds: parseArtistIds(eventRow), venueId: eventRow.venueId };
    const { artistIds, venueId } = await restoreReferences(transaction, references, now);

    await upsertRows(transaction, 'events', [
      applyRowChanges(eventRow, { deleted: 0, venueId, artistIds: serializeArtistIds(artistIds) }, now),
    ]);
  });
}
