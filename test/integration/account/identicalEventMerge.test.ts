import { upsertRows } from '../../../apps/mobile/src/database/bulkStatements';
import { mergeSignedOutDatabase } from '../../../apps/mobile/src/services/account/signedOutDatabase';
import { listEventPhotos } from '../../../apps/mobile/src/services/photos/listPhotos';
import { matchPhotos } from '../../../apps/mobile/src/services/photos/matchPhotos';
import { insertTestEvent } from '../../../apps/mobile/test/support/testContext';
import { setUpTestServer } from '../../../apps/server/test/support/testServer';
import { createFakePhotoLibrary } from '../../../dev/mobile/fakes/photos/fakePhotoLibrary';
import {
  editEvent,
  listEvents,
  openSignedOutDatabase,
  removeEvent,
  signInTwoDevices,
  syncDevices,
} from '../support/testDevice';
import { addDismissal, addManualPhoto, listLivePhotos } from '../support/testPhotos';

const server = setUpTestServer();
let phone;
let tablet;
let signedOutPhone;
let accountEvent;
let signedOutEvent;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
  signedOutPhone = await openSignedOutDatabase(phone);
  accountEvent = await insertTestEvent(tablet);
  signedOutEvent = await insertTestEvent(signedOutPhone);
  await syncDevices(tablet);
});

async function mergeAndListEvents() {
  await mergeSignedOutDatabase(phone, phone.scheduler);
  await syncDevices(phone, tablet);
  return listEvents(tablet);
}

async function matchAndListPhotos(device, event) {
  const context = { ...device, photoLibrary: createFakePhotoLibrary({ getStatus: async () => 'granted' }) };
  await matchPhotos(context, [event], { autoPhotos: true, photoRadiusKm: 50 });
  return listEventPhotos(context, event.id);
}

test('an event that the account already has is not copied', async () => {
  expect(await mergeAndListEvents()).toMatchObject([{ id: accountEvent.id }]);
});

test('an event with another note is copied', async () => {
  await editEvent(signedOutPhone, signedOutEvent.id, { note: 'Late show' });

  expect(await mergeAndListEvents()).toHaveLength(2);
});

test("an event is copied if the account's is deleted", async () => {
  await removeEvent(tablet, accountEvent.id);
  await syncDevices(tablet);

  expect(await mergeAndListEvents()).toMatchObject([{ id: signedOutEvent.id }]);
});

test('an early and a late show stay two when an interrupted merge is repeated', async () => {
  await insertTestEvent(signedOutPhone);
  await addManualPhoto(signedOutPhone, signedOutEvent.id);
  const photoFileStore = { ...phone.photoFileStore, deleteFile: () => Promise.reject(new Error('crash')) };
  await expect(mergeSignedOutDatabase({ ...phone, photoFileStore }, phone.scheduler)).rejects.toThrow(
    'crash',
  );

  expect(await mergeAndListEvents()).toHaveLength(2);
});

test("a manual photo moves to the account's event", async () => {
  const { id } = await addManualPhoto(signedOutPhone, signedOutEvent.id);

  await mergeAndListEvents();

  expect(await listLivePhotos(tablet)).toMatchObject([
    { id, eventId: accountEvent.id, filePath: expect.any(String) },
  ]);
});

test("a dismissed photo stays hidden on the account's event", async () => {
  const [photo] = await matchAndListPhotos(signedOutPhone, signedOutEvent);
  await addDismissal(signedOutPhone, signedOutEvent.id, photo.id);

  await mergeAndListEvents();

  expect(await matchAndListPhotos(tablet, accountEvent)).toEqual([]);
});

test('an event is copied if its dismissal cannot move, because the photo is not matched', async () => {
  await addDismissal(signedOutPhone, signedOutEvent.id, phone.generateId());

  expect(await mergeAndListEvents()).toHaveLength(2);
});

test.each([
  ['calendarEntries', { calendarEventId: 'calendar-1' }],
  ['textConflicts', { field: 'note', otherText: 'Other' }],
])("a row of %s moves to the account's event", async (tableName, columns) => {
  await upsertRows(signedOutPhone.database, tableName, [{ eventId: signedOutEvent.id, ...columns }]);

  await mergeAndListEvents();

  expect(await phone.database.selectFrom(tableName).selectAll().execute()).toEqual([
    { eventId: accountEvent.id, ...columns },
  ]);
});
