import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createLoopShape, createShape, createStraightShape } from '@test/hikes/syntheticRoutes';

import { createRuler } from '../geo/distance';
import { getRouteProfile } from '../route/profile';
import * as markers from './markerOverlays';
import {
  buildEndpointFeatures,
  buildPartialChunkFeatures,
  buildRouteFeatures,
} from './routeFeatures';
import { buildRouteLayers, ENDPOINT_LAYERS, PARTIAL_CHUNK_LAYERS } from './routeLayers';

const STRAIGHT = getRouteProfile(createStraightShape(2000));

function measureLines({ features: [firstFeature] }): number[] {
  return firstFeature.geometry.coordinates.map((line) =>
    Math.round(createRuler(line[0][1]).lineDistance(line)),
  );
}

it('draws a route without gaps as one line', () => {
  expect(measureLines(buildRouteFeatures(STRAIGHT))).toEqual([2000]);
});

it('draws no line across a gap', () => {
  const { geometry } = createShape(
    [
      [0, 0],
      [0, 3000],
    ],
    1000,
  );

  const features = buildRouteFeatures(getRouteProfile({ geometry, segmentStartIndices: [0, 2] }));

  expect(measureLines(features)).toEqual([1000, 1000]);
});

it('draws the chunks that progress and the sunset point cut, up to those points', () => {
  expect(measureLines(buildPartialChunkFeatures(STRAIGHT, 100, 1060))).toEqual([150, 60]);
});

it('draws one line when progress and the sunset point are in the same chunk', () => {
  expect(measureLines(buildPartialChunkFeatures(STRAIGHT, 260, 400))).toEqual([140]);
});

it('marks only the start of a loop', () => {
  const { features } = buildEndpointFeatures(getRouteProfile(createLoopShape(4000)));

  expect(features.map(({ properties }) => properties.part)).toEqual(['start']);
});

it('every overlay layer is valid against the style specification', () => {
  const layers = [
    ...buildRouteLayers({ progressIndex: 1, endIndex: 4 }),
    ...ENDPOINT_LAYERS,
    ...PARTIAL_CHUNK_LAYERS,
    ...markers.POSITION_LAYERS,
    ...markers.SELECTED_POINT_LAYERS,
    ...markers.SUNSET_POINT_LAYERS,
    ...markers.REJOIN_LAYERS,
  ];

  const errors = validateStyleMin({
    version: 8,
    sources: { overlay: { type: 'geojson', data: buildRouteFeatures(STRAIGHT) } },
    layers: layers.map((layer) => ({ ...layer, source: 'overlay' })),
  });

  expect(errors).toEqual([]);
});
