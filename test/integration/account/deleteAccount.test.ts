import { loadCatalog } from '../../../apps/mobile/src/database/records/catalogRepository';
import { signOut } from '../../../apps/mobile/src/services/account/authentication';
import {
  deleteAccount,
  finishAccountDeletion,
} from '../../../apps/mobile/src/services/account/deleteAccount';
import { restoreAccount } from '../../../apps/mobile/src/services/account/sessionStorage';
import { insertTestEvent } from '../../../apps/mobile/test/support/testContext';
import { dumpDatabase, setUpTestServer } from '../../../apps/server/test/support/testServer';
import {
  createUnreachableError,
  dropNextResponse,
  interceptNextRequest,
  listEvents,
  openAccount,
  openSignedOutDatabase,
  signInTwoDevices,
  syncDevices,
} from '../support/testDevice';
import { addManualPhoto, listFilePaths, listLivePhotos } from '../support/testPhotos';

const server = setUpTestServer();
let phone;
let tablet;
let event;
let photo;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
  event = await insertTestEvent(tablet);
  photo = await addManualPhoto(tablet, event.id);
  await syncDevices(tablet);
});

async function expectRecordsKept(device) {
  const signedOutDevice = await openSignedOutDatabase(device);
  const filePath = `photos/signed-out/${photo.id}.jpg`;
  expect(await listEvents(signedOutDevice)).toEqual([event]);
  expect(await listLivePhotos(signedOutDevice)).toEqual([{ ...photo, filePath }]);
  expect(listFilePaths(device)).toEqual([filePath]);
}

test('deletion erases the account on the server and on the device', async () => {
  await syncDevices(phone);

  const result = await deleteAccount(phone, phone.scheduler, { keepRecords: false });

  expect(result).toEqual({ status: 'deleted' });
  expect(await dumpDatabase(server)).not.toContain(phone.ownerId);
  expect(await restoreAccount(phone)).toBeNull();
  expect([...(await listEvents(phone)), ...listFilePaths(phone)]).toEqual([]);
});

test('keeping the records first downloads the events and photos that the device lacks', async () => {
  await deleteAccount(phone, phone.scheduler, { keepRecords: true });

  await expectRecordsKept(phone);
});

test('a failed download prevents the deletion', async () => {
  dropNextResponse(phone, 'downloadPhoto');

  const result = await deleteAccount(phone, phone.scheduler, { keepRecords: true });

  expect(result).toEqual({ status: 'unreachable' });
  expect(await phone.scheduler.syncNow()).toBe('synced');
});

test('an offline deletion changes nothing', async () => {
  tablet.network.isOnline = false;

  const result = await deleteAccount(tablet, tablet.scheduler, { keepRecords: false });

  expect(result).toEqual({ status: 'unreachable' });
  expect(await restoreAccount(tablet)).toEqual(tablet.account);
  expect(await listEvents(tablet)).toHaveLength(1);
});

test('a deletion whose response is lost can be repeated', async () => {
  dropNextResponse(phone, 'deleteAccount');
  await deleteAccount(phone, phone.scheduler, { keepRecords: true });

  const result = await deleteAccount(phone, phone.scheduler, { keepRecords: true });

  expect(result).toEqual({ status: 'deleted' });
  await expectRecordsKept(phone);
});

test('another device can keep its records after the deletion', async () => {
  await deleteAccount(phone, phone.scheduler, { keepRecords: false });
  expect(await tablet.scheduler.syncNow()).toBe('accountDeleted');

  await deleteAccount(tablet, tablet.scheduler, { keepRecords: true });

  await expectRecordsKept(tablet);
});

test('another device still reports the deletion after an offline restart', async () => {
  await deleteAccount(phone, phone.scheduler, { keepRecords: false });
  await tablet.scheduler.syncNow();
  tablet.network.isOnline = false;

  const { scheduler } = await openAccount(tablet, tablet.account);
  await scheduler.syncNow();

  expect(scheduler.getSnapshot().isAccountDeleted).toBe(true);
});

test('a device that has not seen the deletion stays signed in instead of hiding its records', async () => {
  await deleteAccount(phone, phone.scheduler, { keepRecords: false });

  expect(await signOut(tablet)).toEqual({ status: 'accountDeleted' });
  expect(await restoreAccount(tablet)).toEqual(tablet.account);
});

test('a failed request leaves no copy in the signed-out database', async () => {
  interceptNextRequest(phone, 'deleteAccount', () => Promise.reject(createUnreachableError()));

  await deleteAccount(phone, phone.scheduler, { keepRecords: true });

  expect(await listEvents(await openSignedOutDatabase(phone))).toEqual([]);
});

describe.each(['copyFile', 'deleteFile'])('after keeping the records crashed at %s', (methodName) => {
  beforeEach(async () => {
    const photoFileStore = {
      ...phone.photoFileStore,
      async [methodName](...parameters) {
        await phone.photoFileStore[methodName](...parameters);
        throw new Error('crash');
      },
    };
    const deletion = deleteAccount({ ...phone, photoFileStore }, phone.scheduler, { keepRecords: true });
    await expect(deletion).rejects.toThrow('crash');
  });

  test('keeping them again loses nothing', async () => {
    await finishAccountDeletion(phone, phone.scheduler, { keepRecords: true });

    await expectRecordsKept(phone);
  });

  test('erasing them leaves only what was logged without the account', async () => {
    const signedOutPhone = await openSignedOutDatabase(phone);
    const ownEvent = await insertTestEvent(signedOutPhone, { artistNames: ['Ferro'] });

    await finishAccountDeletion(phone, phone.scheduler, { keepRecords: false });

    expect(await loadCatalog(signedOutPhone.database)).toEqual({
      events: [ownEvent],
      artists: ownEvent.artists,
      venues: [ownEvent.venue],
    });
    expect(listFilePaths(phone)).toEqual([]);
  });
});
