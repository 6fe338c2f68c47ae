import * as Iap from 'expo-iap';
import type { PurchaseFailure, Store, StorePurchase } from '../../ports/store';

/** On Android, the error event can follow the request's empty result. */
const OUTCOME_EVENT_TIMEOUT_MS = 3000;

const FAILURES_BY_CODE = new Map<unknown, PurchaseFailure>([
  [Iap.ErrorCode.UserCancelled, 'cancelled'],
  [Iap.ErrorCode.DeferredPayment, 'deferred'],
  [Iap.ErrorCode.Pending, 'deferred'],
  [Iap.ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [Iap.ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  [Iap.ErrorCode.NetworkError, 'unreachable'],
  [Iap.ErrorCode.ServiceDisconnected, 'unreachable'],
  [Iap.ErrorCode.ServiceTimeout, 'unreachable'],
]);

function getFailure(error: unknown): PurchaseFailure {
  return FAILURES_BY_CODE.get((error as { code?: unknown } | null)?.code) ?? 'failed';
}

function createStorePurchase(purchase: Iap.Purchase): StorePurchase {
  return {
    isPending: purchase.purchaseState !== 'purchased',
    purchasedAtMs: purchase.transactionDate,
    async finishTransaction() {
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
      await Iap.finishTransaction({ purchase, isConsumable: false });
    },
  };
}

/** Returns at once while connected, and reconnects after Google Play has dropped the connection. */
async function connectToStore(): Promise<void> {
  if (!(await Iap.initConnection())) throw new Error('initConnection returned false');
}

export function createExpoStore(productId: string): Store {
  function selectPurchases(purchases: Iap.Purchase[]): StorePurchase[] {
    return purchases.filter((purchase) => purchase.productId === productId).map(createStorePurchase);
  }

  function subscribeToPurchases(onPurchase: (purchase: StorePurchase) => void): () => void {
    const subscription = Iap.purchaseUpdatedListener((purchase) =>
      selectPurchases([purchase]).forEach((selected) => onPurchase(selected)),
    );
    return () => subscription.remove();
  }

  /** The outcome arrives through a listener, the promise or both, depending on the platform. */
  function showPurchaseSheet(): Promise<StorePurchase | PurchaseFailure> {
    const subscriptions: { remove(): void }[] = [];

    return new Promise<StorePurchase | PurchaseFailure>((settleRequest) => {
      subscriptions.push(
        { remove: subscribeToPurchases(settleRequest) },
        Iap.purchaseErrorListener((error) => settleRequest(getFailure(error))),
      );

      Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).then(
        (result) => {
          const [purchase] = selectPurchases([result ?? []].flat());
          if (purchase) settleRequest(purchase);
          else setTimeout(() => settleRequest('failed'), OUTCOME_EVENT_TIMEOUT_MS);
        },
        (error) => settleRequest(getFailure(error)),
      );
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  }

  return {
    subscribeToPurchases,
    requestPurchase: () => connectToStore().then(showPurchaseSheet, () => 'unreachable'),
    async fetchPrice() {
      await connectToStore();
      const [product] = (await Iap.fetchProducts({ skus: [productId], type: 'in-app' })) ?? [];
      if (!product) throw new Error(`The store has no product for productId=${productId}`);
      return product.displayPrice;
    },
    async listPurchases() {
      await connectToStore();
      return selectPurchases(await Iap.getAvailablePurchases());
    },
    async syncPurchases() {
      await connectToStore();
      await Iap.restorePurchases();
    },
  };
}
