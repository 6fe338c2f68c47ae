import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { VenueMap } from '../../components/map/StaticMap';
import { Banner } from '../../components/states/Banner';
import { joinDetails } from '../../domain/formatter';
import type { EventSummary, Venue } from '../../domain/records';
import { hasCoordinates } from '../../domain/venues/coordinates';
import { describeVenueLocation } from '../../domain/venues/countries';
import { UNDELIVERED_VENUE } from '../../domain/venues/venueIdentity';
import { useFormatter } from '../../hooks/useDependencies';

export function VenueCard({ venue, allEvents }: { venue: Venue; allEvents: EventSummary[] }): ReactNode {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const eventCount = useMemo(
    () => allEvents.filter((event) => event.venue === venue).length,
    [allEvents, venue],
  );

  if (venue === UNDELIVERED_VENUE) {
    return <Banner icon={MapPin} title="The venue is on its way" message="It appears with the next sync." />;
  }

  function openVenue(): void {
    navigation.navigate('VenueDetail', { venueId: venue.id });
  }

  return (
    <RowCard>
      <View>
        {hasCoordinates(venue) && (
          // The row below offers the same action to screen readers.
          <Pressable accessible={false} tabIndex={-1} onPress={openVenue}>
            <VenueMap position={venue} precision={venue.locationPrecision} height={120} />
          </Pressable>
        )}
        <ListRow
          icon={MapPin}
          title={venue.name}
          subtitle={joinDetails(describeVenueLocation(venue), formatCount(eventCount, 'concert'))}
          onPress={openVenue}
        />
      </View>
    </RowCard>
  );
}
