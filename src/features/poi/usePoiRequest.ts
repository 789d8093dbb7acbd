import { snapRequestBbox } from '@core/poi/poiCache';
import { POI_MIN_ZOOM } from '@core/poi/poiOverlay';
import { OFFLINE_ERROR, useRemoteQuery } from '@features/common/useRemoteQuery';
import { useIsForeground, useIsOnline } from '@features/common/useSystemFlags';
import type { MapViewport } from '@services/map';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';

const STALE_TIME_MS = 3_600_000;

interface PoiRequest {
  error: Error | null;
  /** The phone is online and has this viewport's reply. */
  isUpToDate: boolean;
}

/** Fetches the points of interest of `viewport` into the cache. Callers share one request. */
export function usePoiRequest(viewport: MapViewport | null): PoiRequest {
  const { remoteApi } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const showPoi = useAppStore('settings', (state) => state.settings.showPoi);
  const addPois = useAppStore('poi', (state) => state.addPois);
  const isNeeded = showPoi && viewport !== null && viewport.zoom >= POI_MIN_ZOOM;
  const bbox = isNeeded ? snapRequestBbox(viewport.bbox) : null;

  const { error, isSuccess } = useRemoteQuery({
    queryKey: ['poi', bbox],
    queryFn: async ({ signal }) => {
      const pois = bbox === null ? [] : await remoteApi.poi(bbox, signal);
      await addPois(pois);
      return pois.length;
    },
    enabled: isNeeded && isOnline && isForeground,
    staleTime: STALE_TIME_MS,
    // The bounded cache can evict this reply's entries, so a return to the bbox requests them again.
    gcTime: 0,
  });

  if (!isNeeded || isSuccess) return { error: null, isUpToDate: isSuccess && isOnline };
  return { error: isOnline ? error : OFFLINE_ERROR, isUpToDate: false };
}
