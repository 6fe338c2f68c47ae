import { deleteAccount } from '../../../apps/mobile/src/services/account/deleteAccount';
import { restoreAccount } from '../../../apps/mobile/src/services/account/sessionStorage';
import { insertTestEvent } from '../../../apps/mobile/test/support/testContext';
import { dumpDatabase, setUpTestServer } from '../../../apps/server/test/support/testServer';
import {
  dropNextResponse,
  listEvents,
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
  expect(await tablet.scheduler.syncNow()).toBe('sessionExpired');

  await deleteAccount(tablet, tablet.scheduler, { keepRecords: true });

  await expectRecordsKept(tablet);
});
