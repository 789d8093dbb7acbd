import type { DocumentService, SharingService } from './documents';
import type { LocationService } from './location';
import type { LockScreen } from './lockScreen';
import type { MapService } from './map';
import type { NotificationService } from './notifications';
import type { OfflinePackService } from './offlinePacks';
import type { RemoteApi } from './remoteApi';
import type { FileStorage, KeyValueStorage } from './storage';
import type { Clock, SystemService } from './system';

/** Everything that the app needs from the device and the network. The entry point provides it. */
export interface Services {
  /** The backend's address, without a trailing slash. */
  serverUrl: string;
  clock: Clock;
  documents: DocumentService;
  files: FileStorage;
  location: LocationService;
  lockScreen: LockScreen;
  map: MapService;
  notifications: NotificationService;
  offlinePacks: OfflinePackService;
  remoteApi: RemoteApi;
  sharing: SharingService;
  storage: KeyValueStorage;
  system: SystemService;
}
