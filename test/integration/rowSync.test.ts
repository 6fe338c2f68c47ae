import { loadCatalog } from '../../apps/mobile/src/database/records/catalogRepository';
import { deleteEvent } from '../../apps/mobile/src/database/records/eventRepository';
import { DAY_MS } from '../../apps/mobile/src/domain/dates';
import { deleteArtist } from '../../apps/mobile/src/services/records/artistEditing';
import { purgeExpiredRows } from '../../apps/mobile/src/services/records/purgeExpiredRows';
import { buildVenueFields } from '../../apps/mobile/test/support/builders';
import { injectInsertFault } from '../../apps/mobile/test/support/databaseFaults';
import { insertTestEvent } from '../../apps/mobile/test/support/testContext';
import { runPurge, setUpTestServer } from '../../apps/server/test/support/testServer';
import { generateDataset, insertDataset } from '../../dev/mobile/sampleData/generatedDataset';
import { backUpAccount } from './support/serverBackup';
import {
  dropNextResponse,
  editEvent,
  interceptNextRequest,
  listEvents,
  signInTwoDevices,
  syncDevices,
} from './support/testDevice';

const server = setUpTestServer();
let phone;
let tablet;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
});

const removeEvent = (device, event) =>
  deleteEvent(device.database, event.id, device.clock.getNow().toISOString());

async function insertSharedEvent() {
  const event = await insertTestEvent(phone);
  await syncDevices(phone, tablet);
  return event;
}

test('an event added offline stays pending, and reaches the second device after reconnecting', async () => {
  phone.network.isOnline = false;
  const event = await insertTestEvent(phone, { note: 'Front row' });
  await phone.scheduler.syncNow();
  expect(phone.scheduler.getSnapshot()).toMatchObject({
    state: 'unreachable',
    pendingCount: 1,
    lastSyncAt: null,
  });

  phone.network.isOnline = true;
  await syncDevices(phone, tablet);

  expect(phone.scheduler.getSnapshot()).toMatchObject({
    state: 'idle',
    pendingCount: 0,
    lastSyncAt: event.updatedAt,
  });
  expect(await listEvents(tablet)).toEqual([{ ...event, syncState: 'synced' }]);
});

test('a push reports its events as synced, a pull reports changed data, and a no-op reports nothing', async () => {
  const { id, updatedAt } = await insertTestEvent(phone);

  await syncDevices(phone, tablet, phone, tablet);

  expect(phone.localChanges).toEqual([{ hasDataChanged: false, syncedEvents: [{ id, updatedAt }] }]);
  expect(tablet.localChanges).toEqual([{ hasDataChanged: true, syncedEvents: [] }]);
});

test('the later edit wins although it is pushed first', async () => {
  const event = await insertSharedEvent();
  await editEvent(phone, event.id, { rating: 1 });
  tablet.clock.advanceTime(1000);
  await editEvent(tablet, event.id, { rating: 5 });

  await syncDevices(tablet, phone);

  expect(await listEvents(phone)).toMatchObject([{ rating: 5, syncState: 'synced' }]);
});

test('an edit during a push stays pending', async () => {
  const event = await insertTestEvent(phone);
  interceptNextRequest(phone, 'pushChanges', (sendRequest) =>
    editEvent(phone, event.id, { rating: 5 }).then(sendRequest),
  );

  await syncDevices(phone);

  expect(await listEvents(phone)).toMatchObject([{ rating: 5, syncState: 'pending' }]);
});

test('a push that another device precedes is repeated after a pull', async () => {
  await insertTestEvent(phone);
  await insertTestEvent(tablet);
  interceptNextRequest(phone, 'pushChanges', (sendRequest) => syncDevices(tablet).then(sendRequest));

  await syncDevices(phone);

  expect(await listEvents(phone)).toMatchObject([{ syncState: 'synced' }, { syncState: 'synced' }]);
});

test('a lost push response creates neither a duplicate nor a conflict', async () => {
  await insertTestEvent(phone, { note: 'Front row' });
  dropNextResponse(phone, 'pushChanges');
  await phone.scheduler.syncNow();

  await syncDevices(phone);

  expect(await listEvents(phone)).toMatchObject([{ note: 'Front row', syncState: 'synced' }]);
});

test('a page that the device fails to store is pulled again', async () => {
  await insertTestEvent(phone);
  await syncDevices(phone);
  const removeFault = await injectInsertFault(tablet.database, 'events');
  expect(await tablet.scheduler.syncNow()).toBe('failed');

  await removeFault();
  await syncDevices(tablet);

  expect(await listEvents(tablet)).toEqual(await listEvents(phone));
});

