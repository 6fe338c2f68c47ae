import { watchHeadingAsync, type LocationHeadingObject } from 'expo-location';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { getHeadingFromRotation, getHeadingFromVectors, type Vector } from '../../domain/ar/bearings';
import { normalizeDegrees } from '../../domain/map/angles';
import type { Compass, CompassReading } from '../../ports/map/arDevices';

interface Subscription {
  remove(): void;
}

const SENSOR_INTERVAL_MS = 50;
const UNKNOWN_HEADING = -1;
/** Accuracy is a level from 0 (unusable) to 3. */
const MIN_CALIBRATED_ACCURACY = 2;

function createReading(
  magneticDegrees: number,
  systemHeading: LocationHeadingObject | undefined,
): CompassReading {
  const {
    trueHeading = UNKNOWN_HEADING,
    magHeading = 0,
    accuracy = MIN_CALIBRATED_ACCURACY,
  } = systemHeading ?? {};
  const declination = trueHeading === UNKNOWN_HEADING ? 0 : trueHeading - magHeading;
  return {
    headingDegrees: normalizeDegrees(magneticDegrees + declination),
    needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
  };
}

function watchRawSensors(onHeading: (magneticDegrees: number) => void): Subscription {
  let up: Vector | undefined;
  Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);
  const subscriptions = [
    Accelerometer.addListener((acceleration) => (up = acceleration)),
    Magnetometer.addListener((magneticField) => up && onHeading(getHeadingFromVectors(up, magneticField))),
  ];
  return { remove: () => subscriptions.forEach((subscription) => subscription.remove()) };
}

async function watchCameraHeading(onHeading: (magneticDegrees: number) => void): Promise<Subscription> {
  // DeviceMotion requires a gyroscope.
  if (!(await DeviceMotion.isAvailableAsync())) return watchRawSensors(onHeading);

  DeviceMotion.setUpdateInterval(SENSOR_INTERVAL_MS);
  // Early events have no rotation, despite their type.
  return DeviceMotion.addListener(({ rotation }) => rotation && onHeading(getHeadingFromRotation(rotation)));
}

/** Android's system heading follows the phone's top edge, so it supplies only declination and accuracy. */
function startSensors(onReading: (reading: CompassReading) => void): Promise<Subscription>[] {
  if (Platform.OS === 'ios')
    return [watchHeadingAsync((heading) => onReading(createReading(heading.magHeading, heading)))];

  let systemHeading: LocationHeadingObject | undefined;
  return [
    watchHeadingAsync((heading) => (systemHeading = heading)),
    watchCameraHeading((magneticDegrees) => onReading(createReading(magneticDegrees, systemHeading))),
  ];
}

export function createExpoCompass(): Compass {
  return {
    watchHeading(onReading) {
      // A sensor that fails to start delivers no readings, which the caller detects.
      const subscriptionPromises = startSensors(onReading).map((promise) => promise.catch(() => undefined));
      return () =>
        subscriptionPromises.forEach(
          (promise) => void promise.then((subscription) => subscription?.remove()),
        );
    },
  };
}
