import type { City, PlacesByKey } from '../../domain/import/venues/placeKey';
import type { Place } from '../../domain/venues/places';

export interface PlaceSearchResult {
  venues: Place[];
  cities: Place[];
}

export interface PlaceSearch {
  /** Returns nothing for a query under two letters. Places in `preferredCountryCodes` rank higher. */
  search(query: string, preferredCountryCodes: readonly string[]): Promise<PlaceSearchResult>;
  /** Returns the venues that have a name or alias with one of `placeKeys`, in rank order. */
  findVenuesByKey(placeKeys: readonly string[]): Promise<PlacesByKey<Place>>;
  /** Returns the cities that have a name or alternate name with one of `placeKeys`, largest first. */
  findCitiesByKey(placeKeys: readonly string[]): Promise<PlacesByKey<City>>;
}
