import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { AddEventButton } from '../../components/events/AddEventButton';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { LoadingState } from '../../components/states/LoadingState';
import { MessageState } from '../../components/states/MessageState';
import { Spinner } from '../../components/states/Spinner';
import { useSyncNow, useSyncStatus } from '../../hooks/account/sync';
import { useDependencies } from '../../hooks/useDependencies';

const SYNC_SUBTITLE = 'Get concerts from your other devices';

export function EmptyConcerts(): ReactNode {
  const navigation = useNavigation();
  const { hasServer } = useDependencies();
  const syncStatus = useSyncStatus();
  const syncNow = useSyncNow();
  if (syncStatus?.progress?.phase === 'pull') return <LoadingState label="Getting your concerts" />;

  return (
    <MessageState title="No concerts yet" message="Start with the last one you went to.">
      <AddEventButton />
      <Section title="Or bring your history">
        <RowCard>
          <ListRow
            icon={FileSpreadsheet}
            title="Import a spreadsheet"
            subtitle="A CSV file, in any column order"
            onPress={() => navigation.navigate('Import')}
          />
          {hasServer && !syncStatus && (
            <ListRow
              icon={RefreshCw}
              title="Sign in"
              subtitle={SYNC_SUBTITLE}
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
          {syncStatus && (
            <ListRow
              icon={RefreshCw}
              title="Sync now"
              subtitle={SYNC_SUBTITLE}
              trailing={syncNow.isPending && <Spinner />}
              onPress={() => syncNow.mutate()}
            />
          )}
        </RowCard>
      </Section>
    </MessageState>
  );
}
