import { MAX_PHOTO_PIXELS } from '@concert-history/protocol/limits';
import sharp from 'sharp';
import { RequestError } from '../requestError';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 85;

// Uploads reach no other decoder, such as those for SVG and TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
});

/** Returns an upright JPEG without any metadata of the input. */
export async function reencodeImage(input: Buffer): Promise<Buffer> {
  try {
    return await sharp(input, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true, failOn: 'error' })
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  } catch {
    throw new RequestError(
      'invalidImage',
      `Expected a complete JPEG, PNG or WebP image of at most ${MAX_PHOTO_PIXELS} pixels`,
    );
  }
}
