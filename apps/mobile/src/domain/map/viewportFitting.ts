import type { LocationPrecision } from '../records';
import type { Coordinates } from '../venues/coordinates';
import { wrapDegrees } from './angles';
import {
  getWorldSize,
  getZoomForSpan,
  projectToWorld,
  unprojectFromWorld,
  type Size,
  type Viewport,
} from './projection';

export const WORLD_VIEWPORT: Viewport = { center: { lat: 30, lng: 0 }, zoom: 2 };
const STREET_ZOOM = 15;
const CITY_ZOOM = 11;
const MAX_FIT_ZOOM = 13;
/** A full-screen native map may refuse to zoom out further. */
const MIN_NATIVE_ZOOM = 3;

export function getVenueViewport({ lat, lng }: Coordinates, precision: LocationPrecision): Viewport {
  return { center: { lat, lng }, zoom: precision === 'exact' ? STREET_ZOOM : CITY_ZOOM };
}

interface Interval {
  start: number;
  length: number;
}

function compareNumbers(first: number, second: number): number {
  return first - second;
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

/**
 * Shows all `positions`, as `fitViewport` does, but keeps the median position near the center. A map that clamps
 * the zoom would otherwise show only the ocean between two continents.
 */
export function fitOverviewViewport(positions: readonly Coordinates[], size: Size): Viewport {
  const { center, zoom } = fitViewport(positions, size);
  if (zoom >= MIN_NATIVE_ZOOM) return { center, zoom };

  const lngOffsets = positions.map(({ lng }) => wrapDegrees(lng - center.lng)).sort(compareNumbers);
  const medianOffset = lngOffsets[Math.floor(lngOffsets.length / 2)] ?? 0;
  const maxMedianOffset = (360 * (size.width / 4)) / getWorldSize(MIN_NATIVE_ZOOM);
  const lngShift = Math.max(0, Math.abs(medianOffset) - maxMedianOffset);
  const lngSpan = Math.min(360, getLinearInterval(lngOffsets).length + 2 * lngShift);
  return {
    center: { lat: center.lat, lng: wrapDegrees(center.lng + Math.sign(medianOffset) * lngShift) },
    zoom: Math.min(zoom, getZoomForSpan(lngSpan / 360, size.width)),
  };
}
