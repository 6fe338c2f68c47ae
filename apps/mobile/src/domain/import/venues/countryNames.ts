import isoCodes from 'i18n-iso-countries/codes.json';
import germanNames from 'i18n-iso-countries/langs/de.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';
import { COUNTRIES } from '../../venues/countries';
import { getPlaceKey } from './placeKey';

const INFORMAL_NAMES = {
  DE: ['West Germany', 'East Germany', 'BRD', 'DDR', 'GER'],
  GB: [
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
    'Britain',
    'Großbritannien',
    'Schottland',
    'Angleterre',
    'Écosse',
    'Inglaterra',
    'Escocia',
  ],
  NL: ['Holland', 'Nederland', 'Holanda'],
  US: ['America', 'Vereinigte Staaten', 'États-Unis', 'EEUU'],
};

let countryCodesByKey: Map<string, string> | undefined;

function indexCountryNames(): Map<string, string> {
  const namesByCode: [string, string | string[]][] = [
    ...[spanishNames.countries, frenchNames.countries, germanNames.countries, INFORMAL_NAMES].flatMap(
      (names) => Object.entries<string | string[]>(names),
    ),
    ...isoCodes.map(([alpha2 = '', alpha3 = '']): [string, string] => [alpha2, alpha3]),
    ...COUNTRIES.map(({ code, aliases }): [string, string[]] => [code, [code, ...aliases]]),
  ];
  return new Map(
    namesByCode.flatMap(([code, names]) => [names].flat().map((name) => [getPlaceKey(name), code] as const)),
  );
}

/** Accepts ISO 3166-1 codes, and names in English, German, French and Spanish. */
export function findCountryCode(text: string): string | null {
  // Built at first use, which keeps it out of the app's start-up.
  countryCodesByKey ??= indexCountryNames();
  return countryCodesByKey.get(getPlaceKey(text)) ?? null;
}
