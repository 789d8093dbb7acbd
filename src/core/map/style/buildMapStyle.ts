import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapStyleName } from '../../models/geo';
import type { Units } from '../../models/settings';
import { mapColors } from '../../tokens';
import { OVERLAY_ANCHORS } from '../overlay';
import { selectTileLayer } from './layerParts';
import { buildPlaceLayers } from './placeLayers';
import { SPRITE_PATH } from './resources';
import { buildContourLabelLayer, TERRAIN_LAYERS } from './terrainLayers';
import { STYLE_TILE_SETS, TILE_SIZE, TILE_ZOOM_RANGES } from './tileSchema';
import { ROAD_LAYERS, TRAIL_LAYERS, TRAIL_NAME_LAYER, VIA_FERRATA_LAYERS } from './wayLayers';

const IMAGERY_LAYER: LayerSpecification = { id: 'imagery', type: 'raster', source: 'satellite' };

function buildSource(tileSet: MapStyleName, baseUrl: string): SourceSpecification {
  const source = {
    tiles: [`${baseUrl}/tiles/${tileSet}/{z}/{x}/{y}`],
    minzoom: TILE_ZOOM_RANGES[tileSet].min,
    maxzoom: TILE_ZOOM_RANGES[tileSet].max,
  };
  return tileSet === 'topo'
    ? { type: 'vector', ...source }
    : { type: 'raster', tileSize: TILE_SIZE, ...source };
}

function buildAnchorLayer(id: string): LayerSpecification {
  return { id, type: 'background', layout: { visibility: 'none' } };
}

function buildLayers(name: MapStyleName, units: Units): LayerSpecification[] {
  return [
    {
      id: 'missing-tile',
      type: 'background',
      paint: { 'background-color': mapColors.missingTile },
    },
    buildAnchorLayer(OVERLAY_ANCHORS.belowTiles),
    {
      id: 'ground',
      type: 'fill',
      ...selectTileLayer('ground'),
      paint: { 'fill-color': mapColors.ground, 'fill-antialias': false },
    },
    // The terrain stays under the imagery, so that it shows where a region has none.
    ...TERRAIN_LAYERS,
    ...(name === 'satellite' ? [IMAGERY_LAYER] : []),
    ...ROAD_LAYERS,
    ...TRAIL_LAYERS,
    ...VIA_FERRATA_LAYERS.map((layer) => ({ ...layer, ...selectTileLayer('trail_name') })),
    buildAnchorLayer(OVERLAY_ANCHORS.track),
    buildAnchorLayer(OVERLAY_ANCHORS.line),
    buildAnchorLayer(OVERLAY_ANCHORS.lineDetail),
    ...(name === 'topo' ? [buildContourLabelLayer(units)] : []),
    { ...TRAIL_NAME_LAYER, ...selectTileLayer('trail_name') },
    ...buildPlaceLayers(units).map((layer) => ({ ...layer, ...selectTileLayer('place') })),
    buildAnchorLayer(OVERLAY_ANCHORS.pin),
    buildAnchorLayer(OVERLAY_ANCHORS.position),
  ];
}

/**
 * The app passes this style inline, and the server serves it for offline packs. MapLibre keys
 * stored resources by URL template, so changing a path here orphans every downloaded pack.
 * `units` changes only the text of heights.
 */
export function buildMapStyle(
  name: MapStyleName,
  serverUrl: string,
  units: Units = 'metric',
): StyleSpecification {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  return {
    version: 8,
    name: `Duskline ${name}`,
    glyphs: `${baseUrl}/glyphs/{fontstack}/{range}.pbf`,
    sprite: `${baseUrl}/${SPRITE_PATH}`,
    sources: Object.fromEntries(
      STYLE_TILE_SETS[name].map((tileSet) => [tileSet, buildSource(tileSet, baseUrl)]),
    ),
    layers: buildLayers(name, units),
  };
}
