import type { StandInDevice } from '@dev/stand-ins/createStandInDevice';

import { conditionsStore, watchCondition, type Conditions } from './conditions';
import { PHONES } from './phones';

const OFF_ROUTE_OFFSET = { distanceM: 150, bearingDeg: 200 };

/** A user changes these in the system settings, and then returns to the app. */
const SYSTEM_SETTINGS: (keyof Conditions)[] = [
  'is24HourClock',
  'locationAccess',
  'backgroundLocation',
  'notifications',
  'isLockScreenPermitted',
];

/** Screens and stores read the clock and the system settings again when the app returns. */
export function leaveAndReturnToApp({ system }: StandInDevice): void {
  system.isForeground.setValue(false);
  system.isForeground.setValue(!conditionsStore.getState().isLocked);
}

function applyDisplayConditions(): void {
  const { style, classList } = document.documentElement;
  watchCondition('hasLargeText', (hasLargeText) => classList.toggle('large-text', hasLargeText));
  watchCondition('phoneSize', (phoneSize) => {
    const { width, height, insetTop, insetBottom } = PHONES[phoneSize];
    style.setProperty('--phone-width', `${width}px`);
    style.setProperty('--phone-height', `${height}px`);
    style.setProperty('--inset-top', `${insetTop}px`);
    style.setProperty('--inset-bottom', `${insetBottom}px`);
  });
}

/** Keeps the page and the stand-ins in step with the conditions. */
export function applyConditions(device: StandInDevice): void {
  const { files, hiker, location, notifications, storage, system } = device;
  applyDisplayConditions();

  watchCondition('is24HourClock', (value) => (system.is24HourClock = value));
  watchCondition('isOnline', (isOnline) => system.isOnline.setValue(isOnline));
  watchCondition('isLocked', (isLocked) => system.isForeground.setValue(!isLocked));
  watchCondition('isDiskFull', (isFull) =>
    [files, storage].forEach((disk) => disk.setFull(isFull)),
  );
  watchCondition('locationAccess', (status) => (location.access.status = status));
  watchCondition('backgroundLocation', (status) => (location.backgroundPermission.status = status));
  watchCondition('notifications', (status) => (notifications.permission.status = status));
  watchCondition('hasGpsSignal', (hasSignal) => (hiker.hasSignal = hasSignal));
  watchCondition('accuracyM', (accuracyM) => (hiker.accuracyM = accuracyM));
  watchCondition('isOffRoute', (isOffRoute) => {
    hiker.offset = isOffRoute ? OFF_ROUTE_OFFSET : { distanceM: 0, bearingDeg: 0 };
  });
  watchCondition('speedKmh', (speedKmh) => {
    if (hiker.activity.kind === 'walk') hiker.activity = { kind: 'walk', speedKmh };
  });

  conditionsStore.subscribe((conditions, previous) => {
    if (SYSTEM_SETTINGS.some((key) => conditions[key] !== previous[key])) {
      leaveAndReturnToApp(device);
    }
  });
}
