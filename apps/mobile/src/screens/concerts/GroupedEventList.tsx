import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { EventList } from '../../components/events/EventList';
import { ROLE_FILTER_OPTIONS } from '../../components/events/roleOptions';
import { Message } from '../../components/states/MessageState';
import { layoutStyles, spacing } from '../../components/theme';
import {
  filterEventsByRole,
  hasBothRoles,
  searchEvents,
  type RoleFilter,
} from '../../domain/events/eventFilter';
import { findNextPlannedEvent } from '../../domain/events/eventStatus';
import { groupEvents, type EventGrouping, type SectionOrder } from '../../domain/events/grouping';
import type { EventSummary } from '../../domain/records';
import { useSyncNow } from '../../hooks/account/sync';
import { useEventRowContext } from '../../hooks/records/useEventRowContext';
import { useRecordNavigation } from '../../hooks/records/useRecordNavigation';
import { NextEventTicket } from './NextEventTicket';
import { SectionOrderButton } from './SectionOrderButton';

const GROUPING_OPTIONS = [
  { value: 'year', label: 'Year' },
  { value: 'artist', label: 'Artist' },
  { value: 'venue', label: 'Venue' },
] as const;

export function GroupedEventList({
  events,
  searchQuery,
}: {
  events: EventSummary[];
  searchQuery: string;
}): ReactNode {
  const rowContext = useEventRowContext();
  const syncNow = useSyncNow();
  const { openRecord } = useRecordNavigation();
  const [grouping, setGrouping] = useState<EventGrouping>('year');
  const [order, setOrder] = useState<SectionOrder>('count');
  const [selectedRole, setSelectedRole] = useState<RoleFilter>('all');
  const query = useDeferredValue(searchQuery);

  const hasRoleFilter = useMemo(() => hasBothRoles(events), [events]);
  const role = hasRoleFilter ? selectedRole : 'all';
  const visibleEvents = useMemo(
    () => filterEventsByRole(searchEvents(events, query), role),
    [events, query, role],
  );
  const sections = useMemo(
    () => groupEvents(visibleEvents, grouping, order),
    [visibleEvents, grouping, order],
  );
  const nextPlannedEvent =
    grouping === 'year' && query === '' && findNextPlannedEvent(visibleEvents, rowContext.today);

  return (
    <>
      <View style={styles.grouping}>
        <SegmentedControl
          label="Group by"
          options={GROUPING_OPTIONS}
          value={grouping}
          onChange={setGrouping}
        />
      </View>
      <EventList
        sections={sections}
        selectionKey={[grouping, order, role, query].join()}
        rowContext={rowContext}
        rowScope={grouping === 'year' ? 'none' : grouping}
        hasStickyHeaders
        onRefresh={rowContext.isSignedIn ? () => syncNow.mutate() : undefined}
        refreshing={syncNow.isPending}
        onSelectRecord={openRecord}
        emptyState={
          <Message
            icon={SearchX}
            title="No matching concerts"
            message="Check the spelling, or try fewer words."
          />
        }
        header={
          <View style={layoutStyles.screenMargin}>
            <View style={[layoutStyles.wrappingRow, styles.filters]}>
              {hasRoleFilter && (
                <ChipGroup
                  label="Your role"
                  options={ROLE_FILTER_OPTIONS}
                  value={role}
                  onChange={setSelectedRole}
                />
              )}
              {grouping !== 'year' && <SectionOrderButton value={order} onChange={setOrder} />}
            </View>
            {nextPlannedEvent && <NextEventTicket event={nextPlannedEvent} context={rowContext} />}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  grouping: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  filters: { justifyContent: 'space-between', rowGap: 0 },
});
