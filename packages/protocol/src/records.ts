import { z } from 'zod';
import { isValidEventDate } from './eventDate';
import {
  MAX_ARTISTS_PER_EVENT,
  MAX_COMPANIONS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PLACE_ID_LENGTH,
  MAX_RATING,
  MAX_SETLIST_LENGTH,
  MIN_RATING,
} from './limits';
import { removeUnstorableCharacters } from './text';

export const SYNCED_TABLE_NAMES = ['artists', 'venues', 'events', 'photos'] as const;

/** Lower case only: PostgreSQL would return an upper-case UUID as a different string. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/, 'Expected a lower-case UUID');

/** The fixed precision makes string order equal time order. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const eventDateSchema = z.string().refine(isValidEventDate, 'Expected a valid YYYY, YYYY-MM or YYYY-MM-DD');

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => removeUnstorableCharacters(text) === text, 'Expected no NUL and no unpaired surrogate');
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
const versionFields = { id: idSchema, updatedAt: timestampSchema };
const recordFields = { ...versionFields, deleted: z.boolean() };

export const artistSchema = z.object({ ...recordFields, name: nameSchema });

export const venueSchema = z.object({
  ...recordFields,
  name: nameSchema,
  city: nameSchema.nullable(),
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/)
    .nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  locationPrecision: z.enum(['exact', 'city', 'unknown']),
  providerPlaceId: createTextSchema(MAX_PLACE_ID_LENGTH).nullable(),
});

export const eventSchema = z.object({
  ...recordFields,
  date: eventDateSchema,
  endDate: eventDateSchema.length('YYYY-MM-DD'.length).nullable(),
  role: z.enum(['attended', 'played']),
  artistIds: z.array(idSchema).min(1).max(MAX_ARTISTS_PER_EVENT),
  venueId: idSchema,
  title: nameSchema.nullable(),
  tourName: nameSchema.nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
  rating: z.int().min(MIN_RATING).max(MAX_RATING).nullable(),
  companions: createTextSchema(MAX_COMPANIONS_LENGTH).nullable(),
  setlist: createTextSchema(MAX_SETLIST_LENGTH).nullable(),
  cancelled: z.boolean(),
  createdAt: timestampSchema,
});

export const photoSchema = z.object({
  ...recordFields,
  eventId: idSchema,
  source: z.enum(['auto', 'manual']),
  dismissed: z.boolean(),
  createdAt: timestampSchema,
});

/** `remoteUrl` is relative to the API's base URL, and null until the server has the file. */
export const pulledPhotoSchema = photoSchema.extend({ remoteUrl: z.string().nullable() });

export const tombstoneSchema = z.object({ ...versionFields, tableName: z.enum(SYNCED_TABLE_NAMES) });

export type SyncedTableName = (typeof SYNCED_TABLE_NAMES)[number];
export type ArtistRecord = z.infer<typeof artistSchema>;
export type VenueRecord = z.infer<typeof venueSchema>;
export type EventRecord = z.infer<typeof eventSchema>;
export type PhotoRecord = z.infer<typeof photoSchema>;
export type PulledPhotoRecord = z.infer<typeof pulledPhotoSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
