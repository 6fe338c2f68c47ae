import { INITIAL_CURSOR } from '@concert-history/protocol/sync';
import { createHttpSyncApi } from '../../../src/adapters/sync/httpSyncApi';

const PHOTO_KEY = { ownerId: 'owner-1', eventId: 'event-1', photoId: 'photo-1' };
const syncApi = createHttpSyncApi('https://api.example.com/');

const pullChanges = (options = {}) =>
  syncApi.pullChanges({ cursor: INITIAL_CURSOR, maxRowCount: 1 }, options);

function respondWith(status, bodyText) {
  fetch.mockResolvedValue({ status, ok: status < 300, json: async () => JSON.parse(bodyText) });
}

beforeEach(() => {
  jest.useFakeTimers();
  // By default, a request never receives a response.
  globalThis.fetch = jest.fn(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
  );
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('an upload appends the file itself, and leaves the content type to fetch', async () => {
  const file = { name: 'photo-1.jpg', type: 'image/jpeg', bytes: async () => new Uint8Array(1) };
  const appendPart = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  respondWith(200, '{"remoteUrl": "/photo-1"}');

  await syncApi.uploadPhoto(PHOTO_KEY, file, { accessToken: 'token' });

  expect(appendPart).toHaveBeenCalledWith('file', file);
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.com/users/owner-1/events/event-1/photos/photo-1',
    expect.objectContaining({ method: 'PUT', headers: { Authorization: 'Bearer token' } }),
  );
});

test("a refusal carries the server's error code", async () => {
  respondWith(401, '{"code": "unauthorized", "message": "expired"}');

  await expect(pullChanges()).rejects.toMatchObject({ code: 'unauthorized' });
});

test.each([200, 401, 502])(
  'an HTML page with status %d means that the API is unreachable',
  async (status) => {
    respondWith(status, '<html></html>');

    await expect(pullChanges()).rejects.toMatchObject({ code: 'unreachable' });
  },
);

test('a request without a response times out', async () => {
  const response = pullChanges();

  jest.advanceTimersByTime(60_000);

  await expect(response).rejects.toMatchObject({ code: 'unreachable' });
});

test("the caller's signal aborts a request", async () => {
  const controller = new AbortController();
  const response = pullChanges({ signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'unreachable' });
});
