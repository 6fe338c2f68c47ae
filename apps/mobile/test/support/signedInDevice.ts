import { storeSession } from '../../src/services/account/sessionStorage';
import { openOwnerDatabase } from '../../src/services/openOwnerDatabase';
import { TEST_SESSION } from './mockServer';
import { createTestDevice } from './renderApp';
import { insertTestEvent } from './testContext';

/** A signed-in device whose account database holds `event`, which has not synced yet. */
export async function createSignedInDevice(eventFields = {}) {
  const device = await createTestDevice();
  await storeSession(device, TEST_SESSION);
  const context = { ...device, ...(await openOwnerDatabase(device, TEST_SESSION.account.ownerId)) };
  return { ...context, event: await insertTestEvent(context, eventFields) };
}
