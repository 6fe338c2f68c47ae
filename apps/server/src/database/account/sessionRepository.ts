import type { Database } from '../schema';

const SESSION_COLUMNS = ['id as sessionId', 'owner_id as ownerId'] as const;

export interface SessionIds {
  sessionId: string;
  ownerId: string;
}

export function insertSession(
  database: Database,
  { ownerId, tokenHash, expiresAt }: { ownerId: string; tokenHash: string; expiresAt: Date },
): Promise<SessionIds> {
  return database
    .insertInto('sessions')
    .values({ owner_id: ownerId, refresh_token_hash: tokenHash, expires_at: expiresAt })
    .returning(SESSION_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns undefined if the session is revoked or has expired. */
export function extendSession(
  database: Database,
  { tokenHash, now, expiresAt }: { tokenHash: string; now: Date; expiresAt: Date },
): Promise<SessionIds | undefined> {
  return database
    .updateTable('sessions')
    .set({ expires_at: expiresAt })
    .where('refresh_token_hash', '=', tokenHash)
    .where('expires_at', '>', now)
    .returning(SESSION_COLUMNS)
    .executeTakeFirst();
}

export function findSession(database: Database, sessionId: string): Promise<SessionIds | undefined> {
  return database
    .selectFrom('sessions')
    .select(SESSION_COLUMNS)
    .where('id', '=', sessionId)
    .executeTakeFirst();
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('sessions').where('refresh_token_hash', '=', tokenHash).execute();
}

export async function deleteOwnerSessions(database: Database, ownerId: string): Promise<void> {
  await database.deleteFrom('sessions').where('owner_id', '=', ownerId).execute();
}
