import type { SyncProgress } from '../../domain/sync/syncStatus';
import type { SignedInContext } from '../account/accountContext';
import type { AuthorizedSender } from '../account/authorizedSender';
import type { ChangeBuffer } from './changeBuffer';

export interface SyncContext extends Pick<
  SignedInContext,
  'ownerId' | 'database' | 'clock' | 'photoFileStore' | 'syncApi'
> {
  sendAuthorized: AuthorizedSender;
  /** The most rows in one push request or pull page. */
  maxRowCount: number;
  reportProgress: (progress: SyncProgress) => void;
  changeBuffer: ChangeBuffer;
}
