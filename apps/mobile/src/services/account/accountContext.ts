import type { OwnerId } from '../../domain/records';
import type { AccountDependencies } from '../../ports/account/accountDependencies';
import type { ServiceContext } from '../serviceContext';

export type StorageContext = Pick<ServiceContext, 'secureStorage' | 'preferenceStorage'>;

export type AccountContext = StorageContext & AccountDependencies;

/** `database` is the open database of the account `ownerId`. */
export type SignedInContext = AccountContext &
  Pick<ServiceContext, 'database' | 'clock' | 'generateId' | 'openSqlConnection' | 'photoFileStore'> & {
    ownerId: OwnerId;
  };
