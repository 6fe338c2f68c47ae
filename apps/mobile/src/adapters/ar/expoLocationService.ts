import * as Location from 'expo-location';
import type { LocationService } from '../../ports/map/arDevices';
import { createExpoPermission } from '../system/expoPermission';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's accuracy dialog pauses the app. Declining it would restart the watch, which would show it again.
  mayShowUserSettingsDialog: false,
};

export function createExpoLocationService(): LocationService {
  return {
    permission: createExpoPermission(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    ),
    isEnabled: Location.hasServicesEnabledAsync,
    watchPosition(onPosition, onError) {
      const subscriptionPromise = Location.watchPositionAsync(
        WATCH_OPTIONS,
        ({ coords }) => onPosition({ lat: coords.latitude, lng: coords.longitude }),
        onError,
      ).catch(onError);
      return () => void subscriptionPromise.then((subscription) => subscription?.remove());
    },
  };
}
