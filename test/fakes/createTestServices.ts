import { createRemoteApi } from '@data/remoteApi';
import { createStandInAdapter } from '@dev/stand-in-backend/standInAdapter';
import { createStandInBackend, type StandInBackend } from '@dev/stand-in-backend/standInBackend';
import { createStandInDevice, type StandInDevice } from '@dev/stand-ins/createStandInDevice';
import type { Services } from '@services/services';

import { FakeLockScreen } from './FakeLockScreen';
import { createFakeMap, type FakeMap } from './FakeMap';
import { createFakeOfflinePacks, type FakeOfflinePacks } from './fakeOfflinePacks';

/** A morning with about ten hours of daylight left in the Alps. */
export const TEST_START_MS = Date.parse('2027-09-12T08:00:00Z');

/** Requests are answered in process, so nothing connects to this address. */
const SERVER_URL = 'http://localhost:8080';

/** `Services`, with the controls and records of each fake. */
export interface TestServices extends StandInDevice, Omit<Services, keyof StandInDevice> {
  backend: StandInBackend;
  lockScreen: FakeLockScreen;
  map: FakeMap;
  offlinePacks: FakeOfflinePacks;
}

/** An empty phone that is online and in the foreground, with every permission and no fix yet. */
export function createTestServices(nowMs = TEST_START_MS): TestServices {
  const device = createStandInDevice(nowMs);
  const backend = createStandInBackend();
  const adapter = createStandInAdapter(backend, device.system.isOnline.getValue);
  return {
    ...device,
    serverUrl: SERVER_URL,
    backend,
    lockScreen: new FakeLockScreen(device.clock),
    map: createFakeMap(),
    offlinePacks: createFakeOfflinePacks(),
    remoteApi: createRemoteApi(SERVER_URL, { adapter, retryDelayMs: 0 }),
  };
}

/** Detaches the running app from `services`, as the death of its process does. Data stays. */
export function terminateProcess(services: TestServices): void {
  const { documents, location, offlinePacks, system } = services;
  documents.openedDocuments.removeAllListeners();
  location.positions.removeAllListeners();
  location.headings.removeAllListeners();
  location.backgroundTask = null;
  system.isForeground.removeAllListeners();
  system.isOnline.removeAllListeners();
  for (const pack of offlinePacks.packs.values()) pack.listener = null;
}

export function setDiskFull({ files, storage }: TestServices, isFull: boolean): void {
  files.setFull(isFull);
  storage.setFull(isFull);
}
