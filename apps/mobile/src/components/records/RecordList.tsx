import { LegendList } from '@legendapp/list/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import type { RecordGroup } from '../../domain/events/grouping';
import { useBottomPadding } from '../layout/useBottomPadding';
import { Message } from '../states/MessageState';
import { layoutStyles } from '../theme';
import { RecordRow } from './RecordRow';

export interface RecordListItem {
  group: RecordGroup;
  /** Replaces the event count. */
  value?: string;
  query?: string;
  onPress: () => void;
}

export function RecordList({
  items,
  header,
}: {
  items: readonly RecordListItem[];
  header?: ReactElement;
}): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <LegendList
      data={items}
      keyExtractor={(item) => item.group.record.id}
      renderItem={({ item }) => <RecordRow {...item} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={layoutStyles.listHeader}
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
  );
}
