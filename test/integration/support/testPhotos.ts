import { upsertRows } from '../../../apps/mobile/src/database/bulkStatements';
import { applyRowChanges, getInitialSyncColumns } from '../../../apps/mobile/src/database/syncColumns';
import { getPhotoFilePath } from '../../../apps/mobile/src/domain/storagePaths';
import { createImage } from '../../../apps/server/test/support/builders';

async function insertPhotoRow({ database, clock }, columns) {
  const now = clock.getNow().toISOString();
  const row = { remoteUrl: null, createdAt: now, ...getInitialSyncColumns(now), ...columns };
  await upsertRows(database, 'photos', [row]);
  return row;
}

export async function addManualPhoto(device, eventId, bytes) {
  const id = device.generateId();
  const filePath = getPhotoFilePath(device.ownerId, id);
  await device.photoFileStore.writeFile(filePath, bytes ?? (await createImage().jpeg().toBuffer()));
  return insertPhotoRow(device, {
    id,
    eventId,
    source: 'manual',
    dismissed: 0,
    filePath,
    uploadState: 'pending',
  });
}

export function addDismissal(device, eventId, id) {
  return insertPhotoRow(device, {
    id,
    eventId,
    source: 'auto',
    dismissed: 1,
    filePath: null,
    uploadState: 'none',
  });
}

export async function removePhoto({ database, clock, photoFileStore }, row) {
  const removedRow = applyRowChanges(row, { deleted: 1, filePath: null }, clock.getNow().toISOString());
  await upsertRows(database, 'photos', [removedRow]);
  if (row.filePath) await photoFileStore.deleteFile(row.filePath);
}

export function listLivePhotos({ database }) {
  return database.selectFrom('photos').selectAll().where('deleted', '=', 0).orderBy('id').execute();
}

export function listFilePaths({ photoFileStore }) {
  return [...photoFileStore.bytesByPath.keys()].sort();
}
