import { useEffect, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { wrapDegrees } from '../../domain/map/angles';
import { useDependencies } from '../useDependencies';

const FIRST_READING_TIMEOUT_MS = 4000;
// The easing filters sensor noise, so it also applies under Reduce Motion.
const SMOOTHING = { duration: 220, easing: Easing.out(Easing.quad), reduceMotion: ReduceMotion.Never };

export interface CompassState {
  status: 'starting' | 'ready' | 'uncalibrated' | 'unavailable';
  /** Rounded, for rendering decisions. */
  headingDegrees: number;
  /** Animated on the UI thread. It is not wrapped, so it passes north without a jump. */
  smoothHeading: SharedValue<number>;
}

export function useCompass(isActive: boolean): CompassState {
  const { compass } = useDependencies();
  const [status, setStatus] = useState<CompassState['status']>('starting');
  const [headingDegrees, setHeadingDegrees] = useState(0);
  const smoothHeading = useSharedValue(0);

  useEffect(() => {
    if (!isActive) return;
    let targetDegrees: number | undefined;
    const timeoutId = setTimeout(() => setStatus('unavailable'), FIRST_READING_TIMEOUT_MS);

    const stopWatching = compass.watchHeading((reading) => {
      clearTimeout(timeoutId);
      if (targetDegrees === undefined) {
        targetDegrees = reading.headingDegrees;
        smoothHeading.set(targetDegrees);
      } else {
        targetDegrees += wrapDegrees(reading.headingDegrees - targetDegrees);
        smoothHeading.set(withTiming(targetDegrees, SMOOTHING));
      }
      setHeadingDegrees(Math.round(reading.headingDegrees));
      setStatus(reading.needsCalibration ? 'uncalibrated' : 'ready');
    });
    return () => {
      clearTimeout(timeoutId);
      stopWatching();
    };
  }, [compass, isActive, smoothHeading]);

  return { status, headingDegrees, smoothHeading };
}
