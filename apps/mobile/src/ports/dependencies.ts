import type { Clock } from './clock';
import type { KeyValueStorage } from './keyValueStorage';
import type { PhotoFileStore } from './photos/photoFileStore';
import type { SqlConnection } from './sqlConnection';

/** Every device and network capability. Only entry points construct it. */
export interface Dependencies {
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  openSqlConnection: (fileName: string) => Promise<SqlConnection>;
  /** Encrypted, and excluded from backups. */
  secureStorage: KeyValueStorage;
  /** Device settings, shared by all accounts. */
  preferenceStorage: KeyValueStorage;
  photoFileStore: PhotoFileStore;
}
