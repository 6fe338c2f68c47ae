import type { SyncApi } from '../sync/syncApi';
import type { AccountApi } from './accountApi';
import type { AppleAuthentication } from './appleAuthentication';

export interface AccountDependencies {
  accountApi: AccountApi;
  syncApi: SyncApi;
  appleAuthentication: AppleAuthentication;
}
