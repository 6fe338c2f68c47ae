import { upsertRows } from '../../database/bulkStatements';
import { listEventRowsByVenue } from '../../database/records/eventRepository';
import { getVenueColumns, getVenueRow } from '../../database/records/venueRepository';
import { applyRowChanges } from '../../database/syncColumns';
import type { Venue, VenueId } from '../../domain/records';
import { mergeVenuePosition } from '../../domain/venues/venueIdentity';
import type { WriteContext } from '../serviceContext';
import { changeEventReferences, countLiveEvents, type DeleteResult } from './eventReferences';

export function updateVenue({ database, clock }: WriteContext, venue: Venue): Promise<void> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const venueRow = await getVenueRow(transaction, venue.id);
    await upsertRows(transaction, 'venues', [applyRowChanges(venueRow, getVenueColumns(venue), now)]);
  });
}

/**
 * Moves every event of `source` to `targetId`, including deleted events, and deletes the source. The target
 * takes the more precise position, and the city and country where it has none. `source` may hold unsaved edits.
 */
export function mergeVenues(
  { database, clock }: WriteContext,
  { source, targetId }: { source: Venue; targetId: VenueId },
): Promise<void> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const eventRows = (await listEventRowsByVenue(transaction, source.id)).map((row) =>
      changeEventReferences(row, { venueId: targetId }, now),
    );
    const sourceRow = await getVenueRow(transaction, source.id);
    const targetRow = await getVenueRow(transaction, targetId);
    const mergedRow = {
      ...mergeVenuePosition(targetRow, source),
      city: targetRow.city ?? source.city,
      countryCode: targetRow.countryCode ?? source.countryCode,
    };
    await upsertRows(transaction, 'events', eventRows);
    await upsertRows(transaction, 'venues', [
      applyRowChanges(sourceRow, { deleted: 1 }, now),
      applyRowChanges(targetRow, mergedRow, now),
    ]);
  });
}

export function deleteVenue({ database, clock }: WriteContext, venueId: VenueId): Promise<DeleteResult> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const eventCount = countLiveEvents(await listEventRowsByVenue(transaction, venueId));
    if (eventCount > 0) return { status: 'referenced', eventCount };

    const venueRow = await getVenueRow(transaction, venueId);
    await upsertRows(transaction, 'venues', [applyRowChanges(venueRow, { deleted: 1 }, now)]);
    return { status: 'deleted' };
  });
}
