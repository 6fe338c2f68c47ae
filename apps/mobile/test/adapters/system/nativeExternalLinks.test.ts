import { Linking, Platform } from 'react-native';
import { createNativeExternalLinks } from '../../../src/adapters/system/nativeExternalLinks';
import { buildVenueFields } from '../../support/builders';

const externalLinks = createNativeExternalLinks();

test("a route opens in the platform's maps app", async () => {
  await externalLinks.openRoute(buildVenueFields());

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=53.54,9.98',
      android: 'https://www.google.com/maps/dir/?api=1&destination=53.54%2C9.98',
    }),
  );
});

test('a route that no app handles is rejected', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no handler'));

  await expect(externalLinks.openRoute(buildVenueFields())).rejects.toThrow('no handler');
});
