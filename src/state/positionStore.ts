import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackPoint } from '@core/models/session';
import type { Services } from '@services/services';
import type { Unsubscribe } from '@services/system';

import type { PermissionsStore } from './permissionsStore';

export interface PositionState {
  /** The most recent fix. It can be the system's last known fix, so check its age. */
  fix: TrackPoint | null;
  /** `true` when `fix` comes from the running GPS, and `false` for the system's last known fix. */
  isLive: boolean;
  /** Degrees clockwise from north; `null` while the compass is off or unavailable. */
  headingDeg: number | null;
}

export type PositionStore = StoreApi<PositionState>;

/** Runs GPS and the compass only while the app is in the foreground and may use location. */
export function createPositionStore(
  { location, system }: Services,
  { permissions }: { permissions: PermissionsStore },
): PositionStore {
  const store = createStore<PositionState>()(() => ({
    fix: null,
    isLive: false,
    headingDeg: null,
  }));
  let stopSensors: Unsubscribe | null = null;

  async function loadLastKnownFix(): Promise<void> {
    const lastKnownFix = await location.getLastKnownFix().catch(() => null);
    const { fix } = store.getState();
    if (lastKnownFix !== null && (fix === null || lastKnownFix.t > fix.t)) {
      store.setState({ fix: lastKnownFix, isLive: false });
    }
  }

  function startSensors(): Unsubscribe {
    void loadLastKnownFix();
    const stopGps = location.watchPosition((fix) => store.setState({ fix, isLive: true }));
    const stopCompass = location.watchHeading((headingDeg) => store.setState({ headingDeg }));
    return () => {
      stopGps();
      stopCompass();
      store.setState({ headingDeg: null });
    };
  }

  function updateSensors(): void {
    const { locationAccess } = permissions.getState();
    const hasAccess = locationAccess === 'granted' || locationAccess === 'approximate';
    if (hasAccess && system.isForeground.getValue()) {
      stopSensors ??= startSensors();
    } else {
      stopSensors?.();
      stopSensors = null;
    }
  }

  permissions.subscribe(updateSensors);
  system.isForeground.subscribe(updateSensors);
  updateSensors();

  return store;
}
