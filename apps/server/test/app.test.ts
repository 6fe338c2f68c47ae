import { buildEventRecord } from './support/builders';
import { createAuthenticatedClient, postJson, sendRequest } from './support/testClient';
import { generateEmail, setUpTestServer, startOtherInstance, TEST_PASSWORD } from './support/testServer';

const server = setUpTestServer();

test('the health route reports a working database', async () => {
  const response = await sendRequest(server, { method: 'GET', url: '/health' });

  expect(response).toEqual({ status: 200, body: { status: 'ok' } });
});

test('the health route fails, without details, when the database is unavailable', async () => {
  const instance = await startOtherInstance(server);
  await instance.dependencies.database.destroy();

  const response = await sendRequest(instance, { method: 'GET', url: '/health' });

  expect(response).toEqual({
    status: 500,
    body: { code: 'internalError', message: 'Internal server error' },
  });
});

test('the OpenAPI description has the limits of the wire schemas', async () => {
  const { body } = await sendRequest(server, { method: 'GET', url: '/openapi.json' });

  const { changes } = body.paths['/sync/push'].post.requestBody.content['application/json'].schema.properties;
  expect(changes.properties.artists.items.properties.name.maxLength).toBe(120);
});

test('the dev server lets the browser preview read a 401', async () => {
  const origin = 'http://localhost:8210';

  const response = await fetch(`${server.url}/sync/pull`, { method: 'POST', headers: { origin } });

  expect(response.status).toBe(401);
  expect(response.headers.get('access-control-allow-origin')).toBe(origin);
});

test('instances share the request limit of each client address', async () => {
  const overrides = { authRequestsPerMinute: 1 };
  const instances = [
    await startOtherInstance(server, overrides),
    await startOtherInstance(server, overrides),
  ];
  const requestNonce = (instance, clientAddress) =>
    sendRequest(instance, { url: '/auth/apple/nonce', headers: { 'x-forwarded-for': clientAddress } });

  await requestNonce(instances[0], '192.0.2.1');

  expect((await requestNonce(instances[1], '192.0.2.1')).body.code).toBe('rateLimited');
  expect((await requestNonce(instances[1], '192.0.2.2')).status).toBe(200);
});

test('the log holds no email address, password, code, token or concert data', async () => {
  const request = { email: generateEmail(), purpose: 'registration', password: TEST_PASSWORD };
  await postJson(server, '/auth/code', request);
  const code = server.mailer.getEmailedCode(request.email);
  const session = (await postJson(server, '/auth/confirm', { ...request, code })).body;
  const client = await createAuthenticatedClient(server, session);
  await client.pushChanges({ events: [buildEventRecord({ note: 'a private note' })] });
  await client.send({ method: 'GET', url: `/unknown?email=${request.email}` });

  const logText = server.logLines.join('');

  expect(logText).toContain('/sync/push');
  expect(logText).not.toMatch(new RegExp(`[" ]${code}\\b`));
  for (const secret of [
    request.email,
    TEST_PASSWORD,
    session.accessToken,
    session.refreshToken,
    'a private note',
  ]) {
    expect(logText).not.toContain(secret);
  }
});

test('a logged error has its code and omits the values that it quotes', async () => {
  const email = generateEmail();
  const error = Object.assign(new Error(`550 <${email}> is unknown`), {
    code: 'EENVELOPE',
    rejected: [email],
  });
  jest.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(error);

  await postJson(server, '/auth/code', { email, purpose: 'registration' });

  expect(server.logLines.join('')).toContain('EENVELOPE');
  expect(server.logLines.join('')).not.toContain(email);
});
