import { upsertRows } from '../../database/bulkStatements';
import { createArtistRow, listLiveArtistsByName } from '../../database/records/artistRepository';
import { createVenueRow, findLiveDuplicateVenue, findVenueRow } from '../../database/records/venueRepository';
import type { ArtistRow } from '../../database/schema';
import { applyRowChanges } from '../../database/syncColumns';
import type { Artist, ArtistId, VenueDraft, VenueId } from '../../domain/records';
import { deduplicateNames, getNameKey } from '../../domain/text';
import { mergeVenuePosition } from '../../domain/venues/venueIdentity';
import type { WriteContext } from '../serviceContext';

/** Looks each name up in `preferredArtists`, then among the live artists, and otherwise creates the artist. */
export async function resolveArtistIds(
  { database, clock, generateId }: WriteContext,
  artistNames: readonly string[],
  preferredArtists: readonly Artist[] = [],
): Promise<ArtistId[]> {
  const now = clock.getNow().toISOString();
  const knownArtists = [...(await listLiveArtistsByName(database, artistNames)), ...preferredArtists];
  const knownIdsByKey = new Map(knownArtists.map(({ id, name }) => [getNameKey(name), id]));

  const artistIds: ArtistId[] = [];
  const newRows: ArtistRow[] = [];
  for (const name of deduplicateNames(artistNames)) {
    const knownId = knownIdsByKey.get(getNameKey(name));
    const artistId = knownId ?? generateId();
    if (knownId === undefined) newRows.push(createArtistRow(artistId, name, now));
    artistIds.push(artistId);
  }
  await upsertRows(database, 'artists', newRows);
  return artistIds;
}

/** `isVenueUpdated` is true if a stored venue received a more precise position. */
export async function resolveVenue(
  { database, clock, generateId }: WriteContext,
  venue: VenueDraft,
): Promise<{ venueId: VenueId; isVenueUpdated: boolean }> {
  const selectedRow = venue.id === undefined ? undefined : await findVenueRow(database, venue.id);
  if (selectedRow?.deleted === 0) return { venueId: selectedRow.id, isVenueUpdated: false };

  const now = clock.getNow().toISOString();
  const duplicateRow = await findLiveDuplicateVenue(database, venue);
  if (!duplicateRow) {
    const newRow = createVenueRow(generateId(), venue, now);
    await upsertRows(database, 'venues', [newRow]);
    return { venueId: newRow.id, isVenueUpdated: false };
  }

  const mergedRow = mergeVenuePosition(duplicateRow, venue);
  const isVenueUpdated = mergedRow !== duplicateRow;
  if (isVenueUpdated) await upsertRows(database, 'venues', [applyRowChanges(duplicateRow, mergedRow, now)]);
  return { venueId: duplicateRow.id, isVenueUpdated };
}
