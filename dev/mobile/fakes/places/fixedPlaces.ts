import { createQueryMatcher, getSearchKey } from '../../../../apps/mobile/src/domain/search';
import type { Place } from '../../../../apps/mobile/src/domain/venues/places';
import type { PlaceSearch } from '../../../../apps/mobile/src/ports/places/placeSearch';

const FIXED_VENUES: Place[] = [
  {
    id: 'fixed:harbour-hall',
    name: 'Harbour Hall',
    city: 'Hamburg',
    region: null,
    countryCode: 'DE',
    lat: 53.54,
    lng: 9.98,
  },
  {
    id: 'fixed:kulturwerft',
    name: 'Kulturwerft',
    city: 'Lübeck',
    region: null,
    countryCode: 'DE',
    lat: 53.88,
    lng: 10.69,
  },
];

/** Returns the matching fixed venues before the results of `placeSearch`. */
export function addFixedPlaces(placeSearch: PlaceSearch): PlaceSearch {
  return {
    ...placeSearch,
    async search(query, preferredCountryCodes) {
      const { venues, cities } = await placeSearch.search(query, preferredCountryCodes);
      const matchesQuery = createQueryMatcher(query);
      const fixedVenues = FIXED_VENUES.filter(
        (venue) => query.length > 1 && matchesQuery(getSearchKey(venue.name + venue.city)),
      );
      return { venues: [...fixedVenues, ...venues], cities };
    },
  };
}
