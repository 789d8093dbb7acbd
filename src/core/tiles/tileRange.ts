import { pointToTileFraction } from '@mapbox/tilebelt';

import type { Bbox } from '../models/geo';

const MAX_MERCATOR_LAT = 85.051128;
// tilebelt wraps a longitude of 180 to the first column.
const MAX_LON = 179.999999;

/** Columns and rows of tiles at one zoom, bounds included. Empty when a minimum exceeds its maximum. */
export interface TileRange {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

function getTileCoordinates(lon: number, lat: number, zoom: number): { x: number; y: number } {
  const clampedLat = Math.min(Math.max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT);
  const [x, y] = pointToTileFraction(Math.min(lon, MAX_LON), clampedLat, zoom);
  return { x, y };
}

/** Returns the tiles that share an area with `bbox`. */
export function getTileRange([west, south, east, north]: Bbox, zoom: number): TileRange {
  const northWest = getTileCoordinates(west, north, zoom);
  const southEast = getTileCoordinates(east, south, zoom);
  return {
    minX: Math.floor(northWest.x),
    minY: Math.floor(northWest.y),
    maxX: Math.ceil(southEast.x) - 1,
    maxY: Math.ceil(southEast.y) - 1,
  };
}

export function intersectTileRanges(first: TileRange, second: TileRange): TileRange {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

export function countTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return Math.max(maxX - minX + 1, 0) * Math.max(maxY - minY + 1, 0);
}

/** Splits `range` by the ancestors that are `levelCount` zooms above it, keyed by their `x/y`. */
export function countTilesByAncestor(range: TileRange, levelCount: number): Map<string, number> {
  const counts = new Map<string, number>();
  const span = 2 ** levelCount;
  for (let x = Math.floor(range.minX / span); x * span <= range.maxX; x++) {
    for (let y = Math.floor(range.minY / span); y * span <= range.maxY; y++) {
      const descendants = {
        minX: x * span,
        minY: y * span,
        maxX: (x + 1) * span - 1,
        maxY: (y + 1) * span - 1,
      };
      counts.set(`${x}/${y}`, countTiles(intersectTileRanges(range, descendants)));
    }
  }
  return counts;
}
