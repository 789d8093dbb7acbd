import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { mapColors } from '../../tokens';
import {
  interpolateByZoom,
  LABEL_LAYOUT,
  LABEL_PAINT,
  matchKinds,
  selectTileLayer,
} from './layerParts';

const TRAIL_WIDTH = interpolateByZoom([10, 1], [12, 1.6], [14, 2.2], [16, 3]);

/** Dashes get shorter as the trail gets harder. Lengths are in line widths. */
const TRAIL_DASHES = {
  track: [7, 1.5],
  hiking: [3, 2],
  demanding: [1.5, 1.5],
};

function buildRoadLayer(id: string, color: string, extraWidth: number): LayerSpecification {
  const selectWidth = (major: number, minor: number, service: number): ExpressionSpecification => [
    '+',
    extraWidth,
    ['match', ['get', 'kind'], 'major', major, 'minor', minor, service],
  ];
  return {
    id,
    type: 'line',
    ...selectTileLayer('road'),
    filter: matchKinds('major', 'minor', 'service'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom(
        [8, selectWidth(0.8, 0.6, 0.6)],
        [12, selectWidth(2.4, 1.2, 0.8)],
        [16, selectWidth(6, 3.5, 2)],
      ),
    },
  };
}

export const ROAD_LAYERS = [
  buildRoadLayer('road-casing', mapColors.ground, 2),
  buildRoadLayer('road', mapColors.road, 0),
];

/** The black casing keeps the gaps of a dashed trail clear of contours and imagery. */
export const TRAIL_LAYERS: LayerSpecification[] = [
  {
    id: 'trail-casing',
    type: 'line',
    ...selectTileLayer('trail'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': mapColors.ground,
      'line-width': interpolateByZoom(
        [10, 2],
        [12, 3.6],
        [14, ['case', matchKinds('footway'), 2.4, 5]],
        [16, ['case', matchKinds('footway'), 3.5, 6.5]],
      ),
    },
  },
  {
    id: 'trail-footway',
    type: 'line',
    ...selectTileLayer('trail'),
    filter: matchKinds('footway'),
    paint: {
      'line-color': mapColors.trail,
      'line-width': interpolateByZoom([14, 0.8], [16, 1.5]),
      'line-dasharray': [3, 2],
    },
  },
  ...Object.entries(TRAIL_DASHES).map(([kind, dashes]): LayerSpecification => ({
    id: `trail-${kind}`,
    type: 'line',
    ...selectTileLayer('trail'),
    filter: matchKinds(kind),
    layout: { 'line-join': 'round' },
    paint: { 'line-color': mapColors.trail, 'line-width': TRAIL_WIDTH, 'line-dasharray': dashes },
  })),
  {
    id: 'trail-alpine',
    type: 'line',
    ...selectTileLayer('trail'),
    filter: matchKinds('alpine'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': mapColors.trail,
      'line-width': interpolateByZoom([10, 1.3], [12, 2], [14, 2.8], [16, 3.6]),
      'line-dasharray': [0.01, 2.2],
    },
  },
];

export const VIA_FERRATA_LAYERS: Omit<LineLayerSpecification, 'source'>[] = [
  {
    id: 'via-ferrata-casing',
    type: 'line',
    filter: matchKinds('via_ferrata'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': mapColors.ground, 'line-width': interpolateByZoom([10, 6], [16, 15]) },
  },
  {
    id: 'via-ferrata-cable',
    type: 'line',
    filter: matchKinds('via_ferrata'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': mapColors.viaFerrata,
      'line-width': interpolateByZoom([10, 1.5], [16, 2.5]),
    },
  },
  {
    id: 'via-ferrata-rungs',
    type: 'line',
    filter: matchKinds('via_ferrata'),
    layout: { 'line-join': 'round' },
    paint: {
      'line-color': mapColors.viaFerrata,
      'line-width': interpolateByZoom([10, 4], [16, 12]),
      'line-dasharray': [0.2, 0.5],
    },
  },
];

export const TRAIL_NAME_LAYER: Omit<SymbolLayerSpecification, 'source'> = {
  id: 'trail-name',
  type: 'symbol',
  minzoom: 12,
  filter: ['all', matchKinds('trail', 'via_ferrata'), ['has', 'name']],
  layout: {
    ...LABEL_LAYOUT,
    'symbol-placement': 'line',
    'symbol-spacing': 300,
    'text-field': ['get', 'name'],
    'text-max-angle': 40,
    'text-offset': [0, -0.9],
    'text-padding': 8,
  },
  paint: LABEL_PAINT,
};
