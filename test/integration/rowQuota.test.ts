import { insertTestEvent } from '../../apps/mobile/test/support/testContext';
import { setUpTestServer } from '../../apps/server/test/support/testServer';
import { listEvents, removeEvent, signInTwoDevices, syncDevices } from './support/testDevice';

// One event with its artist and venue fills the account.
const server = setUpTestServer({ rowQuota: 3 });
let phone;
let tablet;
let syncedEvent;
let refusedEvent;

beforeEach(async () => {
  ({ phone, tablet } = await signInTwoDevices(server));
  syncedEvent = await insertTestEvent(phone);
  await syncDevices(phone);
  refusedEvent = await insertTestEvent(phone);
  await syncDevices(phone, tablet);
});

test('an event past the quota stays pending and is reported', () => {
  expect(phone.scheduler.getSnapshot()).toMatchObject({ isRowQuotaExceeded: true, pendingCount: 1 });
});

test('a deletion makes room for a refused event', async () => {
  await removeEvent(phone, syncedEvent.id);

  await syncDevices(phone, tablet);

  expect(await listEvents(tablet)).toMatchObject([{ id: refusedEvent.id }]);
  expect(phone.scheduler.getSnapshot().isRowQuotaExceeded).toBe(false);
});

test('a deletion syncs while the other changes still exceed the quota', async () => {
  await insertTestEvent(phone);
  await removeEvent(phone, syncedEvent.id);

  await syncDevices(phone, tablet);

  expect(await listEvents(tablet)).toEqual([]);
});
