import englishCountryNames from 'i18n-iso-countries/langs/en.json';
import { joinDetails } from '../formatter';
import type { VenueFields } from '../records';
import { getSearchKey } from '../search';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** Every English name, including `name`. */
  aliases: string[];
}

/** Common names of the countries whose first ISO name is a formal one. */
const COMMON_NAMES: Record<string, string> = {
  BN: 'Brunei',
  CN: 'China',
  CZ: 'Czechia',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
};

export const COUNTRIES: readonly Country[] = Object.entries(englishCountryNames.countries).map(
  ([code, isoNames]) => {
    const aliases = [COMMON_NAMES[code] ?? [], isoNames].flat();
    return { code, name: aliases[0] ?? code, aliases };
  },
);

const countryNamesByCode = new Map(COUNTRIES.map((country) => [country.code, country.name]));

export function getCountryName(countryCode: string): string {
  return countryNamesByCode.get(countryCode) ?? countryCode;
}

/** "Hamburg, Germany". Empty if both parts are null. */
export function formatLocation(cityOrRegion: string | null, countryCode: string | null): string {
  return [cityOrRegion, countryCode && getCountryName(countryCode)].filter(Boolean).join(', ');
}

/** "Harbour Hall, Hamburg, Germany". */
export function formatVenueAddress({ name, city, countryCode }: VenueFields): string {
  return [name, formatLocation(city, countryCode)].filter(Boolean).join(', ');
}

/** "Lüneburg, Germany · Approximate position". */
export function describeVenueLocation({ city, countryCode, locationPrecision }: VenueFields): string {
  return joinDetails(
    formatLocation(city, countryCode),
    locationPrecision === 'city' && 'Approximate position',
  );
}

/** Accepts a country's code or any of its English names. */
export function findCountry(text: string): Country | undefined {
  const searchKey = getSearchKey(text);
  const isMatch = (name: string): boolean => getSearchKey(name) === searchKey;
  return (
    COUNTRIES.find(({ code, name }) => isMatch(code) || isMatch(name)) ??
    COUNTRIES.find(({ aliases }) => aliases.some(isMatch))
  );
}

/** Countries with a name that starts with `text`. Empty once `text` is a country's name. */
export function suggestCountries(text: string): Country[] {
  if (text.trim() === '' || COUNTRIES.some(({ name }) => name === text)) return [];
  const searchKey = getSearchKey(text);
  return COUNTRIES.filter(({ aliases }) =>
    aliases.some((alias) => getSearchKey(alias).startsWith(searchKey)),
  );
}
