import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';
import withAndroidBackupRules from '../../plugins/withAndroidBackupRules';

const APP_DIRECTORY = path.join(__dirname, '../..');
const MODULE_DIRECTORY = path.join(path.dirname(require.resolve('expo/package.json')), '..');

/** Runs every config plugin without writing native projects. */
function introspectConfig(mapsApiKey) {
  const output = execFileSync(
    process.execPath,
    [path.join(MODULE_DIRECTORY, 'expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ANDROID_MAPS_API_KEY: mapsApiKey,
      },
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return {
    config,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
    manifest: android.manifest.manifest,
  };
}

function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((packageName) => path.join(MODULE_DIRECTORY, packageName, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

function findMapsApiKey({ application }) {
  return application[0]['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY')
    ?.$['android:value'];
}

const { config, infoPlist, entitlements, manifest } = introspectConfig(undefined);

test('iOS has a purpose string for each permission that the app uses, and for no other', () => {
  const usageDescriptions = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageDescriptions)).toEqual({
    NSCalendarsFullAccessUsageDescription: 'Adds your concerts to your calendar and keeps them up to date.',
    NSCalendarsUsageDescription: 'Adds your concerts to your calendar and keeps them up to date.',
    NSCameraUsageDescription: 'Shows your venues over the view around you. Nothing is recorded.',
    NSLocationWhenInUseUsageDescription: 'Shows how far away your venues are, and in which direction.',
    NSMotionUsageDescription: 'Keeps venue labels in place as you turn.',
    NSPhotoLibraryUsageDescription: 'Finds the photos you took at your concerts. They stay on this phone.',
    // A build phase of expo-dev-launcher removes this key from release builds.
    NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
  });
});

test('iOS does not repeat its prompt about limited photo access', () => {
  expect(infoPlist.PHPhotoLibraryPreventAutomaticLimitedAccessAlert).toBe(true);
});

test('Sign in with Apple is the only entitlement', () => {
  expect(entitlements).toEqual({ 'com.apple.developer.applesignin': ['Default'] });
});

test('the privacy manifest declares the synced data as linked and not used for tracking', () => {
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: ['EmailAddress', 'UserID', 'PhotosorVideos', 'OtherUserContent'].map(
      (name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
      }),
    ),
  });
});

test.each([
  ['FileTimestamp', 'C617.1'],
  ['DiskSpace', 'E174.1'],
  ['UserDefaults', 'CA92.1'],
  ['SystemBootTime', '35F9.1'],
])('the privacy manifest gives the %s APIs the reason %s', (category, reason) => {
  expect(config.ios.privacyManifests.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
  });
});

test("Android requests only permissions that the app uses, including those of the libraries' manifests", () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }

  expect([...permissions].map((name) => name.split('.').at(-1)).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_MEDIA_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('a build without a maps key has none and reports that to the app', () => {
  expect(findMapsApiKey(manifest)).toBeUndefined();
  expect(config.extra.hasAndroidMapsApiKey).toBe(false);
});

test('a configured maps key reaches the manifest and is reported to the app', () => {
  const configuredBuild = introspectConfig('test-maps-key');

  expect(findMapsApiKey(configuredBuild.manifest)).toBe('test-maps-key');
  expect(configuredBuild.config.extra.hasAndroidMapsApiKey).toBe(true);
});

test('Android enables backups with the rules of the plugin', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each([
  ['backup_rules', 'full-backup-content'],
  ['data_extraction_rules', 'cloud-backup'],
])('%s.xml backs up the database directory and nothing else', async (fileName, tagName) => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'backup-rules-'));

  await withAndroidBackupRules({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
  const rules = readFileSync(path.join(platformProjectRoot, `app/src/main/res/xml/${fileName}.xml`), 'utf8');
  rmSync(platformProjectRoot, { recursive: true });

  expect(rules).toContain(`<${tagName}><include domain="file" path="SQLite" /></${tagName}>`);
});
