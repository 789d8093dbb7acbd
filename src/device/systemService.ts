import { getRandomBytes } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { customRandom } from 'nanoid';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ObservableFlag, SystemService } from '@services/system';

// Hermes has no crypto.getRandomValues, which nanoid's default generator needs.
const createHexDigits = customRandom('0123456789abcdef', 1, getRandomBytes);
const createVariantDigit = customRandom('89ab', 1, getRandomBytes);

function createUuid(): string {
  return [
    createHexDigits(8),
    createHexDigits(4),
    `4${createHexDigits(3)}`,
    createVariantDigit() + createHexDigits(3),
    createHexDigits(12),
  ].join('-');
}

function toObservableFlag(store: StoreApi<boolean>): ObservableFlag {
  return {
    getValue: store.getState,
    subscribe: (listener) => store.subscribe((value) => listener(value)),
  };
}

function observeForeground(): ObservableFlag {
  // iOS is `inactive` while a system prompt or Control Centre covers the visible app.
  const isVisible = (status: AppStateStatus): boolean =>
    status === 'active' || status === 'inactive';
  const store = createStore(() => isVisible(AppState.currentState));
  AppState.addEventListener('change', (status) => store.setState(isVisible(status)));
  return toObservableFlag(store);
}

function observeNetwork(isForeground: ObservableFlag): ObservableFlag {
  // An unknown state counts as online: a request then fails by itself instead of being withheld.
  const store = createStore<boolean>(() => true);
  const applyNetworkState = ({ isConnected }: NetworkState): void =>
    store.setState(isConnected !== false);
  const readNetworkState = (): void =>
    void getNetworkStateAsync().then(applyNetworkState, () => store.setState(true));

  addNetworkStateListener(applyNetworkState);
  // A suspended app misses network events.
  isForeground.subscribe((value) => value && readNetworkState());
  readNetworkState();
  return toObservableFlag(store);
}

export function createSystemService(): SystemService {
  const isForeground = observeForeground();

  // Every formatted time needs this value, so the native call is made once per foreground period.
  const readClockFormat = (): boolean => getCalendars()[0].uses24hourClock ?? true;
  let is24Hour = readClockFormat();
  isForeground.subscribe((value) => {
    if (value) is24Hour = readClockFormat();
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    uses24HourClock: () => is24Hour,
    createId: createUuid,
    isForeground,
    isOnline: observeNetwork(isForeground),
    openSettings: (page) =>
      // iOS lets an app open only its own page.
      page === 'location' && Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
