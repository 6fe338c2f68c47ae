import { upsertRows } from '../../../apps/mobile/src/database/bulkStatements';
import { loadCatalog } from '../../../apps/mobile/src/database/records/catalogRepository';
import { listTextConflicts } from '../../../apps/mobile/src/database/sync/conflictRepository';
import {
  copyToSignedOutDatabase,
  countSignedOutEvents,
  mergeSignedOutDatabase,
} from '../../../apps/mobile/src/services/account/signedOutDatabase';
import { injectInsertFault } from '../../../apps/mobile/test/support/databaseFaults';
import { insertTestEvent } from '../../../apps/mobile/test/support/testContext';
import { setUpTestServer } from '../../../apps/server/test/support/testServer';
import {
  editEvent,
  listEvents,
  openSignedOutDatabase,
  signInTwoDevices,
  syncDevices,
} from '../support/testDevice';
import { addManualPhoto, listFilePaths } from '../support/testPhotos';

const server = setUpTestServer();
let phone;
let tablet;
let signedOutPhone;
let event;
let photo;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
  signedOutPhone = await openSignedOutDatabase(phone);
  event = await insertTestEvent(signedOutPhone);
  photo = await addManualPhoto(signedOutPhone, event.id);
});

async function expectRecordsMovedToAccount() {
  await syncDevices(phone, tablet);
  expect(await listEvents(tablet)).toEqual([{ ...event, syncState: 'synced' }]);
  expect(listFilePaths(tablet)).toEqual([`photos/${phone.ownerId}/${photo.id}.jpg`]);
  expect(listFilePaths(phone)).toEqual(listFilePaths(tablet));
  expect(await countSignedOutEvents(phone)).toBe(0);
}

test('without a merge, the signed-out records stay on the device and out of the account', async () => {
  await syncDevices(phone, tablet);

  expect(await countSignedOutEvents(phone)).toBe(1);
  expect(await listEvents(tablet)).toEqual([]);
});

test('a merge moves events and photos into the account', async () => {
  await mergeSignedOutDatabase(phone, phone.scheduler);

  await expectRecordsMovedToAccount();
});

test('a merge that fails while copying can be repeated', async () => {
  const removeFault = await injectInsertFault(phone.database, 'photos');
  await expect(mergeSignedOutDatabase(phone, phone.scheduler)).rejects.toThrow('disk full');
  await removeFault();

  await mergeSignedOutDatabase(phone, phone.scheduler);

  await expectRecordsMovedToAccount();
});

test('a merge that fails after deleting a signed-out file can be repeated', async () => {
  const deleteFile = (filePath) =>
    phone.photoFileStore.deleteFile(filePath).then(() => Promise.reject(new Error('crash')));
  await expect(
    mergeSignedOutDatabase(
      { ...phone, photoFileStore: { ...phone.photoFileStore, deleteFile } },
      phone.scheduler,
    ),
  ).rejects.toThrow('crash');

  await mergeSignedOutDatabase(phone, phone.scheduler);

  await expectRecordsMovedToAccount();
});

test("the sync after a merge unites its artists and venues with the account's", async () => {
  await insertTestEvent(phone, { date: '2024-02-01' });
  await syncDevices(phone);

  await mergeSignedOutDatabase(phone, phone.scheduler);
  await syncDevices(phone, tablet);

  expect(await loadCatalog(tablet.database)).toMatchObject({ events: [{}, {}], artists: [{}], venues: [{}] });
});

test("a merge keeps the device's calendar entries", async () => {
  const calendarEntry = { eventId: event.id, calendarEventId: 'calendar-1' };
  await upsertRows(signedOutPhone.database, 'calendarEntries', [calendarEntry]);

  await mergeSignedOutDatabase(phone, phone.scheduler);

  expect(await phone.database.selectFrom('calendarEntries').selectAll().execute()).toEqual([calendarEntry]);
});

test('a merge of an event that both databases have keeps the older note as a conflict', async () => {
  const { id: eventId } = await insertTestEvent(phone, { note: 'Older' });
  await copyToSignedOutDatabase(phone);
  await editEvent(signedOutPhone, eventId, { note: 'Newer' });

  await mergeSignedOutDatabase(phone, phone.scheduler);

  expect(await listEvents(phone)).toContainEqual(expect.objectContaining({ id: eventId, note: 'Newer' }));
  expect(await listTextConflicts(phone.database, eventId)).toMatchObject([{ otherText: 'Older' }]);
});

test('signing out during the sync before a merge leaves the records signed out', async () => {
  const merge = mergeSignedOutDatabase(phone, phone.scheduler);

  await phone.scheduler.stop();
  await merge;

  expect(await countSignedOutEvents(phone)).toBe(1);
});
