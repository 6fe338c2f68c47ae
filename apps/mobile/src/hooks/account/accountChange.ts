import { useIsMutating } from '@tanstack/react-query';

/** The key of each mutation that can end with another account's database. */
export const accountChangeKey = ['accountChange'];

/** While it is true, the app blocks input, because an open editor would be closed without a question. */
export function useIsAccountChanging(): boolean {
  return useIsMutating({ mutationKey: accountChangeKey }) > 0;
}

/** Mutations that move records between two databases run in turn, or one could erase what the other has copied. */
export const recordTransferScope = { id: 'recordTransfer' };
