import sharp from 'sharp';
import { upsertRows } from '../../apps/mobile/src/database/bulkStatements';
import { deleteEvent } from '../../apps/mobile/src/database/records/eventRepository';
import { DAY_MS } from '../../apps/mobile/src/domain/dates';
import { ApiError } from '../../apps/mobile/src/domain/sync/apiError';
import { purgeExpiredRows } from '../../apps/mobile/src/services/records/purgeExpiredRows';
import { insertTestEvent } from '../../apps/mobile/test/support/testContext';
import { runPurge, setUpTestServer, startOtherInstance } from '../../apps/server/test/support/testServer';
import { createMemoryStorage } from '../../dev/mobile/fakes/memoryStorage';
import { backUpAccount } from './support/serverBackup';
import {
  dropNextResponse,
  editEvent,
  interceptNextRequest,
  signInDevice,
  signInTwoDevices,
  syncDevices,
} from './support/testDevice';
import {
  addDismissal,
  addManualPhoto,
  listFilePaths,
  listLivePhotos,
  removePhoto,
} from './support/testPhotos';

const server = setUpTestServer();
let phone;
let tablet;
let event;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
  event = await insertTestEvent(phone);
});

async function addSharedPhoto() {
  await addManualPhoto(phone, event.id);
  await syncDevices(phone, tablet);
  return (await listLivePhotos(phone))[0];
}

async function deleteAndPurgeEventOnPhone() {
  await deleteEvent(phone.database, event.id, event.updatedAt);
  await syncDevices(phone);
  for (const { clock } of [server, phone, tablet]) clock.advanceTime(31 * DAY_MS);
  await purgeExpiredRows(phone);
}

test('a manual photo reaches the second device as an image file', async () => {
  const photo = await addSharedPhoto();

  const bytes = Buffer.from(tablet.photoFileStore.bytesByPath.get(photo.filePath));

  expect(photo).toMatchObject({ uploadState: 'uploaded', remoteUrl: expect.stringContaining(photo.id) });
  expect(await listLivePhotos(tablet)).toEqual([photo]);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
});

test('a photo is transferred only once', async () => {
  await addSharedPhoto();

  await syncDevices(phone, tablet);

  const requestNames = [...phone.network.requestNames, ...tablet.network.requestNames];
  expect(requestNames.filter((name) => name.endsWith('Photo'))).toEqual(['uploadPhoto', 'downloadPhoto']);
});

test('a failed upload is marked, and the next sync repeats it', async () => {
  await addManualPhoto(phone, event.id);
  dropNextResponse(phone, 'uploadPhoto');
  await phone.scheduler.syncNow();
  expect(await listLivePhotos(phone)).toMatchObject([{ uploadState: 'failed' }]);

  await syncDevices(phone);

  expect(await listLivePhotos(phone)).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a server error on one photo does not block the others', async () => {
  await addManualPhoto(phone, event.id);
  await addManualPhoto(phone, event.id);
  interceptNextRequest(phone, 'uploadPhoto', () =>
    Promise.reject(new ApiError('internalError', 'disk full')),
  );

  await phone.scheduler.syncNow();

  expect(phone.scheduler.getSnapshot()).toMatchObject({ state: 'failed', pendingCount: 1 });
});

test('a file that is no image is reported and kept, and the others upload', async () => {
  const invalidPhoto = await addManualPhoto(phone, event.id, Buffer.from('not an image'));
  const validPhoto = await addManualPhoto(phone, event.id);

  await syncDevices(phone, tablet);

  expect(phone.scheduler.getSnapshot().rejectedPhotos).toEqual([
    { photoId: invalidPhoto.id, eventId: event.id, reason: 'invalidImage' },
  ]);
  expect(listFilePaths(phone)).toContain(invalidPhoto.filePath);
  expect(listFilePaths(tablet)).toEqual([validPhoto.filePath]);
});

test('a full quota is reported for every photo after one attempt', async () => {
  const device = await signInDevice(await startOtherInstance(server, { photoQuotaBytes: 0 }));
  const { id: eventId } = await insertTestEvent(device);
  await addManualPhoto(device, eventId);
  await addManualPhoto(device, eventId);

  await syncDevices(device);

  expect(device.scheduler.getSnapshot().rejectedPhotos).toMatchObject(
    Array(2).fill({ reason: 'quotaExceeded' }),
  );
  expect(device.network.requestNames.filter((name) => name === 'uploadPhoto')).toHaveLength(1);
});

test("removing a photo deletes the second device's file", async () => {
  await removePhoto(phone, await addSharedPhoto());

  await syncDevices(phone, tablet);

  expect(await listLivePhotos(tablet)).toEqual([]);
  expect(listFilePaths(tablet)).toEqual([]);
});

test('dismissals of one automatic photo on both devices become one row', async () => {
  const id = '2ed6657d-e927-568b-95e1-2665a8aea6a2';
  await addDismissal(phone, event.id, id);
  tablet.clock.advanceTime(1000);
  await addDismissal(tablet, event.id, id);

  await syncDevices(phone, tablet, phone);

  expect(await listLivePhotos(phone)).toMatchObject([
    { id, dismissed: 1, uploadState: 'none', syncState: 'synced' },
  ]);
  expect(await listLivePhotos(tablet)).toEqual(await listLivePhotos(phone));
});

test("the server's purge of an event deletes its photo files on every device", async () => {
  await addSharedPhoto();
  await deleteAndPurgeEventOnPhone();
  await runPurge(server);

  await syncDevices(phone, tablet);

  expect([...listFilePaths(phone), ...listFilePaths(tablet)]).toEqual([]);
});

test('an offline edit that revives a purged event revives its photos', async () => {
  const photo = await addSharedPhoto();
  await deleteAndPurgeEventOnPhone();
  await runPurge(server);
  await editEvent(tablet, event.id, { rating: 5 });

  await syncDevices(phone, tablet, phone);

  expect(await listLivePhotos(phone)).toEqual([photo]);
  expect(listFilePaths(phone)).toEqual([photo.filePath]);
});

test('a dismissal that is repeated after its purge syncs', async () => {
  const { id, updatedAt } = await addDismissal(phone, event.id, phone.generateId());
  await upsertRows(phone.database, 'tombstones', [
    { tableName: 'photos', id, updatedAt, syncState: 'local' },
  ]);

  await syncDevices(phone, tablet);

  expect(await listLivePhotos(tablet)).toMatchObject([{ id, dismissed: 1 }]);
});

test('a photo that never reached the server is purged with its event on the device', async () => {
  await addManualPhoto(phone, event.id);
  await deleteEvent(phone.database, event.id, event.updatedAt);
  phone.clock.advanceTime(31 * DAY_MS);

  await purgeExpiredRows(phone);

  expect([...(await listLivePhotos(phone)), ...listFilePaths(phone)]).toEqual([]);
});

test('a file that a server restore lost is uploaded again', async () => {
  const photo = await addManualPhoto(phone, event.id);
  interceptNextRequest(phone, 'uploadPhoto', async (sendRequest) => {
    const restoreBackup = await backUpAccount(server, phone.ownerId);
    return sendRequest().finally(restoreBackup);
  });

  await syncDevices(phone, phone, tablet);

  expect(listFilePaths(tablet)).toEqual([photo.filePath]);
});

test('a phone restored without its photo files downloads them', async () => {
  const photo = await addSharedPhoto();
  phone.photoFileStore.bytesByPath.clear();
  const device = { ...phone, secureStorage: createMemoryStorage() };

  await syncDevices(await signInDevice(server, { device, account: phone.account }));

  expect(listFilePaths(device)).toEqual([photo.filePath]);
});
