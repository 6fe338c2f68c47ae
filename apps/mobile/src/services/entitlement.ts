import { entitlementSchema, type Entitlement } from '../domain/statistics/entitlement';
import type { StorePurchase } from '../ports/store';
import type { ServiceContext } from './serviceContext';

type StoreContext = Pick<ServiceContext, 'store' | 'preferenceStorage' | 'networkStatus' | 'clock'>;

export type VerificationResult = 'unlocked' | 'awaitingApproval' | 'notOwned' | 'unreachable';
export type PurchaseResult = VerificationResult | 'cancelled' | 'failed';

const ENTITLEMENT_KEY = 'entitlement';

/** The last verified entitlement. It does not contact the store. */
export async function loadEntitlement({
  preferenceStorage,
}: Pick<StoreContext, 'preferenceStorage'>): Promise<Entitlement> {
  return entitlementSchema.parse(JSON.parse((await preferenceStorage.getItem(ENTITLEMENT_KEY)) ?? '{}'));
}

function storeEntitlement(
  { preferenceStorage, clock }: StoreContext,
  fields: Partial<Entitlement>,
): Promise<void> {
  const entitlement = entitlementSchema.parse({ ...fields, lastVerifiedAt: clock.getNow().toISOString() });
  return preferenceStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
}

async function markAwaitingApproval(context: StoreContext): Promise<VerificationResult> {
  if ((await loadEntitlement(context)).unlocked) return 'unlocked';
  await storeEntitlement(context, { isAwaitingApproval: true });
  return 'awaitingApproval';
}

/** Idempotent, because the store reports one purchase through several channels. */
export async function applyPurchase(
  context: StoreContext,
  purchase: StorePurchase,
): Promise<VerificationResult> {
  if (purchase.isPending) return markAwaitingApproval(context);

  await storeEntitlement(context, {
    unlocked: true,
    purchasedAt: new Date(purchase.purchasedAtMs).toISOString(),
  });
  // The user has paid, so a failure here is not theirs to handle. The next verification finishes it.
  await purchase.finishTransaction().catch(() => undefined);
  return 'unlocked';
}

/** Only a successful online answer without the product locks the statistics. */
export async function verifyEntitlement(context: StoreContext): Promise<VerificationResult> {
  const { lastVerifiedAt } = await loadEntitlement(context);
  const wasOnline = await context.networkStatus.isOnline();
  const purchases = await context.store.listPurchases().catch(() => null);
  if (purchases === null) return 'unreachable';

  const purchase = purchases.find(({ isPending }) => !isPending) ?? purchases[0];
  if (purchase) return applyPurchase(context, purchase);
  // Offline, the stores answer from a cache that may be empty.
  if (!wasOnline || !(await context.networkStatus.isOnline())) return 'unreachable';

  // A purchase that completed during the query is newer than its answer.
  const currentEntitlement = await loadEntitlement(context);
  if (currentEntitlement.unlocked && currentEntitlement.lastVerifiedAt !== lastVerifiedAt) return 'unlocked';
  await storeEntitlement(context, { unlocked: false });
  return 'notOwned';
}

export async function restoreEntitlement(context: StoreContext): Promise<VerificationResult> {
  try {
    await context.store.syncPurchases();
  } catch {
    return 'unreachable';
  }
  return verifyEntitlement(context);
}

export async function purchaseEntitlement(context: StoreContext): Promise<PurchaseResult> {
  const outcome = await context.store.requestPurchase();
  if (outcome === 'deferred') return markAwaitingApproval(context);
  if (outcome === 'alreadyOwned') return verifyEntitlement(context);
  return typeof outcome === 'string' ? outcome : applyPurchase(context, outcome);
}
