import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { countSignedOutEvents, mergeSignedOutDatabase } from '../../services/account/signedOutDatabase';
import type { AccountSession } from '../../services/session';
import { photoKeys } from '../photos/photos';
import { reloadQueries } from '../queryClient';
import { recordKeys } from '../records/catalog';
import { useFormatter } from '../useDependencies';
import { useSession } from '../useServiceContext';
import { recordTransferScope } from './accountChange';

const signedOutCountKey = ['signedOutEventCount'];

export interface SignedOutEvents {
  /** The events that were logged without an account and are not merged yet. 0 while signed out. */
  eventCount: number;
  isMerging: boolean;
  offerMerge: () => Promise<void>;
}

export function useSignedOutEvents(): SignedOutEvents {
  const { context, accountSession } = useSession();
  const queryClient = useQueryClient();
  const { formatCount } = useFormatter();

  const { data: eventCount = 0 } = useQuery({
    queryKey: signedOutCountKey,
    queryFn: () => (accountSession ? countSignedOutEvents(accountSession.context) : 0),
  });
  const { mutate, isPending } = useMutation({
    mutationKey: recordKeys.all,
    scope: recordTransferScope,
    mutationFn: (session: AccountSession) => mergeSignedOutDatabase(session.context, session.syncScheduler),
    onSettled: () =>
      Promise.all(
        [recordKeys.all, photoKeys.all, signedOutCountKey].map((queryKey) =>
          reloadQueries(queryClient, queryKey),
        ),
      ),
    meta: {
      errorMessage: 'Couldn’t add those concerts. They are still on this phone, so try again in Settings.',
    },
  });

  async function offerMerge(): Promise<void> {
    const choice = await context.dialogs.showDialog({
      title: `Add ${formatCount(eventCount, 'concert')} to your account?`,
      message:
        'What you logged on this phone without an account then syncs too. You can also do this later in Settings.',
      buttons: [{ value: 'merge', label: 'Add to my account' }],
      dismissLabel: 'Not now',
    });
    if (choice === 'merge' && accountSession) mutate(accountSession);
  }

  return { eventCount, isMerging: isPending, offerMerge };
}

export function useMergePromptAfterSignIn(): void {
  const { isAfterAccountChange } = useSession();
  const { eventCount, offerMerge } = useSignedOutEvents();
  const showPrompt = useEffectEvent(offerMerge);
  const isPromptDue = isAfterAccountChange && eventCount > 0;

  useEffect(() => {
    if (isPromptDue) void showPrompt();
  }, [isPromptDue]);
}
