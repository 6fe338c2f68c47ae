import type { OwnerData } from '../../database/account/ownerDataRepository';
import { getEventFields, parseArtistIds } from '../../database/records/eventRepository';
import type { PhotoMatchRow } from '../../database/schema';
import { compareStrings, groupByKey, indexById } from '../../domain/collections';
import { getAutoPhotoId } from '../../domain/photos/photoMatching';
import type { EventId, PhotoId } from '../../domain/records';
import { getVenueKey } from '../../domain/venues/venueIdentity';

/** Lists the live events in an order that a repeated copy reproduces. An undelivered reference counts by its id. */
function listContentKeys({ events, artists, venues }: OwnerData): { id: EventId; contentKey: string }[] {
  const artistsById = indexById(artists);
  const venueKeysById = new Map(venues.map((venue) => [venue.id, getVenueKey(venue)]));
  return events
    .filter((row) => row.deleted === 0)
    .sort(
      (first, second) =>
        compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id),
    )
    .map((row) => ({
      id: row.id,
      contentKey: JSON.stringify([
        getEventFields(row),
        parseArtistIds(row).map((artistId) => artistsById.get(artistId)?.nameKey ?? artistId),
        venueKeysById.get(row.venueId) ?? row.venueId,
      ]),
    }));
}

/** A dismissal's id derives from its event id, and only the photo's match has the other inputs. */
function listEventIdsWithUnmatchedDismissals({ photos, photoMatches }: OwnerData): EventId[] {
  const matchedPhotoIds = new Set(photoMatches.map((match) => match.photoId));
  return photos.filter((row) => row.dismissed && !matchedPhotoIds.has(row.id)).map((row) => row.eventId);
}

/** Pairs events one-to-one, so that an early and a late show stay two. Returns target ids by source id. */
function matchIdenticalEvents(source: OwnerData, target: OwnerData): Map<EventId, EventId> {
  const sourceEventsById = indexById(source.events);
  const sharedIds = target.events.map((row) => row.id).filter((id) => sourceEventsById.has(id));
  const excludedIds = new Set([...sharedIds, ...listEventIdsWithUnmatchedDismissals(source)]);
  const isCandidate = ({ id }: { id: EventId }): boolean => !excludedIds.has(id);
  const targetEventsByKey = groupByKey(
    listContentKeys(target).filter(isCandidate),
    (event) => event.contentKey,
  );

  const targetIds = new Map<EventId, EventId>();
  for (const { id, contentKey } of listContentKeys(source).filter(isCandidate)) {
    const targetEvent = targetEventsByKey.get(contentKey)?.shift();
    if (targetEvent) targetIds.set(id, targetEvent.id);
  }
  return targetIds;
}

function getMatchPhotoId(eventId: EventId, { localAssetId, takenAt, fileName }: PhotoMatchRow): PhotoId {
  const takenAtMs = Date.parse(takenAt);
  return getAutoPhotoId(eventId, { localAssetId, fileName, takenAtMs, modifiedAtMs: takenAtMs });
}

/**
 * Returns `source` without the events that `target` has under another id. Their photos, dismissals, calendar
 * ids and conflicting texts move to the target's event.
 */
export function omitIdenticalEvents(source: OwnerData, target: OwnerData): OwnerData {
  const targetEventIds = matchIdenticalEvents(source, target);
  const targetPhotoIds = new Map<PhotoId, PhotoId>();
  for (const match of source.photoMatches) {
    const targetEventId = targetEventIds.get(match.eventId);
    if (targetEventId) targetPhotoIds.set(match.photoId, getMatchPhotoId(targetEventId, match));
  }
  const getPhotoId = (photoId: PhotoId): PhotoId => targetPhotoIds.get(photoId) ?? photoId;
  const repointRow = <Row extends { eventId: EventId }>(row: Row): Row => ({
    ...row,
    eventId: targetEventIds.get(row.eventId) ?? row.eventId,
  });

  return {
    ...source,
    events: source.events.filter((row) => !targetEventIds.has(row.id)),
    photos: source.photos.map((row) => ({ ...repointRow(row), id: getPhotoId(row.id) })),
    photoMatches: source.photoMatches.map((row) => ({
      ...repointRow(row),
      photoId: getPhotoId(row.photoId),
    })),
    calendarEntries: source.calendarEntries.map(repointRow),
    textConflicts: source.textConflicts.map(repointRow),
  };
}
