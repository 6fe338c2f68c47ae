import { createFakeNetworkStatus } from '../../../../dev/mobile/fakes/system/fakeNetworkStatus';
import {
  applyPurchase,
  loadEntitlement,
  purchaseEntitlement,
  restoreEntitlement,
  verifyEntitlement,
} from '../../src/services/entitlement';
import { createTestStorage } from '../support/testContext';

let context;
let store;
let purchase;
beforeEach(() => {
  purchase = {
    isPending: false,
    purchasedAtMs: Date.UTC(2025, 0),
    finishTransaction: jest.fn(async () => {}),
  };
  store = {
    listPurchases: jest.fn(async () => []),
    syncPurchases: jest.fn(),
    requestPurchase: jest.fn(async () => purchase),
  };
  context = { ...createTestStorage(), store, networkStatus: createFakeNetworkStatus(true) };
});

const isUnlocked = async () => (await loadEntitlement(context)).unlocked;

test('a fresh install is locked', async () => {
  expect(await isUnlocked()).toBe(false);
});

test('a purchase is stored before its transaction is finished', async () => {
  purchase.finishTransaction.mockImplementation(() => loadEntitlement(context));

  await purchaseEntitlement(context);

  expect(await purchase.finishTransaction.mock.results[0].value).toMatchObject({
    unlocked: true,
    purchasedAt: '2025-01-01T00:00:00.000Z',
  });
});

test('a transaction that cannot be finished still unlocks', async () => {
  purchase.finishTransaction.mockRejectedValue(new Error('unreachable'));

  expect(await purchaseEntitlement(context)).toBe('unlocked');
});

test.each(['cancelled', 'failed', 'unreachable'])('the outcome %s does not unlock', async (outcome) => {
  store.requestPurchase.mockResolvedValue(outcome);

  expect(await purchaseEntitlement(context)).toBe(outcome);
  expect(await isUnlocked()).toBe(false);
});

test('a deferred purchase awaits approval', async () => {
  store.requestPurchase.mockResolvedValue('deferred');

  await purchaseEntitlement(context);

  expect(await loadEntitlement(context)).toMatchObject({ unlocked: false, isAwaitingApproval: true });
});

test('a pending purchase is not finished', async () => {
  purchase.isPending = true;

  expect(await purchaseEntitlement(context)).toBe('awaitingApproval');
  expect(purchase.finishTransaction).not.toHaveBeenCalled();
});

test('a late pending event does not lock a completed purchase', async () => {
  await applyPurchase(context, purchase);

  await applyPurchase(context, { ...purchase, isPending: true });

  expect(await isUnlocked()).toBe(true);
});

test('buying an owned product unlocks it', async () => {
  store.requestPurchase.mockResolvedValue('alreadyOwned');
  store.listPurchases.mockResolvedValue([purchase]);

  expect(await purchaseEntitlement(context)).toBe('unlocked');
});

test('verification finishes a purchase that completed while the app was closed', async () => {
  store.listPurchases.mockResolvedValue([{ isPending: true }, purchase]);

  expect(await verifyEntitlement(context)).toBe('unlocked');
  expect(purchase.finishTransaction).toHaveBeenCalledTimes(1);
});

test('only Restore syncs the store, which can prompt for a password', async () => {
  store.syncPurchases.mockImplementation(() => store.listPurchases.mockResolvedValue([purchase]));

  expect(await verifyEntitlement(context)).toBe('notOwned');
  expect(await restoreEntitlement(context)).toBe('unlocked');
});

test('an empty answer that predates a purchase does not lock', async () => {
  store.listPurchases.mockImplementation(() => applyPurchase(context, purchase).then(() => []));

  await verifyEntitlement(context);

  expect(await isUnlocked()).toBe(true);
});

describe('after a purchase', () => {
  beforeEach(() => applyPurchase(context, purchase));

  test('an online answer without the product locks', async () => {
    await verifyEntitlement(context);

    expect(await isUnlocked()).toBe(false);
  });

  test.each([
    ['a failed query', () => store.listPurchases.mockRejectedValue(new Error('unreachable'))],
    ['a failed sync', () => store.syncPurchases.mockRejectedValue(new Error('unreachable'))],
    ['an empty offline answer', () => context.networkStatus.setIsOnline(false)],
    [
      'a connection lost during the query',
      () =>
        jest.spyOn(context.networkStatus, 'isOnline').mockResolvedValueOnce(true).mockResolvedValue(false),
    ],
  ])('%s keeps the entitlement', async (_, injectFault) => {
    injectFault();

    expect(await restoreEntitlement(context)).toBe('unreachable');
    expect(await isUnlocked()).toBe(true);
  });
});
