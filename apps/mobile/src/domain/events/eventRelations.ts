import type { ArtistId, EventRole, EventSummary } from '../records';
import { getNameKey } from '../text';
import { getCityKey } from '../venues/venueIdentity';

/** Unrelated artists reuse tour names, so a tour is a name together with at least one of `artistIds`. */
export interface TourReference {
  tourName: string;
  artistIds: ArtistId[];
}

/** Oldest first. `events` is sorted newest first. */
export function listTourEvents(events: readonly EventSummary[], tour: TourReference): EventSummary[] {
  const tourKey = getNameKey(tour.tourName);
  const artistIds = new Set(tour.artistIds);
  return events
    .filter((event) => event.artistIds.some((artistId) => artistIds.has(artistId)))
    .filter((event) => event.tourName !== null && getNameKey(event.tourName) === tourKey)
    .reverse();
}

/** The 1-based positions of `event` among all events, and among its headliner's. Cancelled events do not count. */
export function getEventOrdinals(
  events: readonly EventSummary[],
  event: EventSummary,
): { overall: number; headliner: number } {
  const eventsSoFar = events.slice(events.indexOf(event)).filter((other) => !other.cancelled);
  const [headlinerId = ''] = event.artistIds;
  return {
    overall: eventsSoFar.length,
    headliner: eventsSoFar.filter((other) => other.artistIds.includes(headlinerId)).length,
  };
}

export interface EventTotals {
  eventCount: number;
  artistCount: number;
  venueCount: number;
  cityCount: number;
  countryCount: number;
}

export function getEventTotals(events: readonly EventSummary[]): EventTotals {
  const artists = new Set<EventSummary['artists'][number]>();
  for (const event of events) {
    for (const artist of event.artists) artists.add(artist);
  }
  const venues = [...new Set(events.map((event) => event.venue))];
  return {
    eventCount: events.length,
    artistCount: artists.size,
    venueCount: venues.length,
    cityCount: new Set(venues.filter((venue) => venue.city !== null).map(getCityKey)).size,
    countryCount: new Set(venues.flatMap((venue) => venue.countryCode ?? [])).size,
  };
}

/** The more frequent role, which the editor preselects. */
export function getUsualRole(events: readonly EventSummary[]): EventRole {
  const playedCount = events.filter((event) => event.role === 'played').length;
  return playedCount > events.length / 2 ? 'played' : 'attended';
}
