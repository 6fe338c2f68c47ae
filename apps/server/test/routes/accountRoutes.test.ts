import { randomUUID } from 'node:crypto';
import { buildArtistRecord, buildVenueRecord, RECORD_TIMESTAMP } from '../support/builders';
import { createAuthenticatedClient, postJson } from '../support/testClient';
import { dumpDatabase, listStoredFileNames, setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const deleteAccount = (client) => client.send({ method: 'DELETE', url: '/account' });

test('deletion removes every row and file of the account', async () => {
  const client = await createAuthenticatedClient(server);
  const tombstone = { tableName: 'events', id: randomUUID(), updatedAt: RECORD_TIMESTAMP };
  await client.pushChanges({
    artists: [buildArtistRecord()],
    venues: [buildVenueRecord()],
    tombstones: [tombstone],
  });
  await client.storeEventWithPhotoFile();

  await deleteAccount(client);

  expect(await dumpDatabase(server)).not.toContain(client.ownerId);
  expect(await listStoredFileNames(server, client.ownerId)).toEqual([]);
});

test("deletion keeps another account's rows and files", async () => {
  const otherClient = await createAuthenticatedClient(server);
  const { photo } = await otherClient.storeEventWithPhotoFile();

  await deleteAccount(await createAuthenticatedClient(server));

  expect((await otherClient.downloadPhoto(photo)).status).toBe(200);
});

test('deletion revokes both tokens', async () => {
  const client = await createAuthenticatedClient(server);

  await deleteAccount(client);

  await expect(client.pullChanges()).rejects.toThrow('status=401');
  expect((await postJson(server, '/auth/refresh', client.session)).body.code).toBe('accountDeleted');
});
