import type { LatLng, Region } from 'react-native-maps';
import { normalizeDegrees } from '../../domain/map/angles';
import {
  getViewportBounds,
  getZoomForSpan,
  projectToWorld,
  unprojectFromWorld,
  type Size,
  type Viewport,
} from '../../domain/map/projection';
import type { Coordinates } from '../../domain/venues/coordinates';

/** Apple Maps throws for a wider region, and Google Maps wraps it to a narrow one. */
const MAX_LONGITUDE_DELTA = 359;

export function createLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function createRegion(viewport: Viewport, size: Size): Region {
  const { west, south, east, north } = getViewportBounds(viewport, size);
  return {
    latitude: (north + south) / 2,
    longitude: viewport.center.lng,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, east - west),
  };
}

export function createViewport(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  size: Size,
): Viewport {
  const top = projectToWorld({ lat: latitude + latitudeDelta / 2, lng: longitude });
  const bottom = projectToWorld({ lat: latitude - latitudeDelta / 2, lng: longitude });
  // Android reports a negative delta for a region that crosses the antimeridian.
  const lngSpan = normalizeDegrees(longitudeDelta) || 360;
  return {
    center: unprojectFromWorld({ x: top.x, y: (top.y + bottom.y) / 2 }),
    zoom: getZoomForSpan(lngSpan / 360, size.width),
  };
}
