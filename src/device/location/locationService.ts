import * as Location from 'expo-location';

import { colors } from '@core/tokens';
import type { LocationAccess, LocationService } from '@services/location';
import type { Unsubscribe } from '@services/system';

import { toPermissionStatus } from '../permissionStatus';
import { createHeadingFilter } from './headingFilter';
import { LOCATION_TASK_NAME } from './locationTask';
import { toTrackPoint } from './toTrackPoint';

const UNAVAILABLE_TRUE_HEADING = -1;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Any distance filter silences a stationary phone, which prevents stop detection.
  distanceInterval: 0,
  // By default Android asks on every start to enable network location, which GPS does not need.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  // A third of the lock screen's update interval, so that batching does not delay it.
  deferredUpdatesInterval: 5000,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your hike',
    notificationBody: 'Duskline follows your position until you press Stop.',
    notificationColor: colors.accent,
    killServiceOnDestroy: false,
  },
};

async function toLocationAccess(
  response: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const status = toPermissionStatus(response);
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return status === 'granted' && isApproximate ? 'approximate' : status;
}

/** A watch that fails to start delivers nothing; `getAccess` reports the cause. */
function toUnsubscribe(pendingWatch: Promise<Location.LocationSubscription>): Unsubscribe {
  const watch = pendingWatch.catch(() => null);
  return () => void watch.then((subscription) => subscription?.remove());
}

export function createLocationService(): LocationService {
  return {
    getAccess: async () => toLocationAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => toLocationAccess(await Location.requestForegroundPermissionsAsync()),
    getBackgroundPermission: async () =>
      toPermissionStatus(await Location.getBackgroundPermissionsAsync()),
    requestBackgroundPermission: async () =>
      toPermissionStatus(await Location.requestBackgroundPermissionsAsync()),

    async getLastKnownFix() {
      const location = await Location.getLastKnownPositionAsync();
      return location && toTrackPoint(location, 'foreground');
    },

    watchPosition(listener) {
      return toUnsubscribe(
        Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
          const fix = toTrackPoint(location, 'foreground');
          if (fix !== null) listener(fix);
        }),
      );
    },

    watchHeading(listener) {
      const applyReading = createHeadingFilter(listener);
      return toUnsubscribe(
        Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
          applyReading(trueHeading === UNAVAILABLE_TRUE_HEADING ? magHeading : trueHeading),
        ),
      );
    },

    startBackgroundUpdates: () =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, TASK_OPTIONS),

    async stopBackgroundUpdates() {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
