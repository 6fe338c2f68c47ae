import type { Coordinates } from '../../../../apps/mobile/src/domain/venues/coordinates';
import type { Compass, LocationService } from '../../../../apps/mobile/src/ports/map/arDevices';
import type { FakeDeviceOptions } from '../fakeDeviceOptions';
import { createObservableValue, type ObservableValue } from '../observableValue';
import { createFakePermission, type FakeSystem } from '../system/fakePermission';

export interface FakeLocationService extends LocationService {
  position: ObservableValue<Coordinates>;
}

export function createFakeLocationService(
  system: FakeSystem,
  { location, gps, lat, lng }: FakeDeviceOptions,
): FakeLocationService {
  const position = createObservableValue({ lat, lng });
  return {
    position,
    permission: createFakePermission(system, 'location', location),
    isEnabled: () => Promise.resolve(gps !== 'off'),
    watchPosition(onPosition, onError) {
      if (gps === 'on') onPosition(position.getValue());
      if (gps === 'failing') onError();
      return position.subscribe(onPosition);
    },
  };
}

export interface FakeCompass extends Compass {
  heading: ObservableValue<number>;
}

export function createFakeCompass(options: FakeDeviceOptions): FakeCompass {
  const heading = createObservableValue(options.heading);
  return {
    heading,
    watchHeading(onReading) {
      function emitReading(headingDegrees: number): void {
        if (options.compass !== 'unavailable')
          onReading({ headingDegrees, needsCalibration: options.compass === 'uncalibrated' });
      }
      emitReading(heading.getValue());
      return heading.subscribe(emitReading);
    },
  };
}
