import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { DAY_MS, MINUTE_MS } from '../../src/services/durations';
import { createAuthenticatedClient, postJson } from '../support/testClient';
import {
  createTestSession,
  dumpDatabase,
  generateEmail,
  setUpTestServer,
  TEST_PASSWORD,
} from '../support/testServer';

const server = setUpTestServer();

const signIn = (email, password) => postJson(server, '/auth/sign-in', { email, password });
const refreshSession = ({ refreshToken }) => postJson(server, '/auth/refresh', { refreshToken });

test('a wrong password and an unknown address get the same response', async () => {
  const { account } = await createTestSession(server);

  const knownResponse = await signIn(account.email, 'wrong password');
  const unknownResponse = await signIn(generateEmail(), 'wrong password');

  expect(knownResponse.body.code).toBe('invalidCredentials');
  expect(unknownResponse).toEqual(knownResponse);
});

test.each([
  [14, 429],
  [15, 200],
])(
  '%d minutes after 10 wrong passwords, the right one gets status %d',
  async (minuteCount, expectedStatus) => {
    const { account } = await createTestSession(server);
    await Promise.all(Array.from({ length: 10 }, () => signIn(account.email, 'wrong password')));

    server.clock.advanceTime(minuteCount * MINUTE_MS);

    expect((await signIn(account.email, TEST_PASSWORD)).status).toBe(expectedStatus);
  },
);

test('an access token expires after 15 minutes', async () => {
  const client = await createAuthenticatedClient(server);

  server.clock.advanceTime(15 * MINUTE_MS);

  await expect(client.pullChanges()).rejects.toThrow('status=401');
});

test.each([
  ['no signature', (claims) => new UnsecuredJWT(claims).encode()],
  [
    'another key',
    (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
  ],
])('an access token with %s is rejected', async (_description, encodeToken) => {
  const client = await createAuthenticatedClient(server);

  client.session.accessToken = await encodeToken(decodeJwt(client.session.accessToken));

  await expect(client.pullChanges()).rejects.toThrow('status=401');
});

test('a refresh token still works after a lost refresh response', async () => {
  const client = await createAuthenticatedClient(server);
  await refreshSession(client.session);
  server.clock.advanceTime(DAY_MS);

  await client.refreshAccessToken();

  expect((await client.pullChanges()).status).toBe('ok');
});

test('only a session that is unused for a year expires', async () => {
  const usedSession = await createTestSession(server);
  const unusedSession = await createTestSession(server);
  server.clock.advanceTime(300 * DAY_MS);
  await refreshSession(usedSession);

  server.clock.advanceTime(65 * DAY_MS);

  expect((await refreshSession(usedSession)).status).toBe(200);
  expect((await refreshSession(unusedSession)).status).toBe(401);
});

test('a refresh token is not stored in clear text', async () => {
  const { refreshToken } = await createTestSession(server);

  expect(await dumpDatabase(server)).not.toContain(refreshToken.split('.')[1]);
});

test('sign-out revokes both tokens at once', async () => {
  const client = await createAuthenticatedClient(server);

  await postJson(server, '/auth/sign-out', client.session);

  expect((await refreshSession(client.session)).status).toBe(401);
  await expect(client.pullChanges()).rejects.toThrow('status=401');
});

test("sign-out keeps the account's other sessions", async () => {
  const session = await createTestSession(server);
  const otherSession = (await signIn(session.account.email, TEST_PASSWORD)).body;

  await postJson(server, '/auth/sign-out', session);

  expect((await refreshSession(otherSession)).status).toBe(200);
});
