import { useMemo, type ReactNode } from 'react';
import { EventList } from '../../components/events/EventList';
import { MissingRecordState } from '../../components/states/MissingRecordState';
import { QueryContent } from '../../components/states/QueryContent';
import { groupEventsByYear } from '../../domain/events/grouping';
import { useCatalog } from '../../hooks/records/catalog';
import { useEventRowContext } from '../../hooks/records/useEventRowContext';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function EventSelectionScreen({ route }: ScreenProps<'EventSelection'>): ReactNode {
  const { eventIds } = route.params;
  const catalogQuery = useCatalog();
  const rowContext = useEventRowContext();
  const allEvents = catalogQuery.data?.events;

  const sections = useMemo(() => {
    const selectedIds = new Set(eventIds);
    return groupEventsByYear(allEvents?.filter((event) => selectedIds.has(event.id)) ?? []);
  }, [allEvents, eventIds]);

  return (
    <QueryContent query={catalogQuery} subject="these concerts">
      {() =>
        sections.length > 0 ? (
          <EventList sections={sections} rowContext={rowContext} rowScope="none" hasStickyHeaders />
        ) : (
          <MissingRecordState noun="concert" />
        )
      }
    </QueryContent>
  );
}
