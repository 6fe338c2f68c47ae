import type { LocatedVenueGroup } from '../map/locatedVenues';
import { getDistanceKm, type Coordinates } from '../venues/coordinates';
import { getBearingDegrees } from './bearings';

export const AR_RANGE_KM = 100;

export interface NearbyVenue {
  group: LocatedVenueGroup;
  distanceKm: number;
  bearingDegrees: number;
}

/** Nearest first. */
export function findNearbyVenues(groups: readonly LocatedVenueGroup[], position: Coordinates): NearbyVenue[] {
  const nearbyVenues: NearbyVenue[] = [];
  for (const group of groups) {
    const distanceKm = getDistanceKm(position, group.record);
    if (distanceKm <= AR_RANGE_KM)
      nearbyVenues.push({ group, distanceKm, bearingDegrees: getBearingDegrees(position, group.record) });
  }
  return nearbyVenues.sort((first, second) => first.distanceKm - second.distanceKm);
}

/** "350 m", "1.2 km", "58 km". An approximate position gives "~58 km". */
export function formatVenueDistance(
  { group, distanceKm }: NearbyVenue,
  formatNumber: (value: number) => string,
): string {
  const prefix = group.record.locationPrecision === 'exact' ? '' : '~';
  const distanceM = Math.round(distanceKm * 100) * 10;
  if (distanceM < 1000) return `${prefix}${formatNumber(distanceM)} m`;
  return `${prefix}${formatNumber(Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)))} km`;
}
