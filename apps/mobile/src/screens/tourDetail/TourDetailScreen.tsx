import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { HeroEventList } from '../../components/events/HeroEventList';
import { Hero } from '../../components/headers/Hero';
import { Card } from '../../components/layout/Card';
import { TotalFigures } from '../../components/layout/Figures';
import { MissingRecordState } from '../../components/states/MissingRecordState';
import { QueryContent } from '../../components/states/QueryContent';
import { getEventTotals, listTourEvents, type TourReference } from '../../domain/events/eventRelations';
import { createNextDateDraft } from '../../domain/forms/eventForm';
import type { EventSummary } from '../../domain/records';
import { useCatalog } from '../../hooks/records/catalog';
import { useEventRowContext } from '../../hooks/records/useEventRowContext';
import { useFormatter } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes/routeParameters';
import { TourMap } from './TourMap';

export function TourDetailScreen({ route }: ScreenProps<'TourDetail'>): ReactNode {
  const catalogQuery = useCatalog();
  return (
    <QueryContent query={catalogQuery} subject="this tour">
      {({ events }) => <TourDetail tour={route.params} allEvents={events} />}
    </QueryContent>
  );
}

function TourDetail({ tour, allEvents }: { tour: TourReference; allEvents: EventSummary[] }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const rowContext = useEventRowContext();
  const events = useMemo(() => listTourEvents(allEvents, tour), [allEvents, tour]);
  const [firstEvent] = events;
  const lastEvent = events.at(-1);
  if (!firstEvent || !lastEvent) return <MissingRecordState noun="tour" />;

  const dateRange = [...new Set([firstEvent.date, lastEvent.date])]
    .map((date) => formatDate(date, 'medium'))
    .join(' – ');
  return (
    <HeroEventList
      title={tour.tourName}
      hero={<Hero title={tour.tourName} overline={firstEvent.artists[0]?.name} subtitle={dateRange} />}
      events={events}
      rowContext={rowContext}
      rowScope="tour"
    >
      <Card>
        <TotalFigures totals={getEventTotals(events)} keys={['eventCount', 'cityCount', 'countryCount']} />
      </Card>
      <TourMap events={events} />
      <Button
        label="Add another date"
        icon={CopyPlus}
        variant="secondary"
        onPress={() =>
          navigation.navigate('EventEditor', { draft: createNextDateDraft(lastEvent), isDetailSkipped: true })
        }
      />
    </HeroEventList>
  );
}
