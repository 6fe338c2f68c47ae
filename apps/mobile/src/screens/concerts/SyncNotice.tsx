import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SessionExpiredBanner } from '../../components/account/SessionExpiredBanner';
import { isLongTransfer, SyncProgressCard } from '../../components/account/SyncProgressCard';
import { layoutStyles } from '../../components/theme';
import { useSyncStatus } from '../../hooks/account/sync';

export function SyncNotice(): ReactNode {
  const status = useSyncStatus();
  if (status?.state === 'sessionExpired')
    return (
      <View style={layoutStyles.listHeader}>
        <SessionExpiredBanner />
      </View>
    );
  if (!status?.progress || !isLongTransfer(status.progress)) return null;
  return (
    <View style={layoutStyles.listHeader}>
      <SyncProgressCard progress={status.progress} />
    </View>
  );
}
