import { assert, asyncProperty, nat, noBias, noShrink } from 'fast-check';
import { loadCatalog } from '../../apps/mobile/src/database/records/catalogRepository';
import {
  countPendingRows,
  VERSIONED_TABLE_NAMES,
} from '../../apps/mobile/src/database/sync/pendingRepository';
import { groupByKey, indexById } from '../../apps/mobile/src/domain/collections';
import { getNameKey } from '../../apps/mobile/src/domain/text';
import { setUpTestServer } from '../../apps/server/test/support/testServer';
import { disposeSimulation, runSimulation } from './simulation/runSimulation';
import { listFilePaths, listLivePhotos } from './support/testPhotos';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 30);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 20_000;

const server = setUpTestServer({ log: { level: 'error', stream: process.stderr } });

async function loadLiveRecords(device) {
  const { events, artists, venues } = await loadCatalog(device.database);
  return {
    // A conflict belongs to the device that found it.
    events: indexById(events.map((event) => ({ ...event, syncState: undefined }))),
    artists: indexById(artists),
    venues: indexById(venues),
    photos: indexById(await listLivePhotos(device)),
  };
}

async function expectConvergence(devices, records) {
  const filePaths = [...records.photos.values()].flatMap((photo) => photo.filePath ?? []);
  for (const device of devices) {
    expect(await loadLiveRecords(device)).toEqual(records);
    expect(await countPendingRows(device.database)).toBe(0);
    expect(listFilePaths(device)).toEqual(filePaths);
  }
}

/** A lost write or a resurrected event leaves a state other than that of the event's last write. */
function expectLastWritesWin({ eventWrites }, records) {
  for (const [eventId, writes] of groupByKey(eventWrites, (write) => write.id)) {
    const lastUpdatedAt = writes
      .map((write) => write.updatedAt)
      .sort()
      .at(-1);
    const lastStates = writes
      .filter((write) => write.updatedAt === lastUpdatedAt)
      .map((write) => (write.deleted ? 'deleted' : write.title));
    expect(lastStates).toContain(records.events.get(eventId)?.title ?? 'deleted');
  }
}

/** The content of an event that was ever deleted may have been purged. */
function listKeysOfUndeletedEvents({ eventWrites }, eventIdsByKey) {
  const deletedEventIds = eventWrites.filter((write) => write.deleted).map((write) => write.id);
  return [...eventIdsByKey].filter(([, eventId]) => !deletedEventIds.includes(eventId)).map(([key]) => key);
}

async function expectNoLostText(history, devices, records) {
  const texts = [...records.events.values()].flatMap((event) => [event.note, event.setlist]);
  for (const { database } of devices) {
    const conflicts = await database.selectFrom('textConflicts').selectAll().execute();
    texts.push(...conflicts.map((conflict) => conflict.otherText));
  }
  for (const text of listKeysOfUndeletedEvents(history, history.eventIdsByExpectedText)) {
    expect(texts).toContain(text);
  }
}

function expectNoLostPhoto(history, records) {
  const completePhotos = [...records.photos.values()].filter((photo) => photo.dismissed || photo.filePath);
  for (const photoId of listKeysOfUndeletedEvents(history, history.eventIdsByExpectedPhotoId)) {
    expect(completePhotos.map((photo) => photo.id)).toContain(photoId);
  }
}

function expectNoDanglingReference(records) {
  for (const event of records.events.values()) {
    expect(event.artists.map((artist) => artist.id)).toEqual(event.artistIds);
    expect(event.venue.id).toBe(event.venueId);
  }
}

function expectNoDuplicateName(recordsById) {
  const nameKeys = [...recordsById.values()].map((record) => getNameKey(record.name));
  expect(nameKeys).toEqual([...new Set(nameKeys)]);
}

async function expectExactRowCounts({ ownerId, database }, records) {
  const account = await server.dependencies.database
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', ownerId)
    .executeTakeFirst();
  const rows = [];
  for (const tableName of VERSIONED_TABLE_NAMES)
    rows.push(...(await database.selectFrom(tableName).select('id').execute()));

  expect(account.live_row_count).toBe(Object.values(records).reduce((sum, { size }) => sum + size, 0));
  expect(account.total_row_count).toBe(rows.length);
}

test(
  'three devices converge without loss under network, clock and server faults',
  () =>
    assert(
      asyncProperty(noShrink(noBias(nat())), async (runSeed) => {
        const simulation = await runSimulation(server, runSeed);

        const { devices, history } = simulation;
        const records = await loadLiveRecords(devices.at(-1));
        await expectConvergence(devices, records);
        expectLastWritesWin(history, records);
        await expectNoLostText(history, devices, records);
        expectNoLostPhoto(history, records);
        expectNoDanglingReference(records);
        expectNoDuplicateName(records.artists);
        expectNoDuplicateName(records.venues);
        await expectExactRowCounts(devices.at(-1), records);
        await disposeSimulation(simulation);
      }),
      { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true },
    ),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
