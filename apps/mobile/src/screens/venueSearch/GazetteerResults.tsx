import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { Banner } from '../../components/states/Banner';
import { Spinner } from '../../components/states/Spinner';
import type { Venue, VenueDraft } from '../../domain/records';
import { formatLocation } from '../../domain/venues/countries';
import { createVenueFromPlace, createVenueInCity } from '../../domain/venues/places';
import { areDuplicateVenues } from '../../domain/venues/venueIdentity';
import { usePlaceSearch } from '../../hooks/places';

interface GazetteerResultsProps {
  query: string;
  /** The user's venues that the screen already shows. */
  listedVenues: Venue[];
  onSelect: (venue: VenueDraft) => void;
  onEdit: (venue: VenueDraft) => void;
}

const MAX_VENUE_COUNT = 8;
const MAX_CITY_COUNT = 4;

export function GazetteerResults({
  query,
  listedVenues,
  onSelect,
  onEdit,
}: GazetteerResultsProps): ReactNode {
  const { data, isError, isFetching, refetch } = usePlaceSearch(query);
  const venueName = data?.venueName ?? '';
  const cities = data?.cities.slice(0, MAX_CITY_COUNT) ?? [];
  const venues = (data?.venues ?? [])
    .map(createVenueFromPlace)
    .filter((venue) => !listedVenues.some((listedVenue) => areDuplicateVenues(listedVenue, venue)))
    .slice(0, MAX_VENUE_COUNT);

  if (isError) {
    return (
      <Banner
        icon={TriangleAlert}
        iconColor="warning"
        title="Couldn’t open the list of places"
        message="You can still search the map or enter the venue by hand."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  if (isFetching && query.length > 1 && venues.length + cities.length === 0) return <Spinner />;

  return (
    <>
      {venues.length > 0 && (
        <Section title="Venues">
          <RowCard>
            {venues.map((venue) => (
              <ListRow
                key={venue.providerPlaceId}
                icon={MapPin}
                title={venue.name}
                subtitle={formatLocation(venue.city, venue.countryCode)}
                query={query}
                trailing={null}
                onPress={() => onSelect(venue)}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {cities.length > 0 && (
        <Section title={venueName === '' ? 'Cities' : `Add “${venueName}” in`}>
          <RowCard>
            {cities.map((city) => (
              <ListRow
                key={city.id}
                icon={Building}
                title={city.name}
                subtitle={formatLocation(city.region, city.countryCode)}
                query={query}
                onPress={() => onEdit(createVenueInCity(venueName, city))}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
