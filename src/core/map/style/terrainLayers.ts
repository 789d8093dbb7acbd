import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Units } from '../../models/settings';
import { mapColors } from '../../tokens';
import {
  formatElevationProperty,
  interpolateByZoom,
  LABEL_LAYOUT,
  LABEL_PAINT,
  matchKinds,
  selectTileLayer,
} from './layerParts';
import { FOREST_PATTERN_NAME } from './resources';

/** What the topo style draws where the satellite style has imagery. */
export const TERRAIN_LAYERS: LayerSpecification[] = [
  {
    id: 'forest',
    type: 'fill',
    ...selectTileLayer('landcover'),
    filter: matchKinds('forest'),
    paint: { 'fill-pattern': FOREST_PATTERN_NAME, 'fill-antialias': false },
  },
  {
    id: 'contour',
    type: 'line',
    ...selectTileLayer('contour'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': ['case', matchKinds('index'), mapColors.indexContour, mapColors.contour],
      'line-width': interpolateByZoom(
        [10, ['case', matchKinds('index'), 0.9, 0.6]],
        [14, ['case', matchKinds('index'), 1.2, 0.7]],
        [16, ['case', matchKinds('index'), 1.8, 1]],
      ),
    },
  },
  {
    id: 'glacier',
    type: 'line',
    ...selectTileLayer('landcover'),
    filter: matchKinds('glacier'),
    paint: { 'line-color': mapColors.glacier, 'line-width': 1.5, 'line-dasharray': [4, 2] },
  },
  {
    id: 'waterway',
    type: 'line',
    ...selectTileLayer('waterway'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': mapColors.stream,
      'line-width': interpolateByZoom(
        [10, ['case', matchKinds('river'), 1.4, 0.8]],
        [16, ['case', matchKinds('river'), 4, 2]],
      ),
    },
  },
  {
    id: 'lake',
    type: 'fill',
    ...selectTileLayer('water'),
    paint: { 'fill-color': mapColors.lake },
  },
  {
    id: 'shore',
    type: 'line',
    ...selectTileLayer('water'),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': mapColors.shore, 'line-width': interpolateByZoom([10, 0.8], [16, 2]) },
  },
  {
    id: 'building',
    type: 'line',
    ...selectTileLayer('building'),
    paint: {
      'line-color': mapColors.building,
      'line-width': interpolateByZoom([14, 0.8], [16, 1.5]),
    },
  },
  {
    id: 'cliff',
    type: 'line',
    ...selectTileLayer('landmark_line'),
    filter: matchKinds('cliff'),
    paint: { 'line-color': mapColors.cliff, 'line-width': 1.2 },
  },
  {
    // OpenStreetMap draws a cliff with the drop on its right, where a positive offset lies.
    id: 'cliff-ticks',
    type: 'line',
    ...selectTileLayer('landmark_line'),
    filter: matchKinds('cliff'),
    paint: {
      'line-color': mapColors.cliff,
      'line-width': 5,
      'line-offset': 2.5,
      'line-dasharray': [0.25, 1.2],
    },
  },
  {
    id: 'lift',
    type: 'line',
    ...selectTileLayer('landmark_line'),
    filter: matchKinds('lift'),
    paint: { 'line-color': mapColors.road, 'line-width': 1, 'line-dasharray': [12, 3, 2, 3] },
  },
  {
    id: 'railway',
    type: 'line',
    ...selectTileLayer('landmark_line'),
    filter: matchKinds('railway'),
    paint: { 'line-color': mapColors.road, 'line-width': 1, 'line-gap-width': 1.5 },
  },
  {
    id: 'road-tunnel',
    type: 'line',
    ...selectTileLayer('road'),
    filter: matchKinds('tunnel'),
    paint: { 'line-color': mapColors.road, 'line-width': 1, 'line-dasharray': [3, 4] },
  },
];

export function buildContourLabelLayer(units: Units): LayerSpecification {
  return {
    id: 'contour-label',
    type: 'symbol',
    ...selectTileLayer('contour'),
    minzoom: 13,
    filter: matchKinds('index'),
    layout: {
      ...LABEL_LAYOUT,
      'symbol-placement': 'line',
      'symbol-spacing': 250,
      'text-field': formatElevationProperty(units),
      'text-max-angle': 30,
      'text-padding': 90,
    },
    paint: LABEL_PAINT,
  };
}
