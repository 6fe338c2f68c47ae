import type { ReactNode } from 'react';
import { HeroEventList } from '../../components/events/HeroEventList';
import { Hero } from '../../components/headers/Hero';
import { Card } from '../../components/layout/Card';
import { TotalFigures } from '../../components/layout/Figures';
import { MissingRecordState } from '../../components/states/MissingRecordState';
import { QueryContent } from '../../components/states/QueryContent';
import { getEventTotals } from '../../domain/events/eventRelations';
import { findFirstCompletedEvent } from '../../domain/events/eventStatus';
import type { RecordGroup } from '../../domain/events/grouping';
import { listArtistGroups } from '../../domain/events/suggestions';
import type { Artist } from '../../domain/records';
import { useCatalog } from '../../hooks/records/catalog';
import { useEventRowContext } from '../../hooks/records/useEventRowContext';
import { useRecordEditing } from '../../hooks/records/useRecordEditing';
import { useFormatter } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';

export function ArtistDetailScreen({ route }: ScreenProps<'ArtistDetail'>): ReactNode {
  const catalogQuery = useCatalog();
  return (
    <QueryContent query={catalogQuery} subject="this artist">
      {(catalog) => {
        const group = listArtistGroups(catalog).find(({ record }) => record.id === route.params.artistId);
        return group ? <ArtistDetail group={group} /> : <MissingRecordState noun="artist" />;
      }}
    </QueryContent>
  );
}

function ArtistDetail({ group }: { group: RecordGroup<Artist> }): ReactNode {
  const { record: artist, events } = group;
  const { formatDate } = useFormatter();
  const rowContext = useEventRowContext();
  const editing = useRecordEditing(group);
  const firstEvent = findFirstCompletedEvent(events, rowContext.today);

  return (
    <HeroEventList
      title={artist.name}
      hero={
        <Hero
          title={artist.name}
          subtitle={firstEvent && `First concert: ${formatDate(firstEvent.date, 'long')}`}
        />
      }
      editing={editing}
      events={events}
      rowContext={rowContext}
      rowScope="artist"
    >
      <Card>
        <TotalFigures totals={getEventTotals(events)} keys={['eventCount', 'venueCount', 'cityCount']} />
      </Card>
    </HeroEventList>
  );
}
