import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import { OVERLAY_ANCHORS, type Overlay, type OverlayLayer } from '@core/map/overlay';

/** One load of a style. Loading another removes every overlay, and sets `isReplaced`. */
export interface LoadedStyle {
  map: MapLibreMap;
  isReplaced: boolean;
}

export const LoadedStyleContext = createContext<LoadedStyle | null>(null);

/** The setters of maplibre-gl ignore a value that has not changed. */
function updateLayer(map: MapLibreMap, { id, filter, layout, paint }: OverlayLayer): void {
  map.setFilter(id, filter);
  for (const [name, value] of Object.entries(layout ?? {})) map.setLayoutProperty(id, name, value);
  for (const [name, value] of Object.entries(paint ?? {})) map.setPaintProperty(id, name, value);
}

export function MapOverlay({ id, anchor, data, layers }: Overlay): null {
  const style = use(LoadedStyleContext);
  const getLayers = useEffectEvent(() => layers);

  useEffect(() => {
    if (!style || style.isReplaced) return undefined;
    const { map } = style;
    const addedLayers = getLayers();
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    for (const layer of addedLayers) {
      map.addLayer({ ...layer, source: id }, OVERLAY_ANCHORS[anchor]);
    }
    return () => {
      if (style.isReplaced) return;
      for (const layer of addedLayers) map.removeLayer(layer.id);
      map.removeSource(id);
    };
  }, [style, id, anchor]);

  useEffect(() => {
    if (style && !style.isReplaced) style.map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [style, id, anchor, data]);

  useEffect(() => {
    if (style && !style.isReplaced) layers.forEach((layer) => updateLayer(style.map, layer));
  }, [style, layers]);

  return null;
}
