import { randomUUID } from 'node:crypto';
import { startFakeAppleServer } from '../../../../dev/server/fakeAppleServer';
import { postJson, sendRequest } from '../support/testClient';
import { createTestSession, runPurge, setUpTestServer, startOtherInstance } from '../support/testServer';

const server = setUpTestServer();

async function createCredentials(claims = {}, appleServer = server.appleServer) {
  const { nonce } = (await postJson(server, '/auth/apple/nonce')).body;
  return { nonce, ...(await appleServer.createAuthorization({ sub: randomUUID(), nonce, ...claims })) };
}

const signIn = (credentials) => postJson(server, '/auth/apple', credentials);

async function signInAndDeleteAccount(sub) {
  const { accessToken } = (await signIn(await createCredentials({ sub }))).body;
  return sendRequest(server, { method: 'DELETE', url: '/account', accessToken });
}

test('one subject always signs in to one account', async () => {
  const sub = randomUUID();

  const firstResponse = await signIn(await createCredentials({ sub, email: 'first@example.com' }));
  const secondResponse = await signIn(await createCredentials({ sub }));

  expect(secondResponse.body.account.ownerId).toBe(firstResponse.body.account.ownerId);
});

test('the email claim gives no access to the account with that address', async () => {
  const { account } = await createTestSession(server);

  const response = await signIn(await createCredentials({ email: account.email, email_verified: true }));

  expect(response.body.account.ownerId).not.toBe(account.ownerId);
});

test.each([
  ['issuer', { iss: 'https://example.com' }],
  ['audience', { aud: 'com.example.other' }],
  ['expiry', { exp: 1 }],
  ['nonce', { nonce: 'another nonce' }],
])('a token with the wrong %s is rejected', async (_claimName, claims) => {
  const response = await signIn(await createCredentials(claims));

  expect(response.body).toEqual({ code: 'invalidCredentials', message: 'identityToken is invalid' });
});

test('a token that another key signed is rejected', async () => {
  const otherAppleServer = await startFakeAppleServer();
  const credentials = await createCredentials({}, otherAppleServer);
  await otherAppleServer.close();

  expect((await signIn(credentials)).body.message).toBe('identityToken is invalid');
});

test('a token that is no JWT is rejected', async () => {
  const response = await signIn({ ...(await createCredentials()), identityToken: 'not a token' });

  expect(response.body.message).toBe('identityToken is invalid');
});

test('a token cannot be replayed', async () => {
  const credentials = await createCredentials();
  await signIn(credentials);

  expect((await signIn(credentials)).body.message).toBe('nonce is unknown, expired or used');
});

test("another subject's authorization code is rejected", async () => {
  const { authorizationCode } = await createCredentials();

  const response = await signIn({ ...(await createCredentials()), authorizationCode });

  expect(response.body.message).toBe('authorizationCode is invalid');
});

test("account deletion revokes Apple's token", async () => {
  const sub = randomUUID();

  await signInAndDeleteAccount(sub);

  expect(server.appleServer.revokedSubjects).toContain(sub);
});

test('a failed revocation does not prevent the deletion, and the purge repeats it', async () => {
  const sub = randomUUID();
  jest
    .spyOn(server.dependencies.appleIdentity, 'revokeRefreshToken')
    .mockRejectedValueOnce(new Error('timeout'));

  const response = await signInAndDeleteAccount(sub);
  await runPurge(server);

  expect(response.status).toBe(204);
  expect(server.appleServer.revokedSubjects).toContain(sub);
});

test.each(['/auth/apple/nonce', '/auth/apple'])('%s is refused without Apple settings', async (url) => {
  const instance = await startOtherInstance(server, { appleIdentity: null });

  const response = await postJson(instance, url, await createCredentials());

  expect(response).toMatchObject({ status: 404, body: { code: 'appleNotConfigured' } });
});
