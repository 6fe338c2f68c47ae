import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../../../dev/mobile/fakes/fakeClock';
import { createMemoryStorage } from '../../../../dev/mobile/fakes/memoryStorage';
import { createMemoryPhotoFileStore } from '../../../../dev/mobile/fakes/photos/memoryPhotoFileStore';
import { openNodeSqlConnection } from '../../../../dev/node/nodeSqlConnection';
import { openOwnerDatabase } from '../../src/services/openOwnerDatabase';
import { saveEvent } from '../../src/services/records/saveEvent';
import { buildEventDraft, TEST_TIMESTAMP } from './builders';

/** The storage of one device. Like files, its in-memory SQLite databases outlive their connections. */
export function createTestStorage() {
  const connectionsByFileName = new Map();
  return {
    clock: createFakeClock(TEST_TIMESTAMP),
    generateId: () => randomUUID(),
    secureStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
    photoFileStore: createMemoryPhotoFileStore(),
    async openSqlConnection(fileName) {
      if (!connectionsByFileName.has(fileName)) connectionsByFileName.set(fileName, openNodeSqlConnection());
      return { ...connectionsByFileName.get(fileName), close: async () => {} };
    },
  };
}

/** A service context on an empty signed-out database. */
export async function createTestContext(overrides = {}) {
  const dependencies = { ...createTestStorage(), ...overrides };
  return { ...dependencies, ...(await openOwnerDatabase(dependencies, null)) };
}

export async function insertTestEvent(context, overrides = {}) {
  const { event } = await saveEvent(context, buildEventDraft(overrides));
  return event;
}
