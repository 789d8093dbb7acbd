import { computeBbox, expandBbox } from '@core/geo/bbox';
import type { GeometryPoint } from '@core/models/geo';
import type { Place } from '@core/models/place';
import type { Session } from '@core/session/session';

import type { OfflineStore } from '../offline/offlineStore';
import type { SessionStore } from './sessionState';

/** Covers a day's walk from the first position of a session without a route. */
const SEARCH_MARGIN_M = 40_000;

function getSearchGeometry({ originalRoute, lastFix }: Session): GeometryPoint[] | null {
  return originalRoute?.geometry ?? (lastFix && [[lastFix.lat, lastFix.lon]]);
}

/** Loads the huts around each session, and again when the set of downloaded areas changes. */
export function watchHuts(
  store: SessionStore,
  offline: OfflineStore,
  onLoad: (huts: Place[]) => void,
): void {
  let requestedKey: string | null = null;

  async function loadHuts(): Promise<void> {
    const { session } = store.getState();
    const geometry = session && getSearchGeometry(session);
    if (!session || !geometry) return;
    const doneAreas = offline.getState().areas.filter(({ state }) => state === 'done');
    const key = [session, ...doneAreas].map(({ id }) => id).join();
    if (key === requestedKey) return;

    requestedKey = key;
    const huts = await offline
      .getState()
      .loadHuts(expandBbox(computeBbox(geometry), SEARCH_MARGIN_M));
    if (key === requestedKey) onLoad(huts);
  }

  store.subscribe(() => void loadHuts());
  offline.subscribe(() => void loadHuts());
}
