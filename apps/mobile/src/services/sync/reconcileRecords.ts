import { upsertRows } from '../../database/bulkStatements';
import { parseArtistIds, serializeArtistIds } from '../../database/records/eventRepository';
import type { ArtistRow, Database, VenueRow } from '../../database/schema';
import {
  clearUnreconciledIds,
  deleteSupersededTombstones,
  listDuplicateCandidates,
  listLiveEventsReferencing,
  restoreReferencedRows,
} from '../../database/sync/reconciliationRepository';
import { findDuplicateGroups, type DuplicateGroup } from '../../domain/sync/duplicates';
import { markPending, type SyncedRow } from '../../domain/sync/rowResolution';
import { areDuplicateVenues, getVenueKey, mergeVenuePosition } from '../../domain/venues/venueIdentity';

function getDeletedDuplicates<Row extends SyncedRow>({ duplicateRows }: DuplicateGroup<Row>): Row[] {
  return duplicateRows.map((row) => markPending({ ...row, deleted: 1 }));
}

/** Returns the canonical row if a duplicate gives it a more precise position. */
function getRepositionedVenues({ canonicalRow, duplicateRows }: DuplicateGroup<VenueRow>): VenueRow[] {
  const mergedRow = duplicateRows.reduce(mergeVenuePosition, canonicalRow);
  return mergedRow === canonicalRow ? [] : [markPending(mergedRow)];
}

/** Deleted events keep their references, because `restoreEvent` resolves them. */
async function repointEvents(
  database: Database,
  groups: DuplicateGroup<ArtistRow | VenueRow>[],
): Promise<void> {
  const canonicalIds = new Map(
    groups.flatMap(({ canonicalRow, duplicateRows }) =>
      duplicateRows.map((row) => [row.id, canonicalRow.id]),
    ),
  );
  const getCanonicalId = (id: string): string => canonicalIds.get(id) ?? id;

  const eventRows = (await listLiveEventsReferencing(database, [...canonicalIds.keys()])).map((row) =>
    markPending({
      ...row,
      artistIds: serializeArtistIds(parseArtistIds(row).map(getCanonicalId)),
      venueId: getCanonicalId(row.venueId),
    }),
  );
  await upsertRows(database, 'events', eventRows);
}

/** Returns the number of merged groups. */
async function mergeDuplicates(database: Database): Promise<number> {
  const artistRows = await listDuplicateCandidates(database, 'artists');
  const venueRows = await listDuplicateCandidates(database, 'venues');
  const artistGroups = findDuplicateGroups(artistRows, (row) => row.nameKey);
  const venueGroups = findDuplicateGroups(venueRows, getVenueKey, areDuplicateVenues);
  const groups = [...artistGroups, ...venueGroups];
  if (groups.length === 0) return 0;

  await upsertRows(database, 'artists', artistGroups.flatMap(getDeletedDuplicates));
  await upsertRows(database, 'venues', venueGroups.flatMap(getDeletedDuplicates));
  await upsertRows(database, 'venues', venueGroups.flatMap(getRepositionedVenues));
  await repointEvents(database, groups);
  return groups.length;
}

/** Restores referenced artists and venues, then merges duplicates. Returns true if it changed a row. */
export function reconcileRecords(database: Database): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const restoredArtistCount = await restoreReferencedRows(transaction, 'artists');
    const restoredVenueCount = await restoreReferencedRows(transaction, 'venues');
    const mergedGroupCount = await mergeDuplicates(transaction);
    await deleteSupersededTombstones(transaction);
    await clearUnreconciledIds(transaction);
    return restoredArtistCount + restoredVenueCount + mergedGroupCount > 0;
  });
}
