import { createEmptyChanges } from '@concert-history/protocol/sync';
import { ApiError } from '../../../src/domain/sync/apiError';
import { storeSession } from '../../../src/services/account/sessionStorage';
import { createSyncScheduler } from '../../../src/services/sync/syncScheduler';
import { createTestContext, insertTestEvent } from '../../support/testContext';

let context;
let syncApi;
let scheduler;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  syncApi = {
    pullChanges: jest.fn(async ({ cursor }) => ({
      status: 'ok',
      changes: createEmptyChanges(),
      cursor,
      headRevision: 0,
    })),
    pushChanges: jest.fn(async () => ({ status: 'stale' })),
  };
  const accountApi = { refreshSession: async () => ({ accessToken: 'access-token' }) };
  context = { ...(await createTestContext({ accountApi, syncApi })), ownerId: 'owner-1' };
  await storeSession(context, { account: { ownerId: 'owner-1' }, refreshToken: 'refresh-token' });
  scheduler = createSyncScheduler(context, () => {});
});

afterEach(() => jest.useRealTimers());

const rejectAsUnreachable = () => Promise.reject(new ApiError('unreachable', 'offline'));

/** Resolves once a pull is in flight, with a function that fails it. An abort also fails it. */
function startBlockedSync() {
  return new Promise((resolve) => {
    syncApi.pullChanges.mockImplementationOnce((_request, { signal }) =>
      new Promise((endRequest) => {
        signal.addEventListener('abort', endRequest);
        resolve(endRequest);
      }).then(rejectAsUnreachable),
    );
    scheduler.requestSync();
  });
}

test('failed syncs are repeated after 5 s, 30 s and then every 2 min', async () => {
  const attemptTimesMs = [];
  syncApi.pullChanges.mockImplementation(() => {
    attemptTimesMs.push(Date.now());
    return rejectAsUnreachable();
  });

  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(300_000);

  expect(attemptTimesMs).toEqual([0, 5_000, 35_000, 155_000, 275_000]);
});

test('a successful sync cancels the retry and resets the backoff', async () => {
  syncApi.pullChanges.mockImplementationOnce(rejectAsUnreachable);
  await scheduler.syncNow();
  await scheduler.syncNow();
  expect(jest.getTimerCount()).toBe(0);

  syncApi.pullChanges.mockImplementationOnce(rejectAsUnreachable);
  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(scheduler.getSnapshot().state).toBe('idle');
});

test('a 401 that survives one refresh expires the session, without a retry', async () => {
  await scheduler.syncNow();
  syncApi.pullChanges.mockReset().mockRejectedValue(new ApiError('unauthorized', 'revoked'));

  await scheduler.syncNow();

  expect(scheduler.getSnapshot().state).toBe('sessionExpired');
  expect(syncApi.pullChanges).toHaveBeenCalledTimes(2);
  expect(jest.getTimerCount()).toBe(0);
});

test('a sync fails when its push is still stale after 5 retries', async () => {
  await insertTestEvent(context);

  expect(await scheduler.syncNow()).toBe('failed');
  expect(syncApi.pushChanges).toHaveBeenCalledTimes(6);
});

test('requests during a sync share one sync after it', async () => {
  const endRequest = await startBlockedSync();

  const outcomes = Promise.all([scheduler.syncNow(), scheduler.syncNow()]);
  endRequest();

  expect(await outcomes).toEqual(['synced', 'synced']);
  expect(syncApi.pullChanges).toHaveBeenCalledTimes(2);
});

test('stop aborts the request, and nothing runs afterwards', async () => {
  await startBlockedSync();

  await scheduler.stop();

  expect(await scheduler.syncNow()).toBe('stopped');
  expect(syncApi.pullChanges).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('a subscriber sees the state go from syncing to idle', async () => {
  const states = new Set();
  scheduler.subscribe(() => states.add(scheduler.getSnapshot().state));

  await scheduler.syncNow();

  expect([...states]).toEqual(['syncing', 'idle']);
});
