import { useMutation } from '@tanstack/react-query';
import { finishAccountDeletion, type DeletionOptions } from '../../services/account/deleteAccount';
import { useSession } from '../useServiceContext';
import { accountChangeKey, recordTransferScope } from './accountChange';

/** The returned function asks whether to keep or erase the records of a deleted account, and then signs out. */
export function useDeletedAccountPrompt(): () => Promise<void> {
  const { context, accountSession, reloadSession } = useSession();
  const { mutate } = useMutation({
    mutationKey: accountChangeKey,
    scope: recordTransferScope,
    async mutationFn(options: DeletionOptions) {
      if (accountSession)
        await finishAccountDeletion(accountSession.context, accountSession.syncScheduler, options);
    },
    onSettled: reloadSession,
    meta: { errorMessage: 'That didn’t work. Check that this phone has free storage, and try again.' },
  });

  return async () => {
    const choice = await context.dialogs.showDialog({
      title: 'Keep your concerts on this phone?',
      message: 'You can use them without an account, or add them to a new one. Erasing can’t be undone.',
      buttons: [
        { value: 'erase', label: 'Erase from this phone', isDestructive: true },
        { value: 'keep', label: 'Keep on this phone' },
      ],
      dismissLabel: 'Cancel',
    });
    if (choice) mutate({ keepRecords: choice === 'keep' });
  };
}
