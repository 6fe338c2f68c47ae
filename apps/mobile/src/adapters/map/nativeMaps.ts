import { Platform } from 'react-native';
import type { Maps } from '../../ports/map/maps';
import { NativeAerialView } from './NativeAerialView';
import { NativeMapView } from './NativeMapView';

/** Returns null for an Android build without an API key, where mounting a map crashes the app. */
export function createNativeMaps({ hasAndroidApiKey }: { hasAndroidApiKey: boolean }): Maps | null {
  if (Platform.OS === 'android' && !hasAndroidApiKey) return null;
  return { MapView: NativeMapView, AerialView: NativeAerialView };
}
