import { useEffect, useMemo, type ReactElement } from 'react';

import { buildPoiOverlay } from '@core/poi/poiOverlay';
import type { MapViewport } from '@services/map';
import { useServices } from '@services/ServicesContext';
import { useAppStore } from '@state/StoresContext';

import { usePoiRequest } from './usePoiRequest';

/** Pins for the cached points of interest. It fetches those of `viewport`. */
export function PoiOverlay({ viewport }: { viewport: MapViewport | null }): ReactElement {
  const { MapOverlay } = useServices().map;
  const showPoi = useAppStore('settings', (state) => state.settings.showPoi);
  const pois = useAppStore('poi', (state) => state.pois);
  const loadCache = useAppStore('poi', (state) => state.loadCache);
  const overlay = useMemo(() => buildPoiOverlay(showPoi ? pois : []), [showPoi, pois]);
  usePoiRequest(viewport);

  useEffect(() => {
    if (showPoi) void loadCache();
  }, [showPoi, loadCache]);

  return <MapOverlay {...overlay} />;
}
