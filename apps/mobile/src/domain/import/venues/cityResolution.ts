import { getPlaceKey, type City } from './placeKey';
import { allowsCountry, isKnownQualifier, type Qualifier } from './qualifiers';
import { hasRegionList } from './regionNames';
import type { VenueQuery } from './venueQueries';

const MIN_POPULATION_RATIO = 5;
/** A city of this size is never overruled by one that has its name only as an alternate name. */
const MIN_RIVAL_POPULATION = 25_000;
/** Below this size, the other names of a US city are mostly those of settlements that it absorbed. */
const MIN_US_NICKNAME_POPULATION = 800_000;

export interface CityResolution {
  /** The namesakes that fit the qualifiers, largest first. */
  candidates: City[];
  /** Null if there is no candidate or no clear one. */
  city: City | null;
}

function isInRegion(city: City, { placeKey, regions }: Qualifier): boolean {
  const regionKey = getPlaceKey(city.region ?? '');
  return (
    regionKey === placeKey ||
    regions.some((region) => region.countryCode === city.countryCode && region.nameKey === regionKey)
  );
}

/** True for "Geneva" and Genève, "Cologne" and Köln, or "Vegas" and Las Vegas. */
function resemblesName(cityKey: string, city: City): boolean {
  const getStem = (key: string): string => key.slice(0, 3).replaceAll('c', 'k');
  const nameKey = getPlaceKey(city.name);
  return nameKey.includes(cityKey) || getStem(nameKey) === getStem(cityKey);
}

/** Alternate names include former ones: Harare was Salisbury. `rival` is a city that has the name today. */
function acceptsAlternateName(city: City, cityKey: string, rival: City | undefined): boolean {
  if (rival) return rival.population < MIN_RIVAL_POPULATION && resemblesName(cityKey, city);
  return (
    city.countryCode !== 'US' || city.population >= MIN_US_NICKNAME_POPULATION || resemblesName(cityKey, city)
  );
}

function findDominantCity([largest, ...others]: readonly City[], cityKey: string): City | null {
  if (!largest || others.some((city) => city.population * MIN_POPULATION_RATIO > largest.population))
    return null;
  if (getPlaceKey(largest.name) === cityKey) return largest;

  const rival = others.find((city) => getPlaceKey(city.name) === cityKey);
  return acceptsAlternateName(largest, cityKey, rival) ? largest : null;
}

/** `namesakes` are the gazetteer's cities for `cityKey`, largest first. A wrong city is worse than none. */
export function resolveCity({ cityKey, qualifiers }: VenueQuery, namesakes: readonly City[]): CityResolution {
  let candidates = namesakes.filter((city) => allowsCountry(qualifiers, city.countryCode));
  let hasUnverifiedRegion = false;

  for (const qualifier of qualifiers) {
    const citiesInRegion = candidates.filter((city) => isInRegion(city, qualifier));
    const citiesInCountry = candidates.filter((city) => city.countryCode === qualifier.countryCode);
    if (citiesInRegion.length > 0) candidates = citiesInRegion;
    else if (citiesInCountry.length > 0) candidates = citiesInCountry;
    else {
      hasUnverifiedRegion = true;
      if (isKnownQualifier(qualifier))
        candidates = candidates.filter((city) => !hasRegionList(city.countryCode));
    }
  }

  const city = findDominantCity(candidates, cityKey);
  if (!city || !hasUnverifiedRegion) return { candidates, city };
  // A region that the gazetteer lacks, such as a county, may select any namesake in the country.
  const isOnlyInCountry = candidates.every(
    (other) => other === city || other.countryCode !== city.countryCode,
  );
  return { candidates, city: isOnlyInCountry && !hasRegionList(city.countryCode) ? city : null };
}
