import path from 'node:path';
import sharp from 'sharp';
import { BRAND_COVER } from '../src/domain/coverArt';

const { dark, middle, light } = BRAND_COVER.palette;
const ASSET_DIRECTORY = path.join(__dirname, '../assets');

function buildRingsSvg(transform: string): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">
    <g transform="${transform}" fill="${middle}">
      <circle r="66" opacity="0.18" /><circle r="53" opacity="0.3" /><circle r="40" opacity="0.45" />
      <circle r="27" opacity="0.7" /><circle r="15" fill="${light}" />
    </g>
  </svg>`);
}

async function buildIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await sharp(buildRingsSvg('translate(60 40)'))
    .flatten({ background: dark })
    .toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
  await sharp(buildRingsSvg('translate(50 50) scale(0.7)')).toFile(path.join(ASSET_DIRECTORY, 'rings.png'));
}

void buildIcons();
