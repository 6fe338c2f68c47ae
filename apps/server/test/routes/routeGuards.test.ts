import { MAX_PUSH_BYTES } from '@concert-history/protocol/limits';
import { createAuthenticatedClient, sendRequest } from '../support/testClient';
import { dumpDatabase, setUpTestServer } from '../support/testServer';

const PHOTO_PATH = '/users/{ownerId}/events/{eventId}/photos/{photoId}';
const PROTECTED_ROUTES = [
  ['POST', '/sync/pull'],
  ['POST', '/sync/push'],
  ['PUT', PHOTO_PATH],
  ['GET', PHOTO_PATH],
  ['DELETE', '/account'],
];
const PUBLIC_BODY_PATHS = [
  '/auth/code',
  '/auth/confirm',
  '/auth/sign-in',
  '/auth/apple',
  '/auth/refresh',
  '/auth/sign-out',
];
const PUBLIC_ROUTES = [
  ...PUBLIC_BODY_PATHS.map((path) => ['POST', path]),
  ['POST', '/auth/apple/nonce'],
  ['GET', '/health'],
  ['GET', '/openapi.json'],
];

const server = setUpTestServer();
let client;
let pathParameters;

beforeAll(async () => {
  client = await createAuthenticatedClient(server);
  const { photo } = await client.storeEventWithPhotoFile();
  pathParameters = { ownerId: client.ownerId, eventId: photo.eventId, photoId: photo.id };
});

async function expectRefusal(request, status, code) {
  const expectedDump = await dumpDatabase(server, ['rate_limits']);

  const response = await client.send(request);

  expect(response).toEqual({ status, body: { code, message: expect.any(String) } });
  expect(await dumpDatabase(server, ['rate_limits'])).toBe(expectedDump);
}

test('the OpenAPI description lists exactly the routes that this file covers', async () => {
  const { body } = await sendRequest(server, { method: 'GET', url: '/openapi.json' });

  const routes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => [method.toUpperCase(), path]),
  );
  expect(routes.sort()).toEqual([...PROTECTED_ROUTES, ...PUBLIC_ROUTES].sort());
});

describe.each(PROTECTED_ROUTES)('%s %s', (method, path) => {
  test.each([
    ['no token', () => undefined],
    ['a malformed token', () => 'not.a.token'],
    ['a refresh token', () => client.session.refreshToken],
  ])('refuses %s', async (_description, getToken) => {
    const url = path.replace(/{(\w+)}/g, (_match, name) => pathParameters[name]);

    await expectRefusal({ method, url, accessToken: getToken() }, 401, 'unauthorized');
  });
});

describe.each([...PUBLIC_BODY_PATHS, '/auth/apple/nonce', '/sync/pull', '/sync/push'])('POST %s', (url) => {
  test('refuses malformed JSON', async () => {
    await expectRefusal(
      { url, headers: { 'content-type': 'application/json' }, payload: '{"a":' },
      400,
      'invalidRequest',
    );
  });

  test('refuses an oversized body', async () => {
    await expectRefusal({ url, payload: { text: 'x'.repeat(MAX_PUSH_BYTES) } }, 413, 'payloadTooLarge');
  });
});

describe.each([...PUBLIC_BODY_PATHS, '/sync/pull', '/sync/push'])('POST %s', (url) => {
  test.each([
    ['no body', undefined],
    ['an array', []],
    ['fields of the wrong type', { email: 1, refreshToken: 1, nonce: 1, cursor: 1, changes: { artists: 1 } }],
  ])('refuses %s', async (_description, payload) => {
    await expectRefusal({ url, payload }, 400, 'invalidRequest');
  });
});

test.each(['a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com', 'a\0@example.com'])(
  'the address %j is refused',
  async (email) => {
    await expectRefusal(
      { url: '/auth/code', payload: { email, purpose: 'registration' } },
      400,
      'invalidRequest',
    );
  },
);

test('an unknown path is not found', async () => {
  await expectRefusal({ method: 'GET', url: '/users' }, 404, 'notFound');
});
