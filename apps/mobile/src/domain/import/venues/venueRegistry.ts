import { groupByKey } from '../../collections';
import type { VenueFields } from '../../records';
import { areDuplicateVenues, getVenueKey } from '../../venues/venueIdentity';
import { getVenueKeys } from './storedVenues';

/**
 * Returns a function that maps all duplicates of a venue to one object: a member of `knownVenues`, or else
 * the result of `createVenue` for the first of them.
 */
export function createVenueRegistry<Entry extends VenueFields>(
  knownVenues: readonly Entry[],
  createVenue: (venue: VenueFields) => Entry,
): (venue: VenueFields) => Entry {
  const entriesByKey = groupByKey(knownVenues, getVenueKey);
  return (venue) => {
    const { venueKey } = getVenueKeys(venue);
    const namesakes = entriesByKey.get(venueKey) ?? [];
    const duplicate = namesakes.find((namesake) => areDuplicateVenues(namesake, venue));
    if (duplicate) return duplicate;

    const entry = createVenue(venue);
    entriesByKey.set(venueKey, [...namesakes, entry]);
    return entry;
  };
}

/** Returns a function that gives "Lantern" and "The Lantern" in one city the spelling that it saw first. */
export function createSpellingUnifier(): (venue: VenueFields) => VenueFields {
  const firstVenuesByKey = new Map<string, VenueFields>();
  return (venue) => {
    const { nameKey, cityKey } = getVenueKeys(venue);
    const spellingKey = `${nameKey}\n${cityKey}\n${venue.countryCode}`;
    const firstVenue = firstVenuesByKey.get(spellingKey);
    if (firstVenue) return { ...venue, name: firstVenue.name, city: firstVenue.city };

    firstVenuesByKey.set(spellingKey, venue);
    return venue;
  };
}
