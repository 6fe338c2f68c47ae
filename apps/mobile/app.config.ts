import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.APPLICATION_ID ?? 'com.example.concerthistory';
const androidMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

const BRAND_BACKGROUND = '#2B1055';
const MOTION_PERMISSION = 'Keeps venue labels in place as you turn.';

/** With an account, these sync to the server. Nothing is collected without one. */
const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'PhotosorVideos', 'OtherUserContent'];
/** The reasons that React Native and the Expo modules declare. */
const ACCESSED_API_REASONS = {
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  UserDefaults: ['CA92.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Concert History',
  slug: 'concert-history',
  scheme: 'concerthistory',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasAndroidMapsApiKey: Boolean(androidMapsApiKey) },
  ios: {
    bundleIdentifier: applicationId,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: applicationId,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/rings.png',
      monochromeImage: './assets/rings.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // Without it, Android 12 and later deliver about 5 motion samples per second, too few for AR.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    // Libraries merge these into the manifest for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/rings.png', imageWidth: 180, backgroundColor: BRAND_BACKGROUND },
    ],
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withAndroidBackupRules',
    '@react-native-community/datetimepicker',
    [
      'expo-media-library',
      {
        photosPermission: 'Finds the photos you took at your concerts. They stay on this phone.',
        savePhotosPermission: false,
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Adds your concerts to your calendar and keeps them up to date.',
        remindersPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Shows how far away your venues are, and in which direction.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PERMISSION,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Shows your venues over the view around you. Nothing is recorded.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PERMISSION }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
    'expo-apple-authentication',
    'expo-iap',
  ],
};

export default config;
