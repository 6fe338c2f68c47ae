import { useEffect, useState } from 'react';
import type { Coordinates } from '../../domain/venues/coordinates';
import { useDependencies } from '../useDependencies';

const REFRESH_INTERVAL_MS = 1000;

/** The device's position, refreshed every second while `isActive`. */
export function usePosition(isActive: boolean): Coordinates | 'searching' | 'failed' {
  const { location } = useDependencies();
  const [position, setPosition] = useState<Coordinates | 'searching' | 'failed'>('searching');

  useEffect(() => {
    if (!isActive) return;
    let latestPosition: Coordinates | undefined;
    const intervalId = setInterval(() => latestPosition && setPosition(latestPosition), REFRESH_INTERVAL_MS);
    const stopWatching = location.watchPosition(
      (nextPosition) => {
        if (!latestPosition) setPosition(nextPosition);
        latestPosition = nextPosition;
      },
      () => setPosition(latestPosition ?? 'failed'),
    );
    return () => {
      clearInterval(intervalId);
      stopWatching();
    };
  }, [location, isActive]);

  return position;
}
