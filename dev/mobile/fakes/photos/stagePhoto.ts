import { getCoverDesign } from '../../../../apps/mobile/src/domain/coverArt';
import { createRandom, type Random } from '../../sampleData/random';

function drawSpotlight(x: number, { getInteger }: Random): string {
  const floorX = x + getInteger(-45, 45);
  return `<path d="M${x} 12L${floorX - 13} 100h26z" fill="url(#beam)"/><circle cx="${x}" cy="12" r="${getInteger(9, 17)}" fill="url(#lamp)"/>`;
}

function drawPerformer(x: number): string {
  return `<g transform="translate(${x} 52)"><circle r="2.6"/><path d="M-4 4h8l1 11-2 1v20h-2.4l-.6-16-.6 16h-2.4v-20l-2-1z"/><path d="M-5 15l15-8" stroke="#120d18" stroke-width="1.4"/></g>`;
}

function drawSpectator(x: number, { getInteger, getFraction }: Random): string {
  const headY = getInteger(82, 90);
  const arm = `<path d="M${x + 4} ${headY + 8}l${getInteger(-3, 5)} -17" stroke="#07060a" stroke-width="1.8" stroke-linecap="round"/>`;
  return `<circle cx="${x}" cy="${headY}" r="3.6"/><ellipse cx="${x}" cy="${headY + 14}" rx="7.5" ry="11"/>${getFraction() < 0.3 ? arm : ''}`;
}

/** A generated picture of a lit stage behind a crowd, as an SVG data URI. It depends only on `name`. */
export function createStagePhotoUri(name: string): string {
  const { palette, offset } = getCoverDesign(name);
  const random = createRandom(Math.round(offset * 1000) + name.length);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 100 100">
    <radialGradient id="haze" r="0.7"><stop stop-color="${palette.middle}"/><stop offset="1" stop-color="${palette.dark}"/></radialGradient>
    <radialGradient id="lamp"><stop offset="0.08" stop-color="#fff"/><stop offset="0.25" stop-color="${palette.light}" stop-opacity="0.7"/><stop offset="1" stop-color="${palette.light}" stop-opacity="0"/></radialGradient>
    <linearGradient id="beam" x2="0" y2="1"><stop stop-color="${palette.light}" stop-opacity="0.8"/><stop offset="1" stop-color="${palette.light}" stop-opacity="0"/></linearGradient>
    <rect width="100" height="100" fill="url(#haze)"/>
    ${[16, 39, 62, 85].map((x) => drawSpotlight(x + offset * 5, random)).join('')}
    <g fill="#120d18" opacity="0.85">${[30, 52, 72].map((x) => drawPerformer(x + random.getInteger(-5, 5))).join('')}</g>
    <g fill="#07060a">${Array.from({ length: 13 }, (_, index) => drawSpectator(index * 8.3, random)).join('')}</g>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
