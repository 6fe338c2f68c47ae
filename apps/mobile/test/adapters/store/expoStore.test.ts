import * as Iap from 'expo-iap';
import { createExpoStore } from '../../../src/adapters/store/expoStore';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  restorePurchases: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));
jest.useFakeTimers();

const PURCHASE = { productId: 'unlock', purchaseState: 'purchased', transactionDate: 1000 };
const store = createExpoStore('unlock');
const subscription = { remove: jest.fn() };

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => Iap.purchaseErrorListener.mock.lastCall[0]({ code });

/** Calls `emitEvents` after the native request has settled. */
async function runPurchase(emitEvents) {
  const outcomePromise = store.requestPurchase();
  await jest.advanceTimersByTimeAsync(100);
  emitEvents?.();
  await jest.runAllTimersAsync();
  return outcomePromise;
}

function listPurchasesWith(overrides) {
  Iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, ...overrides }]);
  return store.listPurchases();
}

beforeEach(() => {
  jest.clearAllMocks();
  Iap.initConnection.mockResolvedValue(true);
  Iap.requestPurchase.mockResolvedValue([]);
  Iap.purchaseUpdatedListener.mockReturnValue(subscription);
  Iap.purchaseErrorListener.mockReturnValue(subscription);
});

test('the price is the localized price of the in-app product', async () => {
  Iap.fetchProducts.mockResolvedValue([{ displayPrice: '4,99 €' }]);

  expect(await store.fetchPrice()).toBe('4,99 €');
  expect(Iap.fetchProducts).toHaveBeenCalledWith({ skus: ['unlock'], type: 'in-app' });
});

test('an unknown product is an error', async () => {
  Iap.fetchProducts.mockResolvedValue([]);

  await expect(store.fetchPrice()).rejects.toThrow('productId=unlock');
});

test('the request names the product for both stores', async () => {
  await runPurchase();

  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: { apple: { sku: 'unlock' }, google: { skus: ['unlock'] } },
  });
});

test.each([[PURCHASE], [[PURCHASE]]])('the result %j completes the request', async (result) => {
  Iap.requestPurchase.mockResolvedValue(result);

  expect(await runPurchase()).toMatchObject({ isPending: false, purchasedAtMs: 1000 });
});

test('a purchase event completes the request', async () => {
  expect(await runPurchase(() => emitPurchase(PURCHASE))).toMatchObject({ isPending: false });
});

test.each([[null], [[]]])('the result %j without an event fails instead of hanging', async (result) => {
  Iap.requestPurchase.mockResolvedValue(result);

  expect(await runPurchase()).toBe('failed');
});

describe.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'deferred'],
  ['already-owned', 'alreadyOwned'],
  ['network-error', 'unreachable'],
  ['item-unavailable', 'failed'],
])('the error code %s means %s', (code, expected) => {
  test('as a rejection', async () => {
    Iap.requestPurchase.mockRejectedValue({ code });

    expect(await runPurchase()).toBe(expected);
  });

  test('as an event after an empty result', async () => {
    expect(await runPurchase(() => emitError(code))).toBe(expected);
  });
});

test('a settled request removes each of its two listeners once', async () => {
  await runPurchase(() => emitError('user-cancelled'));

  expect(subscription.remove).toHaveBeenCalledTimes(2);
});

test('a refused connection makes the store unreachable', async () => {
  Iap.initConnection.mockResolvedValue(false);

  expect(await runPurchase()).toBe('unreachable');
  await expect(store.listPurchases()).rejects.toThrow('initConnection');
});

test.each(['pending', 'unknown'])('purchaseState=%s is not a completed purchase', async (purchaseState) => {
  expect(await listPurchasesWith({ purchaseState })).toMatchObject([{ isPending: true }]);
});

test('purchases of other products are ignored', async () => {
  expect(await listPurchasesWith({ productId: 'other' })).toEqual([]);
});

test('a transaction is finished as a non-consumable', async () => {
  const [purchase] = await listPurchasesWith({});

  await purchase.finishTransaction();

  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('an acknowledged purchase is not acknowledged again', async () => {
  const [purchase] = await listPurchasesWith({ isAcknowledgedAndroid: true });

  await purchase.finishTransaction();

  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test('only syncPurchases starts the restore, which can prompt for a password', async () => {
  await listPurchasesWith({});
  expect(Iap.restorePurchases).not.toHaveBeenCalled();

  await store.syncPurchases();
  expect(Iap.restorePurchases).toHaveBeenCalledTimes(1);
});
