import { useEffect, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AreaFeatures } from '@core/api/schemas';
import { AREA_FEATURE_LAYERS } from '@core/map/style/areaFeatureLayers';
import { listDoneAreasIn } from '@core/offline/areaFeatures';
import type { MapViewport } from '@services/map';
import { useServices } from '@services/ServicesContext';
import type { OfflineState } from '@state/offline/offlineStore';
import { useAppStore, useStores } from '@state/StoresContext';

/** A wider view can hold every area, whose files would all have to be read. */
const MIN_FEATURE_ZOOM = 9;

const NO_FEATURES: AreaFeatures = { type: 'FeatureCollection', features: [] };

/** Pressable layers. Their features are points or lines with `placePropertiesSchema` properties. */
export const AREA_PLACE_LAYER_IDS = AREA_FEATURE_LAYERS.map((layer) => layer.id);

/** The stored huts, via ferratas and trail names of the areas in view, below the map's tiles. */
export function AreaFeatureOverlay({ viewport }: { viewport: MapViewport | null }): ReactElement {
  const { MapOverlay } = useServices().map;
  const { offline } = useStores();
  const [features, setFeatures] = useState(NO_FEATURES);
  const areas = useAppStore(
    'offline',
    useShallow((state: OfflineState) =>
      viewport && viewport.zoom >= MIN_FEATURE_ZOOM
        ? listDoneAreasIn(viewport.bbox, state.areas)
        : [],
    ),
  );

  useEffect(() => {
    if (areas.length === 0) return;
    let isCurrent = true;
    void offline
      .getState()
      .loadFeatures(areas)
      .then((loaded) => isCurrent && setFeatures(loaded));
    return () => {
      isCurrent = false;
    };
  }, [offline, areas]);

  return (
    <MapOverlay
      id="area-features"
      anchor="belowTiles"
      data={areas.length === 0 ? NO_FEATURES : features}
      layers={AREA_FEATURE_LAYERS}
    />
  );
}
