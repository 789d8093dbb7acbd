import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess, PermissionStatus } from '@services/location';
import type { Services } from '@services/services';

export interface Permissions {
  /** `null` until it has been read from the system. */
  locationAccess: LocationAccess | null;
  backgroundLocation: PermissionStatus;
  notifications: PermissionStatus;
  isLockScreenPermitted: boolean;
}

/** No action rejects. A request does nothing once the user has answered the system's prompt. */
export interface PermissionsState extends Permissions {
  /** Reads every permission from the system. Also runs on each return to the foreground. */
  load(): Promise<void>;
  requestLocationAccess(): Promise<void>;
  requestBackgroundLocation(): Promise<void>;
  requestNotifications(): Promise<void>;
}

export type PermissionsStore = StoreApi<PermissionsState>;

export function canReadLocation({ locationAccess }: Permissions): boolean {
  return locationAccess === 'granted' || locationAccess === 'approximate';
}

export function createPermissionsStore(services: Services): PermissionsStore {
  const { location, lockScreen, notifications, system } = services;

  const store = createStore<PermissionsState>((set, get) => {
    async function readPermission<Key extends keyof Permissions>(
      key: Key,
      result: Promise<Permissions[Key]>,
    ): Promise<void> {
      // A failed system call keeps the previous value; the next load reads it again.
      const value = await result.catch(() => get()[key]);
      if (value !== get()[key]) set({ [key]: value });
    }

    return {
      locationAccess: null,
      backgroundLocation: 'undetermined',
      notifications: 'undetermined',
      isLockScreenPermitted: true,

      async load() {
        await Promise.all([
          readPermission('locationAccess', location.getAccess()),
          readPermission('backgroundLocation', location.getBackgroundPermission()),
          readPermission('notifications', notifications.getPermission()),
          readPermission('isLockScreenPermitted', lockScreen.isPermitted()),
        ]);
      },
      async requestLocationAccess() {
        // The user can switch location off in quick settings without leaving the app.
        await get().load();
        if (get().locationAccess !== 'undetermined') return;
        await readPermission('locationAccess', location.requestAccess());
      },
      async requestBackgroundLocation() {
        await readPermission('backgroundLocation', location.requestBackgroundPermission());
      },
      async requestNotifications() {
        if (get().notifications !== 'undetermined') return;
        await readPermission('notifications', notifications.requestPermission());
        // On Android the lock-screen display is a notification.
        await readPermission('isLockScreenPermitted', lockScreen.isPermitted());
      },
    };
  });

  system.isForeground.subscribe((isForeground) => {
    if (isForeground) void store.getState().load();
  });

  return store;
}
