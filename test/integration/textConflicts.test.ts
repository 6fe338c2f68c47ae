import { listDeletedEvents } from '../../apps/mobile/src/database/records/catalogRepository';
import {
  listDeletedEventConflicts,
  listTextConflicts,
} from '../../apps/mobile/src/database/sync/conflictRepository';
import { DAY_MS } from '../../apps/mobile/src/domain/dates';
import { purgeExpiredRows } from '../../apps/mobile/src/services/records/purgeExpiredRows';
import { restoreEvent } from '../../apps/mobile/src/services/records/restoreEvent';
import { resolveTextConflict } from '../../apps/mobile/src/services/sync/resolveTextConflict';
import { insertTestEvent } from '../../apps/mobile/test/support/testContext';
import { runPurge, setUpTestServer } from '../../apps/server/test/support/testServer';
import { editEvent, listEvents, removeEvent, signInTwoDevices, syncDevices } from './support/testDevice';

const server = setUpTestServer();
let phone;
let tablet;
let eventId;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
  eventId = (await insertTestEvent(phone, { note: 'Original' })).id;
  await syncDevices(phone, tablet);
});

async function editOnBothDevices(earlierPhoneChanges, laterTabletChanges) {
  await editEvent(phone, eventId, earlierPhoneChanges);
  tablet.clock.advanceTime(1000);
  await editEvent(tablet, eventId, laterTabletChanges);
}

async function createConflictOnPhone(earlierNote = 'Earlier') {
  await editOnBothDevices({ note: earlierNote }, { note: 'Later' });
  await syncDevices(tablet, phone);
  return (await listTextConflicts(phone.database, eventId))[0];
}

test('a device keeps its own note that lost', async () => {
  const conflict = await createConflictOnPhone();

  expect(conflict).toEqual({ eventId, field: 'note', otherText: 'Earlier' });
  expect(await listEvents(phone)).toMatchObject([{ note: 'Later', syncState: 'conflict' }]);
  expect(phone.scheduler.getSnapshot().conflictEventIds).toEqual([eventId]);
});

test("a device keeps the other device's setlist that lost", async () => {
  await editOnBothDevices({ setlist: 'Opener' }, { rating: 5 });

  await syncDevices(phone, tablet);

  expect(await listTextConflicts(tablet.database, eventId)).toEqual([
    { eventId, field: 'setlist', otherText: 'Opener' },
  ]);
  expect(await listEvents(tablet)).toMatchObject([{ setlist: null, syncState: 'conflict' }]);
});

test('an unchanged note that lost is no conflict', async () => {
  await editOnBothDevices({ rating: 5 }, { note: 'Later' });

  await syncDevices(tablet, phone);

  expect(await listEvents(phone)).toMatchObject([{ note: 'Later', syncState: 'synced' }]);
});

test('edits on either device keep an unresolved conflict', async () => {
  const conflict = await createConflictOnPhone();

  await editEvent(phone, eventId, { note: 'Edited' });
  await syncDevices(phone, tablet);
  await editEvent(tablet, eventId, { rating: 3 });
  await syncDevices(tablet, phone);

  expect(await listTextConflicts(phone.database, eventId)).toEqual([conflict]);
  expect(await listEvents(phone)).toMatchObject([{ rating: 3, syncState: 'conflict' }]);
});

test.each([
  ['keepCurrent', 'Later'],
  ['useOther', 'Earlier'],
  ['keepBoth', 'Later\n\nEarlier'],
])('the choice %s gives both devices the note %j', async (choice, expectedNote) => {
  await resolveTextConflict(phone, await createConflictOnPhone(), choice);

  await syncDevices(phone, tablet);

  expect(await listEvents(phone)).toMatchObject([{ note: expectedNote, syncState: 'synced' }]);
  expect(await listEvents(tablet)).toEqual(await listEvents(phone));
});

test('keeping both twice appends the text once', async () => {
  const conflict = await createConflictOnPhone();

  await resolveTextConflict(phone, conflict, 'keepBoth');
  await resolveTextConflict(phone, conflict, 'keepBoth');

  expect(await listEvents(phone)).toMatchObject([{ note: 'Later\n\nEarlier' }]);
});

test('keeping both is refused when the result is too long, and the conflict remains', async () => {
  const conflict = await createConflictOnPhone('x'.repeat(10_000));

  const result = await resolveTextConflict(phone, conflict, 'keepBoth');

  expect(result).toEqual({ status: 'tooLong' });
  expect(await listTextConflicts(phone.database, eventId)).toEqual([conflict]);
});

describe('a note that lost to a later deletion', () => {
  beforeEach(async () => {
    await editEvent(phone, eventId, { note: 'Offline' });
    tablet.clock.advanceTime(1000);
    await removeEvent(tablet, eventId);
  });

  async function passRetentionPeriod() {
    for (const { clock } of [server, phone, tablet]) clock.advanceTime(31 * DAY_MS);
    await runPurge(server);
    for (const device of [phone, tablet]) await purgeExpiredRows(device);
  }

  test('outlives the purge, and is offered when the event is restored', async () => {
    await syncDevices(tablet, phone);
    await passRetentionPeriod();

    await restoreEvent(phone, eventId);

    expect(await listTextConflicts(phone.database, eventId)).toMatchObject([{ otherText: 'Offline' }]);
  });

  test('is purged once the user discards it', async () => {
    await syncDevices(tablet, phone);
    const [conflict] = await listDeletedEventConflicts(phone.database);

    await resolveTextConflict(phone, conflict, 'keepCurrent');
    await passRetentionPeriod();

    expect(await listDeletedEvents(phone.database)).toEqual([]);
  });

  test('can be restored if the server had already purged the event', async () => {
    await syncDevices(tablet);
    await passRetentionPeriod();
    await syncDevices(phone);
    await purgeExpiredRows(phone);

    await restoreEvent(phone, eventId);
    await syncDevices(phone, tablet);

    expect(await listEvents(tablet)).toMatchObject([{ note: 'Offline' }]);
  });

  test('is kept by the deleting device if that had already purged the event', async () => {
    await syncDevices(phone);
    await passRetentionPeriod();

    await syncDevices(tablet);

    expect(await listDeletedEventConflicts(tablet.database)).toMatchObject([{ otherText: 'Offline' }]);
  });
});
