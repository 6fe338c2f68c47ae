import type { SyncedTableName } from '@concert-history/protocol/records';
import type { Generated, Kysely } from 'kysely';

interface VersionColumns {
  owner_id: string;
  id: string;
  revision: number;
  /** The device's timestamp. The server stores it and never compares it. */
  updated_at: string;
}

/** The content columns are read and written in bulk, through `sync/recordColumns.ts`. */
interface RecordColumns extends VersionColumns {
  deleted: boolean;
  /** When the server received the deletion. */
  deleted_at: Date | null;
}

export interface Schema {
  accounts: {
    id: Generated<string>;
    email: string | null;
    password_hash: string | null;
    apple_subject: string | null;
    encrypted_apple_token: string | null;
    revision: Generated<number>;
    commit_id: string | null;
    live_row_count: Generated<number>;
    /** Includes deleted rows and tombstones. */
    total_row_count: Generated<number>;
  };
  account_deletions: { owner_id: string; encrypted_apple_token: string | null };
  sessions: { id: Generated<string>; owner_id: string; refresh_token_hash: string; expires_at: Date };
  email_codes: { address_hash: string; code_hash: string; attempt_count: number; expires_at: Date };
  apple_nonces: { nonce_hash: string; expires_at: Date };
  rate_limits: { key_hash: string; request_count: number; expires_at: Date };
  commits: { owner_id: string; id: string; revision: number };
  artists: RecordColumns;
  venues: RecordColumns;
  events: RecordColumns;
  photos: RecordColumns & {
    event_id: string;
    source: 'auto' | 'manual';
    remote_url: string | null;
    file_byte_count: number;
  };
  tombstones: VersionColumns & { table_name: SyncedTableName };
}

export type Database = Kysely<Schema>;
