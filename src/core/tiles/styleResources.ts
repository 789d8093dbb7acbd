import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { z } from 'zod';

const DEFAULT_TILE_SIZE = 512;
const DEFAULT_MAX_ZOOM = 22;

/** Checks the outline of a style that comes from the server. */
export const mapStyleSchema = z
  .looseObject({
    version: z.literal(8),
    sources: z.record(z.string(), z.looseObject({ tiles: z.array(z.string()).optional() })),
    layers: z.array(z.looseObject({ layout: z.looseObject({}).optional() })),
  })
  .pipe(z.custom<StyleSpecification>());

export interface TileSource {
  id: string;
  urlTemplates: string[];
  minZoom: number;
  maxZoom: number;
  /** Tile zoom minus map zoom: 0 for 512-pixel tiles, 1 for 256-pixel tiles. */
  zoomOffset: number;
}

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export function listTileSources(style: StyleSpecification): TileSource[] {
  return Object.entries(style.sources).flatMap(([id, source]) => {
    if (source.type !== 'vector' && source.type !== 'raster') return [];
    const tileSize = source.type === 'raster' ? source.tileSize : undefined;
    return {
      id,
      urlTemplates: source.tiles ?? [],
      minZoom: source.minzoom ?? 0,
      maxZoom: source.maxzoom ?? DEFAULT_MAX_ZOOM,
      zoomOffset: Math.log2(DEFAULT_TILE_SIZE / (tileSize ?? DEFAULT_TILE_SIZE)),
    };
  });
}

/** Returns each font stack as it appears in a glyph URL. `text-font` must be a constant. */
export function listFontStacks(
  layers: readonly Pick<LayerSpecification, 'type' | 'layout'>[],
): string[] {
  const fontStacks = layers.flatMap(({ layout }) =>
    layout && 'text-font' in layout ? String(layout['text-font']) : [],
  );
  return [...new Set(fontStacks)].sort();
}

/**
 * MapLibre stores resources under their URL templates, so a pack serves a style only if this key
 * is the same as when the pack was downloaded.
 */
export function computeResourceKey(style: StyleSpecification): string {
  const tileTemplates = listTileSources(style).flatMap((source) => source.urlTemplates);
  return [
    ...tileTemplates.sort(),
    style.glyphs,
    style.sprite,
    ...listFontStacks(style.layers),
  ].join(' ');
}

/**
 * Lowers `range.minZoom` to the highest zoom that every source has. MapLibre does not clamp it:
 * a pack of zooms 15 to 16 stores no tile of a source that ends at zoom 14.
 */
export function getPackZoomRange(style: StyleSpecification, range: ZoomRange): ZoomRange {
  const sourceLimits = listTileSources(style).map((source) => source.maxZoom - source.zoomOffset);
  return { minZoom: Math.min(range.minZoom, ...sourceLimits), maxZoom: range.maxZoom };
}

/** Returns the highest map zoom that has tiles of its own. Closer views enlarge those tiles. */
export function getFullDetailZoom(style: StyleSpecification): number {
  return Math.max(...listTileSources(style).map((source) => source.maxZoom - source.zoomOffset));
}

/** Returns the tile zooms that MapLibre downloads from `source` for a pack of `packRange`. */
export function listTileZooms(source: TileSource, packRange: ZoomRange): number[] {
  const minZoom = Math.max(packRange.minZoom + source.zoomOffset, source.minZoom);
  const maxZoom = Math.min(packRange.maxZoom + source.zoomOffset, source.maxZoom);
  return Array.from({ length: Math.max(maxZoom - minZoom + 1, 0) }, (_, index) => minZoom + index);
}
