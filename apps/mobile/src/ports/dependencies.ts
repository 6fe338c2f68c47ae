import type { ComponentType } from 'react';
import type { AccountDependencies } from './account/accountDependencies';
import type { Calendar } from './calendar';
import type { Clock } from './clock';
import type { KeyValueStorage } from './keyValueStorage';
import type { Camera, Compass, LocationService } from './map/arDevices';
import type { Maps } from './map/maps';
import type { PhotoFileStore } from './photos/photoFileStore';
import type { PhotoLibrary } from './photos/photoLibrary';
import type { PhotoPicker } from './photos/photoPicker';
import type { Geocoder } from './places/geocoder';
import type { PlaceSearch } from './places/placeSearch';
import type { SqlConnection } from './sqlConnection';
import type { Store } from './store';
import type { AppleButtonProps } from './system/appleButton';
import type { DateFieldProps } from './system/dateField';
import type { Dialogs } from './system/dialogs';
import type { ExternalLinks } from './system/externalLinks';
import type { FilePicker } from './system/filePicker';
import type { Haptics } from './system/haptics';
import type { NetworkStatus } from './system/networkStatus';
import type { Sharing } from './system/sharing';

/** Every device and network capability. Only entry points construct it. */
export interface Dependencies extends AccountDependencies {
  clock: Clock;
  /** Returns a random UUID. */
  generateId: () => string;
  /** A BCP 47 language tag. */
  locale: string;

  openSqlConnection: (fileName: string) => Promise<SqlConnection>;
  /** Encrypted, and excluded from backups. */
  secureStorage: KeyValueStorage;
  /** Device settings, shared by all accounts. */
  preferenceStorage: KeyValueStorage;

  hideSplashScreen: () => void;
  dialogs: Dialogs;
  haptics: Haptics;
  networkStatus: NetworkStatus;
  externalLinks: ExternalLinks;
  DateField: ComponentType<DateFieldProps>;

  placeSearch: PlaceSearch;
  geocoder: Geocoder;
  /** Null in a build that cannot show a map. */
  maps: Maps | null;
  camera: Camera;
  location: LocationService;
  compass: Compass;

  photoFileStore: PhotoFileStore;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  calendar: Calendar;
  store: Store;
  sharing: Sharing;
  filePicker: FilePicker;

  /** False in a build without an API address, which offers no sign-in. */
  hasServer: boolean;
  AppleButton: ComponentType<AppleButtonProps>;
}
