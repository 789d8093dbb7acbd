import type { OverlayLayer } from '../overlay';
import { HUT_LAYER } from './placeLayers';
import { TRAIL_NAME_LAYER, VIA_FERRATA_LAYERS } from './wayLayers';

/**
 * The base map's via ferrata, trail name and hut layers, for the GeoJSON of offline areas. Mount
 * them at the `belowTiles` anchor: a loaded tile has the same features and covers them.
 */
export const AREA_FEATURE_LAYERS: OverlayLayer[] = [
  ...VIA_FERRATA_LAYERS,
  TRAIL_NAME_LAYER,
  HUT_LAYER,
].map((layer) => ({ ...layer, id: `area-${layer.id}` }));
