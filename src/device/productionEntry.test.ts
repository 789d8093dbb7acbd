import type { TaskManagerTaskExecutor } from 'expo-task-manager';

import type { Stores } from '@state/createStores';
import * as mockFileSystem from '@test/fakes/fakeExpoFileSystem';
import { createRoute, createStraightShape, offsetPosition } from '@test/hikes/syntheticRoutes';

// Storage and files are created outside the mock factories, so that they outlive a process.
const mockAsyncStorage = jest.requireActual(
  '@react-native-async-storage/async-storage/jest/async-storage-mock',
);
const mockDefineTask = jest.fn<(name: string, executor: TaskManagerTaskExecutor) => void>();
const mockRegisterApp = jest.fn<(services: unknown, stores: Stores) => void>();
const mockLockScreen = {
  isPermitted: async () => true,
  update: jest.fn<(content: object) => Promise<void>>(),
  end: async () => undefined,
};

jest.mock('../registerApp', () => ({ registerApp: mockRegisterApp }));
jest.mock('@maplibre/maplibre-react-native', () => ({
  Layer: () => null,
  OfflineManager: { getPacks: async () => [] },
}));
jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);
jest.mock('expo', () => ({ requireNativeModule: () => mockLockScreen }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual<typeof import('node:crypto')>('node:crypto').randomBytes,
}));
jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: () => null }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  getBackgroundPermissionsAsync: async () => ({ status: 'granted' }),
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: async () => false,
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: async () => undefined,
  getAllScheduledNotificationsAsync: async () => [],
  getPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: async () => 'sunset',
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: mockDefineTask }));

const START_MS = Date.parse('2027-09-12T08:00:00Z');

/** Evaluates index.ts in a new module registry, as a new process does. */
function launchProcess(): { stores: Stores; runTask: TaskManagerTaskExecutor } {
  jest.resetModules();
  jest.requireActual('../../index');
  const stores = mockRegisterApp.mock.lastCall?.[1];
  const runTask = mockDefineTask.mock.lastCall?.[1];
  if (!stores || !runTask) throw new Error('index.ts must call defineTask and registerApp');
  return { stores, runTask };
}

describe('the production entry', () => {
  it('restores the hike in a headless launch, and applies the fixes that caused it', async () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://duskline.invalid';
    mockFileSystem.resetDisk();
    const getNowMs = jest.spyOn(Date, 'now').mockReturnValue(START_MS);
    const { stores } = launchProcess();
    await stores.loaded;
    await stores.session.getState().startSession(createRoute(createStraightShape(4000)));
    const locations = Array.from({ length: 101 }, (_, index) => {
      const { lat, lon } = offsetPosition(0, index * 10);
      const coords = { latitude: lat, longitude: lon, accuracy: 5, altitudeAccuracy: -1 };
      return { timestamp: START_MS + index * 9000, coords };
    });
    getNowMs.mockReturnValue(START_MS + 900_000);

    const { stores: restoredStores, runTask } = launchProcess();
    await runTask({ data: { locations } } as never);

    expect(restoredStores.session.getState().status?.route?.remainingM).toBeCloseTo(3000, -2);
    expect(mockLockScreen.update.mock.lastCall?.[0]).toMatchObject({ distance: { value: '3.0' } });
  });
});
