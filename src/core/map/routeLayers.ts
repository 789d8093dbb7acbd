import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { colors, sizes } from '../tokens';
import { buildImageLayout } from './markerOverlays';
import type { OverlayLayer } from './overlay';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const CASING_WIDTH = sizes.routeLineWidth + 5;

export const ROUTE_PRESS_LAYER_ID = 'route-casing';

/** Chunks up to `progressIndex` are dimmed, and those from `endIndex` on are left dotted. */
export interface ChunkRange {
  progressIndex: number;
  endIndex: number;
}

function buildLineLayer(
  id: string,
  color: string,
  width: number,
  filter?: ExpressionSpecification,
): OverlayLayer {
  return {
    id,
    type: 'line',
    ...(filter && { filter }),
    layout: ROUND_LINE,
    paint: { 'line-color': color, 'line-width': width },
  };
}

function matchPart(part: string): ExpressionSpecification {
  return ['==', ['get', 'part'], part];
}

function matchChunks(afterIndex: number, beforeIndex: number): ExpressionSpecification {
  const chunkIndex: ExpressionSpecification = ['get', 'chunkIndex'];
  return ['all', matchPart('chunk'), ['>', chunkIndex, afterIndex], ['<', chunkIndex, beforeIndex]];
}

/** Layers for `buildRouteFeatures`. `chunkRange` is `null` for a route that is not being followed. */
export function buildRouteLayers(chunkRange: ChunkRange | null): OverlayLayer[] {
  const walked = matchChunks(-1, chunkRange ? chunkRange.progressIndex + 1 : 0);
  const ahead = chunkRange
    ? matchChunks(chunkRange.progressIndex, chunkRange.endIndex)
    : matchPart('whole');
  return [
    buildLineLayer(ROUTE_PRESS_LAYER_ID, colors.background, CASING_WIDTH, matchPart('whole')),
    {
      // The whole route is dotted, and the solid layers cover all but the part after sunset.
      id: 'route-after-sunset',
      type: 'line',
      filter: matchPart('whole'),
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.accent,
        'line-width': sizes.routeLineWidth - 0.5,
        'line-dasharray': [0, 2],
      },
    },
    buildLineLayer('route-walked', colors.routeWalked, sizes.routeLineWidth, walked),
    buildLineLayer('route-ahead', colors.accent, sizes.routeLineWidth, ahead),
    {
      id: 'route-direction',
      type: 'symbol',
      filter: ahead,
      layout: {
        ...buildImageLayout('route-arrow'),
        'symbol-placement': 'line',
        'symbol-spacing': 140,
        'icon-allow-overlap': false,
        'icon-ignore-placement': false,
        'icon-padding': 24,
      },
    },
  ];
}

export const ENDPOINT_LAYERS: OverlayLayer[] = [
  {
    id: 'route-start',
    type: 'circle',
    filter: matchPart('start'),
    paint: {
      'circle-radius': 8,
      'circle-color': colors.text,
      'circle-stroke-width': 3,
      'circle-stroke-color': colors.background,
    },
  },
  {
    id: 'route-end',
    type: 'symbol',
    filter: matchPart('end'),
    layout: buildImageLayout('route-end'),
  },
];

export const PARTIAL_CHUNK_LAYERS = [
  buildLineLayer('route-partial-chunks', colors.accent, sizes.routeLineWidth),
];

export function buildTrackLayers(id: string): OverlayLayer[] {
  return [buildLineLayer(id, colors.position, 4)];
}
