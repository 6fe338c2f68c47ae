import { z } from 'zod';
import { MAX_SYNC_ROW_COUNT } from './limits';
import {
  artistSchema,
  eventSchema,
  idSchema,
  photoSchema,
  pulledPhotoSchema,
  SYNCED_TABLE_NAMES,
  tombstoneSchema,
  venueSchema,
  type SyncedTableName,
} from './records';

/** `revision`: the last row that the device has. `commitId`: the last commit that it saw. */
const cursorSchema = z.object({ revision: z.int().nonnegative(), commitId: idSchema.nullable() });

export const INITIAL_CURSOR: Cursor = { revision: 0, commitId: null };

const changesSchema = z.object({
  artists: z.array(artistSchema),
  venues: z.array(venueSchema),
  events: z.array(eventSchema),
  photos: z.array(photoSchema),
  tombstones: z.array(tombstoneSchema),
});

export const pulledChangesSchema = changesSchema.extend({ photos: z.array(pulledPhotoSchema) });

export function createEmptyChanges(): PulledChanges {
  return { artists: [], venues: [], events: [], photos: [], tombstones: [] };
}

export function countChanges(changes: Changes): number {
  return Object.values(changes).reduce((rowCount, rows) => rowCount + rows.length, 0);
}

/** Includes the ids of the table's tombstones. */
export function listChangedIds(changes: Changes, tableName: SyncedTableName): string[] {
  const tombstones = changes.tombstones.filter((tombstone) => tombstone.tableName === tableName);
  return [...changes[tableName], ...tombstones].map((row) => row.id);
}

function hasUniqueIds(changes: Changes): boolean {
  return SYNCED_TABLE_NAMES.every((tableName) => {
    const ids = listChangedIds(changes, tableName);
    return new Set(ids).size === ids.length;
  });
}

export const pullRequestSchema = z.object({
  cursor: cursorSchema,
  maxRowCount: z.int().min(1).max(MAX_SYNC_ROW_COUNT),
});

const pageSchema = z.object({
  status: z.literal('ok'),
  changes: pulledChangesSchema,
  cursor: cursorSchema,
  headRevision: z.int().describe('More pages follow while cursor.revision is lower.'),
});
const resetSchema = z
  .object({ status: z.literal('reset') })
  .describe('The cursor is unknown, as after a server restore.');

export const pullResponseSchema = z.discriminatedUnion('status', [pageSchema, resetSchema]);

/** Leaves `changes` for `pulledChangesSchema`, so that the device can request the next page first. */
export const pullEnvelopeSchema = z.discriminatedUnion('status', [
  pageSchema.extend({ changes: z.unknown() }),
  resetSchema,
]);

export const pushRequestSchema = z.object({
  cursor: cursorSchema,
  changes: changesSchema
    .refine(
      (changes) => countChanges(changes) >= 1 && countChanges(changes) <= MAX_SYNC_ROW_COUNT,
      `Expected 1 to ${MAX_SYNC_ROW_COUNT} rows`,
    )
    .refine(hasUniqueIds, 'Expected each id once per table'),
});

export const pushResponseSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('ok'), cursor: cursorSchema }),
  z.object({ status: z.literal('stale') }).describe('Nothing was stored. Pull, then push again.'),
]);

export type Cursor = z.infer<typeof cursorSchema>;
export type Changes = z.infer<typeof changesSchema>;
export type PulledChanges = z.infer<typeof pulledChangesSchema>;
export type PullRequest = z.infer<typeof pullRequestSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PullEnvelope = z.infer<typeof pullEnvelopeSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
