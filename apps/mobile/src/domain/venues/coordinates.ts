export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function hasCoordinates<Item extends { lat: number | null; lng: number | null }>(
  item: Item,
): item is Item & Coordinates {
  return item.lat !== null && item.lng !== null;
}

/** The haversine distance. */
export function getDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latSine = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = latSine ** 2 + cosineProduct * lngSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const AXES = {
  lat: { maxDegrees: 90, hemispheres: 'NS' },
  lng: { maxDegrees: 180, hemispheres: 'EW' },
};
const DEGREES_PATTERN = /^([+\-−–]?)\s*(\d+[.,]?\d*|[.,]\d+)\s*°?\s*([NSEW]?)$/;

/** Parses decimal degrees such as "53.54", "53,54", "−0.15" or "33.86° S". Returns null if invalid. */
export function parseDegrees(text: string, axis: keyof Coordinates): number | null {
  const match = DEGREES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return null;

  const [, sign = '', digits = '', hemisphere = ''] = match;
  const { maxDegrees, hemispheres } = AXES[axis];
  const magnitude = Number(digits.replace(',', '.'));
  if (magnitude > maxDegrees || !hemispheres.includes(hemisphere) || (sign && hemisphere)) return null;

  const isNegative = (sign !== '' && sign !== '+') || hemisphere === 'S' || hemisphere === 'W';
  return isNegative ? -magnitude : magnitude;
}
