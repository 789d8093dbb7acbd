import { createRemoteApi } from '@data/remoteApi';
import type { Services } from '@services/services';

import { createDocumentService } from './documentService';
import { createFileStorage } from './fileStorage';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocationService } from './location/locationService';
import { createLockScreen } from './lockScreen';
import { MapOverlay } from './map/MapOverlay';
import { MapView } from './map/MapView';
import { createNotificationService } from './notificationService';
import { createDeviceOfflinePacks } from './offlinePacks/deviceOfflinePacks';
import { getServerUrl } from './serverUrl';
import { createSharingService } from './sharingService';
import { createSystemService } from './systemService';

export function createDeviceServices(): Services {
  const serverUrl = getServerUrl();
  const system = createSystemService();
  return {
    serverUrl,
    clock: { getNowMs: () => Date.now() },
    documents: createDocumentService(system.isForeground),
    files: createFileStorage(),
    location: createLocationService(),
    lockScreen: createLockScreen(),
    map: { MapView, MapOverlay },
    notifications: createNotificationService(),
    offlinePacks: createDeviceOfflinePacks(),
    remoteApi: createRemoteApi(serverUrl),
    sharing: createSharingService(),
    storage: createKeyValueStorage(),
    system,
  };
}
