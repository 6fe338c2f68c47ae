import { TZDate } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { v5 as createUuidV5 } from 'uuid';
import { addDays, getDateParts, getDatePrecision, getUtcMidnight, HOUR_MS } from '../dates';
import type { EventId, EventSummary, IsoDate, PhotoId } from '../records';
import { hasCoordinates, type Coordinates } from '../venues/coordinates';

/** Epoch milliseconds. `startMs` is inclusive and `endMs` is exclusive. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export interface LibraryAsset {
  localAssetId: string;
  takenAtMs: number;
  /** Changes when the user edits the asset, for example its location. */
  modifiedAtMs: number;
  fileName: string;
}

/** Everything about an event that determines its matches. */
export interface MatchCriteria {
  firstDay: IsoDate;
  lastDay: IsoDate;
  position: Coordinates;
}

/** Late shows end after midnight, so the window lasts until this hour of the following day. */
const WINDOW_END_HOUR = 6;
const MAX_UTC_OFFSET_HOURS = 14;
const LONGITUDE_DEGREES_PER_HOUR = 15;

/** Returns null for an event that gets no automatic photos. */
export function getMatchCriteria({ date, endDate, venue, cancelled }: EventSummary): MatchCriteria | null {
  if (cancelled || getDatePrecision(date) !== 'day' || !hasCoordinates(venue)) return null;
  return { firstDay: date, lastDay: endDate ?? date, position: { lat: venue.lat, lng: venue.lng } };
}

function getZonedTimeMs(date: IsoDate, hour: number, { lat, lng }: Coordinates): number {
  const { year, month, day } = getDateParts(date);
  const timeMs = new TZDate(year, month - 1, day, hour, lookUpTimeZone(lat, lng)).getTime();
  if (!Number.isNaN(timeMs)) return timeMs;

  // A phone's `Intl` can reject a renamed zone, such as Asia/Kolkata. The longitude approximates its offset.
  return getUtcMidnight(date).getTime() + (hour - Math.round(lng / LONGITUDE_DEGREES_PER_HOUR)) * HOUR_MS;
}

/** From 00:00 on the first day to 06:00 after the last, in the venue's time zone. */
export function getMatchWindow({ firstDay, lastDay, position }: MatchCriteria): TimeWindow {
  return {
    startMs: getZonedTimeMs(firstDay, 0, position),
    endMs: getZonedTimeMs(addDays(lastDay, 1), WINDOW_END_HOUR, position),
  };
}

/** Contains the match window in every time zone. It needs no `Intl` call, which is slow on a phone. */
export function getSearchWindow({ firstDay, lastDay }: MatchCriteria): TimeWindow {
  return {
    startMs: getUtcMidnight(firstDay).getTime() - MAX_UTC_OFFSET_HOURS * HOUR_MS,
    endMs: getUtcMidnight(lastDay).getTime() + (24 + WINDOW_END_HOUR + MAX_UTC_OFFSET_HOURS) * HOUR_MS,
  };
}

export function filterAssetsByWindow<Asset extends LibraryAsset>(
  assets: readonly Asset[],
  window: TimeWindow,
): Asset[] {
  return assets.filter((asset) => asset.takenAtMs >= window.startMs && asset.takenAtMs < window.endMs);
}

const AUTO_PHOTO_NAMESPACE = '6f1d5a52-8c0e-4b7a-9d34-2e6b0c7a91f3';

/** Equal on every device, so that a dismissal syncs. It uses whole seconds because libraries differ in precision. */
export function getAutoPhotoId(eventId: EventId, asset: LibraryAsset): PhotoId {
  return createUuidV5(
    `${eventId}/${Math.floor(asset.takenAtMs / 1000)}/${asset.fileName}`,
    AUTO_PHOTO_NAMESPACE,
  );
}
