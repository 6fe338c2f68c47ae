import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { joinDetails } from '../../domain/formatter';
import type { EventSummary, Venue } from '../../domain/records';
import { formatLocation } from '../../domain/venues/countries';
import { useFormatter } from '../../hooks/useDependencies';

export function VenueCard({ venue, allEvents }: { venue: Venue; allEvents: EventSummary[] }): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const eventCount = useMemo(
    () => allEvents.filter((event) => event.venue === venue).length,
    [allEvents, venue],
  );

  function openVenue(): void {
    navigation.navigate('VenueDetail', { venueId: venue.id });
  }

  return (
    <RowCard>
      <ListRow
        icon={MapPin}
        title={venue.name}
        subtitle={joinDetails(
          formatLocation(venue.city, venue.countryCode),
          formatCount(eventCount, 'concert'),
        )}
        onPress={openVenue}
      />
    </RowCard>
  );
}
