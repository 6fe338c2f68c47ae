import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import type { EventRowContext } from '../../domain/events/eventRowContext';
import { flattenSections, type EventListItem, type EventSection } from '../../domain/events/grouping';
import type { Artist, Venue } from '../../domain/records';
import { useBottomPadding } from '../layout/useBottomPadding';
import { layoutStyles } from '../theme';
import { EventRow } from './EventRow';
import { EVENT_ROW_HEIGHT, type EventRowScope } from './EventRowContent';
import { EventSectionHeader } from './EventSectionHeader';

interface EventListProps extends Pick<
  LegendListProps<EventListItem>,
  'onScroll' | 'onRefresh' | 'refreshing'
> {
  sections: readonly EventSection[];
  /** Identifies the filter and order behind `sections`. A change scrolls to the top. */
  selectionKey?: string;
  rowContext: EventRowContext;
  rowScope: EventRowScope;
  header?: ReactElement;
  emptyState?: ReactElement;
  hasStickyHeaders?: boolean;
  onSelectRecord?: (record: Artist | Venue) => void;
}

function getItemKey({ section, event }: EventListItem): string {
  return event ? section.key + event.id : section.key;
}

function getItemType({ event }: EventListItem): string {
  return event ? 'event' : 'header';
}

export function EventList(props: EventListProps): ReactNode {
  const {
    sections,
    selectionKey,
    rowContext,
    rowScope,
    header,
    emptyState,
    hasStickyHeaders,
    onSelectRecord,
    ...listProps
  } = props;
  const { items, headerIndexes } = useMemo(() => flattenSections(sections), [sections]);
  const paddingBottom = useBottomPadding();
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    const list = listRef.current;
    if (list && list.getState().scroll > 0) void list.scrollToOffset({ offset: 0, animated: false });
  }, [selectionKey]);

  return (
    <LegendList
      {...listProps}
      ref={listRef}
      data={items}
      extraData={rowContext}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      estimatedItemSize={EVENT_ROW_HEIGHT}
      recycleItems
      stickyHeaderIndices={hasStickyHeaders ? headerIndexes : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={layoutStyles.fill}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item: { section, event } }) =>
        event ? (
          <EventRow
            event={event}
            context={rowContext}
            scope={rowScope}
            isYearVisible={section.record !== null}
          />
        ) : (
          <EventSectionHeader section={section} onSelectRecord={onSelectRecord} />
        )
      }
    />
  );
}
