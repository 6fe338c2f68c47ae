import type { PulledChanges } from '@concert-history/protocol/sync';
import { upsertRows } from '../../../database/bulkStatements';
import type { Database, EventRow } from '../../../database/schema';
import { setSyncedTexts, updateConflictStates } from '../../../database/sync/conflictRepository';
import { toEventRow, toNamedRow, toPhotoRow } from '../../../database/sync/recordMapping';
import { listRowsById } from '../../../database/sync/syncedRowRepository';
import { indexById } from '../../../domain/collections';
import { isPending, type RowResolution } from '../../../domain/sync/rowResolution';
import { findDiscardedTexts, type EventTexts, type TextConflict } from '../../../domain/sync/textConflicts';
import { mergePulledRows } from './mergePulledRows';
import { updatePulledPhotos } from './updatePulledPhotos';

function findResolutionConflicts(
  { localRow, pulledRow, resolvedRow }: RowResolution<EventRow>,
  syncedTexts: EventTexts | undefined,
): TextConflict[] {
  const [keptRow, discardedRow] = isPending(resolvedRow) ? [localRow, pulledRow] : [pulledRow, localRow];
  if (!discardedRow) return [];
  if (keptRow) return findDiscardedTexts(keptRow, discardedRow, syncedTexts);

  // The kept version is a tombstone, which has no texts.
  if (discardedRow.deleted) return [];
  return findDiscardedTexts({ id: resolvedRow.id, note: null, setlist: null }, discardedRow, syncedTexts);
}

async function keepDiscardedTexts(database: Database, resolutions: RowResolution<EventRow>[]): Promise<void> {
  const conflictResolutions = resolutions.filter(({ localRow, resolvedRow }) =>
    isPending(localRow ?? resolvedRow),
  );
  if (conflictResolutions.length === 0) return;

  const eventIds = conflictResolutions.map(({ resolvedRow }) => resolvedRow.id);
  const syncedTextsById = indexById(await listRowsById(database, 'syncedTexts', eventIds));
  const conflicts = conflictResolutions.flatMap((resolution) =>
    findResolutionConflicts(resolution, syncedTextsById.get(resolution.resolvedRow.id)),
  );
  await upsertRows(database, 'textConflicts', conflicts);
}

/** Call it inside the transaction that stores the page's cursor. */
export async function applyPulledChanges(database: Database, changes: PulledChanges): Promise<void> {
  const { artists, venues, events, photos, tombstones } = changes;
  await mergePulledRows(database, 'artists', artists.map(toNamedRow), tombstones);
  await mergePulledRows(database, 'venues', venues.map(toNamedRow), tombstones);

  const eventResolutions = await mergePulledRows(database, 'events', events.map(toEventRow), tombstones);
  await keepDiscardedTexts(database, eventResolutions);
  await setSyncedTexts(database, events);
  await updateConflictStates(database);

  const photoResolutions = await mergePulledRows(database, 'photos', photos.map(toPhotoRow), tombstones);
  await updatePulledPhotos(database, photoResolutions);
}
