import { buildRouteUrl } from '../../../../apps/mobile/src/domain/venues/routeUrl';
import type { Dialogs } from '../../../../apps/mobile/src/ports/system/dialogs';
import type { ExternalLinks } from '../../../../apps/mobile/src/ports/system/externalLinks';

/** Shows a dialog in place of the app that a phone would open. */
export function createFakeExternalLinks(dialogs: Dialogs): ExternalLinks {
  async function showApp(title: string, message: string): Promise<void> {
    await dialogs.showDialog({ title, message, buttons: [], dismissLabel: 'Return to the app' });
  }
  return {
    openAppSettings: () => showApp('System settings', 'A phone opens this app’s permissions here.'),
    openRoute: (venue) => showApp('Maps app', buildRouteUrl(venue, 'apple')),
  };
}
