import type { Place } from '../../domain/venues/places';

export interface PlaceSearchResult {
  venues: Place[];
  cities: Place[];
}

export interface PlaceSearch {
  /** Returns nothing for a query under two letters. Places in `preferredCountryCodes` rank higher. */
  search(query: string, preferredCountryCodes: readonly string[]): Promise<PlaceSearchResult>;
}
