import { Platform } from 'react-native';

/** Defines the tests of `defineTests` only under the Jest preset of `platform`. */
export function describePlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
