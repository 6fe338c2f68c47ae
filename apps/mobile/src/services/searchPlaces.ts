import type { PlaceSearch, PlaceSearchResult } from '../ports/places/placeSearch';

const MAX_CITY_WORD_COUNT = 3;

export interface PlaceMatches extends PlaceSearchResult {
  /** The leading words of the query, if only its trailing words match `cities`. */
  venueName: string;
}

/** If nothing matches the whole query, it is read as an unlisted venue followed by its city. */
export async function searchPlaces(
  placeSearch: PlaceSearch,
  query: string,
  countryCodes: readonly string[],
): Promise<PlaceMatches> {
  const result = await placeSearch.search(query, countryCodes);
  if (result.venues.length + result.cities.length > 0) return { ...result, venueName: '' };

  const words = query.split(' ');
  for (
    let splitIndex = Math.max(1, words.length - MAX_CITY_WORD_COUNT);
    splitIndex < words.length;
    splitIndex++
  ) {
    const { cities } = await placeSearch.search(words.slice(splitIndex).join(' '), countryCodes);
    if (cities.length > 0)
      return { venues: [], cities, venueName: words.slice(0, splitIndex).join(' ').replace(/,$/, '') };
  }
  return { ...result, venueName: '' };
}
