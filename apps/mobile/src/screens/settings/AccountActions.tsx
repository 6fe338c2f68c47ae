import type { ReactNode } from 'react';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useDeleteAccount, useSignOut } from '../../hooks/account/account';
import { useDeletedAccountPrompt } from '../../hooks/account/deletedAccount';
import { useSyncStatus } from '../../hooks/account/sync';
import { useDependencies, useFormatter } from '../../hooks/useDependencies';

export function AccountActions(): ReactNode {
  const { dialogs } = useDependencies();
  const { formatCount } = useFormatter();
  const { pendingCount = 0, isAccountDeleted = false } = useSyncStatus() ?? {};
  const showDeletedAccountPrompt = useDeletedAccountPrompt();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  async function confirmSignOut(): Promise<void> {
    const choice = await dialogs.showDialog({
      title: 'Sign out?',
      message:
        pendingCount > 0
          ? `This phone keeps ${formatCount(pendingCount, 'pending change')} until you sign in again.`
          : 'Your concerts stay in your account, and come back when you sign in again.',
      buttons: [{ value: 'signOut', label: 'Sign out' }],
      dismissLabel: 'Cancel',
    });
    if (choice) signOut.mutate();
  }

  async function confirmDeletion(): Promise<void> {
    const choice = await dialogs.showDialog({
      title: 'Delete your account?',
      message:
        'Everything on the server is removed for good. You can keep your concerts and photos on this phone.',
      buttons: [
        { value: 'erase', label: 'Delete everything', isDestructive: true },
        { value: 'keep', label: 'Delete, keep on this phone' },
      ],
      dismissLabel: 'Cancel',
    });
    if (choice) deleteAccount.mutate({ keepRecords: choice === 'keep' });
  }

  if (isAccountDeleted) {
    return (
      <RowCard>
        <ListRow title="Sign out" trailing={null} onPress={() => void showDeletedAccountPrompt()} />
      </RowCard>
    );
  }
  return (
    <RowCard>
      <ListRow title="Sign out" trailing={null} onPress={() => void confirmSignOut()} />
      <ListRow
        title="Delete account"
        titleColor="danger"
        trailing={null}
        onPress={() => void confirmDeletion()}
      />
    </RowCard>
  );
}
