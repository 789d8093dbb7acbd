import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';
import { z } from 'zod';

import { createSystemService } from './systemService';

jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual<typeof import('node:crypto')>('node:crypto').randomBytes,
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function changeAppState(status: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);
}

function setClockFormat(uses24hourClock: boolean): void {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock } as never]);
}

beforeEach(() => {
  AppState.currentState = 'active';
  setClockFormat(true);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: true });
});

describe('createSystemService', () => {
  it('creates distinct version 4 UUIDs', () => {
    const ids = Array.from({ length: 100 }, createSystemService().createId);

    expect(new Set(z.array(z.uuidv4()).parse(ids)).size).toBe(100);
  });

  it('is not in the foreground in a headless launch', () => {
    AppState.currentState = 'background';

    expect(createSystemService().isForeground.getValue()).toBe(false);
  });

  it('stays in the foreground while a system prompt covers the app', () => {
    const values: boolean[] = [];
    createSystemService().isForeground.subscribe((value) => values.push(value));

    for (const status of ['inactive', 'active', 'inactive', 'background'] as const) {
      changeAppState(status);
    }

    expect(values).toEqual([false]);
  });

  it('goes offline when the network is lost', () => {
    const { isOnline } = createSystemService();

    jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected: false });

    expect(isOnline.getValue()).toBe(false);
  });

  it('reads the network state again on returning to the foreground', async () => {
    const { isOnline } = createSystemService();
    changeAppState('background');
    jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: false });

    changeAppState('active');
    await Promise.resolve();

    expect(isOnline.getValue()).toBe(false);
  });

  it('picks up a clock format that was changed in the system settings', () => {
    const system = createSystemService();
    changeAppState('background');
    setClockFormat(false);

    changeAppState('active');

    expect(system.uses24HourClock()).toBe(false);
  });

  it("opens Android's device-wide location switch", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createSystemService().openSettings('location');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
