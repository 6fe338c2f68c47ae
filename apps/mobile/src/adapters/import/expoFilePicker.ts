import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../../ports/system/filePicker';

export function createExpoFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Android providers label CSV files inconsistently, so a type filter would disable valid ones.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;

      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
  };
}
