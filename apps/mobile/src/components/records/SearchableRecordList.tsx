import { LegendList } from '@legendapp/list/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortRecordGroups, type RecordGroup } from '../../domain/events/grouping';
import { searchRecordGroups } from '../../domain/events/suggestions';
import { SearchField } from '../forms/SearchField';
import { useBottomPadding } from '../layout/useBottomPadding';
import { Message } from '../states/MessageState';
import { layoutStyles, spacing } from '../theme';
import { RecordRow } from './RecordRow';

interface SearchableRecordListProps {
  searchLabel: string;
  groups: readonly RecordGroup[];
  onSelect: (group: RecordGroup) => void;
}

export function SearchableRecordList({
  searchLabel,
  groups,
  onSelect,
}: SearchableRecordListProps): ReactNode {
  const [query, setQuery] = useState('');
  const paddingBottom = useBottomPadding();
  const sortedGroups = useMemo(() => sortRecordGroups(groups, 'name'), [groups]);
  const matchingGroups = useMemo(() => searchRecordGroups(sortedGroups, query), [sortedGroups, query]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <LegendList
        data={matchingGroups}
        extraData={query}
        keyExtractor={(group) => group.record.id}
        renderItem={({ item }) => <RecordRow group={item} query={query} onPress={() => onSelect(item)} />}
        ListEmptyComponent={
          <Message icon={SearchX} title="No matches" message="Check the spelling, or try fewer words." />
        }
        estimatedItemSize={58}
        recycleItems
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={layoutStyles.fill}
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
