import { sql } from 'kysely';
import type { Database } from '../schema';

export interface RateWindow {
  requestCount: number;
  expiresAt: Date;
}

/** Counts a request in the current window of `keyHash`. `expiresAt` applies if it starts a new window. */
export function incrementRequestCount(
  database: Database,
  keyHash: string,
  { now, expiresAt }: { now: Date; expiresAt: Date },
): Promise<RateWindow> {
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  return database
    .insertInto('rate_limits')
    .values({ key_hash: keyHash, request_count: 1, expires_at: expiresAt })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        request_count: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.request_count + 1 ELSE 1 END`,
        expires_at: sql`CASE WHEN ${isWindowOpen} THEN rate_limits.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(['request_count as requestCount', 'expires_at as expiresAt'])
    .executeTakeFirstOrThrow();
}

export async function deleteRequestCount(database: Database, keyHash: string): Promise<void> {
  await database.deleteFrom('rate_limits').where('key_hash', '=', keyHash).execute();
}
