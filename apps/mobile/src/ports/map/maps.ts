import type { ComponentType, ReactNode, Ref } from 'react';
import type { MapCamera } from '../../domain/map/orbit';
import type { Size, Viewport } from '../../domain/map/projection';
import type { Coordinates } from '../../domain/venues/coordinates';

export interface MapMarker {
  /** Must change whenever `content` does, because Android draws a marker only once. */
  key: string;
  label: string;
  position: Coordinates;
  /** The edge of the square that is centered on `position` and holds `content`. */
  size: number;
  content: ReactNode;
  onPress?: () => void;
}

export interface MapViewHandle {
  animateToViewport(viewport: Viewport): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  size: Size;
  initialViewport: Viewport;
  isInteractive: boolean;
  markers?: readonly MapMarker[];
  path?: { positions: readonly Coordinates[]; color: string };
  /** Called when a gesture or an animation ends. */
  onViewportChange?: (viewport: Viewport) => void;
  onBackgroundPress?: () => void;
}

export interface AerialViewHandle {
  /** Takes effect without animation, and only after `onReady`. */
  setCamera(camera: MapCamera): void;
}

export interface AerialViewProps {
  ref?: Ref<AerialViewHandle>;
  initialCamera: MapCamera;
  onReady: () => void;
}

export interface Maps {
  /** A flat road map with north up. */
  MapView: ComponentType<MapViewProps>;
  /** Tilted satellite or 3D imagery that fills its parent. */
  AerialView: ComponentType<AerialViewProps>;
}
