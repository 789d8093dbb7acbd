import { getAdapter, type AxiosAdapter } from 'axios';

import { createRemoteApi } from '@data/remoteApi';
import { createStandInAdapter } from '@dev/stand-in-backend/standInAdapter';
import { createStandInBackend } from '@dev/stand-in-backend/standInBackend';
import { createStandInDevice, type StandInDevice } from '@dev/stand-ins/createStandInDevice';
import { createDocument } from '@dev/stand-ins/StandInDocuments';
import type { ExternalDocument } from '@services/documents';
import type { Services } from '@services/services';
import type { ObservableFlag } from '@services/system';

import { chooseFile } from './chooseFile';
import { conditionsStore, watchCondition } from './conditions';
import { MapOverlay } from './map/MapOverlay';
import { MapView } from './map/MapView';
import { registerResourceProtocol } from './map/resourceProtocol';
import { createBrowserOfflinePacks } from './offlinePacks/browserOfflinePacks';
import { PreviewLockScreen } from './PreviewLockScreen';

/** 09:00 in the sample valley, where the sun sets at about 19:45. */
const START_MS = Date.parse('2027-09-12T07:00:00Z');

export interface PreviewServices extends StandInDevice, Omit<Services, keyof StandInDevice> {
  lockScreen: PreviewLockScreen;
}

/** Uses HTTP in the backend mode `server`, and the in-page stand-in backend otherwise. */
function createBackendAdapter(isOnline: ObservableFlag): AxiosAdapter {
  const backend = createStandInBackend();
  const standInAdapter = createStandInAdapter(backend, isOnline.getValue);
  watchCondition('backendMode', (mode) => {
    if (mode !== 'server') backend.mode = mode;
  });
  return (config) => {
    // The stand-in adapter also provides the network error while offline.
    const usesServer = conditionsStore.getState().backendMode === 'server' && isOnline.getValue();
    return (usesServer ? getAdapter('xhr') : standInAdapter)(config);
  };
}

async function pickDocument(): Promise<ExternalDocument | null> {
  const file = await chooseFile();
  return file && createDocument(file.name, new Uint8Array(await file.arrayBuffer()));
}

export function createPreviewServices(serverUrl: string): PreviewServices {
  const device = createStandInDevice(START_MS);
  const { isOnline } = device.system;
  device.documents.showPicker = pickDocument;
  const offlinePacks = createBrowserOfflinePacks({ isOnline });
  registerResourceProtocol(offlinePacks.loadResource);
  return {
    ...device,
    serverUrl,
    lockScreen: new PreviewLockScreen(),
    map: { MapView, MapOverlay },
    offlinePacks,
    remoteApi: createRemoteApi(serverUrl, { adapter: createBackendAdapter(isOnline) }),
  };
}
