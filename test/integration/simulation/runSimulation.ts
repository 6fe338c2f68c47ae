import { createAuthorizedSender } from '../../../apps/mobile/src/services/account/authorizedSender';
import { storeSession } from '../../../apps/mobile/src/services/account/sessionStorage';
import { openOwnerDatabase } from '../../../apps/mobile/src/services/openOwnerDatabase';
import { createChangeBuffer } from '../../../apps/mobile/src/services/sync/changeBuffer';
import { runSync } from '../../../apps/mobile/src/services/sync/runSync';
import { createTestSession } from '../../../apps/server/test/support/testServer';
import { createRandom } from '../../../dev/mobile/sampleData/random';
import { openNodeSqlConnection } from '../../../dev/node/nodeSqlConnection';
import { createDevice } from '../support/testDevice';
import { SYNC_ACTIONS } from './syncActions';
import { USER_ACTIONS } from './userActions';

const DEVICE_COUNT = 3;
const STEP_COUNT = 60;
const FINAL_ROUND_COUNT = 3;

const ACTIONS = [...USER_ACTIONS, ...SYNC_ACTIONS].flatMap(([action, weight]) => Array(weight).fill(action));

async function createSimulatedDevice({ server, session, random }) {
  const device = {
    ...createDevice(server),
    generateId: random.generateId,
    openSqlConnection: async () => openNodeSqlConnection(),
  };
  await storeSession(device, session);
  const context = { ...device, ...(await openOwnerDatabase(device, session.account.ownerId)) };
  return {
    ...context,
    sendAuthorized: createAuthorizedSender(context),
    // Small pages and batches let a fault interrupt a pull or a push halfway.
    maxRowCount: random.pickItem([2, 5, 1000]),
    reportProgress: () => {},
    changeBuffer: createChangeBuffer(() => {}),
  };
}

/** Runs random actions and faults, then syncs without faults. A device that signs in afterwards is added last. */
export async function runSimulation(server, seed) {
  const random = createRandom(seed);
  const history = {
    textCount: 0,
    eventWrites: [],
    eventIdsByExpectedText: new Map(),
    eventIdsByExpectedPhotoId: new Map(),
  };
  const devices = [];
  const simulation = {
    server,
    random,
    history,
    devices,
    session: await createTestSession(server),
    delayedRequests: [],
  };
  while (devices.length < DEVICE_COUNT) devices.push(await createSimulatedDevice(simulation));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const elapsedMs = random.pickItem([0, 1, 60_000]);
    for (const { clock } of [server, ...devices]) clock.advanceTime(elapsedMs);
    await random.pickItem(ACTIONS)(simulation, random.pickItem(devices));
  }

  for (let roundIndex = 0; roundIndex < FINAL_ROUND_COUNT; roundIndex++) {
    for (const device of devices) await runSync(device);
  }
  devices.push(await createSimulatedDevice(simulation));
  await runSync(devices.at(-1));
  return simulation;
}

export async function disposeSimulation({ server, session, devices }) {
  await server.dependencies.database
    .deleteFrom('accounts')
    .where('id', '=', session.account.ownerId)
    .execute();
  for (const device of devices) await device.database.destroy();
}
