import type { Database } from '../database/schema';
import type { AppleIdentity } from '../ports/appleIdentity';
import type { Clock } from '../ports/clock';
import type { FileStore } from '../ports/fileStore';
import type { Mailer } from '../ports/mailer';

/** Only entry points construct it. It holds no state, so any instance can serve any request. */
export interface ServiceContext {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  fileStore: FileStore;
  /** Null if Sign in with Apple is not configured. */
  appleIdentity: AppleIdentity | null;
  /** Every signing, hashing and encryption key is derived from it. */
  secret: string;
  photoQuotaBytes: number;
  /** The most live artists, venues, events and photos of one account, together. */
  rowQuota: number;
}
