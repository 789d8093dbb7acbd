import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { StandInMode } from '@dev/stand-in-backend/standInBackend';
import type { LocationAccess, PermissionStatus } from '@services/location';

import type { PhoneSize } from './phones';

/** The state of the simulated phone and of its surroundings. */
export interface Conditions {
  phoneSize: PhoneSize;
  /** 130% system text size. */
  hasLargeText: boolean;
  is24HourClock: boolean;
  isOnline: boolean;
  /** A locked phone shows the lock screen, and the app is in the background. */
  isLocked: boolean;
  isDiskFull: boolean;
  /** An undetermined permission is granted when the app asks for it. */
  locationAccess: LocationAccess;
  backgroundLocation: PermissionStatus;
  notifications: PermissionStatus;
  isLockScreenPermitted: boolean;
  /** `server` sends API requests over HTTP; the other modes answer them in the page. */
  backendMode: 'server' | StandInMode;
  /** Simulated seconds for each real second. */
  timeMultiplier: number;
  speedKmh: number;
  isOffRoute: boolean;
  hasGpsSignal: boolean;
  accuracyM: number;
}

const DEFAULT_CONDITIONS: Conditions = {
  phoneSize: '390x844',
  hasLargeText: false,
  is24HourClock: true,
  isOnline: true,
  isLocked: false,
  isDiskFull: false,
  locationAccess: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  isLockScreenPermitted: true,
  backendMode: 'server',
  timeMultiplier: 1,
  speedKmh: 3,
  isOffRoute: false,
  hasGpsSignal: true,
  accuracyM: 6,
};

export const conditionsStore = createStore<Conditions>()(
  persist(() => DEFAULT_CONDITIONS, {
    name: 'preview-conditions',
    storage: createJSONStorage(() => localStorage),
  }),
);

/** Calls `listener` now, and after each change of that condition. */
export function watchCondition<Key extends keyof Conditions>(
  key: Key,
  listener: (value: Conditions[Key]) => void,
): void {
  listener(conditionsStore.getState()[key]);
  conditionsStore.subscribe((conditions, previous) => {
    if (conditions[key] !== previous[key]) listener(conditions[key]);
  });
}
