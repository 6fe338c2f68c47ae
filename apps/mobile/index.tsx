import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import gazetteerAssetId from './assets/gazetteer/gazetteer.db';
import { createExpoAppleAuthentication } from './src/adapters/account/expoAppleAuthentication';
import { createHttpAccountApi } from './src/adapters/account/httpAccountApi';
import { NativeAppleButton } from './src/adapters/account/NativeAppleButton';
import { createExpoCamera } from './src/adapters/ar/expoCamera';
import { createExpoCompass } from './src/adapters/ar/expoCompass';
import { createExpoLocationService } from './src/adapters/ar/expoLocationService';
import { createExpoCalendar } from './src/adapters/calendar/expoCalendar';
import { createExpoFilePicker } from './src/adapters/import/expoFilePicker';
import { createNativeMaps } from './src/adapters/map/nativeMaps';
import { createExpoPhotoLibrary } from './src/adapters/photos/expoPhotoLibrary';
import { createNativePhotoPicker } from './src/adapters/photos/nativePhotoPicker';
import { createExpoGeocoder } from './src/adapters/places/expoGeocoder';
import { openGazetteerAsset } from './src/adapters/places/gazetteerAsset';
import {
  createExpoPreferenceStorage,
  createExpoSecureStorage,
} from './src/adapters/storage/expoKeyValueStorage';
import { createExpoPhotoFileStore } from './src/adapters/storage/expoPhotoFileStore';
import { openExpoSqlConnection } from './src/adapters/storage/expoSqlConnection';
import { createExpoStore } from './src/adapters/store/expoStore';
import { createHttpSyncApi } from './src/adapters/sync/httpSyncApi';
import { createExpoHaptics } from './src/adapters/system/expoHaptics';
import { createExpoNetworkStatus } from './src/adapters/system/expoNetworkStatus';
import { createExpoSharing } from './src/adapters/system/expoSharing';
import { NativeDateField } from './src/adapters/system/NativeDateField';
import { createNativeDialogs } from './src/adapters/system/nativeDialogs';
import { createNativeExternalLinks } from './src/adapters/system/nativeExternalLinks';
import { App } from './src/App';
import { createGazetteer } from './src/database/gazetteer/gazetteer';
import { STATISTICS_PRODUCT_ID } from './src/domain/statistics/entitlement';
import type { Dependencies } from './src/ports/dependencies';

void SplashScreen.preventAutoHideAsync();

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

const dependencies: Dependencies = {
  clock: { getNow: () => new Date() },
  generateId: randomUUID,
  locale: getLocales()[0].languageTag,

  openSqlConnection: openExpoSqlConnection,
  secureStorage: createExpoSecureStorage(),
  preferenceStorage: createExpoPreferenceStorage(),

  hideSplashScreen: SplashScreen.hide,
  dialogs: createNativeDialogs(),
  haptics: createExpoHaptics(),
  networkStatus: createExpoNetworkStatus(),
  externalLinks: createNativeExternalLinks(),
  DateField: NativeDateField,

  placeSearch: createGazetteer(() => openGazetteerAsset(gazetteerAssetId)),
  geocoder: createExpoGeocoder(),
  maps: createNativeMaps({ hasAndroidApiKey: Constants.expoConfig?.extra?.hasAndroidMapsApiKey === true }),
  camera: createExpoCamera(),
  location: createExpoLocationService(),
  compass: createExpoCompass(),

  photoFileStore: createExpoPhotoFileStore(),
  photoLibrary: createExpoPhotoLibrary(),
  photoPicker: createNativePhotoPicker(),
  calendar: createExpoCalendar(),
  store: createExpoStore(STATISTICS_PRODUCT_ID),
  sharing: createExpoSharing(),
  filePicker: createExpoFilePicker(),

  hasServer: apiUrl !== '',
  accountApi: createHttpAccountApi(apiUrl),
  syncApi: createHttpSyncApi(apiUrl),
  appleAuthentication: createExpoAppleAuthentication({
    isConfigured: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
  }),
  AppleButton: NativeAppleButton,
};

function ProductionApp(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}

registerRootComponent(ProductionApp);
