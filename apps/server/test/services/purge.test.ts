import { countChanges } from '@concert-history/protocol/sync';
import { buildApp } from '../../src/app';
import { DAY_MS } from '../../src/services/durations';
import { buildArtistRecord, buildEventRecord, buildVenueRecord } from '../support/builders';
import { createAuthenticatedClient, postJson } from '../support/testClient';
import {
  dumpDatabase,
  generateEmail,
  listStoredFileNames,
  runPurge,
  setUpTestServer,
} from '../support/testServer';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await createAuthenticatedClient(server);
});

async function purgeAfterDays(dayCount) {
  server.clock.advanceTime(dayCount * DAY_MS);
  await Promise.all([runPurge(server), runPurge(server)]);
  await client.refreshAccessToken();
}

test('after 30 days, only tombstones remain of deleted rows', async () => {
  const liveArtist = buildArtistRecord();
  await client.pushChanges({
    artists: [liveArtist, buildArtistRecord({ deleted: true, name: 'purged content' })],
    venues: [buildVenueRecord({ deleted: true, name: 'purged content' })],
    events: [buildEventRecord({ deleted: true, note: 'purged content' })],
  });

  await purgeAfterDays(30);

  const { changes } = await client.pullChanges();
  expect(changes.artists).toEqual([liveArtist]);
  expect(changes.tombstones).toHaveLength(3);
  expect(await dumpDatabase(server)).not.toContain('purged content');
});

test('the 30 days start when the server receives the deletion', async () => {
  const event = buildEventRecord({ deleted: true, updatedAt: '2001-01-01T00:00:00.000Z' });
  await client.pushChanges({ events: [event] });

  await purgeAfterDays(29);

  expect((await client.pullChanges()).changes.events).toEqual([event]);
});

test('a restored row is not purged', async () => {
  const event = buildEventRecord();
  await client.pushChanges({ events: [{ ...event, deleted: true }] });
  await client.pushChanges({ events: [event] });

  await purgeAfterDays(31);

  expect((await client.pullChanges()).changes.events).toEqual([event]);
});

test('a device that knows the deletion pulls nothing after the purge', async () => {
  const { cursor } = await client.pushChanges({ events: [buildEventRecord({ deleted: true })] });

  await purgeAfterDays(30);

  expect(countChanges((await client.pullChanges(cursor)).changes)).toBe(0);
});

test('purging an event purges its photos and their files', async () => {
  const { photo: keptPhoto } = await client.storeEventWithPhotoFile();
  const { event, photo } = await client.storeEventWithPhotoFile();
  const { cursor } = await client.pushChanges({ events: [{ ...event, deleted: true }] });

  await purgeAfterDays(30);

  expect((await client.pullChanges(cursor)).changes.tombstones).toMatchObject([{ id: photo.id }]);
  expect(await listStoredFileNames(server, client.ownerId)).toEqual([keptPhoto.id]);
});

test('the purge deletes expired codes', async () => {
  await postJson(server, '/auth/code', { email: generateEmail(), purpose: 'registration' });

  await purgeAfterDays(1);

  expect(await server.dependencies.database.selectFrom('email_codes').selectAll().execute()).toEqual([]);
});

test('an instance purges when it starts listening', async () => {
  await client.pushChanges({ events: [buildEventRecord({ deleted: true, note: 'expired note' })] });
  server.clock.advanceTime(30 * DAY_MS);
  const app = await buildApp(server.dependencies);

  await app.listen({ host: '127.0.0.1', port: 0 });
  await app.close();

  expect(await dumpDatabase(server)).not.toContain('expired note');
});
