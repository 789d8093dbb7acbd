import { toFeatureCollection, toPointFeature } from '../map/markerOverlays';
import type { Overlay, OverlayLayer } from '../map/overlay';
import { LABEL_LAYOUT, LABEL_PAINT } from '../map/style/layerParts';
import { getPinIconName, PIN_ICON_SIZE } from '../map/style/resources';
import type { Place } from '../models/place';
import { colors } from '../tokens';
import { getPlaceName } from './places';

const PLACE_LAYERS: OverlayLayer[] = [
  {
    // A circle needs no sprite, so the position stays marked where the map has not been stored.
    id: 'selected-place-ring',
    type: 'circle',
    paint: {
      'circle-radius': PIN_ICON_SIZE / 2 + 2,
      'circle-color': colors.background,
      'circle-stroke-color': colors.accent,
      'circle-stroke-width': 3,
    },
  },
  {
    id: 'selected-place-pin',
    type: 'symbol',
    layout: {
      ...LABEL_LAYOUT,
      'icon-image': ['get', 'icon'],
      'icon-allow-overlap': true,
      'text-field': ['get', 'label'],
      'text-anchor': 'top',
      'text-offset': [0, 1.4],
      'text-allow-overlap': true,
    },
    paint: LABEL_PAINT,
  },
];

export function buildPlaceOverlay(place: Place): Overlay {
  const properties = { icon: getPinIconName(place.kind), label: getPlaceName(place) ?? '' };
  return {
    id: 'selected-place',
    anchor: 'pin',
    data: toFeatureCollection([toPointFeature(place, properties)]),
    layers: PLACE_LAYERS,
  };
}
