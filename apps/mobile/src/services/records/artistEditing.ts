import { upsertRows } from '../../database/bulkStatements';
import {
  getArtistColumns,
  getArtistRow,
  listLiveArtistsByName,
} from '../../database/records/artistRepository';
import {
  listEventRowsByArtist,
  parseArtistIds,
  serializeArtistIds,
} from '../../database/records/eventRepository';
import { applyRowChanges, hasRowChanges } from '../../database/syncColumns';
import type { Artist, ArtistId } from '../../domain/records';
import type { WriteContext } from '../serviceContext';
import { changeEventReferences, countLiveEvents, type DeleteResult } from './eventReferences';
import { restoreArtist } from './restoreEvent';

export type RenameArtistResult = { status: 'renamed' } | { status: 'duplicate'; existingArtist: Artist };

/** If sync has deleted the artist since the editor opened, the new name restores it or goes to its duplicate. */
export function renameArtist(
  { database, clock }: WriteContext,
  { id, name }: Artist,
): Promise<RenameArtistResult> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const artistId = await restoreArtist(transaction, id, now);
    const existingArtist = (await listLiveArtistsByName(transaction, [name])).find(
      (row) => row.id !== artistId,
    );
    if (existingArtist) return { status: 'duplicate', existingArtist };

    const artistRow = await getArtistRow(transaction, artistId);
    const changes = getArtistColumns(name);
    if (hasRowChanges(artistRow, changes)) {
      await upsertRows(transaction, 'artists', [applyRowChanges(artistRow, changes, now)]);
    }
    return { status: 'renamed' };
  });
}

/** Moves every event of `sourceId` to `targetId`, including deleted events, and deletes the source. */
export function mergeArtists(
  { database, clock }: WriteContext,
  { sourceId, targetId }: { sourceId: ArtistId; targetId: ArtistId },
): Promise<void> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const eventRows = (await listEventRowsByArtist(transaction, sourceId)).map((row) => {
      const artistIds = parseArtistIds(row).map((artistId) => (artistId === sourceId ? targetId : artistId));
      return changeEventReferences(row, { artistIds: serializeArtistIds(artistIds) });
    });
    const sourceRow = await getArtistRow(transaction, sourceId);
    await upsertRows(transaction, 'events', eventRows);
    await upsertRows(transaction, 'artists', [applyRowChanges(sourceRow, { deleted: 1 }, now)]);
  });
}

export function deleteArtist({ database, clock }: WriteContext, artistId: ArtistId): Promise<DeleteResult> {
  const now = clock.getNow().toISOString();
  return database.transaction().execute(async (transaction) => {
    const eventCount = countLiveEvents(await listEventRowsByArtist(transaction, artistId));
    if (eventCount > 0) return { status: 'referenced', eventCount };

    const artistRow = await getArtistRow(transaction, artistId);
    await upsertRows(transaction, 'artists', [applyRowChanges(artistRow, { deleted: 1 }, now)]);
    return { status: 'deleted' };
  });
}
