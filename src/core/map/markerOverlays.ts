import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { LatLon } from '../models/geo';
import { colors } from '../tokens';
import { OVERLAY_IMAGE_SCALE, type OverlayImageName, type OverlayLayer } from './overlay';

export function toFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function toPointFeature({ lat, lon }: LatLon, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

/** Layout for a bundled image that is always drawn and hides no label. */
export function buildImageLayout(imageName: OverlayImageName): SymbolLayerSpecification['layout'] {
  return {
    'icon-image': imageName,
    'icon-size': 1 / OVERLAY_IMAGE_SCALE,
    'icon-allow-overlap': true,
    'icon-ignore-placement': true,
  };
}

/** The feature has `headingDeg` when the compass has a reading, and `isStale` for an old fix. */
export const POSITION_LAYERS: OverlayLayer[] = [
  {
    id: 'position-heading',
    type: 'symbol',
    filter: ['has', 'headingDeg'],
    layout: { ...buildImageLayout('heading-arrow'), 'icon-rotate': ['get', 'headingDeg'] },
  },
  {
    id: 'position-casing',
    type: 'circle',
    paint: { 'circle-radius': 16, 'circle-color': colors.background },
  },
  {
    id: 'position-dot',
    type: 'circle',
    paint: {
      'circle-radius': 10,
      'circle-color': ['case', ['get', 'isStale'], colors.background, colors.position],
      'circle-stroke-width': 3.5,
      'circle-stroke-color': colors.text,
    },
  },
];

export const SELECTED_POINT_LAYERS: OverlayLayer[] = [
  {
    id: 'selected-point-ring',
    type: 'circle',
    paint: {
      'circle-radius': 11,
      'circle-color': colors.background,
      'circle-stroke-width': 3,
      'circle-stroke-color': colors.text,
    },
  },
  {
    id: 'selected-point-dot',
    type: 'circle',
    paint: { 'circle-radius': 5.5, 'circle-color': colors.accent },
  },
];

export const SUNSET_POINT_LAYERS: OverlayLayer[] = [
  { id: 'sunset-point', type: 'symbol', layout: buildImageLayout('sunset-pin') },
];

/** A dotted line from the hiker to the nearest point of the route. */
export const REJOIN_LAYERS: OverlayLayer[] = [
  {
    id: 'rejoin-line',
    type: 'line',
    layout: { 'line-cap': 'round' },
    paint: { 'line-color': colors.text, 'line-width': 4, 'line-dasharray': [0, 2] },
  },
];
