import { getDatePrecision } from '../../../apps/mobile/src/domain/dates';
import type { EventSummary, IsoDate } from '../../../apps/mobile/src/domain/records';
import { hasCoordinates } from '../../../apps/mobile/src/domain/venues/coordinates';
import { createFakeAsset, type FakeAsset } from '../fakes/photos/fakePhotoLibrary';

/** Library photos for the past events that have 5 stars. A festival gets 300. */
export function createSampleAssets(events: readonly EventSummary[], today: IsoDate): FakeAsset[] {
  return events.flatMap(({ id, date, venue, rating, endDate }) => {
    if (rating !== 5 || date >= today || getDatePrecision(date) !== 'day' || !hasCoordinates(venue))
      return [];
    return Array.from({ length: endDate === null ? 2 : 300 }, (_, index) => {
      const takenAt = new Date(Date.parse(`${date}T12:00:00Z`) + index * 60_000).toISOString();
      return createFakeAsset(`${id}-${index}`, takenAt, { lat: venue.lat + index / 100_000, lng: venue.lng });
    });
  });
}
