import { normalizeLine } from '../../text';
import type { Coordinates } from '../../venues/coordinates';
import { UNKNOWN_VENUE } from '../../venues/venueIdentity';
import { getPlaceKey } from './placeKey';
import { isKnownQualifier, parseCountryQualifier, parseQualifier, type Qualifier } from './qualifiers';

/** The cells of a row that describe its venue. */
export interface VenueCells {
  name: string;
  city: string;
  region: string;
  country: string;
  position: Coordinates | null;
  /** True if the name, city and country must stay as written. */
  isLiteral: boolean;
}

/** One way to divide `VenueCells` into a venue, a city and its qualifiers. */
export interface VenueQuery {
  name: string;
  nameKey: string;
  city: string;
  cityKey: string;
  qualifiers: Qualifier[];
}

export interface VenueQueries {
  /** Tried in order against the gazetteer. */
  candidates: VenueQuery[];
  /** Applies if the gazetteer knows none of `candidates`. */
  fallback: VenueQuery;
}

const UNKNOWN_NAME_PATTERN = /^(|\?+|unknown|tb[acd]|unbekannt|inconnue?|desconocido)$/i;
/** Venue, room, street, city, region and country. */
const MAX_ADDRESS_PART_COUNT = 6;

function splitAtCommas(text: string): string[] {
  return text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
}

function createQuery(name: string, city: string, qualifiers: Qualifier[]): VenueQuery {
  return { name, nameKey: getPlaceKey(name), city, cityKey: getPlaceKey(city), qualifiers };
}

/** Divides "Portland, ME", "Portland ME" or "Gent (BE)" into the city and its qualifiers. */
export function parseCityText(text: string): { city: string; qualifiers: Qualifier[] } {
  const [firstPart = '', ...otherParts] = splitAtCommas(text);
  if (otherParts.length >= MAX_ADDRESS_PART_COUNT) return { city: text, qualifiers: [] };

  const qualifiers = otherParts.map(parseQualifier);
  const suffixMatch = / (?:([A-Z]{2,3})|\(([^()]+)\))$/.exec(firstPart);
  const suffix = suffixMatch && parseQualifier(suffixMatch[1] ?? suffixMatch[2] ?? '');
  return suffix && isKnownQualifier(suffix)
    ? { city: firstPart.slice(0, suffixMatch.index), qualifiers: [suffix, ...qualifiers] }
    : { city: firstPart, qualifiers };
}

/** Tries each part of an address such as "The Fillmore, San Francisco, CA" as the city. */
function listAddressQueries(address: string, columnQualifiers: Qualifier[]): VenueQueries {
  const parts = splitAtCommas(address);
  const candidates: VenueQuery[] = [];
  let fallback: VenueQuery | undefined;

  for (let index = 1; index < Math.min(parts.length, MAX_ADDRESS_PART_COUNT); index++) {
    const { city, qualifiers } = parseCityText(parts.slice(index).join(','));
    const query = createQuery(parts.slice(0, index).join(', '), city, [...qualifiers, ...columnQualifiers]);
    const cityAsQualifier = parseQualifier(city);
    if (!isKnownQualifier(cityAsQualifier)) {
      if (qualifiers.length > 0 && qualifiers.every(isKnownQualifier)) fallback ??= query;
    } else if (qualifiers.every((qualifier) => qualifier.regions.length === 0)) {
      // A region's name is a city only inside that region: "New York" is one, "Colorado" is not.
      query.qualifiers.push(cityAsQualifier);
    }
    candidates.push(query);
  }
  return { candidates, fallback: fallback ?? createQuery(address, '', columnQualifiers) };
}

/** Further readings of a city without commas, such as "50667 Köln" or "Austin Texas". */
function listShortenedQueries({ name, city, qualifiers }: VenueQuery): VenueQuery[] {
  const cityAfterPostalCode = /^\d{4,5} (.+)/.exec(city)?.[1];
  if (cityAfterPostalCode) return [createQuery(name, cityAfterPostalCode, qualifiers)];

  const spaceIndex = city.lastIndexOf(' ');
  const suffix = spaceIndex > 0 && parseQualifier(city.slice(spaceIndex + 1));
  if (!suffix || !isKnownQualifier(suffix)) return [];
  return [createQuery(name, city.slice(0, spaceIndex), [suffix, ...qualifiers])];
}

export function listVenueQueries(cells: VenueCells): VenueQueries {
  const readName = (cell: string): string =>
    !cells.isLiteral && UNKNOWN_NAME_PATTERN.test(cell) ? '' : normalizeLine(cell);
  const name = readName(cells.name) || UNKNOWN_VENUE.name;
  const cityText = readName(cells.city);
  const columnQualifiers = [
    ...(cells.region ? [parseQualifier(cells.region)] : []),
    ...(cells.country ? [parseCountryQualifier(cells.country)] : []),
  ];
  if (cityText === '' && !cells.isLiteral) return listAddressQueries(name, columnQualifiers);

  const { city, qualifiers } = cells.isLiteral ? { city: cityText, qualifiers: [] } : parseCityText(cityText);
  const query = createQuery(name, city, [...qualifiers, ...columnQualifiers]);
  if (city === '') return { candidates: [], fallback: query };
  return { candidates: [query, ...(cells.isLiteral ? [] : listShortenedQueries(query))], fallback: query };
}
