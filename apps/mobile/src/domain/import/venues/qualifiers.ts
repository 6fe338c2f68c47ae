import { findCountryCode } from './countryNames';
import { getPlaceKey } from './placeKey';
import { findRegions, type Region } from './regionNames';

/** Text that follows a city, with all its meanings: "CA" is both California and Canada. */
export interface Qualifier {
  text: string;
  placeKey: string;
  countryCode: string | null;
  regions: Region[];
}

export function parseQualifier(text: string): Qualifier {
  const textWithoutPostalCode = text.replace(/ \d{4,5}(-\d{4})?$/, '');
  const placeKey = getPlaceKey(textWithoutPostalCode);
  const countryCode = findCountryCode(textWithoutPostalCode);
  // "India" is a country, not a shortened "Indiana".
  const isCountryName = countryCode !== null && placeKey.length > 3;
  const regions = findRegions(placeKey).filter((region) => !isCountryName || region.nameKey === placeKey);
  return { text, placeKey, countryCode, regions };
}

/** In a country column, a country takes precedence over a region with the same abbreviation. */
export function parseCountryQualifier(text: string): Qualifier {
  const qualifier = parseQualifier(text);
  return qualifier.countryCode === null ? qualifier : { ...qualifier, regions: [] };
}

export function isKnownQualifier(qualifier: Qualifier): boolean {
  return qualifier.countryCode !== null || qualifier.regions.length > 0;
}

export function isCountryQualifier(qualifier: Qualifier): boolean {
  return qualifier.countryCode !== null && qualifier.regions.length === 0;
}

function listCountryCodes({ countryCode, regions }: Qualifier): string[] {
  return [countryCode ?? [], regions.map((region) => region.countryCode)].flat();
}

export function allowsCountry(qualifiers: readonly Qualifier[], countryCode: string): boolean {
  const statedCountry = qualifiers.find(isCountryQualifier);
  if (statedCountry) return statedCountry.countryCode === countryCode;
  return qualifiers
    .filter(isKnownQualifier)
    .every((qualifier) => listCountryCodes(qualifier).includes(countryCode));
}

/** Returns the only country that `qualifiers` allow, or null. */
export function inferCountryCode(qualifiers: readonly Qualifier[]): string | null {
  const countryCodes = [...new Set(qualifiers.flatMap(listCountryCodes))].filter((code) =>
    allowsCountry(qualifiers, code),
  );
  return countryCodes.length === 1 ? (countryCodes[0] ?? null) : null;
}
