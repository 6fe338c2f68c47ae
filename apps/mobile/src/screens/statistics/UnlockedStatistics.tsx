import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { AddEventButton } from '../../components/events/AddEventButton';
import { ROLE_FILTER_OPTIONS } from '../../components/events/roleOptions';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TabScreen } from '../../components/layout/TabScreen';
import { MessageState } from '../../components/states/MessageState';
import { layoutStyles } from '../../components/theme';
import { filterEventsByRole, hasBothRoles } from '../../domain/events/eventFilter';
import type { Catalog, EventSummary } from '../../domain/records';
import { listEventYears, selectCountedEvents, UNFILTERED } from '../../domain/statistics/statisticsFilter';
import { useToday } from '../../hooks/device/useToday';
import { useVisibleCatalog } from '../../hooks/records/useVisibleCatalog';
import { useExportCsv, useStatistics } from '../../hooks/statistics/statistics';
import { StatisticsCards } from './StatisticsCards';

export function UnlockedStatistics({ catalog }: { catalog: Catalog }): ReactNode {
  const { events } = useVisibleCatalog(catalog);
  const today = useToday();
  const countedEvents = useMemo(() => selectCountedEvents(events, UNFILTERED, today), [events, today]);
  if (countedEvents.length > 0) return <FilteredStatistics events={countedEvents} />;

  return (
    <TabScreen title="Statistics">
      {events.length === 0 ? (
        <MessageState title="Nothing to count yet" message="Log a concert, and your numbers start here.">
          <AddEventButton />
        </MessageState>
      ) : (
        <MessageState
          icon={CalendarClock}
          title="The best is yet to come"
          message="A concert counts from the day after it. Planned and cancelled ones don’t count."
        >
          <AddEventButton />
        </MessageState>
      )}
    </TabScreen>
  );
}

function FilteredStatistics({ events }: { events: EventSummary[] }): ReactNode {
  const exportCsv = useExportCsv();
  const [selection, setSelection] = useState(UNFILTERED);

  // A selection that no longer has events falls back to all.
  const hasRoleFilter = useMemo(() => hasBothRoles(events), [events]);
  const role = hasRoleFilter ? selection.role : 'all';
  const years = useMemo(() => listEventYears(filterEventsByRole(events, role)), [events, role]);
  const year = years.find((candidate) => candidate === selection.year) ?? null;
  const statistics = useStatistics(events, { year, role });

  return (
    <TabScreen
      title="Statistics"
      actions={
        <IconButton
          label="Export CSV"
          caption="Export CSV"
          icon={Share}
          onPress={() => !exportCsv.isPending && exportCsv.mutate(statistics.events)}
        />
      }
    >
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={layoutStyles.screenMargin}
        >
          <ChipGroup
            label="Year"
            options={[
              { value: null, label: 'All years' },
              ...years.map((value) => ({ value, label: String(value) })),
            ]}
            value={year}
            onChange={(value) => setSelection({ year: value, role })}
          />
        </ScrollView>
      </View>
      <ScrollScreen>
        <View style={layoutStyles.stack}>
          {hasRoleFilter && (
            <SegmentedControl
              label="Your role"
              options={ROLE_FILTER_OPTIONS}
              value={role}
              onChange={(value) => setSelection({ year, role: value })}
            />
          )}
          <StatisticsCards statistics={statistics} filter={{ year, role }} />
        </View>
      </ScrollScreen>
    </TabScreen>
  );
}
