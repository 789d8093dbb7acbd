import type { TrackPoint } from '@core/models/session';
import type { LocationAccess, LocationService } from '@services/location';
import type { ObservableFlag } from '@services/system';

import { Emitter } from './Emitter';
import { StandInPermission } from './StandInPermission';

export class StandInLocation implements LocationService {
  readonly access = new StandInPermission<LocationAccess>();
  readonly backgroundPermission = new StandInPermission();
  readonly positions = new Emitter<TrackPoint>();
  readonly headings = new Emitter<number>();
  lastKnownFix: TrackPoint | null = null;
  isBackgroundUpdating = false;
  /** The equivalent of the location task that the production entry defines. */
  backgroundTask: ((fixes: TrackPoint[]) => Promise<void> | void) | null = null;

  constructor(private readonly isForeground: ObservableFlag) {}

  getAccess = this.access.getStatus;
  requestAccess = this.access.request;
  getBackgroundPermission = this.backgroundPermission.getStatus;
  requestBackgroundPermission = this.backgroundPermission.request;
  watchPosition = this.positions.subscribe;
  watchHeading = this.headings.subscribe;

  getLastKnownFix = async (): Promise<TrackPoint | null> =>
    this.hasAccess() ? this.lastKnownFix : null;

  startBackgroundUpdates = async (): Promise<void> => {
    if (!this.hasAccess()) {
      throw new Error(`Background updates need location access, received ${this.access.status}`);
    }
    this.isBackgroundUpdating = true;
  };

  stopBackgroundUpdates = async (): Promise<void> => {
    this.isBackgroundUpdating = false;
  };

  /** As on a phone, the watcher and the background task both receive a foreground fix. */
  async emitFix(fix: TrackPoint): Promise<void> {
    this.lastKnownFix = fix;
    if (!this.hasAccess()) return;
    if (this.isForeground.getValue()) this.positions.emit(fix);
    if (this.isBackgroundUpdating) await this.backgroundTask?.([fix]);
  }

  private hasAccess(): boolean {
    return this.access.status === 'granted' || this.access.status === 'approximate';
  }
}
