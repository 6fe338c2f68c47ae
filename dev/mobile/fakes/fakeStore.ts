import type { Store, StorePurchase } from '../../../apps/mobile/src/ports/store';
import type { FakeDeviceOptions } from './fakeDeviceOptions';
import { createObservableValue } from './observableValue';
import type { FakeSystem } from './system/fakePermission';

const PRICE = '4,99 €';
const OWNERSHIP_KEY = 'purchase';

export interface FakeStore extends Store {
  /** Completes the purchase outside the purchase sheet, as a parent's approval does. */
  completePurchase(): Promise<void>;
}

export function createFakeStore(
  { dialogs, storage }: FakeSystem,
  mode: FakeDeviceOptions['store'],
): FakeStore {
  const purchase: StorePurchase = {
    isPending: false,
    purchasedAtMs: Date.now(),
    finishTransaction: () => Promise.resolve(),
  };
  const purchaseUpdates = createObservableValue(purchase);

  function connectToStore(): Promise<void> {
    if (mode === 'unresponsive') return new Promise(() => undefined);
    return mode === 'unreachable'
      ? Promise.reject(new Error('Fake store mode=unreachable'))
      : Promise.resolve();
  }

  async function completePurchase(): Promise<void> {
    await storage.setItem(OWNERSHIP_KEY, 'owned');
    purchaseUpdates.setValue(purchase);
  }

  return {
    completePurchase,
    subscribeToPurchases: purchaseUpdates.subscribe,
    syncPurchases: connectToStore,
    fetchPrice: () => connectToStore().then(() => PRICE),
    async listPurchases() {
      await connectToStore();
      return mode === 'owned' || (await storage.getItem(OWNERSHIP_KEY)) !== null ? [purchase] : [];
    },
    async requestPurchase() {
      if (mode === 'unreachable') return 'unreachable';
      const choice = await dialogs.showDialog({
        title: 'Purchase sheet',
        message: `Unlock statistics for ${PRICE}. The preview charges nothing.`,
        buttons: [{ value: 'buy', label: 'Buy' }],
        dismissLabel: 'Cancel',
      });
      if (choice === null) return 'cancelled';
      if (mode === 'deferred' || mode === 'failed') return mode;
      await completePurchase();
      return purchase;
    },
  };
}
