import { MAX_PHOTO_EDGE_PX } from '../../../apps/mobile/src/domain/photos/photos';
import type { PhotoPicker } from '../../../apps/mobile/src/ports/photos/photoPicker';
import { chooseFiles } from './browserFiles';

export function createBrowserPhotoPicker(): PhotoPicker {
  return {
    async pickImages() {
      const files = await chooseFiles({ accept: 'image/*', multiple: true });
      return files.map((file) => URL.createObjectURL(file));
    },
    async compressImage(uri) {
      const image = Object.assign(new Image(), { src: uri });
      await image.decode();
      const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width * scale,
        height: image.height * scale,
      });
      canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL('image/jpeg', 0.85);
    },
  };
}
