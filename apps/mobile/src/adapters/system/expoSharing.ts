import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../ports/system/sharing';

/** iOS derives the type from the file extension, and Android from `mimeType`. */
export function createExpoSharing(): Sharing {
  return {
    async shareCsv(fileName, content) {
      const file = new File(Paths.cache, fileName);
      // Bytes, so that no platform's string encoder can drop the byte order mark.
      file.write(new TextEncoder().encode(content));
      await shareAsync(file.uri, { mimeType: 'text/csv' });
    },
    async shareViewAsPng(fileName, view) {
      const file = new File(Paths.cache, fileName);
      file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType: 'image/png' });
    },
  };
}
