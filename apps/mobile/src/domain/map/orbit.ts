import type { LocationPrecision } from '../records';
import type { Coordinates } from '../venues/coordinates';
import { normalizeDegrees } from './angles';

/** Apple Maps reads `altitudeM` and Google Maps reads `zoom`. */
export interface MapCamera {
  center: Coordinates;
  headingDegrees: number;
  pitchDegrees: number;
  altitudeM: number;
  zoom: number;
}

export const ORBIT_PERIOD_MS = 45_000;
const PITCH_DEGREES = 60;
const BUILDING_DISTANCE = { altitudeM: 280, zoom: 17.5 };
const CITY_DISTANCE = { altitudeM: 2500, zoom: 14.5 };

export function getOrbitCamera(
  center: Coordinates,
  precision: LocationPrecision,
  elapsedMs: number,
): MapCamera {
  return {
    center,
    headingDegrees: normalizeDegrees((360 * elapsedMs) / ORBIT_PERIOD_MS),
    pitchDegrees: PITCH_DEGREES,
    ...(precision === 'exact' ? BUILDING_DISTANCE : CITY_DISTANCE),
  };
}
