import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { TabScreen } from '../../components/layout/TabScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { spacing } from '../../components/theme';
import { useCatalog } from '../../hooks/records/catalog';
import { EmptyConcerts } from './EmptyConcerts';
import { GroupedEventList } from './GroupedEventList';
import { SyncNotice } from './SyncNotice';

export function ConcertsScreen(): ReactNode {
  const navigation = useNavigation();
  const catalogQuery = useCatalog();
  // Null while the search field is closed.
  const [searchQuery, setSearchQuery] = useState<string | null>(null);
  const hasEvents = Boolean(catalogQuery.data?.events.length);

  const searchButton =
    searchQuery === null ? (
      <IconButton label="Search" icon={Search} onPress={() => setSearchQuery('')} />
    ) : (
      <IconButton label="Close search" icon={X} onPress={() => setSearchQuery(null)} />
    );

  return (
    <TabScreen
      title="Concerts"
      actions={
        <>
          {hasEvents && searchButton}
          <IconButton
            label="New concert"
            icon={Plus}
            variant="accent"
            onPress={() => navigation.navigate('EventEditor')}
          />
        </>
      }
    >
      <SyncNotice />
      {hasEvents && searchQuery !== null && (
        <View style={styles.search}>
          <SearchField
            label="Artist, venue, city, note…"
            value={searchQuery}
            onChange={setSearchQuery}
            autoFocus
          />
        </View>
      )}
      <QueryContent query={catalogQuery} subject="your concerts">
        {({ events }) =>
          hasEvents ? <GroupedEventList events={events} searchQuery={searchQuery ?? ''} /> : <EmptyConcerts />
        }
      </QueryContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
