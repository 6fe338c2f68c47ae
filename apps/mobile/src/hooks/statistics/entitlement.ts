import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from 'sonner-native';
import type { Entitlement } from '../../domain/statistics/entitlement';
import {
  applyPurchase,
  loadEntitlement,
  purchaseEntitlement,
  restoreEntitlement,
  verifyEntitlement,
  type PurchaseResult,
} from '../../services/entitlement';
import { reloadQueries } from '../queryClient';
import { useDependencies } from '../useDependencies';

const entitlementKey = ['entitlement'];

const FAILURE_MESSAGES: Partial<Record<PurchaseResult, string>> = {
  failed: 'The purchase didn’t go through. Try again.',
  unreachable: 'Couldn’t reach the store. Check your connection and try again.',
  notOwned: 'Nothing to restore for this store account.',
};

export function useEntitlement(): UseQueryResult<Entitlement> {
  const dependencies = useDependencies();
  return useQuery({ queryKey: entitlementKey, queryFn: () => loadEntitlement(dependencies) });
}

export function usePrice(): UseQueryResult<string> {
  const { store } = useDependencies();
  return useQuery({ queryKey: ['price'], queryFn: () => store.fetchPrice() });
}

/** Verifies the entitlement at launch, and applies purchases that complete later. */
export function useEntitlementVerification(): void {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();

  useEffect(() => {
    // After a failure, the stored entitlement stays in force.
    const reloadEntitlement = (): Promise<void> => reloadQueries(queryClient, entitlementKey);
    const unsubscribe = dependencies.store.subscribeToPurchases(
      (purchase) => void applyPurchase(dependencies, purchase).then(reloadEntitlement, reloadEntitlement),
    );
    void verifyEntitlement(dependencies).then(reloadEntitlement, reloadEntitlement);
    return unsubscribe;
  }, [dependencies, queryClient]);
}

export type StoreAction = 'purchase' | 'restore';

export interface StoreActions {
  runningAction: StoreAction | undefined;
  /** Does nothing while an action is running. */
  startAction: (action: StoreAction) => void;
}

export function useStoreActions(): StoreActions {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationKey: entitlementKey,
    mutationFn: (action: StoreAction) =>
      action === 'purchase' ? purchaseEntitlement(dependencies) : restoreEntitlement(dependencies),
    onSuccess(result) {
      const failureMessage = FAILURE_MESSAGES[result];
      if (failureMessage) toast.error(failureMessage);
      if (result === 'unlocked') dependencies.haptics.playEffect('success');
      return reloadQueries(queryClient, entitlementKey);
    },
    meta: { errorMessage: 'Something went wrong. If you have paid, tap Restore.' },
  });

  return {
    runningAction: isPending ? variables : undefined,
    startAction(action) {
      if (queryClient.isMutating({ mutationKey: entitlementKey }) === 0) mutate(action);
    },
  };
}
