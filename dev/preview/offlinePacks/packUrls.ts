import { getChildren, tileToBBOX, type Tile } from '@mapbox/tilebelt';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { Bbox } from '@core/models/geo';
import { listFontStacks, listTileSources, listTileZooms } from '@core/tiles/styleResources';
import type { ZoomRange } from '@core/tiles/styleResources';

const GLYPH_RANGE_COUNT = 256;
const GLYPHS_PER_RANGE = 256;
const SPRITE_SUFFIXES = ['.json', '.png', '@2x.json', '@2x.png'];

export interface PackUrls {
  tileUrls: string[];
  /** Glyph ranges and sprites. */
  styleResourceUrls: string[];
}

/** Descends the tile tree, so that it can serve as a check on the arithmetic of `getTileRange`. */
function listTiles(bbox: Bbox, zoom: number, tile: Tile = [0, 0, 0]): Tile[] {
  const [west, south, east, north] = tileToBBOX(tile);
  if (west >= bbox[2] || east <= bbox[0] || south >= bbox[3] || north <= bbox[1]) return [];
  if (tile[2] === zoom) return [tile];
  return getChildren(tile).flatMap((child) => listTiles(bbox, zoom, child));
}

export function formatTileUrl(template: string, [x, y, z]: Tile): string {
  return template.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
}

export function listGlyphUrls(template: string, fontStack: string): string[] {
  return Array.from({ length: GLYPH_RANGE_COUNT }, (_, index) => {
    const first = index * GLYPHS_PER_RANGE;
    return template
      .replace('{fontstack}', encodeURI(fontStack))
      .replace('{range}', `${first}-${first + GLYPHS_PER_RANGE - 1}`);
  });
}

/** Lists what MapLibre Native requests for a pack, after the style itself. */
export function listPackUrls(style: StyleSpecification, bbox: Bbox, range: ZoomRange): PackUrls {
  const tileUrls = listTileSources(style).flatMap((source) => {
    const tiles = listTileZooms(source, range).flatMap((zoom) => listTiles(bbox, zoom));
    return source.urlTemplates.flatMap((template) =>
      tiles.map((tile) => formatTileUrl(template, tile)),
    );
  });
  const { glyphs, sprite } = style;
  const glyphUrls = glyphs
    ? listFontStacks(style.layers).flatMap((fontStack) => listGlyphUrls(glyphs, fontStack))
    : [];
  const spriteUrls = sprite ? SPRITE_SUFFIXES.map((suffix) => `${sprite}${suffix}`) : [];
  return { tileUrls, styleResourceUrls: [...glyphUrls, ...spriteUrls] };
}
