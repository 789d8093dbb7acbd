import type { Feature } from 'geojson';

import type { Poi } from '../api/schemas';
import { toFeatureCollection, toPointFeature } from '../map/markerOverlays';
import { OVERLAY_IMAGE_SCALE, type Overlay, type OverlayLayer } from '../map/overlay';

export const POI_LAYER_ID = 'poi-pin';

/** Below this zoom, points of interest are neither requested nor drawn. */
export const POI_MIN_ZOOM = 12;

const POI_LAYERS: OverlayLayer[] = [
  {
    id: POI_LAYER_ID,
    type: 'symbol',
    minzoom: POI_MIN_ZOOM,
    layout: {
      'icon-image': 'poi-pin',
      'icon-size': 1 / OVERLAY_IMAGE_SCALE,
      // MapLibre hides a pin that collides with another. The padding keeps touch targets apart.
      'icon-padding': 14,
      'symbol-sort-key': ['get', 'rank'],
    },
  },
];

export function buildPoiOverlay(pois: Poi[]): Overlay {
  const features = pois.map((poi) =>
    toPointFeature(poi, { poiId: poi.id, rank: poi.imageUrl === null ? 1 : 0 }),
  );
  return {
    id: 'poi',
    // Below the base map's labels, so that a hut or a peak wins a collision.
    anchor: 'lineDetail',
    data: toFeatureCollection(features),
    layers: POI_LAYERS,
  };
}

export function findPressedPoi(features: Feature[], pois: Poi[]): Poi | null {
  const pressedIds = features.map((feature): unknown => feature.properties?.poiId);
  const pressedId = pressedIds.find((id) => id !== undefined);
  return pois.find(({ id }) => id === pressedId) ?? null;
}
