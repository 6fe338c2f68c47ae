import type { LocationPrecision } from '../records';
import type { Coordinates } from '../venues/coordinates';
import { getZoomForSpan, projectToWorld, unprojectFromWorld, type Size, type Viewport } from './projection';

export const WORLD_VIEWPORT: Viewport = { center: { lat: 30, lng: 0 }, zoom: 2 };
const STREET_ZOOM = 15;
const CITY_ZOOM = 11;
const MAX_FIT_ZOOM = 13;

export function getVenueViewport({ lat, lng }: Coordinates, precision: LocationPrecision): Viewport {
  return { center: { lat, lng }, zoom: precision === 'exact' ? STREET_ZOOM : CITY_ZOOM };
}

interface Interval {
  start: number;
  length: number;
}

function getLinearInterval(sortedValues: number[]): Interval {
  const start = sortedValues[0] ?? 0;
  return { start, length: (sortedValues.at(-1) ?? start) - start };
}

/** The shortest interval that covers values on a circle of circumference 1: all but the largest gap. */
function getCircularInterval(sortedValues: number[]): Interval {
  let interval = getLinearInterval(sortedValues);
  for (const [index, value] of sortedValues.entries()) {
    const length = 1 - (value - (sortedValues[index - 1] ?? value));
    if (length < interval.length) interval = { start: value, length };
  }
  return interval;
}

/** The closest viewport that shows all `positions` within `size`, also across the antimeridian. */
export function fitViewport(positions: readonly Coordinates[], size: Size, maxZoom = MAX_FIT_ZOOM): Viewport {
  if (positions.length === 0) return WORLD_VIEWPORT;

  const points = positions.map(projectToWorld);
  const compareNumbers = (first: number, second: number): number => first - second;
  const horizontal = getCircularInterval(points.map(({ x }) => x).sort(compareNumbers));
  const vertical = getLinearInterval(points.map(({ y }) => y).sort(compareNumbers));
  return {
    center: unprojectFromWorld({
      x: horizontal.start + horizontal.length / 2,
      y: vertical.start + vertical.length / 2,
    }),
    zoom: Math.min(
      maxZoom,
      getZoomForSpan(horizontal.length, size.width),
      getZoomForSpan(vertical.length, size.height),
    ),
  };
}
