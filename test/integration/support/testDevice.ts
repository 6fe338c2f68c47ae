import { createHttpAccountApi } from '../../../apps/mobile/src/adapters/account/httpAccountApi';
import { createHttpSyncApi } from '../../../apps/mobile/src/adapters/sync/httpSyncApi';
import { loadCatalog } from '../../../apps/mobile/src/database/records/catalogRepository';
import { deleteEvent } from '../../../apps/mobile/src/database/records/eventRepository';
import { createEventDraft } from '../../../apps/mobile/src/domain/forms/eventForm';
import { ApiError } from '../../../apps/mobile/src/domain/sync/apiError';
import { storeSession } from '../../../apps/mobile/src/services/account/sessionStorage';
import { openOwnerDatabase } from '../../../apps/mobile/src/services/openOwnerDatabase';
import { saveEvent } from '../../../apps/mobile/src/services/records/saveEvent';
import { createSyncScheduler } from '../../../apps/mobile/src/services/sync/syncScheduler';
import { createTestStorage } from '../../../apps/mobile/test/support/testContext';
import { createSession } from '../../../apps/server/src/services/account/sessions';
import { createTestSession } from '../../../apps/server/test/support/testServer';
import { createFakeAppleAuthentication } from '../../../dev/server/fakeAppleAuthentication';

const schedulers = [];

afterEach(() => Promise.all(schedulers.splice(0).map((scheduler) => scheduler.stop())));

export function createUnreachableError() {
  return new ApiError('unreachable', 'Simulated network failure');
}

function wrapApi(api, network) {
  const entries = Object.entries(api).map(([name, method]) => [
    name,
    async (...parameters) => {
      network.requestNames.push(name);
      if (!network.isOnline) throw createUnreachableError();
      const interceptRequest = network.interceptors[name] ?? ((sendRequest) => sendRequest());
      return interceptRequest(() => method(...parameters), ...parameters);
    },
  ]);
  return Object.fromEntries(entries);
}

/** A phone's dependencies, with the production HTTP adapters. `network` observes and disturbs its requests. */
export function createDevice(server) {
  const network = { isOnline: true, requestNames: [], interceptors: {} };
  return {
    ...createTestStorage(),
    network,
    accountApi: wrapApi(createHttpAccountApi(server.url), network),
    syncApi: wrapApi(createHttpSyncApi(server.url), network),
    appleAuthentication: createFakeAppleAuthentication(server.url),
  };
}

export function interceptNextRequest({ network }, name, interceptRequest) {
  network.interceptors[name] = (sendRequest) => {
    delete network.interceptors[name];
    return interceptRequest(sendRequest);
  };
}

export function dropNextResponse(device, name) {
  interceptNextRequest(device, name, async (sendRequest) => {
    await sendRequest();
    throw createUnreachableError();
  });
}

export async function openSignedOutDatabase(device) {
  return { ...device, ...(await openOwnerDatabase(device, null)) };
}

/** Opens the account's database on `device`, with a scheduler. `localChanges` collects its notifications. */
export async function openAccount(device, account) {
  const context = { ...device, ...(await openOwnerDatabase(device, account.ownerId)) };
  const localChanges = [];
  const scheduler = createSyncScheduler(context, (changes) => localChanges.push(changes));
  schedulers.push(scheduler);
  return { ...context, account, scheduler, localChanges };
}

/** Signs `device` in to `account`, or to a new account. */
export async function signInDevice(server, { device = createDevice(server), account } = {}) {
  const session = await (account ? createSession(server.dependencies, account) : createTestSession(server));
  await storeSession(device, session);
  return openAccount(device, session.account);
}

export async function signInTwoDevices(server) {
  const phone = await signInDevice(server);
  return { phone, tablet: await signInDevice(server, { account: phone.account }) };
}

/** Syncs `devices` in order, and throws unless each sync succeeds. */
export async function syncDevices(...devices) {
  for (const { scheduler } of devices) {
    const outcome = await scheduler.syncNow();
    if (outcome !== 'synced') throw new Error(`The sync ended with outcome=${outcome}`);
  }
}

export async function listEvents(device) {
  return (await loadCatalog(device.database)).events;
}

/** Saves `changes` in an editor that was opened on `openedEvent`. */
export async function saveOpenedEvent(device, openedEvent, changes) {
  return (await saveEvent(device, { ...createEventDraft(openedEvent), ...changes })).event;
}

export async function editEvent(device, eventId, changes) {
  const event = (await listEvents(device)).find(({ id }) => id === eventId);
  return saveOpenedEvent(device, event, changes);
}

export function removeEvent({ database, clock }, eventId) {
  return deleteEvent(database, eventId, clock.getNow().toISOString());
}
