import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortRecordGroups, type RecordGroup } from '../../domain/events/grouping';
import { searchRecordGroups } from '../../domain/events/suggestions';
import { SearchField } from '../forms/SearchField';
import { spacing } from '../theme';
import { RecordList } from './RecordList';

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
  const sortedGroups = useMemo(() => sortRecordGroups(groups, 'name'), [groups]);
  const items = searchRecordGroups(sortedGroups, query).map((group) => ({
    group,
    query,
    onPress: () => onSelect(group),
  }));

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <RecordList items={items} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
