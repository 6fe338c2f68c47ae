import type { Cursor } from '@concert-history/protocol/sync';
import { sql } from 'kysely';
import type { Database } from '../schema';

/**
 * Reserves `rowCount` revisions under a new commit id, and locks the account until the transaction ends.
 * Returns undefined if the account is deleted or is not at `expectedCursor`.
 */
export async function createCommit(
  transaction: Database,
  ownerId: string,
  rowCount: number,
  expectedCursor?: Cursor,
): Promise<Cursor | undefined> {
  const isAtExpectedCursor = expectedCursor
    ? sql`revision = ${expectedCursor.revision}::bigint AND commit_id IS NOT DISTINCT FROM ${expectedCursor.commitId}`
    : sql`TRUE`;
  const { rows } = await sql<Cursor>`
    WITH account AS (
      UPDATE accounts SET revision = revision + ${rowCount}, commit_id = gen_random_uuid()
      WHERE id = ${ownerId} AND ${isAtExpectedCursor}
      RETURNING id, commit_id, revision
    )
    INSERT INTO commits (owner_id, id, revision) SELECT * FROM account
    RETURNING revision, id AS "commitId"`.execute(transaction);
  return rows[0];
}

export function findHeadCursor(database: Database, ownerId: string): Promise<Cursor | undefined> {
  return database
    .selectFrom('accounts')
    .select(['revision', 'commit_id as commitId'])
    .where('id', '=', ownerId)
    .executeTakeFirst();
}
