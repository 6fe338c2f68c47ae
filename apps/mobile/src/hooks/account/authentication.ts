import type { CodeConfirmation, CodeRequest, Credentials } from '@concert-history/protocol/account';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';
import type { AccountContext } from '../../services/account/accountContext';
import {
  confirmEmailCode,
  requestEmailCode,
  signInWithApple,
  signInWithPassword,
} from '../../services/account/authentication';
import { updatePreferences } from '../../services/preferences';
import type { Mutation } from '../queryClient';
import { useDependencies } from '../useDependencies';
import { useSession } from '../useServiceContext';
import { accountChangeKey } from './accountChange';

const GENERIC_FAILURE_MESSAGE = 'That didn’t work. Try again in a moment.';

/** A status without a message is a success, a cancellation, or an error that its form shows. */
const FAILURE_MESSAGES: Record<string, string> = {
  unreachable: 'Couldn’t reach the server. Check your connection and try again.',
  rateLimited: 'Too many attempts. Wait a while, then try again.',
  invalidCredentials: 'Couldn’t sign you in. Check your details and try again.',
  appleNotConfigured: 'Sign in with Apple isn’t available. Use your email address instead.',
  invalidRequest: GENERIC_FAILURE_MESSAGE,
  failed: GENERIC_FAILURE_MESSAGE,
};

function useAuthenticationStep<Input, Status extends string>(
  runStep: (context: AccountContext, input: Input) => Promise<{ status: Status }>,
): Mutation<Input, Status> {
  const { context, reloadSession } = useSession();
  return useMutation({
    mutationKey: accountChangeKey,
    mutationFn: async (input) => (await runStep(context, input)).status,
    async onSuccess(status) {
      const failureMessage = FAILURE_MESSAGES[status];
      if (failureMessage) toast.error(failureMessage);
      if (status !== 'signedIn') return;
      Keyboard.dismiss();
      toast.dismiss();
      await updatePreferences(context, { hasSeenWelcome: true }).finally(reloadSession);
    },
    meta: { errorMessage: GENERIC_FAILURE_MESSAGE },
  });
}

export function usePasswordSignIn(): Mutation<Credentials, string> {
  return useAuthenticationStep<Credentials, string>(signInWithPassword);
}

export function useAppleSignIn(): Mutation<void, string> {
  return useAuthenticationStep<void, string>(signInWithApple);
}

export function useRequestEmailCode(): Mutation<
  CodeRequest,
  Awaited<ReturnType<typeof requestEmailCode>>['status']
> {
  return useAuthenticationStep(requestEmailCode);
}

export function useConfirmEmailCode(): Mutation<
  CodeConfirmation,
  Awaited<ReturnType<typeof confirmEmailCode>>['status']
> {
  return useAuthenticationStep(confirmEmailCode);
}

export function useIsAppleSignInAvailable(): boolean {
  const { appleAuthentication } = useDependencies();
  return (
    useQuery({ queryKey: ['appleSignIn'], queryFn: () => appleAuthentication.isAvailable() }).data ?? false
  );
}
