import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { MAX_PHOTO_EDGE_PX } from '../../domain/photos/photos';
import type { PhotoPicker } from '../../ports/photos/photoPicker';

const SIZE_LIMIT = { maxWidth: MAX_PHOTO_EDGE_PX, maxHeight: MAX_PHOTO_EDGE_PX };

/**
 * For a photo that it could not load, iOS returns a URI without a file, which crashes the compressor. Android
 * returns a `width` of -1.
 */
function getReadableUri({ uri, width = 0 }: Asset): string | null {
  return uri && width > 0 && new File(uri).exists ? uri : null;
}

export function createNativePhotoPicker(): PhotoPicker {
  return {
    async pickImages() {
      const { assets = [], errorCode } = await launchImageLibrary({
        mediaType: 'photo',
        selectionLimit: 0,
        // With includeExtra, iOS cannot pick while library access is denied.
        includeExtra: false,
        assetRepresentationMode: 'compatible',
        // Android's compressor returns its input when shrinking adds bytes, so the picker enforces the limit.
        ...(Platform.OS === 'android' && SIZE_LIMIT),
      });
      if (errorCode) throw new Error(`launchImageLibrary failed with errorCode=${errorCode}`);
      return assets.map(getReadableUri);
    },

    async compressImage(uri) {
      const compressedUri = await Image.compress(uri, {
        ...SIZE_LIMIT,
        compressionMethod: 'auto',
        output: 'jpg',
        quality: 0.85,
      });
      // Android can return "file:/path".
      return compressedUri.replace(/^file:\/+/, 'file:///');
    },
  };
}
