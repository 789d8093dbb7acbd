import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Units } from '../../models/settings';
import { formatElevationProperty, LABEL_LAYOUT, LABEL_PAINT, matchKinds } from './layerParts';
import { PIN_ICON_PREFIX } from './resources';

type PlaceLayer = Omit<SymbolLayerSpecification, 'source'>;

const NAME: ExpressionSpecification = ['coalesce', ['get', 'name'], ''];

/** An area's GeoJSON has no `rank`. */
const RANK: ExpressionSpecification = ['coalesce', ['get', 'rank'], 0];

/** The import spaces places out by giving each a `minZoom`. An area's GeoJSON has none. */
const IS_VISIBLE_AT_ZOOM: ExpressionSpecification = [
  '>=',
  ['zoom'],
  ['coalesce', ['get', 'minZoom'], 0],
];

function buildLabelLayer(
  id: string,
  filter: ExpressionSpecification,
  layout: PlaceLayer['layout'],
): PlaceLayer {
  return {
    id,
    type: 'symbol',
    filter: ['all', filter, IS_VISIBLE_AT_ZOOM],
    layout: { ...LABEL_LAYOUT, 'symbol-sort-key': RANK, 'text-field': NAME, ...layout },
    paint: LABEL_PAINT,
  };
}

function buildPinLayer(
  id: string,
  filter: ExpressionSpecification,
  layout: PlaceLayer['layout'] = {},
): PlaceLayer {
  return buildLabelLayer(id, filter, {
    'icon-image': ['concat', PIN_ICON_PREFIX, ['coalesce', ['get', 'icon'], ['get', 'kind']]],
    'icon-padding': 4,
    'text-variable-anchor': ['top', 'bottom'],
    'text-radial-offset': 1.05,
    ...layout,
  });
}

function buildTextLayer(id: string, filter: ExpressionSpecification): PlaceLayer {
  return buildLabelLayer(id, filter, {
    // Above the point, where neither a route's start nor the hiker's position covers it.
    'text-anchor': 'bottom',
    'text-offset': [0, -0.7],
    'text-padding': 10,
  });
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

/** A hut keeps its pin when there is no room for its name. */
export const HUT_LAYER = buildPinLayer('place-hut', matchKinds('hut'), { 'text-optional': true });

/** In ascending priority: where two labels collide, MapLibre keeps the one of the later layer. */
export function buildPlaceLayers(units: Units): PlaceLayer[] {
  return [
    buildTextLayer('place-locality', ['all', matchKinds('other'), ['!', ['has', 'icon']]]),
    buildPinLayer('place-amenity', ['has', 'icon']),
    buildTextLayer('place-lake', matchKinds('lake')),
    buildPinLayer('place-via-ferrata', matchKinds('via_ferrata')),
    buildPinLayer('place-summit', matchKinds('peak', 'pass'), {
      'text-field': formatNameAndElevation(units),
      'text-variable-anchor': ['bottom', 'top'],
    }),
    buildTextLayer('place-settlement', matchKinds('settlement')),
    HUT_LAYER,
  ];
}

/** Pressable layers. Their features are points with the properties of `placePropertiesSchema`. */
export const PLACE_LAYER_IDS = buildPlaceLayers('metric').map((layer) => layer.id);