test('the artists and venues that two devices both create are merged, with the more precise position', async () => {
  await insertTestEvent(phone, {
    artistNames: ['Juno Vale'],
    venue: buildVenueFields({ locationPrecision: 'city' }),
  });
  await insertTestEvent(tablet, { artistNames: ['JUNO VALE'], venue: buildVenueFields({ lat: 53.541 }) });

  await syncDevices(phone, tablet, phone);

  const { events, artists, venues } = await loadCatalog(phone.database);
  expect(artists).toMatchObject([{ name: 'Juno Vale' }]);
  expect(venues).toMatchObject([{ lat: 53.541, locationPrecision: 'exact' }]);
  expect(events).toMatchObject(Array(2).fill({ artists, venue: venues[0] }));
});

test('a deleted artist returns when another device has used it', async () => {
  const event = await insertSharedEvent();
  await removeEvent(phone, event);
  await deleteArtist(phone, event.artistIds[0]);
  await insertTestEvent(tablet);

  await syncDevices(phone, tablet, phone);

  expect(await listEvents(phone)).toMatchObject([{ artists: event.artists }]);
});

test('a deletion reaches a device that was offline until after the purge', async () => {
  await removeEvent(phone, await insertSharedEvent());
  await syncDevices(phone);
  server.clock.advanceTime(31 * DAY_MS);
  await runPurge(server);

  await syncDevices(tablet);

  expect(await listEvents(tablet)).toEqual([]);
});

test('a deletion that the device purges before pushing it still propagates', async () => {
  await removeEvent(phone, await insertSharedEvent());
  phone.clock.advanceTime(31 * DAY_MS);
  await purgeExpiredRows(phone);

  await syncDevices(phone, tablet);

  expect(await listEvents(tablet)).toEqual([]);
});

test('a device pushes again what a server restore lost', async () => {
  const restoreBackup = await backUpAccount(server, phone.ownerId);
  const event = await insertTestEvent(phone);
  await syncDevices(phone);
  await restoreBackup();

  await syncDevices(phone, tablet);

  expect(await listEvents(tablet)).toMatchObject([{ id: event.id }]);
});

test('an invalid row is held back and reported, and the others sync', async () => {
  const invalidEvent = await insertTestEvent(phone, { rating: 9 });
  const validEvent = await insertTestEvent(phone);

  await syncDevices(phone, tablet);

  expect(phone.scheduler.getSnapshot().heldBackRows).toEqual([
    { tableName: 'events', id: invalidEvent.id, invalidFields: ['rating'] },
  ]);
  expect(await listEvents(tablet)).toMatchObject([{ id: validEvent.id }]);
});

test('the deletion of an invalid row propagates', async () => {
  const event = await insertSharedEvent();
  await removeEvent(phone, await editEvent(phone, event.id, { rating: 9 }));

  await syncDevices(phone, tablet);

  expect(await listEvents(tablet)).toEqual([]);
});

test('events with the longest texts sync although they exceed one request', async () => {
  const dataset = generateDataset({ eventCount: 120 });
  const texts = { note: '音'.repeat(10_000), setlist: '楽'.repeat(10_000) };
  await insertDataset(phone.database, {
    ...dataset,
    events: dataset.events.map((row) => ({ ...row, ...texts })),
  });

  await syncDevices(phone, tablet);

  expect(await listEvents(tablet)).toEqual(await listEvents(phone));
});

test('a long first sync reports its progress', async () => {
  await insertDataset(phone.database, generateDataset({ eventCount: 1000 }));
  const reportedProgress = [];
  for (const { scheduler } of [phone, tablet])
    scheduler.subscribe(() => reportedProgress.push(scheduler.getSnapshot().progress));

  await syncDevices(phone, tablet);

  expect(reportedProgress).toContainEqual({ phase: 'push', completedCount: 1000, totalCount: 1400 });
  expect(reportedProgress).toContainEqual({ phase: 'pull', completedCount: 1000, totalCount: 1400 });
  expect(reportedProgress.at(-1)).toBeNull();
});

test('an expired access token is refreshed once', async () => {
  await syncDevices(phone);
  server.clock.advanceTime(DAY_MS);
  phone.network.requestNames = [];

  await syncDevices(phone);

  expect(phone.network.requestNames).toEqual(['pullChanges', 'refreshSession', 'pullChanges']);
});

test('a page with an invalid row is not stored', async () => {
  await insertTestEvent(phone);
  await syncDevices(phone);
  const expectedEvents = await listEvents(tablet);
  tablet.network.interceptors.pullChanges = async (sendRequest) => {
    const page = await sendRequest();
    page.changes.events[0].date = '2023-02-30';
    return page;
  };

  expect(await tablet.scheduler.syncNow()).toBe('failed');
  expect(await listEvents(tablet)).toEqual(expectedEvents);
});
