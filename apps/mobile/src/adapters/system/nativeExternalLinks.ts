import { Linking, Platform } from 'react-native';
import { buildRouteUrl } from '../../domain/venues/routeUrl';
import type { ExternalLinks } from '../../ports/system/externalLinks';

export function createNativeExternalLinks(): ExternalLinks {
  return {
    openAppSettings: () => Linking.openSettings(),
    async openRoute(venue) {
      await Linking.openURL(buildRouteUrl(venue, Platform.OS === 'ios' ? 'apple' : 'google'));
    },
  };
}
