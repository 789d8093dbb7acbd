import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Units } from '../../models/settings';
import {
  formatElevationProperty,
  interpolateByZoom,
  LABEL_LAYOUT,
  LABEL_PAINT,
  matchKinds,
} from './layerParts';
import { PIN_ICON_PREFIX } from './resources';

type PlaceLayer = Omit<SymbolLayerSpecification, 'source'>;

const NAME: ExpressionSpecification = ['coalesce', ['get', 'name'], ''];

/** An area's GeoJSON has no `rank`. */
const RANK: ExpressionSpecification = ['coalesce', ['get', 'rank'], 0];

/** The padding around labels and pins is what keeps them few. */
const LABEL_PADDING = interpolateByZoom([10, 22], [13, 14], [15, 4]);

function buildPinLayer(id: string, kinds: string[], text: ExpressionSpecification): PlaceLayer {
  return {
    id,
    type: 'symbol',
    filter: matchKinds(...kinds),
    layout: {
      ...LABEL_LAYOUT,
      'symbol-sort-key': RANK,
      'icon-image': ['concat', PIN_ICON_PREFIX, ['coalesce', ['get', 'icon'], ['get', 'kind']]],
      'icon-padding': 4,
      'text-field': text,
      'text-variable-anchor': ['top', 'bottom'],
      'text-radial-offset': 1.15,
      'text-padding': LABEL_PADDING,
    },
    paint: LABEL_PAINT,
  };
}

function buildTextLayer(id: string, kinds: string[]): PlaceLayer {
  return {
    id,
    type: 'symbol',
    filter: matchKinds(...kinds),
    layout: {
      ...LABEL_LAYOUT,
      'symbol-sort-key': RANK,
      'text-field': NAME,
      'text-padding': LABEL_PADDING,
    },
    paint: LABEL_PAINT,
  };
}

function formatNameAndElevation(units: Units): ExpressionSpecification {
  return [
    'case',
    ['!', ['has', 'elevationM']],
    NAME,
    ['has', 'name'],
    ['concat', NAME, '\n', formatElevationProperty(units)],
    formatElevationProperty(units),
  ];
}

export const HUT_LAYER = buildPinLayer('place-hut', ['hut'], NAME);

/** In ascending priority: where two labels collide, MapLibre keeps the one of the later layer. */
export function buildPlaceLayers(units: Units): PlaceLayer[] {
  return [
    buildPinLayer('place-other', ['other'], NAME),
    buildTextLayer('place-lake', ['lake']),
    buildPinLayer('place-via-ferrata', ['via_ferrata'], NAME),
    buildPinLayer('place-summit', ['peak', 'pass'], formatNameAndElevation(units)),
    buildTextLayer('place-settlement', ['settlement']),
    HUT_LAYER,
  ];
}

/** Pressable layers. Their features are points with the properties of `placePropertiesSchema`. */
export const PLACE_LAYER_IDS = buildPlaceLayers('metric').map((layer) => layer.id);
