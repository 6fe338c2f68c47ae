import { HOUR_MS, MINUTE_MS } from '../../src/services/durations';
import { postJson } from '../support/testClient';
import {
  createTestSession,
  dumpDatabase,
  generateEmail,
  setUpTestServer,
  TEST_PASSWORD,
} from '../support/testServer';

const NEW_PASSWORD = 'a new password';
const server = setUpTestServer();

async function requestConfirmation(email = generateEmail(), purpose = 'registration') {
  await postJson(server, '/auth/code', { email, purpose });
  return { email, purpose, code: server.mailer.getEmailedCode(email), password: NEW_PASSWORD };
}

const confirmCode = (confirmation) => postJson(server, '/auth/confirm', confirmation);
const signIn = (email, password) => postJson(server, '/auth/sign-in', { email, password });

function sendWrongCodes(confirmation, attemptCount) {
  const code = confirmation.code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => confirmCode({ ...confirmation, code })));
}

async function requestCodes(email, requestCount) {
  const requests = Array.from({ length: requestCount }, () =>
    postJson(server, '/auth/code', { email, purpose: 'registration' }),
  );
  return (await Promise.all(requests)).map((response) => response.status).sort();
}

test('a confirmed registration can sign in, with the address in any case', async () => {
  const confirmation = await requestConfirmation();
  const registration = await confirmCode(confirmation);

  const response = await signIn(` ${confirmation.email.toUpperCase()} `, NEW_PASSWORD);

  expect(response.body.account).toEqual({
    ownerId: registration.body.account.ownerId,
    email: confirmation.email,
  });
});

test('the password is stored as an argon2id hash', async () => {
  await confirmCode(await requestConfirmation());

  const dump = await dumpDatabase(server);

  expect(dump).toContain('$argon2id$');
  expect(dump).not.toContain(NEW_PASSWORD);
});

test('an unconfirmed registration stores neither the address nor the code', async () => {
  const { email, code } = await requestConfirmation();

  const dump = await dumpDatabase(server);

  expect(dump).not.toContain(email);
  expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a resent code replaces the first', async () => {
  const firstConfirmation = await requestConfirmation();
  const secondConfirmation = await requestConfirmation(firstConfirmation.email);

  expect((await confirmCode(firstConfirmation)).body.code).toBe('invalidCode');
  expect((await confirmCode(secondConfirmation)).status).toBe(200);
});

test('a code works once, also for concurrent requests', async () => {
  const { account } = await createTestSession(server);
  const confirmation = await requestConfirmation(account.email, 'passwordReset');

  const responses = await Promise.all([confirmCode(confirmation), confirmCode(confirmation)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
});

test.each([
  [9, 200],
  [10, 400],
])('after %d minutes, a code gets status %d', async (minuteCount, expectedStatus) => {
  const confirmation = await requestConfirmation();

  server.clock.advanceTime(minuteCount * MINUTE_MS);

  expect((await confirmCode(confirmation)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])('after %d wrong attempts, the right code gets status %d', async (attemptCount, expectedStatus) => {
  const confirmation = await requestConfirmation();

  await sendWrongCodes(confirmation, attemptCount);

  expect((await confirmCode(confirmation)).status).toBe(expectedStatus);
});

test("a code does not reset another account's password", async () => {
  const sessions = [await createTestSession(server), await createTestSession(server)];
  const confirmation = await requestConfirmation(sessions[0].account.email, 'passwordReset');
  const { email } = await requestConfirmation(sessions[1].account.email, 'passwordReset');

  const response = await confirmCode({ ...confirmation, email });

  expect(response.body.code).toBe('invalidCode');
});

test.each(['registration', 'passwordReset'])('a %s request does not reveal an account', async (purpose) => {
  const { account } = await createTestSession(server);

  const knownResponse = await postJson(server, '/auth/code', { email: account.email, purpose });
  const unknownResponse = await postJson(server, '/auth/code', { email: generateEmail(), purpose });

  expect(knownResponse.status).toBe(204);
  expect(unknownResponse).toEqual(knownResponse);
});

test('registering an existing address emails a notice without a code', async () => {
  const { account } = await createTestSession(server);

  await expect(requestConfirmation(account.email)).rejects.toThrow('No code');

  expect(server.mailer.messages.at(-1).text).toContain('already has an account');
});

test('a password reset replaces the password', async () => {
  const { account } = await createTestSession(server);

  await confirmCode(await requestConfirmation(account.email, 'passwordReset'));

  expect((await signIn(account.email, TEST_PASSWORD)).status).toBe(401);
  expect((await signIn(account.email, NEW_PASSWORD)).status).toBe(200);
});

test('a password reset revokes the existing sessions', async () => {
  const session = await createTestSession(server);

  await confirmCode(await requestConfirmation(session.account.email, 'passwordReset'));

  expect((await postJson(server, '/auth/refresh', session)).body.code).toBe('unauthorized');
});

test('an address receives at most 5 emails an hour', async () => {
  const email = generateEmail();

  const statuses = await requestCodes(email, 7);

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 429]);
  expect(server.mailer.messages.filter((message) => message.to === email)).toHaveLength(5);
});

test('an address receives at most 10 emails a day', async () => {
  const email = generateEmail();

  for (let hourIndex = 0; hourIndex < 3; hourIndex++) {
    await requestCodes(email, 5);
    server.clock.advanceTime(HOUR_MS);
  }

  expect(server.mailer.messages.filter((message) => message.to === email)).toHaveLength(10);
});
