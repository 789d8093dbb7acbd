import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { METERS_PER_FOOT } from '../../format/quantities';
import type { Units } from '../../models/settings';
import { colors, fontSizes } from '../../tokens';
import { MAP_FONT_STACK } from './resources';
import type { TileLayerName } from './tileSchema';

export const LABEL_LAYOUT = {
  'text-font': [MAP_FONT_STACK],
  'text-size': fontSizes.body,
  'text-line-height': 1.15,
  'text-max-width': 8,
} satisfies SymbolLayerSpecification['layout'];

export const LABEL_PAINT = {
  'text-color': colors.text,
  'text-halo-color': colors.background,
  'text-halo-width': 2.4,
} satisfies SymbolLayerSpecification['paint'];

export function selectTileLayer(name: TileLayerName): { source: string; 'source-layer': string } {
  return { source: 'topo', 'source-layer': name };
}

export function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

export function interpolateByZoom(
  ...stops: [zoom: number, value: number | ExpressionSpecification][]
): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat(1)];
}

/**
 * Formats a feature's `elevationM` like the rest of the app: `2,943 m` or `9,656 ft`. It avoids
 * `number-format`, which MapLibre Native implements differently on each platform.
 */
export function formatElevationProperty(units: Units): ExpressionSpecification {
  const isMetric = units === 'metric';
  const value: ExpressionSpecification = ['var', 'value'];
  const remainder: ExpressionSpecification = ['%', value, 1000];
  const separator: ExpressionSpecification = ['step', remainder, ',00', 10, ',0', 100, ','];
  return [
    'let',
    'value',
    ['round', ['/', ['get', 'elevationM'], isMetric ? 1 : METERS_PER_FOOT]],
    [
      'concat',
      [
        'case',
        ['<', value, 1000],
        ['to-string', value],
        ['concat', ['floor', ['/', value, 1000]], separator, remainder],
      ],
      isMetric ? '\u00A0m' : '\u00A0ft',
    ],
  ];
}
