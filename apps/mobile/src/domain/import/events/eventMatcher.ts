import { getDatePrecision } from '../../dates';
import type { EventDraft, EventId, EventSummary, VenueFields } from '../../records';
import { getNameKey } from '../../text';
import type { MatchRules } from '../importPlan';
import { areInDistantCities, getVenueKeys, isNamedVenue } from '../venues/venueComparison';
import { getCombinationKey, isCombinable } from './combineRows';

export interface StoredEvent {
  draft: EventDraft & { id: EventId };
  artistKeys: string[];
  /** Each artist of a stored event accounts for one imported event, so a second show that day is new. */
  unmatchedArtistKeys: Set<string>;
}

export interface EventMatch {
  storedEvent: StoredEvent;
  /** Empty if the imported event is a duplicate. */
  addedArtistNames: string[];
}

export function createStoredEvent(event: EventSummary): StoredEvent {
  const artistNames = event.artists.map((artist) => artist.name);
  const artistKeys = artistNames.map(getNameKey);
  return { draft: { ...event, artistNames }, artistKeys, unmatchedArtistKeys: new Set(artistKeys) };
}

/** Makes later rows match the extended event. The added artists are already accounted for. */
export function extendStoredEvent(storedEvent: StoredEvent, extendedDraft: EventDraft): void {
  storedEvent.draft = { ...extendedDraft, id: storedEvent.draft.id };
  storedEvent.artistKeys = extendedDraft.artistNames.map(getNameKey);
}

/** Only events with equal keys can match. A partial date also requires the same venue name. */
export function getMatchKey({ date, venue, role }: EventDraft, rules: MatchRules): string {
  const nameKey = getDatePrecision(date) === 'day' ? '' : getVenueKeys(venue).nameKey;
  return `${date}\n${rules.comparesRoles ? role : ''}\n${nameKey}`;
}

/** The export has no region column, so its rows cannot tell two Portlands apart. */
function isSameVenue(first: VenueFields, second: VenueFields, rules: MatchRules): boolean {
  return (
    getVenueKeys(first).venueKey === getVenueKeys(second).venueKey &&
    (rules.isOwnExport || !areInDistantCities(first, second))
  );
}

/** True if the venues differ only in what one of them leaves out. */
function areCompatibleVenues(first: VenueFields, second: VenueFields): boolean {
  const firstKeys = getVenueKeys(first);
  const secondKeys = getVenueKeys(second);
  return (
    (firstKeys.nameKey === secondKeys.nameKey || !isNamedVenue(first) || !isNamedVenue(second)) &&
    (firstKeys.cityKey === secondKeys.cityKey || first.city === null || second.city === null) &&
    !areInDistantCities(first, second)
  );
}

/** Finds and marks an event with the same venue and artists. `candidates` share the draft's match key. */
function claimExactMatch(
  draft: EventDraft,
  candidates: readonly StoredEvent[],
  rules: MatchRules,
): EventMatch | null {
  const artistKeys = draft.artistNames.map(getNameKey);
  const storedEvent = candidates.find(
    (candidate) =>
      candidate.artistKeys.length === artistKeys.length &&
      artistKeys.every((key) => candidate.unmatchedArtistKeys.has(key)) &&
      isSameVenue(candidate.draft.venue, draft.venue, rules),
  );
  storedEvent?.unmatchedArtistKeys.clear();
  return storedEvent ? { storedEvent, addedArtistNames: [] } : null;
}

/** Finds and marks an event that shares an artist with `draft`, or that a row like it would combine with. */
function claimPartialMatch(
  draft: EventDraft,
  eventsAtVenue: readonly StoredEvent[],
  rules: MatchRules,
): EventMatch | null {
  const artistKeys = draft.artistNames.map(getNameKey);

  const isFullDate = getDatePrecision(draft.date) === 'day';

  function sharesArtists(candidate: StoredEvent): boolean {
    const sharedCount = artistKeys.filter((key) => candidate.unmatchedArtistKeys.has(key)).length;
    // Within a month or a year, one line-up must contain the other.
    return (
      sharedCount > 0 &&
      (isFullDate || sharedCount === Math.min(artistKeys.length, candidate.artistKeys.length))
    );
  }

  function canCombine(candidate: StoredEvent): boolean {
    return (
      !rules.isOwnExport &&
      isCombinable(draft) &&
      getCombinationKey(candidate.draft) === getCombinationKey(draft) &&
      !eventsAtVenue.some((event) => artistKeys.some((key) => event.artistKeys.includes(key)))
    );
  }

  const storedEvent = eventsAtVenue.find(sharesArtists) ?? eventsAtVenue.find(canCombine);
  if (!storedEvent) return null;

  for (const key of artistKeys) storedEvent.unmatchedArtistKeys.delete(key);
  // The user may have logged the artists of one night as separate events.
  const loggedKeys = new Set(
    (isFullDate ? eventsAtVenue : [storedEvent]).flatMap((event) => event.artistKeys),
  );
  return {
    storedEvent,
    addedArtistNames: draft.artistNames.filter((name) => !loggedKeys.has(getNameKey(name))),
  };
}

/**
 * In descending order of certainty. Each pass runs over the whole file before the next, so that a similar
 * row cannot take the stored event of an identical one.
 */
export const MATCH_PASSES: readonly (typeof claimExactMatch)[] = [
  claimExactMatch,
  (draft, candidates, rules) => {
    const eventsAtVenue = candidates.filter((stored) => isSameVenue(stored.draft.venue, draft.venue, rules));
    return claimPartialMatch(draft, eventsAtVenue, rules);
  },
  (draft, candidates, rules) => {
    const eventsAtVenue = candidates.filter((stored) => areCompatibleVenues(stored.draft.venue, draft.venue));
    return claimPartialMatch(draft, eventsAtVenue, rules);
  },
];
