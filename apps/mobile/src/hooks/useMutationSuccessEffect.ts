import { matchMutation, useQueryClient, type MutationKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onSuccess` after each successful mutation whose key starts with `mutationKey`, on any screen. */
export function useMutationSuccessEffect(mutationKey: MutationKey, onSuccess: () => void): void {
  const queryClient = useQueryClient();
  const handleSuccess = useEffectEvent(onSuccess);

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        const isSuccess = event.type === 'updated' && event.action.type === 'success';
        if (isSuccess && matchMutation({ mutationKey }, event.mutation)) handleSuccess();
      }),
    [queryClient, mutationKey],
  );
}
