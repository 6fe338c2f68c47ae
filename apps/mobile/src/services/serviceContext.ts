import type { Database } from '../database/schema';
import type { OwnerId } from '../domain/records';
import type { Dependencies } from '../ports/dependencies';

/** The open database of one account. `ownerId` is null for the signed-out database. */
export interface OwnerDatabase {
  ownerId: OwnerId | null;
  database: Database;
}

/** A service takes the subset that it uses as its first parameter. */
export type ServiceContext = Dependencies & OwnerDatabase;

export type WriteContext = Pick<ServiceContext, 'database' | 'clock' | 'generateId'>;
