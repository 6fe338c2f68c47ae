import type { VenueFields } from '../records';
import { hasCoordinates } from './coordinates';
import { formatVenueAddress } from './countries';

export type MapsProvider = 'apple' | 'google';

const ROUTE_URL_PREFIXES: Record<MapsProvider, string> = {
  apple: 'https://maps.apple.com/?daddr=',
  google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/** An approximate position would lead to the city's center, so the maps app gets the name instead. */
export function buildRouteUrl(venue: VenueFields, provider: MapsProvider): string {
  const destination =
    venue.locationPrecision === 'exact' && hasCoordinates(venue)
      ? [venue.lat, venue.lng].join(provider === 'apple' ? ',' : '%2C')
      : encodeURIComponent(formatVenueAddress(venue));
  return ROUTE_URL_PREFIXES[provider] + destination;
}
