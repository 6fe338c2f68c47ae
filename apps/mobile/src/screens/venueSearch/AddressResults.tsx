import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { SuggestionRow } from '../../components/forms/SuggestionRow';
import { ListRow } from '../../components/layout/ListRow';
import type { VenueDraft } from '../../domain/records';
import { getNameKey } from '../../domain/text';
import { formatLocation } from '../../domain/venues/countries';
import { useDependencies } from '../../hooks/useDependencies';
import type { GeocodedAddress, GeocodeResult } from '../../ports/places/geocoder';

interface AddressResultsProps {
  query: string;
  result: GeocodeResult | null | undefined;
  isError: boolean;
  onEdit: (venue: VenueDraft) => void;
}

/** A result without a street, or for a query that names only the city, is the center of an area. */
function createVenueFromAddress(query: string, { street, ...location }: GeocodedAddress): VenueDraft {
  const isCityQuery = getNameKey(query) === getNameKey(location.city ?? '');
  const locationPrecision = street === null || isCityQuery ? 'city' : 'exact';
  return { ...location, name: isCityQuery ? '' : query, locationPrecision, providerPlaceId: null };
}

export function AddressResults({ query, result, isError, onEdit }: AddressResultsProps): ReactNode {
  const { externalLinks } = useDependencies();

  if (isError)
    return (
      <ListRow
        icon={CloudOff}
        title="Couldn’t search the map"
        subtitle="Check your connection, or enter the venue by hand."
      />
    );
  if (!result) return null;
  if (result.status === 'denied') {
    return (
      <ListRow
        icon={MapPinOff}
        title="Map search needs location access"
        subtitle="Allow it in Settings."
        onPress={() => void externalLinks.openAppSettings()}
      />
    );
  }
  if (result.addresses.length === 0) {
    return (
      <ListRow
        icon={MapPinOff}
        title="Nothing found on the map"
        subtitle="Try the street address and the city."
      />
    );
  }
  return result.addresses.map((address) => (
    <SuggestionRow
      key={`${address.lat},${address.lng}`}
      title={address.street ?? query}
      subtitle={formatLocation(address.city, address.countryCode)}
      onPress={() => onEdit(createVenueFromAddress(query, address))}
    />
  ));
}
