import { SYNCED_TABLE_NAMES } from '@concert-history/protocol/records';
import type { PulledChanges, PullRequest } from '@concert-history/protocol/sync';
import { sql } from 'kysely';
import type { Database } from '../schema';
import { buildFieldList } from './recordColumns';

/** Counts stored bytes. The largest valid row takes under 80 kB, so a page always has one. */
const MAX_PAGE_BYTES = 1024 ** 2;
const TOMBSTONE_BYTES = 100;
const TABLE_NAMES = [...SYNCED_TABLE_NAMES, 'tombstones'] as const;

export interface Page extends PulledChanges {
  headRevision: number;
  headCommitId: string | null;
  /** The revision of the request's commit id, or null if the account has no such commit. */
  commitRevision: number | null;
  /** The revision of the page's last row, or null if the page is empty. */
  lastRevision: number | null;
}

/** One statement reads the account and every table, and therefore one snapshot. */
export async function readPage(
  database: Database,
  ownerId: string,
  { cursor, maxRowCount }: PullRequest,
): Promise<Page | undefined> {
  const isAfterCursor = sql`owner_id = ${ownerId} AND revision > ${cursor.revision}::bigint`;

  // With a constant limit, the planner underestimates a large account and sorts all its rows for each page.
  const candidateQueries = TABLE_NAMES.map((tableName) => {
    const byteCount = tableName === 'tombstones' ? sql.lit(TOMBSTONE_BYTES) : sql`row_byte_count`;
    return sql`(
      SELECT revision, ${byteCount} AS byte_count FROM ${sql.table(tableName)}
      WHERE ${isAfterCursor} ORDER BY revision LIMIT (SELECT ${maxRowCount}::integer)
    )`;
  });
  const recordLists = TABLE_NAMES.map((tableName) => {
    const fields = buildFieldList(tableName, ({ column, field }) => `${column} AS ${field}`);
    const serverFields = tableName === 'photos' ? sql`, remote_url AS "remoteUrl"` : sql``;
    return sql`(
      SELECT coalesce(json_agg(record), '[]') FROM (
        SELECT ${fields} ${serverFields} FROM ${sql.table(tableName)}
        WHERE ${isAfterCursor} AND revision <= page.last_revision
      ) AS record
    ) AS ${sql.id(tableName)}`;
  });

  const { rows } = await sql<Page>`
    WITH page AS (
      SELECT max(revision) AS last_revision FROM (
        SELECT revision, sum(byte_count) OVER (ORDER BY revision) AS page_byte_count
        FROM (${sql.join(candidateQueries, sql` UNION ALL `)} ORDER BY revision LIMIT ${maxRowCount}) AS candidates
      ) AS prefixes
      WHERE page_byte_count <= ${MAX_PAGE_BYTES}
    )
    SELECT
      accounts.revision AS "headRevision",
      accounts.commit_id AS "headCommitId",
      (SELECT revision FROM commits WHERE owner_id = ${ownerId} AND id = ${cursor.commitId}) AS "commitRevision",
      page.last_revision AS "lastRevision",
      ${sql.join(recordLists)}
    FROM accounts, page WHERE accounts.id = ${ownerId}`.execute(database);
  return rows[0];
}
