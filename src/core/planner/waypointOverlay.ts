import type { Feature } from 'geojson';

import { toFeatureCollection, toPointFeature } from '../map/markerOverlays';
import { OVERLAY_IMAGE_SCALE, type Overlay, type OverlayLayer } from '../map/overlay';
import { LABEL_LAYOUT } from '../map/style/layerParts';
import { colors } from '../tokens';
import type { DraftWaypoint } from './draft';

export const WAYPOINT_LAYER_ID = 'planner-waypoint-dot';

const WAYPOINT_LAYERS: OverlayLayer[] = [
  {
    id: WAYPOINT_LAYER_ID,
    type: 'circle',
    paint: {
      'circle-radius': 6,
      'circle-color': colors.accent,
      'circle-stroke-color': colors.background,
      'circle-stroke-width': 3,
    },
  },
  {
    // Where numbered discs would overlap, the lower number stays and the other shows as its dot.
    id: 'planner-waypoint-number',
    type: 'symbol',
    layout: {
      ...LABEL_LAYOUT,
      'icon-image': 'waypoint-disc',
      'icon-size': 1 / OVERLAY_IMAGE_SCALE,
      'icon-padding': 0,
      'text-field': ['to-string', ['get', 'number']],
      'symbol-sort-key': ['get', 'number'],
    },
    paint: { 'text-color': colors.accent },
  },
];

export function buildWaypointOverlay(waypoints: DraftWaypoint[]): Overlay {
  const features = waypoints.map((waypoint, index) =>
    toPointFeature(waypoint, { waypointId: waypoint.id, number: index + 1 }),
  );
  return {
    id: 'planner-waypoints',
    // A waypoint at the hiker's position must show its number.
    anchor: 'position',
    data: toFeatureCollection(features),
    layers: WAYPOINT_LAYERS,
  };
}

export function findPressedWaypointId(features: Feature[]): string | null {
  const ids = features.map((feature): unknown => feature.properties?.waypointId);
  return ids.find((id) => typeof id === 'string') ?? null;
}
