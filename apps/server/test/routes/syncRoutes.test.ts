import { countChanges, INITIAL_CURSOR } from '@concert-history/protocol/sync';
import { randomUUID } from 'node:crypto';
import {
  buildArtistRecord,
  buildEventRecord,
  buildPhotoRecord,
  buildVenueRecord,
  RECORD_TIMESTAMP,
} from '../support/builders';
import { createAuthenticatedClient } from '../support/testClient';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let client;

beforeEach(async () => {
  client = await createAuthenticatedClient(server);
});

test('a pull returns every pushed field unchanged', async () => {
  const photo = buildPhotoRecord();
  const changes = {
    artists: [buildArtistRecord({ name: `'); DROP TABLE artists; -- "\\ \u{1F3B8}` })],
    venues: [buildVenueRecord()],
    events: [buildEventRecord({ date: '1997', note: 'null', title: '{"a": 1}' })],
    tombstones: [{ tableName: 'venues', id: randomUUID(), updatedAt: RECORD_TIMESTAMP }],
  };
  await client.pushChanges({ ...changes, photos: [photo] });

  const page = await client.pullChanges();

  expect(page.changes).toEqual({ ...changes, photos: [{ ...photo, remoteUrl: null }] });
});

test('a row pushed after the cursor is pulled whatever its timestamp', async () => {
  const { cursor } = await client.pushChanges({ artists: [buildArtistRecord()] });
  const oldArtist = buildArtistRecord({ updatedAt: '2001-01-01T00:00:00.000Z' });
  await client.pushChanges({ artists: [oldArtist] });

  expect((await client.pullChanges(cursor)).changes.artists).toEqual([oldArtist]);
});

test('of concurrent pushes with one cursor, exactly one is stored', async () => {
  const pushes = Array.from({ length: 4 }, () =>
    client.pushChanges({ venues: [buildVenueRecord()] }, INITIAL_CURSOR),
  );

  const statuses = (await Promise.all(pushes)).map((response) => response.status);

  expect(statuses.sort()).toEqual(['ok', 'stale', 'stale', 'stale']);
  expect((await client.pullChanges()).changes.venues).toHaveLength(1);
});

describe.each([
  ['an unknown commit id', (cursor) => ({ ...cursor, commitId: randomUUID() })],
  ['no commit id', (cursor) => ({ ...cursor, commitId: null })],
  ['a future revision', (cursor) => ({ ...cursor, revision: Number.MAX_SAFE_INTEGER })],
  [
    "another account's commit id",
    async () =>
      (await (await createAuthenticatedClient(server)).pushChanges({ venues: [buildVenueRecord()] })).cursor,
  ],
])('with a cursor that has %s', (_description, changeCursor) => {
  let cursor;

  beforeEach(async () => {
    cursor = await changeCursor((await client.pushChanges({ artists: [buildArtistRecord()] })).cursor);
  });

  test('a pull asks for a reset', async () => {
    expect(await client.pullChanges(cursor)).toEqual({ status: 'reset' });
  });

  test('a push is stale', async () => {
    expect(await client.pushChanges({ artists: [buildArtistRecord()] }, cursor)).toEqual({ status: 'stale' });
  });
});

test('a page ends at maxRowCount, and the next continues after it', async () => {
  const event = buildEventRecord();
  await client.pushChanges({ artists: [buildArtistRecord()], venues: [buildVenueRecord()], events: [event] });

  const firstPage = await client.pullChanges(INITIAL_CURSOR, 2);
  const secondPage = await client.pullChanges(firstPage.cursor, 2);

  expect(firstPage).toMatchObject({ cursor: { revision: 2 }, headRevision: 3, changes: { events: [] } });
  expect(secondPage).toMatchObject({ cursor: { revision: 3 }, changes: { artists: [], events: [event] } });
});

test('a page of long texts ends at about one megabyte', async () => {
  const texts = { note: 'n'.repeat(10_000), setlist: 's'.repeat(10_000) };
  await client.pushChanges({ events: Array.from({ length: 150 }, () => buildEventRecord(texts)) });

  const page = await client.pullChanges();

  expect(JSON.stringify(page).length / 1024 ** 2).toBeCloseTo(1, 1);
});

test('a pushed tombstone deletes a stored row and keeps its content', async () => {
  const artist = buildArtistRecord();
  const updatedAt = '2026-07-01T00:00:00.000Z';
  await client.pushChanges({ artists: [artist] });

  await client.pushChanges({ tombstones: [{ tableName: 'artists', id: artist.id, updatedAt }] });

  const { changes } = await client.pullChanges();
  expect(changes).toMatchObject({ artists: [{ ...artist, deleted: true, updatedAt }], tombstones: [] });
});

test('a pushed row replaces its tombstone', async () => {
  const artist = buildArtistRecord();
  await client.pushChanges({ tombstones: [{ ...artist, tableName: 'artists' }] });

  await client.pushChanges({ artists: [artist] });

  expect((await client.pullChanges()).changes).toMatchObject({ artists: [artist], tombstones: [] });
});

test("a pull returns none of another account's rows", async () => {
  await (await createAuthenticatedClient(server)).pushEventWithPhoto();
  await client.pushChanges({ artists: [buildArtistRecord(), buildArtistRecord()] });

  expect((await client.pullChanges()).changes).toMatchObject({ events: [], photos: [] });
});

test("a push with another account's ids leaves that account's rows unchanged", async () => {
  const otherClient = await createAuthenticatedClient(server);
  const { event, photo } = await otherClient.pushEventWithPhoto();
  const expectedPage = await otherClient.pullChanges();

  await client.pushChanges({
    events: [{ ...event, note: 'overwritten', ownerId: otherClient.ownerId }],
    tombstones: [{ ...photo, tableName: 'photos' }],
  });

  expect(await otherClient.pullChanges()).toEqual(expectedPage);
});

test.each([
  ['note', 'a\0b'],
  ['setlist', 'a\uD83Cb'],
  ['title', 't'.repeat(121)],
  ['date', '2023-02-30'],
  ['artistIds', []],
  ['rating', 6],
  ['id', 'AAAAAAAA-AAAA-4AAA-8AAA-AAAAAAAAAAAA'],
  ['updatedAt', '2026-06-15T12:00:00Z'],
])('an invalid %s rejects the whole batch, naming the field', async (fieldName, value) => {
  const push = client.pushChanges({ events: [buildEventRecord(), buildEventRecord({ [fieldName]: value })] });

  await expect(push).rejects.toThrow(new RegExp(`status=400.*events/1/${fieldName}`));
  expect(countChanges((await client.pullChanges()).changes)).toBe(0);
});

test('a batch of a million invalid rows is rejected with its first issue', async () => {
  const push = client.pushChanges({ events: Array(1_000_000).fill({}) });

  await expect(push).rejects.toThrow(/status=400.*"body\/changes\/events\/0\/id [^/]*$/);
});

test('a batch that repeats an id is rejected', async () => {
  const artist = buildArtistRecord();

  await expect(client.pushChanges({ artists: [artist, artist] })).rejects.toThrow(/status=400.*each id once/);
});

test.each([0, 1001])('a batch of %d rows is rejected', async (rowCount) => {
  const artists = Array.from({ length: rowCount }, () => buildArtistRecord());

  await expect(client.pushChanges({ artists })).rejects.toThrow(/status=400.*1000/);
});
