import type { Feature } from 'geojson';

import type { Overlay, OverlayLayer } from '../map/overlay';
import { LABEL_LAYOUT } from '../map/style/layerParts';
import { colors } from '../tokens';
import type { DraftWaypoint } from './draft';

export const WAYPOINT_LAYER_ID = 'planner-waypoint-disc';

const WAYPOINT_LAYERS: OverlayLayer[] = [
  {
    id: WAYPOINT_LAYER_ID,
    type: 'circle',
    paint: {
      'circle-radius': 17,
      'circle-color': colors.background,
      'circle-stroke-color': colors.accent,
      'circle-stroke-width': 3,
    },
  },
  {
    id: 'planner-waypoint-number',
    type: 'symbol',
    layout: {
      ...LABEL_LAYOUT,
      'text-field': ['get', 'number'],
      // Of two numbers that would overlap, the lower one stays legible.
      'symbol-sort-key': ['get', 'index'],
    },
    paint: { 'text-color': colors.accent },
  },
];

export function buildWaypointOverlay(waypoints: DraftWaypoint[]): Overlay {
  const features = waypoints.map(({ id, lat, lon }, index): Feature => ({
    type: 'Feature',
    properties: { waypointId: id, index, number: String(index + 1) },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  }));
  return {
    id: 'planner-waypoints',
    // A waypoint at the hiker's position must show its number.
    anchor: 'position',
    data: { type: 'FeatureCollection', features },
    layers: WAYPOINT_LAYERS,
  };
}

export function findPressedWaypointId(features: Feature[]): string | null {
  const ids = features.map((feature): unknown => feature.properties?.waypointId);
  return ids.find((id) => typeof id === 'string') ?? null;
}
