import type { LibraryAsset, TimeWindow } from '../../domain/photos/photoMatching';
import type { PhotoAccess } from '../../domain/photos/photos';
import type { Coordinates } from '../../domain/venues/coordinates';
import type { Permission } from '../system/permission';

/** Read-only: the app never changes the user's library. */
export interface PhotoLibrary {
  permission: Permission<PhotoAccess>;
  /** Lets the user change the selection while access is limited. */
  selectMoreAssets(): Promise<void>;
  listAssets(window: TimeWindow): Promise<LibraryAsset[]>;
  /** Expensive on Android, which parses the file. Rejects for a deleted asset. */
  readAssetLocation(localAssetId: string): Promise<Coordinates | null>;
  getAssetUri(localAssetId: string): string;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(onChange: () => void): () => void;
}
