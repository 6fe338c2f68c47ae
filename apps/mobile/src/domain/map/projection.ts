import { RADIANS_PER_DEGREE, type Coordinates } from '../venues/coordinates';
import { wrapDegrees } from './angles';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** At `zoom`, the world is `TILE_SIZE * 2 ** zoom` points wide. */
export interface Viewport {
  center: Coordinates;
  zoom: number;
}

/** `west` and `east` are not wrapped, so `west < east` also across the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const TILE_SIZE = 256;
const MAX_MERCATOR_LAT = 85.0511;

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The zoom at which `fraction` of the world spans `length` points. */
export function getZoomForSpan(fraction: number, length: number): number {
  return Math.log2(length / (fraction * TILE_SIZE));
}

/** Web Mercator onto the unit square, with the origin in the north-west. */
export function projectToWorld({ lat, lng }: Coordinates): Point {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectFromWorld({ x, y }: Point): Coordinates {
  return {
    lat: Math.asin(Math.tanh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapDegrees((x - 0.5) * 360),
  };
}

/** The position that lies `offset` screen points from the center of `viewport`. */
export function getPositionAtOffset({ center, zoom }: Viewport, offset: Point): Coordinates {
  const { x, y } = projectToWorld(center);
  const worldSize = getWorldSize(zoom);
  return unprojectFromWorld({ x: x + offset.x / worldSize, y: y + offset.y / worldSize });
}

export function getViewportBounds(viewport: Viewport, { width, height }: Size): Bounds {
  const halfLngSpan = (180 * width) / getWorldSize(viewport.zoom);
  return {
    west: viewport.center.lng - halfLngSpan,
    east: viewport.center.lng + halfLngSpan,
    north: getPositionAtOffset(viewport, { x: 0, y: -height / 2 }).lat,
    south: getPositionAtOffset(viewport, { x: 0, y: height / 2 }).lat,
  };
}
