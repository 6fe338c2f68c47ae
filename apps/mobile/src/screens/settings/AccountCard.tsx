import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/art/Cover';
import { RowCard } from '../../components/layout/Card';
import { ListRow, rowStyle } from '../../components/layout/ListRow';
import { Spinner } from '../../components/states/Spinner';
import { AppText } from '../../components/text/AppText';
import { Icon } from '../../components/text/Icon';
import { layoutStyles, spacing } from '../../components/theme';
import { getLocalDate } from '../../domain/dates';
import { joinDetails } from '../../domain/formatter';
import type { IsoDateTime } from '../../domain/records';
import type { SyncStatus } from '../../domain/sync/syncStatus';
import { useSyncNow, useSyncStatus } from '../../hooks/account/sync';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useToday } from '../../hooks/device/useToday';
import { useFormatter } from '../../hooks/useDependencies';
import { useSession } from '../../hooks/useServiceContext';
import { SyncNotices } from './SyncNotices';

function describeState(
  { state, isAccountDeleted, pendingCount }: SyncStatus,
  isOnline: boolean,
): { text: string | null; icon: LucideIcon; isWarning: boolean } {
  if (isAccountDeleted) return { text: 'Account deleted', icon: CloudOff, isWarning: true };
  if (!isOnline) return { text: 'Offline', icon: CloudOff, isWarning: true };
  if (state === 'unreachable') return { text: 'Server unreachable', icon: CloudOff, isWarning: true };
  if (state === 'failed') return { text: 'Sync failed, retrying', icon: CloudAlert, isWarning: true };
  if (state === 'sessionExpired') return { text: 'Paused', icon: CloudAlert, isWarning: true };
  if (state === 'syncing') return { text: 'Syncing…', icon: RefreshCw, isWarning: false };
  return pendingCount > 0
    ? { text: null, icon: CloudUpload, isWarning: true }
    : { text: 'Up to date', icon: CloudCheck, isWarning: false };
}

function AccountRow({ name, status }: { name: string; status: SyncStatus }): ReactNode {
  const { formatCount } = useFormatter();
  const { text, icon, isWarning } = describeState(status, useIsOnline());
  const color = isWarning ? 'warning' : 'textSecondary';

  return (
    <View style={[rowStyle, styles.account]}>
      <Thumbnail name={name} size={44} isRound />
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <View style={[layoutStyles.row, styles.status]}>
          <Icon icon={icon} color={color} size={15} />
          <AppText variant="detail" color={color} style={layoutStyles.fill}>
            {joinDetails(
              text,
              status.pendingCount > 0 && `${formatCount(status.pendingCount, 'change')} pending`,
            )}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function AccountCard(): ReactNode {
  const navigation = useNavigation();
  const { accountSession } = useSession();
  const { formatDate, formatTime } = useFormatter();
  const today = useToday();
  const status = useSyncStatus();
  const syncNow = useSyncNow();

  function formatLastSync(lastSyncAt: IsoDateTime): string {
    const instant = new Date(lastSyncAt);
    const date = getLocalDate(instant);
    return `Last synced ${date === today ? formatTime(instant) : formatDate(date, 'medium')}`;
  }

  if (!accountSession || !status) {
    return (
      <RowCard>
        <ListRow
          icon={RefreshCw}
          title="Sign in"
          subtitle="Sync your concerts between devices"
          onPress={() => navigation.navigate('SignIn')}
        />
      </RowCard>
    );
  }
  return (
    <>
      <RowCard>
        <AccountRow name={accountSession.account.email ?? 'Signed in with Apple'} status={status} />
        <ListRow
          leading={status.state === 'syncing' ? <Spinner color="accent" /> : <Icon icon={RefreshCw} />}
          title="Sync now"
          value={status.lastSyncAt ? formatLastSync(status.lastSyncAt) : 'Not synced yet'}
          trailing={null}
          onPress={() => syncNow.mutate()}
        />
      </RowCard>
      <SyncNotices status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  account: { paddingVertical: spacing.md },
  status: { gap: 6 },
});
