import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Section } from '../../components/layout/Section';
import { TabScreen } from '../../components/layout/TabScreen';
import type { Entitlement } from '../../domain/statistics/entitlement';
import { useLastImportReceipt } from '../../hooks/importing';
import { useEntitlement } from '../../hooks/statistics/entitlement';
import { useSession } from '../../hooks/useServiceContext';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { PhotoSettings } from './PhotoSettings';
import { UndoImportRow } from './UndoImportRow';

function describeEntitlement({ unlocked, isAwaitingApproval }: Entitlement): string {
  if (unlocked) return 'Unlocked';
  return isAwaitingApproval ? 'Awaiting approval' : 'Locked';
}

export function SettingsScreen(): ReactNode {
  const { context, accountSession } = useSession();
  const lastImportReceipt = useLastImportReceipt();
  const entitlement = useEntitlement().data;
  const navigation = useNavigation();
  return (
    <TabScreen title="Settings">
      <ScrollScreen>
        {context.hasServer && <AccountCard />}
        <PhotoSettings />
        <Section title="Your concerts">
          <RowCard>
            <ListRow
              icon={Users}
              title="Artists and venues"
              onPress={() => navigation.navigate('ArtistsAndVenues')}
            />
            <ListRow
              icon={FileSpreadsheet}
              title="Import a spreadsheet"
              onPress={() => navigation.navigate('Import')}
            />
            {lastImportReceipt && <UndoImportRow receipt={lastImportReceipt} />}
            <ListRow
              icon={ChartColumn}
              title="Statistics"
              value={entitlement && describeEntitlement(entitlement)}
              onPress={() => navigation.navigate('Tabs', { screen: 'Statistics' })}
            />
            <ListRow
              icon={Trash}
              title="Recently deleted"
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </RowCard>
        </Section>
        <RowCard>
          <ListRow
            icon={Info}
            title="About"
            value="Privacy and credits"
            onPress={() => navigation.navigate('About')}
          />
        </RowCard>
        {accountSession && <AccountActions />}
      </ScrollScreen>
    </TabScreen>
  );
}
