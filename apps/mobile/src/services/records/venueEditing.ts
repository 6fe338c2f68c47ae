import { upsertRows } from '../../database/bulkStatements';
import { listEventRowsByVenue } from '../../database/records/eventRepository';
import { getVenueColumns, getVenueRow } from '../../database/records/venueRepository';
import type { Database, VenueRow } from '../../database/schema';
import { applyRowChanges, hasRowChanges } from '../../database/syncColumns';
import type { IsoDateTime, Venue, VenueFields, VenueId } from '../../domain/records';
import { mergeEditedFields } from '../../domain/sync/threeWayMerge';
import { mergeVenuePosition, normalizeVenueFields } from '../../domain/venues/venueIdentity';
import type { WriteContext } from '../serviceContext';
import { changeEventReferences, countLiveEvents, type DeleteResult } from './eventReferences';
import { restoreVenue } from './restoreEvent';

async function writeVenueFields(
  database: Database,
  venueRow: VenueRow,
  fields: VenueFields,
  now: IsoDateTime,
): Promise<void> {
  const changes = getVenueColumns(fields);
  if (!hasRowChanges(venueRow, changes)) return;
  await upsertRows(database, 'venues', [applyRowChanges(venueRow, changes, now)]);
}

export interface VenueEdit {
  venue: Venue;
  /** The values that the editor opened with. Only the differences from them are written. */
  openedVenue: VenueFields;
}

/** If sync has deleted the venue since the editor opened, the edit restores it or goes to its duplicate. */
export function updateVenue(
  { database, clock }: WriteContext,
  { venue, openedVenue }: VenueEdit,
): Promise<void> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const storedRow = await getVenueRow(transaction, await restoreVenue(transaction, venue.id, now));
    const fields = mergeEditedFields<VenueFields>(
      { opened: normalizeVenueFields(openedVenue), edited: normalizeVenueFields(venue), stored: storedRow },
      ['lat', 'lng', 'locationPrecision', 'providerPlaceId'],
    );
    await writeVenueFields(transaction, storedRow, fields, now);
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
      changeEventReferences(row, { venueId: targetId }),
    );
    const sourceRow = await getVenueRow(transaction, source.id);
    const targetRow = await getVenueRow(transaction, targetId);
    const mergedRow = {
      ...mergeVenuePosition(targetRow, source),
      city: targetRow.city ?? source.city,
      countryCode: targetRow.countryCode ?? source.countryCode,
    };
    await upsertRows(transaction, 'events', eventRows);
    await upsertRows(transaction, 'venues', [applyRowChanges(sourceRow, { deleted: 1 }, now)]);
    await writeVenueFields(transaction, targetRow, mergedRow, now);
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
