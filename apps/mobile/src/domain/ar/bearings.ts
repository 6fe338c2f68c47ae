import { normalizeDegrees } from '../map/angles';
import { RADIANS_PER_DEGREE, type Coordinates } from '../venues/coordinates';

const { sin, cos } = Math;

function getAzimuthDegrees(east: number, north: number): number {
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The initial great-circle bearing, clockwise from true north. */
export function getBearingDegrees(origin: Coordinates, destination: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  return getAzimuthDegrees(
    sin(lngDelta) * cos(destinationLat),
    cos(originLat) * sin(destinationLat) - sin(originLat) * cos(destinationLat) * cos(lngDelta),
  );
}

/** Z-X'-Y'' Euler angles in radians. */
export interface DeviceRotation {
  alpha: number;
  beta: number;
  gamma: number;
}

/** The magnetic heading of the rear camera. `alpha` alone suffers gimbal lock when the phone is upright. */
export function getHeadingFromRotation({ alpha, beta, gamma }: DeviceRotation): number {
  return getAzimuthDegrees(
    -cos(alpha) * sin(gamma) - sin(alpha) * sin(beta) * cos(gamma),
    -sin(alpha) * sin(gamma) + cos(alpha) * sin(beta) * cos(gamma),
  );
}

/** In the device's frame. The rear camera looks along negative `z`. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

function getCrossProduct(first: Vector, second: Vector): Vector {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** The magnetic heading of the rear camera, for a phone without a gyroscope. */
export function getHeadingFromVectors(up: Vector, magneticField: Vector): number {
  const east = getCrossProduct(magneticField, up);
  const north = getCrossProduct(up, east);
  return getAzimuthDegrees(-east.z * Math.hypot(up.x, up.y, up.z), -north.z);
}

export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
export const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

export function getCompassPoint(bearingDegrees: number): string {
  return COMPASS_POINTS[Math.round(normalizeDegrees(bearingDegrees) / DEGREES_PER_COMPASS_POINT)] ?? 'N';
}
