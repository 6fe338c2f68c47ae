import { getSearchTokens } from '../../search';
import type { Place } from '../../venues/places';

export interface City extends Place {
  /** The GeoNames code of `region`, such as "OR" or "ENG". Numeric in most countries. */
  regionCode: string | null;
  population: number;
}

/** Maps a result of `getPlaceKey` to the places with that name. */
export type PlacesByKey<Item extends Place> = Map<string, Item[]>;

const CANONICAL_TOKENS = new Map([
  ['the', ''],
  ['and', ''],
  ['saint', 'st'],
  ['sankt', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
  ['theater', 'theatre'],
  ['amphitheater', 'amphitheatre'],
  ['center', 'centre'],
]);

/** Equal for spellings of one name, such as "The Saint Paul Theater" and "St. Paul Theatre". */
export function getPlaceKey(name: string): string {
  const tokens = getSearchTokens(name).map((token) => CANONICAL_TOKENS.get(token) ?? token);
  return tokens.join('') || name.trim().toLowerCase();
}
