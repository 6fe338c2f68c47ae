import { compareStrings, indexById } from '../collections';
import type { Catalog, ConcertEvent, EventId, EventSummary } from '../records';
import type { EventVersion } from '../sync/syncStatus';

export function compareEventsNewestFirst(first: ConcertEvent, second: ConcertEvent): number {
  return (
    compareStrings(second.date, first.date) ||
    compareStrings(second.createdAt, first.createdAt) ||
    compareStrings(second.id, first.id)
  );
}

export function removeCatalogEvent(catalog: Catalog, eventId: EventId): Catalog {
  return { ...catalog, events: catalog.events.filter((event) => event.id !== eventId) };
}

/**
 * Adds or replaces `savedEvent` and adds its new artists and venue. Existing artist and venue objects are
 * reused, because grouping and the search caches rely on one object per id.
 */
export function upsertCatalogEvent(catalog: Catalog, savedEvent: EventSummary): Catalog {
  const artistsById = indexById(catalog.artists);
  const existingVenue = catalog.venues.find((venue) => venue.id === savedEvent.venueId);
  const event: EventSummary = {
    ...savedEvent,
    artists: savedEvent.artists.map((artist) => artistsById.get(artist.id) ?? artist),
    venue: existingVenue ?? savedEvent.venue,
  };
  const newArtists = event.artists.filter((artist) => !artistsById.has(artist.id));

  return {
    events: [...removeCatalogEvent(catalog, event.id).events, event].sort(compareEventsNewestFirst),
    artists: newArtists.length > 0 ? [...catalog.artists, ...newArtists] : catalog.artists,
    venues: existingVenue ? catalog.venues : [...catalog.venues, event.venue],
  };
}

/** An event that was edited after its version in `syncedVersions` stays pending. */
export function markCatalogEventsSynced(catalog: Catalog, syncedVersions: readonly EventVersion[]): Catalog {
  const versionsById = indexById(syncedVersions);
  const events = catalog.events.map((event): EventSummary =>
    versionsById.get(event.id)?.updatedAt === event.updatedAt ? { ...event, syncState: 'synced' } : event,
  );
  return { ...catalog, events };
}
