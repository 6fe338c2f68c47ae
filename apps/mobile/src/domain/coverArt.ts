import { getNameKey } from './text';

export interface CoverPalette {
  dark: string;
  middle: string;
  light: string;
}

export const COVER_PALETTES = [
  { dark: '#2B1055', middle: '#FF6B4A', light: '#FFC65C' },
  { dark: '#062F3A', middle: '#19B8A6', light: '#F4E9C1' },
  { dark: '#3A0B2E', middle: '#F0468C', light: '#FFB3A1' },
  { dark: '#101C56', middle: '#4F7DFF', light: '#A5E4FF' },
  { dark: '#3B1A06', middle: '#F59E2D', light: '#FFE7A8' },
  { dark: '#10301B', middle: '#6CC551', light: '#E9F7A8' },
  { dark: '#241447', middle: '#9B6BFF', light: '#FFB8E6' },
  { dark: '#450D12', middle: '#E8402F', light: '#F7D9B5' },
] as const satisfies CoverPalette[];

const COVER_PATTERNS = ['rings', 'beams', 'bars', 'sunset', 'waves', 'discs'] as const;
export type CoverPattern = (typeof COVER_PATTERNS)[number];

export interface CoverDesign {
  palette: CoverPalette;
  pattern: CoverPattern;
  /** The variation in position, from -1 to 1. */
  offset: number;
}

export const BRAND_COVER: CoverDesign = { palette: COVER_PALETTES[0], pattern: 'rings', offset: 1 };

/** 32-bit FNV-1a, with the high bits folded into the low ones, which FNV mixes poorly. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/** Depends only on the name, so that an artist looks the same on every screen and device. */
export function getCoverDesign(name: string): CoverDesign {
  const hash = hashText(getNameKey(name));
  return {
    palette: COVER_PALETTES[hash % COVER_PALETTES.length] ?? BRAND_COVER.palette,
    pattern: COVER_PATTERNS[(hash >>> 8) % COVER_PATTERNS.length] ?? BRAND_COVER.pattern,
    offset: ((hash >>> 20) % 21) / 10 - 1,
  };
}
