import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { normalizeLine } from '../../src/domain/text';
import type { Place } from '../../src/domain/venues/places';
import { listBundledVenueFiles } from './paths';

export const ALIAS_SEPARATOR = '|';

function createDegreesSchema(maxDegrees: number): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(-maxDegrees).max(maxDegrees));
}

const venueRowSchema = z.object({
  id: z.string().min(1),
  name: z.string().trim().min(1),
  aliases: z.string(),
  kind: z.string(),
  lat: createDegreesSchema(90),
  lng: createDegreesSchema(180),
  city: z.string(),
  country_code: z.string().regex(/^[A-Z]{2}$/),
  source: z.string(),
});

export type VenueCsvRow = z.output<typeof venueRowSchema>;

export interface VenueRecord extends Omit<Place, 'region'> {
  aliases: string[];
}

/** Throws on the first invalid row. */
export function readVenueFile(filePath: string): VenueRecord[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
  const { data } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true });

  return data.map((row, index) => {
    const result = venueRowSchema.safeParse(row);
    if (!result.success) {
      throw new Error(
        `Invalid venue in filePath=${filePath}, row ${index + 2}:\n${z.prettifyError(result.error)}`,
      );
    }
    const { id, name, aliases, lat, lng, city, country_code: countryCode } = result.data;
    return {
      id,
      name: normalizeLine(name),
      aliases: aliases.split(ALIAS_SEPARATOR).filter(Boolean),
      city: normalizeLine(city),
      countryCode,
      lat,
      lng,
    };
  });
}

/** Reads the files of the data directory, then those at `extraPaths`. */
export function readVenues(extraPaths: readonly string[]): VenueRecord[] {
  return [...listBundledVenueFiles(), ...extraPaths].flatMap(readVenueFile);
}

export function formatVenueCsv(rows: VenueCsvRow[]): string {
  return `${Papa.unparse(rows, { columns: Object.keys(venueRowSchema.shape), newline: '\n' })}\n`;
}
