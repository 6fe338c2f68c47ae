import { DAY_MS } from '../../src/services/durations';
import { buildArtistRecord } from '../support/builders';
import { createAuthenticatedClient } from '../support/testClient';
import { runPurge, setUpTestServer } from '../support/testServer';

const server = setUpTestServer({ rowQuota: 2 });
let client;
let event;

beforeEach(async () => {
  client = await createAuthenticatedClient(server);
  ({ event } = await client.pushEventWithPhoto());
});

test('a push past the quota is refused and stores nothing', async () => {
  const expectedPage = await client.pullChanges();

  await expect(client.pushChanges({ artists: [buildArtistRecord()] })).rejects.toThrow(/403.*2 live rows/);

  expect(await client.pullChanges()).toEqual(expectedPage);
});

test('a full account accepts an edit', async () => {
  expect(await client.pushChanges({ events: [{ ...event, rating: 1 }] })).toMatchObject({ status: 'ok' });
});

test('restoring a deleted row counts against the quota', async () => {
  await client.pushChanges({ events: [{ ...event, deleted: true }], artists: [buildArtistRecord()] });

  await expect(client.pushChanges({ events: [event] })).rejects.toThrow('quotaExceeded');
});

test('rows that arrive deleted are limited too', async () => {
  const artists = Array.from({ length: 7 }, () => buildArtistRecord({ deleted: true }));

  await expect(client.pushChanges({ artists })).rejects.toThrow('8 rows, including deleted rows');
});

test('a photo that is purged with its event no longer counts', async () => {
  await client.pushChanges({ events: [{ ...event, deleted: true }] });
  server.clock.advanceTime(31 * DAY_MS);
  await runPurge(server);
  await client.refreshAccessToken();

  const response = await client.pushChanges({ artists: [buildArtistRecord(), buildArtistRecord()] });

  expect(response.status).toBe('ok');
});
