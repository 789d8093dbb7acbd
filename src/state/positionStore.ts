import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TrackPoint } from '@core/models/session';
import type { Services } from '@services/services';
import type { Unsubscribe } from '@services/system';

import { canReadLocation, type PermissionsStore } from './permissionsStore';

export interface PositionState {
  /** The most recent fix. It can be the system's last known fix, so check its age. */
  fix: TrackPoint | null;
  /** Degrees clockwise from north; `null` while the compass is off or unavailable. */
  headingDeg: number | null;
  /** Takes a fix from a source other than the running GPS, if it is newer than `fix`. */
  applyKnownFix(fix: TrackPoint | null): void;
}

export type PositionStore = StoreApi<PositionState>;

/** Runs GPS and the compass only while the app is in the foreground and may use location. */
export function createPositionStore(
  { location, system }: Services,
  { permissions }: { permissions: PermissionsStore },
): PositionStore {
  const store = createStore<PositionState>((set, get) => ({
    fix: null,
    headingDeg: null,
    applyKnownFix(fix) {
      if (fix !== null && fix.t > (get().fix?.t ?? -Infinity)) set({ fix });
    },
  }));
  let stopSensors: Unsubscribe | null = null;

  function startSensors(): Unsubscribe {
    // Without a last known fix, the position appears with the first GPS fix.
    location.getLastKnownFix().then(store.getState().applyKnownFix, () => undefined);
    const stopGps = location.watchPosition((fix) => store.setState({ fix }));
    const stopCompass = location.watchHeading((headingDeg) => store.setState({ headingDeg }));
    return () => {
      stopGps();
      stopCompass();
      store.setState({ headingDeg: null });
    };
  }

  function updateSensors(): void {
    if (canReadLocation(permissions.getState()) && system.isForeground.getValue()) {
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
