import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../../../apps/mobile/src/ports/system/sharing';

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Downloads the file that a phone would share. */
export function createBrowserSharing(): Sharing {
  return {
    shareCsv: (fileName, content) =>
      Promise.resolve(downloadFile(fileName, URL.createObjectURL(new Blob([content], { type: 'text/csv' })))),
    shareViewAsPng: async (fileName, view) =>
      downloadFile(fileName, await captureRef(view, { format: 'png', result: 'data-uri' })),
  };
}
