import englishCountryNames from 'i18n-iso-countries/langs/en.json';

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
