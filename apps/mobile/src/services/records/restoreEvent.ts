import { upsertRows } from '../../database/bulkStatements';
import { listArtistRows, listLiveArtistsByName } from '../../database/records/artistRepository';
import { getEventRow, parseArtistIds, serializeArtistIds } from '../../database/records/eventRepository';
import { findLiveDuplicateVenue, findVenueRow } from '../../database/records/venueRepository';
import type { Database } from '../../database/schema';
import { applyRowChanges } from '../../database/syncColumns';
import type { ArtistId, EventId, IsoDateTime, VenueId } from '../../domain/records';
import type { WriteContext } from '../serviceContext';

async function restoreArtist(database: Database, artistId: ArtistId, now: IsoDateTime): Promise<ArtistId> {
  const [artistRow] = await listArtistRows(database, [artistId]);
  if (!artistRow?.deleted) return artistId;

  const [duplicateRow] = await listLiveArtistsByName(database, [artistRow.name]);
  if (duplicateRow) return duplicateRow.id;
  await upsertRows(database, 'artists', [applyRowChanges(artistRow, { deleted: 0 }, now)]);
  return artistId;
}

async function restoreVenue(database: Database, venueId: VenueId, now: IsoDateTime): Promise<VenueId> {
  const venueRow = await findVenueRow(database, venueId);
  if (!venueRow?.deleted) return venueId;

  const duplicateRow = await findLiveDuplicateVenue(database, venueRow);
  if (duplicateRow) return duplicateRow.id;
  await upsertRows(database, 'venues', [applyRowChanges(venueRow, { deleted: 0 }, now)]);
  return venueId;
}

/** Undeletes an event. A deleted artist or venue is restored with it, unless a live duplicate exists. */
export function restoreEvent({ database, clock }: WriteContext, eventId: EventId): Promise<void> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const eventRow = await getEventRow(transaction, eventId);
    const venueId = await restoreVenue(transaction, eventRow.venueId, now);
    const artistIds: ArtistId[] = [];
    for (const artistId of parseArtistIds(eventRow))
      artistIds.push(await restoreArtist(transaction, artistId, now));

    await upsertRows(transaction, 'events', [
      applyRowChanges(eventRow, { deleted: 0, venueId, artistIds: serializeArtistIds(artistIds) }, now),
    ]);
  });
}
