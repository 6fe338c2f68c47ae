export interface StorePurchase {
  isPending: boolean;
  purchasedAtMs: number;
  /** Finishes or acknowledges the transaction. Google refunds one that is not acknowledged within three days. */
  finishTransaction(): Promise<void>;
}

export type PurchaseFailure = 'cancelled' | 'deferred' | 'alreadyOwned' | 'unreachable' | 'failed';

/** The platform's store, for one product. The query methods reject if it is unreachable. */
export interface Store {
  fetchPrice(): Promise<string>;
  listPurchases(): Promise<StorePurchase[]>;
  /** Refreshes the store's own cache. It may ask for the user's password, so it never runs at launch. */
  syncPurchases(): Promise<void>;
  /** Shows the purchase sheet. */
  requestPurchase(): Promise<StorePurchase | PurchaseFailure>;
  /** Also reports purchases that complete outside `requestPurchase`. Returns the function that unsubscribes. */
  subscribeToPurchases(onPurchase: (purchase: StorePurchase) => void): () => void;
}
