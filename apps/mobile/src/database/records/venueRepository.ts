import type { IsoDateTime, VenueFields, VenueId } from '../../domain/records';
import { getNameKey } from '../../domain/text';
import { areDuplicateVenues, normalizeVenueFields } from '../../domain/venues/venueIdentity';
import type { Database, VenueRow } from '../schema';
import { getInitialSyncColumns } from '../syncColumns';

export function getVenueColumns(venue: VenueFields): VenueFields & Pick<VenueRow, 'nameKey'> {
  return { ...normalizeVenueFields(venue), nameKey: getNameKey(venue.name) };
}

export function createVenueRow(venueId: VenueId, venue: VenueFields, now: IsoDateTime): VenueRow {
  return { id: venueId, ...getVenueColumns(venue), ...getInitialSyncColumns(now) };
}

/** Includes deleted rows. */
export function findVenueRow(database: Database, venueId: VenueId): Promise<VenueRow | undefined> {
  return database.selectFrom('venues').selectAll().where('id', '=', venueId).executeTakeFirst();
}

export async function getVenueRow(database: Database, venueId: VenueId): Promise<VenueRow> {
  const venueRow = await findVenueRow(database, venueId);
  if (!venueRow) throw new Error(`No venue row for venueId=${venueId}`);
  return venueRow;
}

function listLiveVenuesByName(database: Database, name: string): Promise<VenueRow[]> {
  return database
    .selectFrom('venues')
    .selectAll()
    .where('nameKey', '=', getNameKey(name))
    .where('deleted', '=', 0)
    .execute();
}

export async function findLiveDuplicateVenue(
  database: Database,
  venue: VenueFields,
): Promise<VenueRow | undefined> {
  const candidates = await listLiveVenuesByName(database, venue.name);
  return candidates.find((candidate) => areDuplicateVenues(candidate, venue));
}
