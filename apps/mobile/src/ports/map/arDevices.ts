import type { ComponentType } from 'react';
import type { Coordinates } from '../../domain/venues/coordinates';
import type { Permission } from '../system/permission';

export interface Camera {
  permission: Permission;
  /** Fills its parent. The camera runs while it is mounted. */
  Preview: ComponentType;
}

export interface LocationService {
  permission: Permission;
  isEnabled(): Promise<boolean>;
  /** Returns the function that stops the updates. */
  watchPosition(onPosition: (position: Coordinates) => void, onError: () => void): () => void;
}

export interface CompassReading {
  /** The direction that the rear camera faces, clockwise from true north. */
  headingDegrees: number;
  needsCalibration: boolean;
}

export interface Compass {
  /** A phone without a compass never calls `onReading`. Returns the function that stops the sensors. */
  watchHeading(onReading: (reading: CompassReading) => void): () => void;
}
