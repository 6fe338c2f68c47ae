import { readdirSync } from 'node:fs';
import path from 'node:path';

export const GAZETTEER_PATH = path.join(__dirname, '../../assets/gazetteer/gazetteer.db');
export const VENUE_DIRECTORY = path.join(__dirname, '../../data/venues');

/** Sorted by file name, which decides the rank of their rows. */
export function listBundledVenueFiles(): string[] {
  return readdirSync(VENUE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.csv'))
    .sort()
    .map((fileName) => path.join(VENUE_DIRECTORY, fileName));
}
