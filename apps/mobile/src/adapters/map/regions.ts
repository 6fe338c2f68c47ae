import { Platform } from 'react-native';
import type { Camera, LatLng, Region } from 'react-native-maps';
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

/** Apple Maps throws for a wider region. */
const MAX_LONGITUDE_DELTA = 359;
/** Apple Maps enlarges a region to fill the view, so `longitudeDelta` alone sets the zoom. 0 means "unchanged". */
const MIN_LATITUDE_DELTA = 0.00001;

export function createLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Android replaces the zoom of a region with 10 if the view has no size yet. A camera needs no size. */
export function createGoogleCamera({ center, zoom }: Viewport): Camera {
  return { center: createLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** The camera of Apple Maps has no zoom. */
export function createAppleRegion(viewport: Viewport, size: Size): Region {
  const { west, east } = getViewportBounds(viewport, size);
  return {
    ...createLatLng(viewport.center),
    latitudeDelta: MIN_LATITUDE_DELTA,
    longitudeDelta: Math.min(MAX_LONGITUDE_DELTA, east - west),
  };
}

/** iOS reports the center of the view. Android reports the mean of its edges, which lies nearer the equator. */
function getViewCenter({ latitude, longitude, latitudeDelta }: Region): Coordinates {
  if (Platform.OS === 'ios') return { lat: latitude, lng: longitude };

  const top = projectToWorld({ lat: latitude + latitudeDelta / 2, lng: longitude });
  const bottom = projectToWorld({ lat: latitude - latitudeDelta / 2, lng: longitude });
  return unprojectFromWorld({ x: top.x, y: (top.y + bottom.y) / 2 });
}

export function createViewport(region: Region, size: Size): Viewport {
  // Android reports a negative delta for a region that crosses the antimeridian.
  const lngSpan = normalizeDegrees(region.longitudeDelta) || 360;
  return { center: getViewCenter(region), zoom: getZoomForSpan(lngSpan / 360, size.width) };
}
