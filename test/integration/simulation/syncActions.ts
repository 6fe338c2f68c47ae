import { DAY_MS } from '../../../apps/mobile/src/domain/dates';
import { hasErrorCode } from '../../../apps/mobile/src/domain/sync/apiError';
import { purgeExpiredRows } from '../../../apps/mobile/src/services/records/purgeExpiredRows';
import { runSync } from '../../../apps/mobile/src/services/sync/runSync';
import { refreshSession } from '../../../apps/server/src/services/account/sessions';
import { runPurge } from '../../../apps/server/test/support/testServer';
import { backUpAccount } from '../support/serverBackup';
import { createUnreachableError, dropNextResponse, interceptNextRequest } from '../support/testDevice';
import { editRandomEvent } from './userActions';

/** Tolerates only the simulated network failure, and removes the faults that the sync did not reach. */
async function syncDevice(_simulation, device) {
  try {
    await runSync(device);
  } catch (error) {
    if (!hasErrorCode(error, 'unreachable') || error.cause) throw error;
  }
  device.network.interceptors = {};
}

function syncWithLostResponse(simulation, device) {
  dropNextResponse(device, simulation.random.pickItem(['pushChanges', 'pushChanges', 'uploadPhoto']));
  return syncDevice(simulation, device);
}

function syncWithLostConnection(simulation, device) {
  let remainingRequestCount = simulation.random.getInteger(1, 4);
  const interceptRequest = (sendRequest) =>
    remainingRequestCount-- > 0 ? sendRequest() : Promise.reject(createUnreachableError());
  device.network.interceptors = { pullChanges: interceptRequest, pushChanges: interceptRequest };
  return syncDevice(simulation, device);
}

function syncWithDelayedPush(simulation, device) {
  interceptNextRequest(device, 'pushChanges', (sendRequest) => {
    simulation.delayedRequests.push(sendRequest);
    throw createUnreachableError();
  });
  return syncDevice(simulation, device);
}

async function deliverDelayedPush(simulation) {
  try {
    await simulation.delayedRequests.shift()?.();
  } catch (error) {
    // The request's access token can expire during the delay.
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
}

function syncWithEditDuringPush(simulation, device) {
  interceptNextRequest(device, 'pushChanges', (sendRequest) =>
    editRandomEvent(simulation, device).then(sendRequest),
  );
  return syncDevice(simulation, device);
}

function syncWithConcurrentSync(simulation, device) {
  const otherDevice = simulation.random.pickItem(simulation.devices.filter((other) => other !== device));
  interceptNextRequest(device, 'pushChanges', (sendRequest) => runSync(otherDevice).then(sendRequest));
  return syncDevice(simulation, device);
}

function skewClock({ random }, device) {
  device.clock.advanceTime(random.getInteger(-2 * DAY_MS, 2 * DAY_MS));
}

async function passOfflinePeriod({ server, random, devices, session }) {
  const durationMs = random.getInteger(1, 61) * DAY_MS;
  for (const { clock } of [server, ...devices]) clock.advanceTime(durationMs);
  await refreshSession(server.dependencies, session.refreshToken);
  if (random.getFraction() < 0.8) await runPurge(server);
  for (const device of devices) {
    if (random.getFraction() < 0.6) await purgeExpiredRows(device);
  }
}

async function backUpOrRestoreServer(simulation, device) {
  if (simulation.restoreBackup && simulation.random.getFraction() < 0.7) await simulation.restoreBackup();
  else simulation.restoreBackup = await backUpAccount(simulation.server, device.ownerId);
}

/** Pairs of an action and its relative frequency. */
export const SYNC_ACTIONS = [
  [syncDevice, 7],
  [syncWithLostResponse, 2],
  [syncWithLostConnection, 2],
  [syncWithDelayedPush, 1],
  [deliverDelayedPush, 2],
  [syncWithEditDuringPush, 3],
  [syncWithConcurrentSync, 2],
  [skewClock, 1],
  [passOfflinePeriod, 2],
  [backUpOrRestoreServer, 2],
];
