import { useMutation } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { signOut } from '../../services/account/authentication';
import {
  deleteAccount,
  type DeleteAccountResult,
  type DeletionOptions,
} from '../../services/account/deleteAccount';
import type { AccountSession } from '../../services/session';
import type { Mutation } from '../queryClient';
import { useSession } from '../useServiceContext';
import { accountChangeKey, recordTransferScope } from './accountChange';

const DELETION_FAILURE_MESSAGES = {
  unreachable: 'Couldn’t reach the server. Check your connection and try again.',
  sessionExpired: 'Sign in again to delete your account.',
  failed: 'Couldn’t delete your account. Try again.',
};

function useAccountSession(): AccountSession {
  const { accountSession } = useSession();
  if (!accountSession) throw new Error('useAccountSession requires a signed-in session');
  return accountSession;
}

export function useSignOut(): Mutation {
  const { context, syncScheduler } = useAccountSession();
  const { reloadSession } = useSession();
  return useMutation({
    mutationKey: accountChangeKey,
    async mutationFn() {
      await syncScheduler.stop();
      const { status } = await signOut(context);
      if (status === 'accountDeleted')
        toast.error('Choose first whether to keep your concerts on this phone.');
    },
    // A stopped scheduler cannot restart, so a failed sign-out also needs a new session.
    onSettled: reloadSession,
    meta: { errorMessage: 'Couldn’t sign you out. Try again.' },
  });
}

export function useDeleteAccount(): Mutation<DeletionOptions, DeleteAccountResult> {
  const { context, syncScheduler } = useAccountSession();
  const { reloadSession } = useSession();
  return useMutation({
    mutationKey: accountChangeKey,
    scope: recordTransferScope,
    mutationFn: (options) => deleteAccount(context, syncScheduler, options),
    onSuccess({ status }) {
      if (status === 'deleted') {
        toast.success('Your account has been deleted');
        reloadSession();
      } else {
        toast.error(DELETION_FAILURE_MESSAGES[status]);
      }
    },
    onError: reloadSession,
    meta: { errorMessage: DELETION_FAILURE_MESSAGES.failed },
  });
}
