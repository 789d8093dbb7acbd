import type { TrackPoint } from '@core/models/session';

import type { Unsubscribe } from './system';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** `disabled` means that location services are switched off for the whole device. */
export type LocationAccess = PermissionStatus | 'approximate' | 'disabled';

/** Every fix has its elevation converted to sea level. */
export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  getBackgroundPermission(): Promise<PermissionStatus>;
  requestBackgroundPermission(): Promise<PermissionStatus>;
  getLastKnownFix(): Promise<TrackPoint | null>;
  /** Delivers fixes in the foreground only. GPS stays on until the caller unsubscribes. */
  watchPosition(listener: (fix: TrackPoint) => void): Unsubscribe;
  /** Delivers the compass heading in degrees clockwise from north. */
  watchHeading(listener: (headingDeg: number) => void): Unsubscribe;
  /** Starts the background location task. Call it in the foreground; calling it again is safe. */
  startBackgroundUpdates(): Promise<void>;
  stopBackgroundUpdates(): Promise<void>;
}
