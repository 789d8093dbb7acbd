import type { MapStyleName } from '../../models/geo';

/** A tile of either set is 512 points wide, so a map zoom requests tiles of the same zoom. */
export const TILE_SIZE = 512;

/** Zoom levels at which tiles exist. MapLibre scales the tiles of `max` for closer views. */
export const TILE_ZOOM_RANGES = {
  topo: { min: 0, max: 14 },
  satellite: { min: 0, max: 14 },
} as const satisfies Record<MapStyleName, { min: number; max: number }>;

/** The tile sets that each style loads, and that an offline pack of the style downloads. */
export const STYLE_TILE_SETS: Record<MapStyleName, MapStyleName[]> = {
  topo: ['topo'],
  satellite: ['topo', 'satellite'],
};

/** Layers of a topo tile. docs/regions.md lists their kinds and properties. */
export type TileLayerName =
  | 'ground'
  | 'landcover'
  | 'contour'
  | 'water'
  | 'waterway'
  | 'building'
  | 'landmark_line'
  | 'road'
  | 'trail'
  | 'trail_name'
  | 'place';
