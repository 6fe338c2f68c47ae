import { upsertRows } from '../../../database/bulkStatements';
import type { Database, PhotoRow } from '../../../database/schema';
import type { PhotoFileColumns } from '../../../database/sync/photoTransferRepository';
import { listRowsById } from '../../../database/sync/syncedRowRepository';
import { indexById } from '../../../domain/collections';
import { markPending, type RowResolution } from '../../../domain/sync/rowResolution';

/**
 * A file on the device counts as uploaded once it was transferred and a pull confirms it. The cursor then
 * covers the upload, so the device detects a server restore that loses the file.
 */
function getFileColumns({ localRow, pulledRow }: RowResolution<PhotoRow>): PhotoFileColumns {
  const remoteUrl = pulledRow?.remoteUrl ?? null;
  if (!localRow?.filePath) return { filePath: null, remoteUrl, uploadState: remoteUrl ? 'uploaded' : 'none' };

  const { filePath } = localRow;
  if (remoteUrl && localRow.remoteUrl) return { filePath, remoteUrl, uploadState: 'uploaded' };
  return { filePath, remoteUrl: null, uploadState: 'pending' };
}

/** A removal by the user advances `updatedAt`. The purge of the photo's event leaves it unchanged. */
function isPurgedWithEvent({ localRow, resolvedRow }: RowResolution<PhotoRow>): boolean {
  return localRow?.deleted === 0 && resolvedRow.deleted === 1 && localRow.updatedAt === resolvedRow.updatedAt;
}

/** Sets the device's file columns, and restores each photo that was purged with an event that is live again. */
export async function updatePulledPhotos(
  database: Database,
  resolutions: RowResolution<PhotoRow>[],
): Promise<void> {
  if (resolutions.length === 0) return;
  const eventIds = resolutions.filter(isPurgedWithEvent).map(({ resolvedRow }) => resolvedRow.eventId);
  const eventsById = indexById(await listRowsById(database, 'events', eventIds));

  const rows = resolutions.map((resolution) => {
    const row: PhotoRow = { ...resolution.resolvedRow, ...getFileColumns(resolution) };
    const hasContent = row.source === 'auto' || row.filePath !== null;
    const hasLiveEvent = eventsById.get(row.eventId)?.deleted === 0;
    const isRestorable = isPurgedWithEvent(resolution) && hasContent && hasLiveEvent;
    return isRestorable ? markPending<PhotoRow>({ ...row, deleted: 0 }) : row;
  });
  await upsertRows(database, 'photos', rows);
}
