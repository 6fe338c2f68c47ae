import type { ReactNode } from 'react';
import { HeroEventList } from '../../components/events/HeroEventList';
import { Card } from '../../components/layout/Card';
import { Figure, TotalFigures } from '../../components/layout/Figures';
import { MissingRecordState } from '../../components/states/MissingRecordState';
import { QueryContent } from '../../components/states/QueryContent';
import { getYear } from '../../domain/dates';
import { getEventTotals } from '../../domain/events/eventRelations';
import { findFirstCompletedEvent } from '../../domain/events/eventStatus';
import type { RecordGroup } from '../../domain/events/grouping';
import { listVenueGroups } from '../../domain/events/suggestions';
import type { Venue } from '../../domain/records';
import { hasCoordinates } from '../../domain/venues/coordinates';
import { useCatalog } from '../../hooks/records/catalog';
import { useEventRowContext } from '../../hooks/records/useEventRowContext';
import { useRecordEditing } from '../../hooks/records/useRecordEditing';
import { useDependencies } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { VenueActions } from './VenueActions';
import { VenueHero } from './VenueHero';

export function VenueDetailScreen({ route }: ScreenProps<'VenueDetail'>): ReactNode {
  const catalogQuery = useCatalog();
  return (
    <QueryContent query={catalogQuery} subject="this venue">
      {(catalog) => {
        const group = listVenueGroups(catalog).find(({ record }) => record.id === route.params.venueId);
        return group ? <VenueDetail group={group} /> : <MissingRecordState noun="venue" />;
      }}
    </QueryContent>
  );
}

function VenueDetail({ group }: { group: RecordGroup<Venue> }): ReactNode {
  const { record: venue, events } = group;
  const rowContext = useEventRowContext();
  const editing = useRecordEditing(group);
  const { maps } = useDependencies();
  const mapPosition = maps && hasCoordinates(venue) ? venue : null;
  const firstEvent = findFirstCompletedEvent(events, rowContext.today);

  return (
    <HeroEventList
      title={venue.name}
      hero={<VenueHero venue={venue} mapPosition={mapPosition} />}
      isHeroThemed={mapPosition !== null}
      editing={editing}
      events={events}
      rowContext={rowContext}
      rowScope="venue"
    >
      <VenueActions venue={venue} />
      <Card>
        <TotalFigures totals={getEventTotals(events)} keys={['eventCount', 'artistCount']}>
          {firstEvent && <Figure value={String(getYear(firstEvent.date))} label="first visit" />}
        </TotalFigures>
      </Card>
    </HeroEventList>
  );
}
