import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AccountDeletedBanner } from '../../components/account/AccountDeletedBanner';
import { DeletedConflictsBanner } from '../../components/account/DeletedConflictsBanner';
import { RowQuotaBanner } from '../../components/account/RowQuotaBanner';
import { SessionExpiredBanner } from '../../components/account/SessionExpiredBanner';
import { isLongTransfer, SyncProgressCard } from '../../components/account/SyncProgressCard';
import { layoutStyles } from '../../components/theme';
import { useDeletedAccountPrompt } from '../../hooks/account/deletedAccount';
import { useSyncStatus } from '../../hooks/account/sync';
import { useDeletedEventConflicts } from '../../hooks/account/textConflicts';

/** Shows only the most urgent notice. Settings lists all of them. */
export function SyncNotice(): ReactNode {
  const status = useSyncStatus();
  const deletedConflictCount = useDeletedEventConflicts().size;
  const showDeletedAccountPrompt = useDeletedAccountPrompt();

  function renderNotice(): ReactNode {
    if (status?.isAccountDeleted)
      return <AccountDeletedBanner onChoose={() => void showDeletedAccountPrompt()} />;
    if (status?.state === 'sessionExpired') return <SessionExpiredBanner />;
    if (status?.isRowQuotaExceeded) return <RowQuotaBanner />;
    if (status?.progress && isLongTransfer(status.progress))
      return <SyncProgressCard progress={status.progress} />;
    return deletedConflictCount > 0 && <DeletedConflictsBanner eventCount={deletedConflictCount} />;
  }

  const notice = renderNotice();
  return notice && <View style={layoutStyles.listHeader}>{notice}</View>;
}
