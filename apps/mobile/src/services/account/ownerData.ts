import {
  deleteAllRows,
  deleteCopiedRows,
  loadOwnerData,
  UNSYNCED_TABLE_NAMES,
} from '../../database/account/ownerDataRepository';
import { upsertRows } from '../../database/bulkStatements';
import type { Database, EventRow, PhotoRow, Schema, SyncedTableName } from '../../database/schema';
import { updateConflictStates } from '../../database/sync/conflictRepository';
import { listPhotosWithFile } from '../../database/sync/photoTransferRepository';
import { addUnreconciledIds } from '../../database/sync/reconciliationRepository';
import { deleteTombstones, listRowsById, listTombstonesById } from '../../database/sync/syncedRowRepository';
import { indexById } from '../../domain/collections';
import type { OwnerId } from '../../domain/records';
import { getPhotoFilePath } from '../../domain/storagePaths';
import type { RowVersion } from '../../domain/sync/rowResolution';
import { findDiscardedTexts, type TextConflict } from '../../domain/sync/textConflicts';
import type { PhotoFileStore } from '../../ports/photos/photoFileStore';
import type { OwnerDatabase } from '../serviceContext';
import { omitIdenticalEvents } from './identicalEvents';

/** Returns the `sourceRows` of which `targetDatabase` has no version or an older one. */
async function filterNewerRows<Row extends RowVersion>(
  targetDatabase: Database,
  tableName: SyncedTableName,
  sourceRows: Row[],
): Promise<Row[]> {
  const ids = sourceRows.map((row) => row.id);
  const targetVersions = indexById<RowVersion>([
    ...(await listRowsById(targetDatabase, tableName, ids)),
    ...(await listTombstonesById(targetDatabase, tableName, ids)),
  ]);
  return sourceRows.filter((row) => row.updatedAt > (targetVersions.get(row.id)?.updatedAt ?? ''));
}

async function copyRows(
  targetDatabase: Database,
  tableName: SyncedTableName,
  sourceRows: Schema[SyncedTableName][],
): Promise<void> {
  const newerRows = await filterNewerRows(targetDatabase, tableName, sourceRows);
  const rows = newerRows.map((row) => ({ ...row, syncState: 'local' as const }));
  const ids = rows.map((row) => row.id);
  await upsertRows(targetDatabase, tableName, rows);
  await deleteTombstones(targetDatabase, tableName, ids);
  await addUnreconciledIds(targetDatabase, tableName, ids);
}

async function findCopyConflicts(targetDatabase: Database, sourceRows: EventRow[]): Promise<TextConflict[]> {
  const ids = sourceRows.map((row) => row.id);
  const targetRowsById = indexById(await listRowsById(targetDatabase, 'events', ids));
  return sourceRows.flatMap((sourceRow) => {
    const targetRow = targetRowsById.get(sourceRow.id);
    if (!targetRow) return [];
    return sourceRow.updatedAt > targetRow.updatedAt
      ? findDiscardedTexts(sourceRow, targetRow)
      : findDiscardedTexts(targetRow, sourceRow);
  });
}

/** Returns the rows for the target. A live manual photo without a file is omitted: it could never get one. */
async function copyPhotoFiles(
  photoFileStore: PhotoFileStore,
  sourceRows: PhotoRow[],
  targetOwnerId: OwnerId | null,
): Promise<PhotoRow[]> {
  const targetRows: PhotoRow[] = [];
  for (const row of sourceRows) {
    if (row.source === 'auto' || row.deleted) {
      targetRows.push({ ...row, filePath: null, remoteUrl: null, uploadState: 'none' });
    } else if (row.filePath !== null && (await photoFileStore.openFile(row.filePath))) {
      const filePath = getPhotoFilePath(targetOwnerId, row.id);
      await photoFileStore.copyFile(photoFileStore.getUri(row.filePath), filePath);
      targetRows.push({ ...row, filePath, remoteUrl: null, uploadState: 'pending' });
    }
  }
  return targetRows;
}

/** Copies rows and photo files by id, and keeps the newer of two versions, so it can be repeated. */
export async function copyOwnerData(
  photoFileStore: PhotoFileStore,
  source: OwnerDatabase,
  target: OwnerDatabase,
): Promise<void> {
  const sourceData = omitIdenticalEvents(
    await loadOwnerData(source.database),
    await loadOwnerData(target.database),
  );
  const newerPhotoRows = await filterNewerRows(target.database, 'photos', sourceData.photos);
  const photoRows = await copyPhotoFiles(photoFileStore, newerPhotoRows, target.ownerId);

  await target.database.transaction().execute(async (transaction) => {
    await upsertRows(transaction, 'textConflicts', await findCopyConflicts(transaction, sourceData.events));
    await copyRows(transaction, 'artists', sourceData.artists);
    await copyRows(transaction, 'venues', sourceData.venues);
    await copyRows(transaction, 'events', sourceData.events);
    await copyRows(transaction, 'photos', photoRows);
    for (const tableName of UNSYNCED_TABLE_NAMES) {
      await upsertRows(transaction, tableName, sourceData[tableName]);
    }
    await updateConflictStates(transaction);
  });
}

/** Removes from `target` the rows and files that a complete or interrupted `copyOwnerData` wrote. */
export async function eraseCopiedData(
  photoFileStore: PhotoFileStore,
  source: OwnerDatabase,
  target: OwnerDatabase,
): Promise<void> {
  const sourceData = await loadOwnerData(source.database);
  for (const { id, filePath } of sourceData.photos) {
    if (filePath !== null) await photoFileStore.deleteFile(getPhotoFilePath(target.ownerId, id));
  }
  await deleteCopiedRows(target.database, sourceData);
}

/** Deletes the files first: after an interruption, the remaining rows still name the remaining files. */
export async function eraseOwnerData(photoFileStore: PhotoFileStore, database: Database): Promise<void> {
  for (const { filePath } of await listPhotosWithFile(database)) await photoFileStore.deleteFile(filePath);
  await deleteAllRows(database);
}
